import {screen, waitFor} from '@testing-library/react-native';

import {
  apiMock,
  buildTokens,
  createTestServices,
  getRequestBodies,
  ORGANIZATION,
  USER,
} from '../support';
import {renderApp} from '../support/renderApp';

/** A phone whose Keychain has tokens, and whose database is empty. */
async function createServicesWithTokens() {
  const services = createTestServices();
  await services.secureStorage.setItem(
    'certame.tokens',
    JSON.stringify(buildTokens()),
  );
  return services;
}

beforeEach(() => {
  apiMock.onPost('/auth/sign-out').reply(204);
});

test('a reinstall starts at Sign-in and ends the earlier session', async () => {
  const services = await createServicesWithTokens();

  await renderApp({services, isSignedIn: false});

  expect(await screen.findByRole('button', {name: 'Entrar'})).toBeOnTheScreen();
  expect(await services.secureStorage.getItem('certame.tokens')).toBeNull();
  await waitFor(() =>
    expect(getRequestBodies('post', '/auth/sign-out')).toContainEqual({
      refresh_token: 'refresh-1',
    }),
  );
});

test('an upgrade from version 1.0 keeps its session', async () => {
  const services = await createServicesWithTokens();
  const database = await services.openDatabase();
  const account = {user: USER, organizations: [ORGANIZATION]};
  await database.execAsync(
    'CREATE TABLE preferences (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  );
  await database.runAsync("INSERT INTO preferences VALUES ('account', ?)", [
    JSON.stringify(account),
  ]);

  await renderApp({services, isSignedIn: false});

  expect(await screen.findByRole('tab', {name: 'Para você'})).toBeSelected();
});
