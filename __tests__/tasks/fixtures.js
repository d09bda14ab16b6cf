import {buildCard, stubBoard} from '../board/fixtures';

const NOW = '2027-01-14T10:00:00-03:00';

/** Starts each test on a Thursday morning. The timers stay real. */
export function mockCurrentDate() {
  const readRealTime = Date.now;
  let clock;
  beforeEach(() => {
    const offset = Date.parse(NOW) - readRealTime();
    clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => readRealTime() + offset);
  });
  afterEach(() => clock.mockRestore());
}

export function buildTask(overrides) {
  return {
    id: 'task-1',
    opportunity_id: 'card-1',
    title: 'Cotar o frete',
    assignee_id: null,
    assignee_name: null,
    due_at: '2027-01-15T21:00:00Z',
    reminder_minutes: 60,
    is_done: false,
    completed_at: null,
    completed_by_name: null,
    ...overrides,
  };
}

/** Returns the card that the API serves, which a test can change afterwards. */
export function stubCard(overrides) {
  const card = buildCard({merged_cards: [], tasks: [], ...overrides});
  stubBoard([card]);
  return card;
}
