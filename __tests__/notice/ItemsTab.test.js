import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import NoticeDetailScreen from '../../src/screens/notice/NoticeDetailScreen';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';
import {NOTICE_ID, NOTICE_PATH, stubNotice} from './factories';

const BREAD = {number: 1, description: 'Pão francês'};
const RICE = {number: 2, description: 'Arroz'};

function stubItems(path, items) {
  apiMock
    .onGet(`${NOTICE_PATH}/${path}`)
    .reply(({params: {q = ''}}) => [
      200,
      buildPage(items.filter(item => item.description.includes(q))),
    ]);
}

async function renderItems() {
  stubNotice({item_count: 40});
  stubItems('items', [BREAD, RICE]);
  stubItems('matched-items', [BREAD]);
  apiMock.onGet(`${NOTICE_PATH}/match`).reply(200, {
    id: 'match-1',
    notice_item_numbers: [1],
    item_count: 1,
    item_value: '50000.00',
  });
  await renderScreen(NoticeDetailScreen, {
    params: {noticeId: NOTICE_ID, tab: 'items'},
  });
  await screen.findByText('Arroz');
}

test('"Só os meus" leaves only the matched items', async () => {
  await renderItems();

  await pressButton('Só os meus');

  expect(await screen.findByText('Pão francês')).toBeOnTheScreen();
  expect(screen.queryByText('Arroz')).toBeNull();
  expect(screen.getByText('1 item seu · R$ 50 mil')).toBeOnTheScreen();
});

test('a search that fails among the matched items can be widened to all', async () => {
  await renderItems();
  await pressButton('Só os meus');

  fireEvent.changeText(screen.getByRole('searchbox'), 'Arroz');
  await pressButton('Buscar em todos');

  expect(await screen.findByText('Arroz')).toBeOnTheScreen();
  expect(screen.queryByText('Pão francês')).toBeNull();
});

test('opening a notice reports its match as seen', async () => {
  await renderItems();

  await waitFor(() =>
    expect(getRequestBodies('post', '/matches/views')).toEqual([
      {match_ids: ['match-1']},
    ]),
  );
});
