import {screen, waitFor} from '@testing-library/react-native';
import FeedScreen from '../../src/screens/feed/FeedScreen';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';
import {pressButton, pressControl} from '../support/pressControl';

const LISTED_AT = '2027-01-10T12:00:00Z';

function buildMatch(id, values) {
  const notice = {
    id,
    title: `Licitação ${id}`,
    uf: 'MG',
    status: 'open',
    proposal_deadline: null,
  };
  return {
    id,
    score: 80,
    state: 'new',
    reason_line: 'Seu CNAE',
    notice,
    ...values,
  };
}

async function renderFeed(matches, pageValues) {
  apiMock.onPost(/^\/matches\/views/).reply(204);
  apiMock.onGet('/matches').reply(200, {
    ...buildPage(matches),
    total_count: 262,
    unseen_count: 12,
    origins: [],
    listed_at: LISTED_AT,
    ...pageValues,
  });
  await renderScreen(FeedScreen);
  await screen.findByText(matches[0].notice.title);
}

function getLastFeedParams() {
  return apiMock.history.get.findLast(({url}) => url === '/matches').params;
}

test.each([
  [0, '262 para você'],
  [12, '12 novas de 262'],
  [262, '262 novas para você'],
])('with %d unseen matches the title is "%s"', async (count, title) => {
  await renderFeed([buildMatch('a')], {unseen_count: count});

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('an unseen match on screen is reported, and keeps its mark', async () => {
  await renderFeed([buildMatch('a', {is_unseen: true}), buildMatch('b')]);

  await waitFor(() =>
    expect(getRequestBodies('post', '/matches/views')).toEqual([
      {match_ids: ['a'], visit_id: getLastFeedParams().visit_id},
    ]),
  );
  expect(screen.getAllByText('NOVA')).toHaveLength(1);
});

test('marking all as seen names the time of the list', async () => {
  await renderFeed([buildMatch('a')]);
  await pressButton('Novas');

  await pressButton('Marcar como vistas');

  await waitFor(() =>
    expect(getRequestBodies('post', '/matches/views/all')).toEqual([
      {listed_at: LISTED_AT},
    ]),
  );
});

test('another order is requested from the server', async () => {
  await renderFeed([buildMatch('a')]);

  await pressButton('Ordenar por');
  await pressControl('Prazo mais próximo', 'radio');

  await waitFor(() => expect(getLastFeedParams().order).toBe('deadline'));
});

test('the distance order needs a rule with an origin', async () => {
  await renderFeed([buildMatch('a')]);

  await pressButton('Ordenar por');

  expect(await screen.findByRole('radio', {name: 'Mais perto'})).toBeDisabled();
});

test.each([
  [{distance_km: 1290}, '· MG · 1.290 km'],
  [{distance_km: 0}, '· sua cidade'],
  [{item_count: 7, item_value: '297400.00'}, '7 itens seus · R$ 297 mil'],
  [{item_count: 1, item_value: null}, '1 item seu'],
])('a card with %j says "%s"', async (values, text) => {
  await renderFeed([buildMatch('a', values)]);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
