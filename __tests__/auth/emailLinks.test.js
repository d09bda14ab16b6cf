import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {apiMock, buildTokens, getRequestBodies, USER} from '../support';
import {renderApp} from '../support/renderApp';

const CONSUME_PATH = '/auth/magic-link/consume';
const VERIFICATION_PATH = '/me/email-verification';
const UNVERIFIED_USER = {...USER, is_email_verified: false};

function stubPreview(values) {
  apiMock
    .onPost('/auth/link-preview')
    .reply(200, {email: USER.email, removes_password: false, ...values});
}

function openLink(route, session = {isSignedIn: false}) {
  return renderApp({route, params: {token: 'token'}, ...session});
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

test.each(['MagicLink', 'ResetPassword'])(
  'an expired link to %s offers a new one before any input',
  async route => {
    apiMock.onPost('/auth/link-preview').reply(422, {code: 'invalid_link'});
    await openLink(route);

    await pressButton('Pedir novo link');

    expect(
      await screen.findByRole('button', {name: 'Enviar link'}),
    ).toBeOnTheScreen();
  },
);

test('a reset link names its account and the one that it signs out', async () => {
  stubPreview({email: 'bia@example.com'});

  await openLink('ResetPassword', {});

  expect(await screen.findByText('bia@example.com')).toBeOnTheScreen();
  expect(
    screen.getByText('Ao continuar, você sai da conta marina@example.com'),
  ).toBeOnTheScreen();
});

describe('a magic link', () => {
  beforeEach(() => {
    apiMock.onPost(CONSUME_PATH).reply(200, buildTokens());
  });

  test('signs in at once', async () => {
    stubPreview();

    await openLink('MagicLink');

    expect(await screen.findByRole('tab', {name: 'Para você'})).toBeSelected();
    expect(getRequestBodies('post', CONSUME_PATH)).toEqual([{token: 'token'}]);
  });

  test('does not replace a session without confirmation', async () => {
    stubPreview({email: 'bia@example.com'});

    await openLink('MagicLink', {});

    expect(
      await screen.findByRole('button', {name: 'Continuar com o link'}),
    ).toBeOnTheScreen();
    expect(getRequestBodies('post', CONSUME_PATH)).toEqual([]);
  });

  test('warns before it removes a password', async () => {
    stubPreview({removes_password: true});

    await openLink('MagicLink');

    expect(await screen.findByText(/apaga a senha atual/)).toBeOnTheScreen();
    expect(getRequestBodies('post', CONSUME_PATH)).toEqual([]);
  });

  test('sends the password that the user wants to keep', async () => {
    stubPreview({removes_password: true});
    await openLink('MagicLink');

    fireEvent.changeText(
      await screen.findByLabelText('Senha atual'),
      'senha segura',
    );
    await pressButton('Entrar e manter a senha');

    expect(await screen.findByRole('tab', {name: 'Para você'})).toBeSelected();
    expect(getRequestBodies('post', CONSUME_PATH)).toEqual([
      {token: 'token', password: 'senha segura'},
    ]);
  });
});

describe('a verification link', () => {
  beforeEach(() => {
    stubPreview();
    apiMock.onPost(`${VERIFICATION_PATH}/consume`).reply(200, USER);
  });

  test('confirms the address of the signed-in user', async () => {
    await openLink('VerifyEmail', {user: UNVERIFIED_USER});

    expect(await screen.findByText('E-mail confirmado')).toBeOnTheScreen();
  });

  test('is used after a signed-out user signs in', async () => {
    apiMock.onPost('/auth/sign-in').reply(200, buildTokens());
    await openLink('VerifyEmail');

    await pressButton('Entrar na conta');
    fireEvent.changeText(await screen.findByLabelText('E-mail'), USER.email);
    fireEvent.changeText(screen.getByLabelText('Senha'), 'senha segura');
    await pressButton('Entrar');

    expect(await screen.findByText('E-mail confirmado')).toBeOnTheScreen();
  });

  test('is not used in another account', async () => {
    await openLink('VerifyEmail', {user: {...USER, email: 'bia@example.com'}});

    expect(
      await screen.findByText('Este link é de outra conta'),
    ).toBeOnTheScreen();
    expect(getRequestBodies('post', `${VERIFICATION_PATH}/consume`)).toEqual(
      [],
    );
  });

  test('can be requested again from the account', async () => {
    apiMock.onPost(VERIFICATION_PATH).reply(204);
    await renderApp({route: 'Account', user: UNVERIFIED_USER});

    fireEvent.press(await screen.findByText('Reenviar link'));

    await waitFor(() =>
      expect(
        screen.getByText('Um novo link está a caminho.'),
      ).toBeOnTheScreen(),
    );
  });
});
