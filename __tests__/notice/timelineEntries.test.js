import i18n from '../../src/locales';
import {buildTimelineEntries} from '../../src/screens/notice/timelineEntries';
import {buildNotice} from './factories';

function listEntries(overrides) {
  return buildTimelineEntries(
    buildNotice(overrides),
    i18n.getFixedT('pt-BR', 'notice'),
  );
}

function listTitles(overrides) {
  return listEntries(overrides).map(({title}) => title);
}

function buildEvent(overrides) {
  return {id: 'event-1', at: '2099-01-06T12:00:00Z', ...overrides};
}

beforeEach(() => jest.useFakeTimers({now: Date.parse('2099-01-10T12:00:00Z')}));
afterEach(() => jest.useRealTimers());

test('the next deadline is the current entry, dated in Brasília', () => {
  expect(listEntries()).toMatchObject([
    {title: 'Publicada', date: '2 jan 2020'},
    {
      title: 'Último dia para impugnar (estimado)',
      date: '13 jan',
      state: 'current',
    },
    {title: 'Fim das propostas', date: '18 jan', state: 'upcoming'},
  ]);
});

test('a challenge deadline that the portal states is not called an estimate', () => {
  expect(listTitles({is_challenge_deadline_estimated: false})).toContain(
    'Último dia para impugnar',
  );
});

test.each([
  ['2099-01-15T12:00:00Z', 'Prazo adiado de 15 jan para 18 jan'],
  ['2099-01-20T12:00:00Z', 'Prazo antecipado de 20 jan para 18 jan'],
  ['2099-01-18T11:00:00Z', 'Prazo adiado de 08:00 para 09:00'],
  [null, 'Prazo marcado para 18 jan'],
])('a deadline moved from %s reads "%s"', (previousDeadline, expected) => {
  const event = buildEvent({
    type: 'deadline_changed',
    previous_deadline: previousDeadline,
    new_deadline: '2099-01-18T12:00:00Z',
  });

  expect(listTitles({events: [event]})[1]).toBe(expected);
});

test.each([
  ['suspended', 'suspended', 'Suspensa'],
  ['revoked', 'annulled', 'Anulada'],
])(
  'a %s notice has its reason and no deadlines',
  (status, detail, expected) => {
    const event = buildEvent({
      type: 'status_changed',
      new_status: status,
      detail,
    });

    expect(listTitles({status, events: [event]})).toEqual([
      'Publicada',
      expected,
    ]);
  },
);

test('a notice without deadlines has only its publication', () => {
  expect(
    listTitles({proposal_deadline: null, challenge_deadline: null}),
  ).toEqual(['Publicada']);
});
