import {act, fireEvent, screen} from '@testing-library/react-native';

import i18n from '../../src/locales';
import {getDatabase} from '../../src/offline/database';
import {addUpload} from '../../src/offline/uploadList';
import {apiMock, buildLocalFile, getRequestBodies, USER} from '../support';
import {pressControl} from '../support/pressControl';
import {renderApp} from '../support/renderApp';

beforeEach(() => i18n.changeLanguage('pt-BR'));

async function signOutWithUnsentUpload() {
  await renderApp({route: 'Settings'});
  await screen.findByText('Idioma');
  await act(() => addUpload({file: buildLocalFile(), fields: {title: 'CNDT'}}));
  await pressControl('Sair da conta');
}

function readPendingUploads() {
  return getDatabase().getAllAsync('SELECT id FROM pending_uploads');
}

test('choosing English saves it and translates the screen', async () => {
  apiMock.onPatch('/me').reply(200, {...USER, language: 'en'});
  await renderApp({route: 'Settings'});

  await pressControl(/Idioma/);
  fireEvent.press(await screen.findByRole('radio', {name: 'English'}));

  expect(
    await screen.findByRole('heading', {name: 'Settings'}),
  ).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/me')).toEqual([{language: 'en'}]);
});

test('sign-out with unsent work asks first, and declining keeps the work', async () => {
  await signOutWithUnsentUpload();

  expect(
    await screen.findByText(/^1 alteração feita neste celular/),
  ).toBeOnTheScreen();
  await pressControl('Continuar na conta');

  expect(await readPendingUploads()).toHaveLength(1);
  expect(getRequestBodies('post', '/auth/sign-out')).toEqual([]);
});

test('a confirmed sign-out discards the unsent work', async () => {
  await signOutWithUnsentUpload();

  await pressControl('Sair e descartar');

  expect(await screen.findByRole('button', {name: 'Entrar'})).toBeOnTheScreen();
  expect(await readPendingUploads()).toEqual([]);
});

test('a changed name is shown at once', async () => {
  apiMock.onPatch('/me').reply(200, {...USER, name: 'Marina Prado'});
  await renderApp({route: 'Account'});

  await pressControl('Alterar nome');
  fireEvent.changeText(await screen.findByLabelText('Nome'), 'Marina Prado');
  await pressControl('Salvar');

  expect(await screen.findByText('Marina Prado')).toBeOnTheScreen();
});

test.each([
  [422, 'wrong_password', 'A senha informada não confere.'],
  [409, 'last_owner', /^Você é o único proprietário de Boa Vista Ltda,/],
])(
  'account deletion refused with %i %s says why',
  async (status, code, message) => {
    apiMock
      .onPost('/me/deletion')
      .reply(status, {code, organization_name: 'Boa Vista Ltda'});
    await renderApp({route: 'Account'});

    await pressControl('Excluir minha conta');
    fireEvent.changeText(
      await screen.findByLabelText('Digite sua senha para confirmar'),
      'senha',
    );
    await pressControl('Excluir definitivamente');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test.each([
  ['owner', 1],
  ['analyst', 0],
  ['viewer', 0],
])(
  'More gives the %s role %i entries for Members',
  async (role, expectedCount) => {
    await renderApp({role, route: 'Home', params: {screen: 'More'}});

    await screen.findByText('Configurações');

    expect(screen.queryAllByText('Equipe')).toHaveLength(expectedCount);
  },
);

test('More abbreviates an unread count over 99, as the bell does', async () => {
  apiMock.onGet('/alerts/unread-count').reply(200, {count: 100});

  await renderApp({route: 'Home', params: {screen: 'More'}});

  expect(await screen.findByText('99+')).toBeOnTheScreen();
});
