import {screen, userEvent} from '@testing-library/react-native';
import DeclarationsScreen from '../../src/screens/documents/DeclarationsScreen';
import {apiMock, getRequestBodies, renderScreen} from '../support';
import {CARD_PATH, PARAMS, pressButton} from './fixtures';

const PATH = `${CARD_PATH}/declarations`;
const CONFIRMED = {
  confirmed_at: '2027-01-11T12:00:00Z',
  confirmed_by_name: 'André Nogueira',
};

function buildResponse(overrides) {
  const declaration = {
    kind: 'minors',
    text: 'Não emprega menor.',
    is_on_request: false,
    confirmed_at: null,
    confirmed_by_name: null,
    ...overrides,
  };
  return {declarations: [declaration], file_stem: 'declaracoes-10-2027'};
}

function renderDeclarations(overrides, options) {
  apiMock.onGet(PATH).replyOnce(200, buildResponse(overrides));
  return renderScreen(DeclarationsScreen, {params: PARAMS, ...options});
}

function findCheckbox() {
  return screen.findByRole('checkbox', {name: 'Trabalho de menores'});
}

test('nothing can be generated before a confirmation', async () => {
  await renderDeclarations();

  expect(await screen.findByRole('button', {name: 'Gerar PDF'})).toBeDisabled();
});

test('confirming sends the text that was read, and shows who confirmed', async () => {
  apiMock.onPut(`${PATH}/minors`).reply(200, buildResponse(CONFIRMED));
  await renderDeclarations();

  await userEvent.press(await findCheckbox());

  expect(
    await screen.findByText(/Confirmada por André Nogueira/),
  ).toBeOnTheScreen();
  expect(getRequestBodies('put', `${PATH}/minors`)).toEqual([
    {text: 'Não emprega menor.'},
  ]);
});

test('a second tap withdraws the confirmation', async () => {
  apiMock.onDelete(`${PATH}/minors`).reply(200, buildResponse());
  await renderDeclarations(CONFIRMED);

  await userEvent.press(await findCheckbox());

  expect(await screen.findByText('Confirmo que é verdade')).toBeOnTheScreen();
});

test('a text that changed meanwhile is shown again, unconfirmed', async () => {
  apiMock.onPut(`${PATH}/minors`).reply(409, {code: 'declaration_changed'});
  await renderDeclarations();
  const checkbox = await findCheckbox();
  apiMock.onGet(PATH).reply(200, buildResponse({text: 'Emprega aprendiz.'}));

  await userEvent.press(checkbox);

  expect(await screen.findByText('Emprega aprendiz.')).toBeOnTheScreen();
  expect(screen.getByText(/O texto mudou/)).toBeOnTheScreen();
});

test('a viewer cannot confirm', async () => {
  await renderDeclarations(CONFIRMED, {role: 'viewer'});

  expect(await findCheckbox()).toBeDisabled();
});

test('a viewer can open what was confirmed', async () => {
  const {navigate} = await renderDeclarations(CONFIRMED, {role: 'viewer'});

  await pressButton('Gerar PDF com 1 declaração');

  expect(navigate).toHaveBeenCalledWith('GeneratedFile', {
    ...PARAMS,
    kind: 'declarations',
    fileName: 'declaracoes-10-2027.pdf',
  });
});
