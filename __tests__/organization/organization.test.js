import {fireEvent, screen} from '@testing-library/react-native';

import {apiMock, buildPage, getRequestBodies, ORGANIZATION} from '../support';
import {pressControl} from '../support/pressControl';
import {renderApp} from '../support/renderApp';

async function submitSetup(cnpj) {
  await renderApp({organizations: []});
  fireEvent.changeText(
    await screen.findByLabelText('Razão social'),
    ' Boa Vista Ltda ',
  );
  fireEvent.changeText(screen.getByLabelText('CNPJ'), cnpj);
  await pressControl('Porte');
  fireEvent.press(
    await screen.findByRole('radio', {name: 'Pequeno porte (EPP)'}),
  );
  await pressControl('Continuar');
}

test.each([
  ['11222333000181', '11.222.333/0001-81', '11222333000181'],
  ['12.abc.345/01de-35', '12.ABC.345/01DE-35', '12ABC34501DE35'],
])(
  'the CNPJ %s is masked on screen and sent without the mask',
  async (text, maskedText, cnpj) => {
    apiMock.onPost('/organizations').networkError();

    await submitSetup(text);

    await screen.findByText(/Verifique sua conexão/);
    expect(screen.getByLabelText('CNPJ')).toHaveDisplayValue(maskedText);
    expect(getRequestBodies('post', '/organizations')).toEqual([
      {legal_name: 'Boa Vista Ltda', cnpj, size: 'small'},
    ]);
  },
);

test.each([
  ['11222333000180', 'CNPJ inválido. Confira os dígitos.'],
  ['00000000000000', 'CNPJ inválido. Confira os dígitos.'],
  ['11222333', 'O CNPJ tem 14 caracteres.'],
])('the CNPJ %s blocks saving', async (text, message) => {
  await submitSetup(text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/organizations')).toEqual([]);
});

test('saving an edit returns to the updated details without a question', async () => {
  apiMock
    .onPatch('/organization')
    .reply(200, {...ORGANIZATION, legal_name: 'Alvorada S.A.'});
  await renderApp({route: 'Organization'});

  await pressControl('Editar dados');
  fireEvent.changeText(
    await screen.findByLabelText('Razão social'),
    'Alvorada S.A.',
  );
  await pressControl('Salvar');

  expect(await screen.findByText('Alvorada S.A.')).toBeOnTheScreen();
  expect(screen.queryByText('Descartar alterações?')).toBeNull();
});

test('leaving an edited form asks first', async () => {
  await renderApp({route: 'EditOrganization'});

  await fireEvent.changeText(
    await screen.findByLabelText('Razão social'),
    'Alvorada S.A.',
  );
  await pressControl('Voltar');

  expect(await screen.findByText('Descartar alterações?')).toBeOnTheScreen();
});

test('deletion is disabled until the legal name is typed', async () => {
  await renderApp({route: 'Organization'});
  await pressControl('Excluir empresa');
  const nameInput = await screen.findByLabelText(
    'Digite a razão social para confirmar',
  );

  fireEvent.changeText(nameInput, 'Alvorada');
  expect(
    screen.getByRole('button', {name: 'Excluir definitivamente'}),
  ).toBeDisabled();

  fireEvent.changeText(nameInput, 'alvorada higiene ltda ');
  expect(
    screen.getByRole('button', {name: 'Excluir definitivamente'}),
  ).toBeEnabled();
});

test('an analyst can leave, but cannot edit or delete', async () => {
  await renderApp({route: 'Organization', role: 'analyst'});

  expect(await screen.findByText('Sair da empresa')).toBeOnTheScreen();
  expect(screen.queryByText('Editar dados')).toBeNull();
  expect(screen.queryByText('Excluir empresa')).toBeNull();
});

test.each([
  [['owner'], 'Só você está nesta empresa'],
  [['owner', 'analyst'], 'Nomeie outro proprietário'],
])(
  'the only Owner among %j is not asked to confirm leaving',
  async (roles, title) => {
    apiMock
      .onGet('/members/active')
      .reply(200, buildPage(roles.map(role => ({role}))));
    await renderApp({route: 'Organization'});

    await pressControl('Sair da empresa');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.queryByText('Sim, sair')).toBeNull();
  },
);

test('a role changed elsewhere applies on the next navigation', async () => {
  await renderApp({route: 'Home', params: {screen: 'More'}});
  await screen.findByText('Equipe');
  apiMock
    .onGet('/organizations')
    .reply(200, buildPage([{...ORGANIZATION, role: 'viewer'}]));
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  await pressControl(/^Dados da empresa/);

  expect(await screen.findByText('Leitor')).toBeOnTheScreen();
  now.mockRestore();
});
