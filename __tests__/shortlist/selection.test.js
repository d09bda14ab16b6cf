import {act, fireEventAsync, screen} from '@testing-library/react-native';
import FeedScreen from '../../src/screens/feed/FeedScreen';
import {selectOrganization} from '../../src/stores/sessionStore';
import {
  clearShortlist,
  useShortlistStore,
} from '../../src/stores/shortlistStore';
import {apiMock, buildPage, ORGANIZATION, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';

const OTHER_ORGANIZATION = {...ORGANIZATION, id: 'other-organization'};

function buildNotice(title) {
  return {
    id: `id-${title}`,
    title,
    agency: 'Município de Botucatu',
    status: 'open',
  };
}

function buildMatch(title) {
  const notice = buildNotice(title);
  return {id: title, score: 80, state: 'new', notice_id: notice.id, notice};
}

async function pressTender(name) {
  await fireEventAsync.press(await screen.findByRole('checkbox', {name}));
}

async function selectTenders(titles, options) {
  const rendered = await renderScreen(FeedScreen, options);
  await pressButton('Enviar lista em PDF');
  for (const title of titles) {
    await pressTender(title);
  }
  return rendered;
}

beforeEach(() => {
  clearShortlist();
  const items = ['Pneus', 'Rodos'].map(buildMatch);
  apiMock.onGet('/matches').reply(200, {...buildPage(items), total_count: 2});
  apiMock.onPost('/matches/views').reply(204);
});

test('the file gets the tenders in the chosen order, and the message', async () => {
  const {navigate} = await selectTenders(['Rodos', 'Pneus']);

  await pressButton('Continuar com 2 licitações');
  await fireEventAsync.changeText(
    screen.getByLabelText('Mensagem (opcional)'),
    'Olá',
  );
  await pressButton('Gerar PDF');

  expect(navigate).toHaveBeenCalledWith(
    'Shortlist',
    expect.objectContaining({
      noticeIds: ['id-Rodos', 'id-Pneus'],
      message: 'Olá',
    }),
  );
});

test('a second tap deselects a tender', async () => {
  await selectTenders(['Rodos', 'Rodos']);

  expect(screen.getByText(/Toque nas licitações/)).toBeOnTheScreen();
});

test('a viewer can choose tenders', async () => {
  await selectTenders(['Rodos'], {role: 'viewer'});

  expect(screen.getByText('Continuar com 1 licitação')).toBeOnTheScreen();
});

test('the sheet removes a tender', async () => {
  await selectTenders(['Rodos', 'Pneus']);
  await pressButton('Continuar com 2 licitações');

  await pressButton('Tirar da lista: Rodos');

  expect(screen.getByText('1. Pneus')).toBeOnTheScreen();
});

test('a cancelled selection can be restored', async () => {
  await selectTenders(['Rodos']);
  await pressButton('Cancelar a lista');

  await pressButton('Desfazer');

  expect(screen.getByRole('checkbox', {name: 'Rodos'})).toBeChecked();
});

test('the 31st tender is refused with the limit', async () => {
  const notices = Array.from({length: 30}, (_, index) => buildNotice(index));
  await selectTenders([]);
  await act(async () => useShortlistStore.setState({notices}));

  await pressTender('Rodos');

  expect(screen.getByText(/até 30 licitações/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: 'Rodos'})).not.toBeChecked();
});

test('a switch of organization clears the selection', async () => {
  const organizations = [ORGANIZATION, OTHER_ORGANIZATION];
  await selectTenders(['Rodos'], {organizations});

  await act(async () => selectOrganization(OTHER_ORGANIZATION.id));

  expect(await screen.findByText('Rodos')).toBeOnTheScreen();
  expect(useShortlistStore.getState().notices).toEqual([]);
});
