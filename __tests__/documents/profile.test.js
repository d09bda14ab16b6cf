import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import CompanyProfileScreen from '../../src/screens/documents/CompanyProfileScreen';
import {PROFILE_FIELDS} from '../../src/screens/documents/profileFields';
import {
  apiMock,
  buildLocalFile,
  getRequestBodies,
  renderScreen,
} from '../support';
import {pressButton} from './fixtures';

const PATH = '/organization/profile';
const PROFILE = {
  ...Object.fromEntries(Object.keys(PROFILE_FIELDS).map(name => [name, null])),
  is_cooperative: false,
  employs_apprentices: false,
  phone: '1438110000',
  logo_uri: null,
};

function renderProfile(options) {
  apiMock.onGet(PATH).reply(200, PROFILE);
  apiMock.onPatch(PATH).reply(200, PROFILE);
  return renderScreen(CompanyProfileScreen, options);
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('only the changed fields are sent, without their masks', async () => {
  const {goBack} = await renderProfile();

  await typeText('CPF', '12345678909');
  await typeText('Telefone', '+55 14 99811-0000');
  await pressButton('Salvar');

  await waitFor(() => expect(goBack).toHaveBeenCalled());
  expect(getRequestBodies('patch', PATH)).toEqual([
    {
      phone: '14998110000',
      representative_cpf: '12345678909',
      previous: {phone: '1438110000', representative_cpf: null},
    },
  ]);
});

test.each([
  ['CPF', '12345678900', /CPF inválido/],
  ['CEP', '1860', /O CEP tem 8 dígitos/],
  ['Telefone', '3811-0000', /Digite o DDD/],
  ['E-mail', 'vendas@', /Digite um e-mail válido/],
])('an invalid %s is not sent', async (label, text, expectedMessage) => {
  await renderProfile();

  await typeText(label, text);
  await pressButton('Salvar');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getRequestBodies('patch', PATH)).toEqual([]);
});

test('uploading a logo keeps what was typed', async () => {
  const {services} = await renderProfile();
  const body = JSON.stringify({
    ...PROFILE,
    logo_uri: 'data:image/jpeg;base64,',
  });
  services.files.upload.mockResolvedValue({status: 200, body});

  await typeText('Cidade', 'Avaré');
  await pressButton('Escolher imagem');

  expect(
    await screen.findByRole('button', {name: 'Trocar imagem'}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Cidade')).toHaveDisplayValue('Avaré');
});

test('a logo over the size limit is not uploaded', async () => {
  const {services} = await renderProfile();
  services.files.pick.mockResolvedValue(buildLocalFile({sizeBytes: 25e6}));

  await pressButton('Escolher imagem');

  expect(await screen.findByText(/A imagem é grande demais/)).toBeOnTheScreen();
  expect(services.files.upload).not.toHaveBeenCalled();
});

test('an analyst reads the profile, and cannot edit it', async () => {
  await renderProfile({role: 'analyst'});

  expect(await screen.findByText('(14) 3811-0000')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Salvar'})).toBeNull();
});
