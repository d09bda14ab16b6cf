import {fireEvent, screen} from '@testing-library/react-native';

import {
  apiMock,
  buildTokens,
  createTestServices,
  getRequestBodies,
  USER,
} from '../support';
import {renderApp} from '../support/renderApp';

async function submitCredentials(email, password) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Senha'), password);
  fireEvent.press(screen.getByRole('button', {name: 'Entrar'}));
}

test('sign-in trims the address and opens the tabs', async () => {
  apiMock.onPost('/auth/sign-in').reply(200, buildTokens());
  await renderApp({isSignedIn: false});

  await submitCredentials(' marina@example.com ', ' senha segura ');

  expect(await screen.findByRole('tab', {name: 'Para você'})).toBeSelected();
  expect(getRequestBodies('post', '/auth/sign-in')).toEqual([
    {email: 'marina@example.com', password: ' senha segura '},
  ]);
});

test('a refused sign-in says why and keeps the input', async () => {
  apiMock.onPost('/auth/sign-in').reply(401, {code: 'invalid_credentials'});
  await renderApp({isSignedIn: false});

  await submitCredentials('marina@example.com', 'wrong-password');

  expect(
    await screen.findByText('E-mail ou senha incorretos.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'marina@example.com',
  );
});

test.each([
  'marina@example',
  'nome@empresa,com.br',
  'nome,sobrenome@empresa.com.br',
  'nome@empresa..com.br',
  'nome@empresa.com.br.',
  'nome@empresa.com.br;',
])('the malformed address %s is not sent', async email => {
  await renderApp({isSignedIn: false});

  await submitCredentials(email, 'senha segura');

  expect(await screen.findByText('Digite um e-mail válido.')).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

test('a refused refresh returns to Sign-in with an explanation', async () => {
  apiMock.onGet('/me').reply(401);
  apiMock.onPost('/auth/refresh').reply(401, {code: 'invalid_refresh_token'});

  await renderApp();

  expect(
    await screen.findByText(
      'Sua sessão terminou. Entre novamente para continuar.',
    ),
  ).toBeOnTheScreen();
});

test('unreadable stored tokens lead to Sign-in', async () => {
  const services = createTestServices();
  await services.secureStorage.setItem(
    'certame.tokens',
    '{"access_token": "damaged"}',
  );

  await renderApp({services, isSignedIn: false});

  expect(await screen.findByRole('button', {name: 'Entrar'})).toBeOnTheScreen();
});

test('a user with no organization starts at Organization setup', async () => {
  await renderApp({organizations: []});

  expect(
    await screen.findByRole('heading', {name: 'Sua empresa'}),
  ).toBeOnTheScreen();
});

test('a user with no password must set one first', async () => {
  await renderApp({user: {...USER, has_password: false}});

  expect(await screen.findByLabelText('Nova senha')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a route requested while signed out opens after sign-in', async () => {
  apiMock.onPost('/auth/sign-in').reply(200, buildTokens());
  await renderApp({isSignedIn: false, route: 'Account'});

  await submitCredentials('marina@example.com', 'senha segura');

  expect(
    await screen.findByRole('heading', {name: 'Minha conta'}),
  ).toBeOnTheScreen();
});
