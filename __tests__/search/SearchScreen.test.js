import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import * as NoticeCardModule from '../../src/screens/notice/NoticeCard';
import SearchScreen from '../../src/screens/search/SearchScreen';
import {buildNotice, NOTICE_ID} from '../notice/factories';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';
import {pressControl} from '../support/pressControl';

function stubResults(
  results,
  count = {count: results.length, is_capped: false},
) {
  apiMock.onGet('/notices').reply(200, buildPage(results));
  apiMock.onGet('/notices/count').reply(200, count);
}

function listSearchParams() {
  return apiMock.history.get
    .filter(({url}) => url === '/notices')
    .map(({params}) => params);
}

function waitForSearch(params) {
  return waitFor(() => expect(listSearchParams().at(-1)).toMatchObject(params));
}

function submitSearch(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

beforeEach(() => {
  stubResults([buildNotice()]);
  apiMock
    .onGet('/notices/filter-options')
    .reply(200, {modalities: [{code: 8, label: 'Dispensa'}], portals: ['BNC']});
});

test('starts with the notices that take proposals', async () => {
  await renderScreen(SearchScreen);

  expect(await screen.findByText('1 licitação')).toBeOnTheScreen();
  await waitForSearch({q: '', status: ['open', 'challenged'], order: 'newest'});
});

test('a capped count has a plus sign', async () => {
  stubResults([buildNotice()], {count: 1000, is_capped: true});
  await renderScreen(SearchScreen);

  expect(await screen.findByText('1.000+ licitações')).toBeOnTheScreen();
});

test('keystrokes do not render the list, and a pause sends one search', async () => {
  const renderCard = jest.spyOn(NoticeCardModule, 'default');
  await renderScreen(SearchScreen);
  await screen.findByText('Materiais de limpeza');
  expect(renderCard).toHaveBeenCalled();
  renderCard.mockClear();

  ['p', 'pn', 'pneu'].forEach(text =>
    fireEvent.changeText(screen.getByRole('searchbox'), text),
  );

  expect(renderCard).not.toHaveBeenCalled();
  await waitForSearch({q: 'pneu'});
  expect(listSearchParams().map(({q}) => q)).toEqual(['', 'pneu']);
});

test('highlights count code points, and the snippet names its item', async () => {
  stubResults([
    buildNotice({
      snippet: {
        item_number: 12,
        text: '🧻 papel toalha branco',
        highlights: [{start: 2, end: 14}],
      },
    }),
  ]);
  await renderScreen(SearchScreen);

  expect(await screen.findByText('papel toalha')).toBeOnTheScreen();
  expect(screen.getByText('Item 12: 🧻 papel toalha branco')).toBeOnTheScreen();
});

test('a result opens its notice', async () => {
  const {navigate} = await renderScreen(SearchScreen);

  await pressControl(/Materiais de limpeza/);

  expect(navigate).toHaveBeenCalledWith('NoticeDetail', {noticeId: NOTICE_ID});
});

test('a chosen filter becomes a chip that removes it', async () => {
  await renderScreen(SearchScreen);

  await pressControl('Modalidade');
  await pressControl('Dispensa', 'checkbox');
  await pressControl('Aplicar');
  await waitForSearch({modality: [8]});
  await pressControl('Remover Dispensa');

  expect(screen.getByRole('button', {name: 'Modalidade'})).toBeOnTheScreen();
});

test('a value is read as Brazilians type it', async () => {
  await renderScreen(SearchScreen);

  await pressControl('Valor');
  fireEvent.changeText(await screen.findByLabelText('Valor mínimo'), '80.000');
  await pressControl('Aplicar');

  await waitForSearch({min_value: '80000.00', max_value: null});
  expect(screen.getByText('A partir de R$ 80.000')).toBeOnTheScreen();
});

test('a maximum below the minimum is refused', async () => {
  await renderScreen(SearchScreen);

  await pressControl('Valor');
  fireEvent.changeText(await screen.findByLabelText('Valor mínimo'), '1.000');
  fireEvent.changeText(screen.getByLabelText('Valor máximo'), '999');
  await pressControl('Aplicar');

  expect(
    await screen.findByText('Informe um valor maior que o mínimo.'),
  ).toBeOnTheScreen();
});

test('a text over 200 characters is explained and not sent', async () => {
  await renderScreen(SearchScreen);
  await screen.findByText('1 licitação');

  submitSearch('x'.repeat(201));

  expect(await screen.findByText(/no máximo 200 caracteres/)).toBeOnTheScreen();
  expect(listSearchParams()).toHaveLength(1);
});

test('an empty result offers to search without filters', async () => {
  stubResults([]);
  await renderScreen(SearchScreen);
  submitSearch('pneu');

  await pressControl('Buscar sem filtros');

  await waitForSearch({q: 'pneu', status: []});
});

test('a recent search fills the field', async () => {
  await renderScreen(SearchScreen);
  submitSearch('pneu');
  await pressControl('Limpar busca');

  await pressControl('pneu');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('pneu');
});

test('recent searches survive a restart', async () => {
  const {services} = await renderScreen(SearchScreen);
  submitSearch('pneu');
  await screen.findByText('1 licitação');
  await screen.unmountAsync();

  await renderScreen(SearchScreen, {services});

  expect(await screen.findByRole('button', {name: 'pneu'})).toBeOnTheScreen();
});

test('a saved search keeps its text and its lasting filters', async () => {
  apiMock.onPost('/rules').reply(201, {id: 'rule-1'});
  await renderScreen(SearchScreen);
  submitSearch('pneu -recapagem');
  await pressControl('ME/EPP');
  await pressControl('Estado');
  await pressControl('São Paulo (SP)', 'checkbox');
  await pressControl('Aplicar');

  await pressControl('Monitorar esta busca');
  await pressControl('Criar regra');

  await screen.findByText('Estamos monitorando esta busca.');
  expect(getRequestBodies('post', '/rules')).toEqual([
    {
      name: 'Pneu -recapagem · SP · ME/EPP',
      keywords: ['pneu -recapagem'],
      ufs: ['SP'],
      is_region_required: true,
      modality_codes: [],
      portals: [],
      min_value: null,
      max_value: null,
      is_small_business_only: true,
      is_price_registration_only: false,
    },
  ]);
});

test('the rule limit of the free tier leads to the plans', async () => {
  apiMock.onPost('/rules').reply(402, {code: 'rule_limit_reached'});
  const {navigate} = await renderScreen(SearchScreen, {tier: 'free'});
  submitSearch('pneu');

  await pressControl('Monitorar esta busca');
  await pressControl('Criar regra');
  await pressControl('Ver planos');

  expect(navigate).toHaveBeenCalledWith('Subscription', {feature: 'rules'});
});

test('a Viewer cannot save a search', async () => {
  await renderScreen(SearchScreen, {role: 'viewer'});

  submitSearch('pneu');

  await screen.findByText('1 licitação');
  expect(screen.queryByText('Monitorar esta busca')).toBeNull();
});

test('pressing a tip searches for its example', async () => {
  await renderScreen(SearchScreen);

  fireEvent.press(await screen.findByText('notebook ou laptop'));

  await waitForSearch({q: 'notebook ou laptop'});
  expect(screen.getByRole('searchbox')).toHaveDisplayValue(
    'notebook ou laptop',
  );
});
