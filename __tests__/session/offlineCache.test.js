import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {openRoute} from '../../src/navigation/openRoute';
import {getDatabase} from '../../src/offline/database';
import {createQueryPersister} from '../../src/offline/queryPersister';
import {
  selectOrganization,
  useSessionStore,
} from '../../src/stores/sessionStore';
import {showToast} from '../../src/stores/toastStore';
import {apiMock, buildPage, getRequestBodies, ORGANIZATION} from '../support';
import {renderApp} from '../support/renderApp';

const CLIENT = {...ORGANIZATION, id: 'client', legal_name: 'Boa Vista Ltda'};
const organizations = [ORGANIZATION, CLIENT];
const MEMBER = {
  id: 'member',
  name: 'André Nogueira',
  email: 'andre@example.com',
  role: 'analyst',
  status: 'active',
};

async function readCachedMemberQueries() {
  return getDatabase().getAllAsync(
    "SELECT payload FROM cached_queries WHERE query_hash LIKE '%members%'",
  );
}

async function renderMembers() {
  apiMock.onGet('/members').reply(200, buildPage([MEMBER]));
  const {services} = await renderApp({route: 'Members', organizations});
  await screen.findByText('André Nogueira');
  return services;
}

async function restartApp(services, options) {
  await screen.unmountAsync();
  await renderApp({services, isSignedIn: false, organizations, ...options});
}

function goOffline(services) {
  apiMock.reset();
  apiMock.onAny().networkError();
  act(() => services.device.setState({isOnline: false}));
}

async function signOut() {
  await act(async () => openRoute({name: 'Account'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Sair da conta'}));
  await screen.findByRole('button', {name: 'Entrar'});
}

test('cached data is readable after a cold start with no network', async () => {
  const services = await renderMembers();

  goOffline(services);
  await restartApp(services, {route: 'Members'});

  expect(await screen.findByText('André Nogueira')).toBeOnTheScreen();
  expect(
    screen.getByText('Sem conexão. Dados obtidos agora.'),
  ).toBeOnTheScreen();
});

test('only the first ten pages of a list are stored', async () => {
  await renderMembers();
  const persister = createQueryPersister(useSessionStore.getState());
  const pages = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
  const state = {data: {pages, pageParams: pages}, dataUpdatedAt: Date.now()};

  await persister.persistClient({
    clientState: {queries: [{queryHash: 'list', state}]},
  });

  const {clientState} = await persister.restoreClient();
  const query = clientState.queries.find(({queryHash}) => queryHash === 'list');
  expect(query.state.data.pages).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

describe('a refetch of unchanged data', () => {
  async function persistTwice() {
    await renderMembers();
    const persister = createQueryPersister(useSessionStore.getState());
    const data = {total: 3};
    const refetchedAt = Date.now();
    const persistAt = dataUpdatedAt =>
      persister.persistClient({
        clientState: {
          queries: [{queryHash: 'sheet', state: {data, dataUpdatedAt}}],
        },
      });
    const readRow = () =>
      getDatabase().getFirstAsync(
        "SELECT payload FROM cached_queries WHERE query_hash = 'sheet'",
      );
    await persistAt(refetchedAt - 1000);
    const firstRow = await readRow();
    await persistAt(refetchedAt);
    return {persister, refetchedAt, firstRow, secondRow: await readRow()};
  }

  test('does not rewrite the payload', async () => {
    const {firstRow, secondRow} = await persistTwice();

    expect(secondRow.payload).toBe(firstRow.payload);
  });

  test('is restored with its time', async () => {
    const {persister, refetchedAt} = await persistTwice();

    const {clientState} = await persister.restoreClient();

    const query = clientState.queries.find(
      ({queryHash}) => queryHash === 'sheet',
    );
    expect(query.state.dataUpdatedAt).toBe(refetchedAt);
  });
});

test('the plan is known after a cold start with no network', async () => {
  const services = await renderMembers();

  goOffline(services);
  await restartApp(services, {route: 'Home', params: {screen: 'More'}});

  expect(await screen.findByText('Ativa')).toBeOnTheScreen();
});

test('a failed refetch keeps the data and stores no credentials', async () => {
  const services = await renderMembers();

  apiMock.onGet('/members').reply(500);
  await restartApp(services, {route: 'Members'});

  await screen.findByText('Falha ao atualizar. Dados obtidos agora.');
  const [{payload}] = await readCachedMemberQueries();
  expect(payload).toContain('André Nogueira');
  expect(payload).not.toContain('Bearer');
});

test('another organization never shows the cached data', async () => {
  const services = await renderMembers();
  goOffline(services);

  await act(async () =>
    openRoute({name: 'Members', organizationId: CLIENT.id}),
  );

  expect(
    await screen.findByRole('heading', {name: 'Sem conexão'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Boa Vista Ltda')).toBeOnTheScreen();
  expect(screen.queryByText('André Nogueira')).toBeNull();
});

test('the cache survives a switch to another organization and back', async () => {
  const services = await renderMembers();
  goOffline(services);

  await act(async () => selectOrganization(CLIENT.id));
  await act(async () =>
    openRoute({name: 'Members', organizationId: ORGANIZATION.id}),
  );

  expect(await screen.findByText('André Nogueira')).toBeOnTheScreen();
});

test('the selected organization survives a restart', async () => {
  const services = await renderMembers();

  await act(async () => selectOrganization(CLIENT.id));
  await restartApp(services, {route: 'Members'});

  expect(await screen.findByText('Boa Vista Ltda')).toBeOnTheScreen();
});

test('a switch of organization removes the toast with its undo action', async () => {
  await renderMembers();
  await act(async () =>
    showToast({message: 'Descartada', actionLabel: 'Desfazer'}),
  );
  await screen.findByText('Desfazer');

  await act(async () => selectOrganization(CLIENT.id));

  expect(screen.queryByText('Desfazer')).toBeNull();
});

test('a loss of membership deletes the cache and opens another organization', async () => {
  await renderMembers();
  apiMock.onGet('/organizations').reply(200, buildPage([CLIENT]));
  apiMock
    .onPatch('/members/member')
    .reply(404, {code: 'organization_not_found'});

  fireEvent.press(screen.getByText('André Nogueira'));
  fireEvent.press(await screen.findByRole('radio', {name: 'Leitor'}));

  expect(
    await screen.findByText('Você não tem mais acesso a Alvorada Higiene Ltda'),
  ).toBeOnTheScreen();
  expect(useSessionStore.getState().organizationId).toBe('client');
  expect(await readCachedMemberQueries()).toEqual([]);
});

test('sign-out deletes the tokens, the cache and the downloads', async () => {
  const services = await renderMembers();
  services.files.clearDownloads.mockClear();

  await signOut();

  expect(await services.secureStorage.getItem('certame.tokens')).toBeNull();
  expect(
    await getDatabase().getAllAsync('SELECT * FROM cached_queries'),
  ).toEqual([]);
  expect(services.files.clearDownloads).toHaveBeenCalled();
});

test('an offline sign-out reaches the server on reconnection', async () => {
  const services = await renderMembers();
  goOffline(services);
  await signOut();

  apiMock.reset();
  apiMock.onPost('/auth/sign-out').reply(204);
  act(() => services.device.setState({isOnline: true}));

  await waitFor(() =>
    expect(getRequestBodies('post', '/auth/sign-out')).toEqual([
      {refresh_token: 'refresh-1'},
    ]),
  );
});

test('a cold start deletes the files that the previous run downloaded', async () => {
  const services = await renderMembers();
  services.files.clearDownloads.mockClear();

  await restartApp(services);

  expect(services.files.clearDownloads).toHaveBeenCalledTimes(1);
});

test('sign-out deletes the downloads of a user who has no organization', async () => {
  const {services} = await renderApp({route: 'Account', organizations: []});
  const button = await screen.findByRole('button', {name: 'Sair da conta'});
  services.files.clearDownloads.mockClear();

  fireEvent.press(button);
  await screen.findByRole('button', {name: 'Entrar'});

  expect(services.files.clearDownloads).toHaveBeenCalledTimes(1);
});
