import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {readPreference} from '../../src/offline/preferences';
import {setAccount} from '../../src/stores/sessionStore';
import {buildEntry, CLIENT} from '../agenda/fixtures';
import {getRequestBodies, ORGANIZATION, USER} from '../support';
import {pressButton, pressControl} from '../support/pressControl';
import {mockCurrentDate} from '../tasks/fixtures';
import {
  AS_OF,
  buildMatch,
  getLastListParams,
  listOrganizationIds,
  listRequests,
  renderOverview,
} from './fixtures';

const MATCHES = [
  buildMatch('Sabão', ORGANIZATION),
  buildMatch('Pneus', CLIENT),
];

mockCurrentDate();

function buildEntries() {
  return [
    buildEntry('FGTS', {dayOffset: -2}),
    buildEntry('CNDT', {organization: CLIENT}),
  ];
}

async function selectClient() {
  await pressButton('Todas as 2 empresas, filtrar por empresa');
  await pressControl('Boa Vista Ltda', 'radio');
  await screen.findByText('Pneus');
}

async function expectNextListRequest(trigger, expectedAsOf) {
  const requestCount = listRequests('get', '/overview/matches').length;
  await trigger();
  await waitFor(() =>
    expect(listRequests('get', '/overview/matches').length).toBeGreaterThan(
      requestCount,
    ),
  );
  expect(getLastListParams().as_of).toBe(expectedAsOf);
}

afterEach(() => jest.restoreAllMocks());

test('each visible match is reported to its own client', async () => {
  await renderOverview(MATCHES);

  await waitFor(() =>
    expect(getRequestBodies('post', '/matches/views')).toEqual([
      {match_ids: [MATCHES[0].id]},
      {match_ids: [MATCHES[1].id]},
    ]),
  );
  expect(listOrganizationIds('post', '/matches/views')).toEqual([
    ORGANIZATION.id,
    CLIENT.id,
  ]);
});

test('the filter gives the counts of each client', async () => {
  await renderOverview(MATCHES.slice(1), {entries: buildEntries()});

  await pressButton('Todas as 2 empresas, filtrar por empresa');

  const options = await screen.findAllByRole('radio');
  expect(options.map(({props}) => props.accessibilityHint)).toEqual([
    '1 nova · 2 para hoje',
    '1 para hoje',
    '1 nova · 1 para hoje',
  ]);
});

test("the filter also applies to today's entries", async () => {
  await renderOverview(MATCHES, {entries: buildEntries()});
  await selectClient();

  await pressControl('Para hoje 1', 'tab');

  expect(await screen.findByText('CNDT')).toBeOnTheScreen();
  expect(screen.queryByText('FGTS')).toBeNull();
});

test("today's entries precede the overdue ones", async () => {
  await renderOverview(MATCHES, {entries: buildEntries()});

  await pressControl('Para hoje 2', 'tab');

  const titles = await screen.findAllByText(/^(CNDT|FGTS)$/);
  expect(titles.map(({props}) => props.children)).toEqual(['CNDT', 'FGTS']);
});

test('marking as seen covers only the filtered client', async () => {
  await renderOverview(MATCHES);
  await selectClient();

  await pressButton('Marcar como vistas');

  await waitFor(() =>
    expect(getRequestBodies('post', '/overview/views')).toEqual([
      {as_of: AS_OF, org_id: CLIENT.id},
    ]),
  );
});

test("a match opens in its client, and the list's visit continues", async () => {
  await renderOverview(MATCHES);

  await expectNextListRequest(() => pressButton(/^Pneus/), AS_OF);

  await waitFor(() =>
    expect(listOrganizationIds('get', '/notices/Pneus')).toContain(CLIENT.id),
  );
  expect(listOrganizationIds('get', '/notices/Pneus')).not.toContain(
    ORGANIZATION.id,
  );
});

test('refreshing for later matches starts a new visit', async () => {
  await renderOverview(MATCHES, {laterCount: 2});
  await screen.findByText('Chegaram mais 2 licitações.');

  await expectNextListRequest(() => pressButton('Atualizar'), undefined);
});

test.each([
  [1, AS_OF],
  [31, undefined],
])(
  'after %d minutes in the background, as_of is %s',
  async (minuteCount, expectedAsOf) => {
    await renderOverview(MATCHES);
    act(() => focusManager.setFocused(false));
    const now = Date.now();
    jest.spyOn(Date, 'now').mockReturnValue(now + minuteCount * 60_000);

    await expectNextListRequest(
      () => act(async () => focusManager.setFocused(true)),
      expectedAsOf,
    );
  },
);

test('a lost membership removes its matches from the screen and the phone', async () => {
  await renderOverview(MATCHES);

  await act(async () =>
    setAccount({user: USER, organizations: [ORGANIZATION]}),
  );

  expect(screen.queryByText('Pneus')).toBeNull();
  const {data} = await readPreference('overview');
  expect(data.pages[0].items).toEqual([MATCHES[0]]);
});
