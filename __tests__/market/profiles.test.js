import {fireEventAsync, screen} from '@testing-library/react-native';
import CompetitorsCard from '../../src/screens/market/CompetitorsCard';
import {
  BuyerScreen,
  SupplierScreen,
} from '../../src/screens/market/PartyScreen';
import PartySearchScreen from '../../src/screens/market/PartySearchScreen';
import NoticeDetailScreen from '../../src/screens/notice/NoticeDetailScreen';
import {
  buildNotice,
  NOTICE_ID,
  NOTICE_PATH,
  stubNotice,
} from '../notice/factories';
import {buildAward} from '../prices/factories';
import {apiMock, buildPage, renderScreen} from '../support';
import {pressButton, pressControl} from '../support/pressControl';

const SUPPLIER = {cnpj: '11444777000161', name: 'Limpa Sul Ltda'};
const BUYER = {cnpj: '46195079000154', name: 'Município de Jaú'};
const FIGURES = {
  award_count: 40,
  purchase_count: 12,
  total_value: '250000.00',
  usual_discount: 0.21,
};
const PROFILE = {
  ...FIGURES,
  first_award_date: '2025-02-03',
  last_award_date: '2026-03-09',
  discount_award_count: 35,
  trades: [],
  products: [{...FIGURES, name: 'Papel toalha'}],
  states: [{...FIGURES, uf: 'SP'}],
};

function renderSupplier(options) {
  apiMock.onGet(`/suppliers/${SUPPLIER.cnpj}`).reply(200, {
    ...PROFILE,
    ...SUPPLIER,
    buyer_count: 7,
    buyers: [{...FIGURES, ...BUYER}],
  });
  return renderScreen(SupplierScreen, {params: SUPPLIER, ...options});
}

function renderBuyer(overrides) {
  apiMock.onGet(`/buyers/${BUYER.cnpj}`).reply(200, {
    ...PROFILE,
    ...BUYER,
    supplier_count: 2,
    suppliers: [{...FIGURES, cnpj: null, name: 'Casa do Papel'}],
    open_tender_count: 1,
    open_tenders: [buildNotice()],
    ...overrides,
  });
  return renderScreen(BuyerScreen, {params: BUYER});
}

function renderCompetitors(competitors, options) {
  apiMock
    .onGet(`${NOTICE_PATH}/competitors`)
    .reply(200, {...buildPage(competitors), basis: 'products'});
  return renderScreen(<CompetitorsCard noticeId={NOTICE_ID} />, options);
}

test.each([
  'Papel toalha',
  'São Paulo',
  'Município de Jaú',
  '21%',
  /não há taxa de vitória/,
])("a supplier's page shows %s", async text => {
  await renderSupplier();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("a supplier's buyer opens its page", async () => {
  const {navigate} = await renderSupplier();

  await pressButton(/Município de Jaú/);

  expect(navigate).toHaveBeenCalledWith('Buyer', BUYER);
});

test("a supplier's awards are listed in their tab", async () => {
  apiMock
    .onGet(`/suppliers/${SUPPLIER.cnpj}/awards`)
    .reply(200, buildPage([buildAward()]));
  await renderSupplier();

  await pressControl('Itens ganhos', 'tab');

  expect(
    await screen.findByText('Papel toalha interfolhado'),
  ).toBeOnTheScreen();
});

test('a supplier with no stored award keeps its name and says so', async () => {
  await renderScreen(SupplierScreen, {params: SUPPLIER});

  expect(
    await screen.findByText('Nenhum resultado no histórico'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', {name: 'Limpa Sul Ltda'}),
  ).toBeOnTheScreen();
});

test("the free tier sees the gate, and no supplier's figures are requested", async () => {
  await renderSupplier({tier: 'free'});

  expect(
    await screen.findByText('Conheça concorrentes e órgãos'),
  ).toBeOnTheScreen();
  expect(
    apiMock.history.get.filter(({url}) => url.startsWith('/suppliers')),
  ).toEqual([]);
});

test('a winner without a CNPJ has no page', async () => {
  await renderBuyer();

  await screen.findByText('Casa do Papel');

  expect(screen.queryByRole('button', {name: /Casa do Papel/})).toBeNull();
});

test('a buyer with no stored award still lists its open tenders', async () => {
  const {navigate} = await renderBuyer({award_count: 0});

  await pressControl(/Abertas/, 'tab');
  await pressButton(/Materiais de limpeza/);

  expect(navigate).toHaveBeenCalledWith('NoticeDetail', {noticeId: NOTICE_ID});
});

test("a notice's agency opens the buyer's page", async () => {
  stubNotice({agency: BUYER.name, agency_cnpj: BUYER.cnpj});
  const {navigate} = await renderScreen(NoticeDetailScreen, {
    params: {noticeId: NOTICE_ID},
  });

  await pressControl(/Município de Jaú/, 'link');

  expect(navigate).toHaveBeenCalledWith('Buyer', BUYER);
});

test('a likely competitor shows its wins and opens its page', async () => {
  const {navigate} = await renderCompetitors([
    {
      ...SUPPLIER,
      purchase_count: 8,
      state_purchase_count: 5,
      buyer_purchase_count: 2,
      usual_discount: 0.2,
    },
  ]);

  await pressButton('8 vitórias · 5 no estado · desconto de 20%');

  expect(navigate).toHaveBeenCalledWith('Supplier', SUPPLIER);
});

test('an agency is found by name', async () => {
  apiMock.onGet('/suppliers').reply(200, buildPage([]));
  apiMock
    .onGet('/buyers')
    .reply(({params}) => [
      200,
      buildPage(params.q === 'jau' ? [{...FIGURES, ...BUYER}] : []),
    ]);
  const {navigate} = await renderScreen(PartySearchScreen);

  await pressControl('Órgãos', 'tab');
  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'jau');
  await pressButton(/Município de Jaú/);

  expect(navigate).toHaveBeenCalledWith('Buyer', BUYER);
});
