import {screen, waitFor} from '@testing-library/react-native';
import FeedScreen from '../../src/screens/feed/FeedScreen';
import MoreScreen from '../../src/screens/more/MoreScreen';
import {buildEntry, CLIENT} from '../agenda/fixtures';
import {ORGANIZATION, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';
import {renderApp} from '../support/renderApp';
import {
  buildMatch,
  getLastListParams,
  listRequests,
  stubOverview,
} from './fixtures';

const organizations = [ORGANIZATION, CLIENT];

beforeEach(() =>
  stubOverview([buildMatch('Pneus', CLIENT)], {entries: [buildEntry('FGTS')]}),
);

test('the Feed counts what is new in all the clients', async () => {
  await renderScreen(FeedScreen, {organizations});

  expect(await screen.findByText('1 nova · 1 para hoje')).toBeOnTheScreen();
});

test("the list does not count the views of the Feed's visit", async () => {
  await renderApp({organizations});

  await pressButton(/^Novidades das 2 empresas/);

  await screen.findByText('Pneus');
  const {visit_id} = listRequests('get', '/matches')[0].params;
  expect(getLastListParams().visit_id).toBe(visit_id);
});

test('More opens the overview', async () => {
  const {navigate} = await renderScreen(MoreScreen, {organizations});

  await pressButton(/^O que há de novo/);

  expect(navigate).toHaveBeenCalledWith('Overview', undefined);
});

test('the organization switcher opens the overview', async () => {
  const {navigate} = await renderScreen(MoreScreen, {organizations});
  await pressButton(/trocar de empresa/);

  await pressButton('Novidades das 2 empresas');

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('Overview', undefined),
  );
});

test.each([
  ['Feed', FeedScreen],
  ['More', MoreScreen],
])(
  'with one organization, neither %s nor its switcher offers it',
  async (_name, Screen) => {
    await renderScreen(Screen);

    await pressButton(/trocar de empresa/);

    await screen.findByText('Suas empresas');
    expect(
      screen.queryByText(/^Novidades( das|$)/, {includeHiddenElements: true}),
    ).toBeNull();
  },
);
