import {screen, waitFor} from '@testing-library/react-native';
import CitationChip from '../../src/screens/chat/CitationChip';
import PriceSearchScreen from '../../src/screens/prices/PriceSearchScreen';
import {apiMock, buildPage, renderScreen} from '../support';
import {pressButton, pressControl} from '../support/pressControl';
import {buildAward} from './factories';

const PRICES_BY_UNIT = {pacote: '12.0000', fardo: '80.0000'};

function stubSearch(overrides) {
  apiMock.onGet('/prices/summary').reply(({params}) => {
    const unit = params.unit ?? 'pacote';
    const summary = {
      corrected_query: null,
      award_count: 9,
      units: [
        {unit: 'pacote', award_count: 6},
        {unit: 'fardo', award_count: 3},
      ],
      unit,
      median_price: PRICES_BY_UNIT[unit],
      lower_price: '10.0000',
      upper_price: '90.0000',
      usual_discount: null,
      series: [],
    };
    return [200, {...summary, ...overrides}];
  });
  apiMock
    .onGet('/prices')
    .reply(({params}) => [
      200,
      buildPage([buildAward({description: `Papel em ${params.unit}`})]),
    ]);
}

function renderSearch(overrides) {
  stubSearch(overrides);
  return renderScreen(PriceSearchScreen, {params: {q: 'papel'}});
}

function getLastSearch() {
  return apiMock.history.get.findLast(({url}) => url === '/prices/summary')
    .params;
}

test('a search shows the median and the awards of the most frequent unit', async () => {
  await renderSearch();

  expect(await screen.findByText('Papel em pacote')).toBeOnTheScreen();
  expect(screen.getByText('R$ 12,00')).toBeOnTheScreen();
});

test('another unit has its own median and awards', async () => {
  await renderSearch();

  await pressControl('fardo · 3', 'radio');

  expect(await screen.findByText('Papel em fardo')).toBeOnTheScreen();
  expect(screen.getByText('R$ 80,00')).toBeOnTheScreen();
});

test('the chosen states filter the search', async () => {
  await renderSearch();
  await pressButton('Todo o Brasil');

  await pressControl('Bahia (BA)', 'checkbox');
  await pressButton('Aplicar');

  await waitFor(() => expect(getLastSearch().uf).toEqual(['BA']));
});

test('the chosen period filters the search', async () => {
  const now = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse('2026-08-20T15:00:00Z'));
  await renderSearch();
  await pressButton('Últimos 12 meses');

  await pressControl('Últimos 3 meses', 'radio');

  await waitFor(() => expect(getLastSearch().date_from).toBe('2026-05-20'));
  now.mockRestore();
});

test('a search with no result can drop its filters', async () => {
  await renderSearch({award_count: 0, units: []});

  await pressButton('Buscar sem filtros');

  await waitFor(() => expect(getLastSearch().date_from).toBeNull());
});

test('too few awards get no median', async () => {
  await renderSearch({median_price: null});

  expect(await screen.findByText(/São poucos preços/)).toBeOnTheScreen();
});

test('a corrected query is named', async () => {
  await renderSearch({corrected_query: 'papel toalha'});

  expect(
    await screen.findByText('Mostrando preços de “papel toalha”'),
  ).toBeOnTheScreen();
});

test("the catalog's products are suggested", async () => {
  stubSearch();
  apiMock
    .onGet('/catalog')
    .reply(200, buildPage([{id: 'item-1', name: 'Sabonete líquido'}]));
  await renderScreen(PriceSearchScreen);

  await pressButton('Sabonete líquido');

  await screen.findByText('Preço mediano');
  expect(getLastSearch().q).toBe('Sabonete líquido');
});

test.each([
  [
    {notice_id: 'notice-1', item_number: 3},
    'ItemPrice',
    {noticeId: 'notice-1', itemNumber: 3},
  ],
  [{price_query: 'luva'}, 'PriceSearch', {q: 'luva', isUnfiltered: true}],
])(
  "the assistant's citation %j opens %s",
  async (target, routeName, params) => {
    const {navigate} = await renderScreen(
      <CitationChip citation={{title: 'Preços', ...target}} />,
    );

    await pressButton('Preços');

    expect(navigate).toHaveBeenCalledWith(routeName, params);
  },
);
