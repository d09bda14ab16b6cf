import {act, fireEvent, screen} from '@testing-library/react-native';

import {apiClient} from '../../src/api/client';
import {PagedList, Text} from '../../src/components';
import {usePagedQuery} from '../../src/hooks/usePagedQuery';
import {apiMock, buildPage, renderScreen} from '../support';

async function fetchPage({cursor}) {
  const {data} = await apiClient.get(`/pages/${cursor ?? 'first'}`);
  return data;
}

function ItemList() {
  const query = usePagedQuery({queryKey: ['items'], fetchPage});
  return (
    <PagedList
      query={query}
      renderItem={({item}) => <Text>{item.id}</Text>}
      empty={<Text>Lista vazia</Text>}
    />
  );
}

test('a skeleton is shown while the first page loads', async () => {
  apiMock.onGet('/pages/first').reply(() => new Promise(() => {}));

  await renderScreen(ItemList);

  expect(
    screen.getByRole('progressbar', {name: 'Carregando'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Lista vazia')).toBeNull();
});

test('a failed load can be retried', async () => {
  apiMock
    .onGet('/pages/first')
    .replyOnce(500)
    .onGet('/pages/first')
    .reply(200, buildPage([]));
  await renderScreen(ItemList);

  fireEvent.press(
    await screen.findByRole('button', {name: 'Tentar novamente'}),
  );

  expect(await screen.findByText('Lista vazia')).toBeOnTheScreen();
});

test('a list opened offline loads on reconnection', async () => {
  apiMock.onGet('/pages/first').reply(200, buildPage([{id: 'Detergente'}]));
  const {services} = await renderScreen(ItemList, {device: {isOnline: false}});
  await screen.findByText('Sem conexão');

  act(() => services.device.setState({isOnline: true}));

  expect(await screen.findByText('Detergente')).toBeOnTheScreen();
});

test('a failed next page keeps the rows and can be retried', async () => {
  apiMock
    .onGet('/pages/first')
    .reply(200, buildPage([{id: 'Detergente'}], 'second'));
  apiMock
    .onGet('/pages/second')
    .replyOnce(500)
    .onGet('/pages/second')
    .reply(200, buildPage([{id: 'Sabonete'}]));
  await renderScreen(ItemList);

  fireEvent.press(await screen.findByRole('button', {name: 'Carregar mais'}));

  expect(await screen.findByText('Sabonete')).toBeOnTheScreen();
  expect(screen.getByText('Detergente')).toBeOnTheScreen();
});
