import {fireEventAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import ItemPriceScreen from '../../src/screens/prices/ItemPriceScreen';
import LikelyPriceRow from '../../src/screens/prices/LikelyPriceRow';
import {NOTICE_ID, NOTICE_PATH} from '../notice/factories';
import {apiMock, buildPage, renderScreen} from '../support';
import {pressButton, pressControl} from '../support/pressControl';
import {
  buildComparable,
  buildItemPrice,
  buildPoint,
  buildPrediction,
} from './factories';

const EXCLUSION_PATH = `${NOTICE_PATH}/items/1/excluded-comparables/1`;

function buildDetail(overrides) {
  return buildItemPrice({
    description: 'PAPEL TOALHA, 2 DOBRAS',
    unit: 'Pacote',
    quantity: '100.0000',
    comparables: [buildComparable()],
    series: [],
    ...overrides,
  });
}

function renderPrice(overrides, options) {
  apiMock
    .onGet(`${NOTICE_PATH}/items/1/price`)
    .reply(200, buildDetail(overrides));
  return renderScreen(ItemPriceScreen, {
    params: {noticeId: NOTICE_ID, itemNumber: 1},
    ...options,
  });
}

test('the likely price is shown against the estimate', async () => {
  await renderPrice();

  expect(await screen.findByText('R$ 12,00')).toBeOnTheScreen();
  expect(
    screen.getByRole('img', {name: 'R$ 10,50 a R$ 14,20. Estimado R$ 15,00'}),
  ).toBeOnTheScreen();
});

test('the usual discount and the likely total are shown', async () => {
  await renderPrice();

  expect(await screen.findByText('18%')).toBeOnTheScreen();
  expect(screen.getByText('R$ 1.200')).toBeOnTheScreen();
});

test('a likely price above the estimate is not shown as a negative discount', async () => {
  await renderPrice({
    estimate: '10.0000',
    prediction: buildPrediction({usual_discount: -0.2}),
  });

  expect(await screen.findByText('20% acima do estimado')).toBeOnTheScreen();
  expect(screen.queryByText('Desconto usual')).toBeNull();
});

test('a secret estimate is named, and not drawn', async () => {
  await renderPrice({estimate: null});

  expect(
    await screen.findByText('O órgão não divulgou o valor estimado'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('img', {name: 'R$ 10,50 a R$ 14,20'}),
  ).toBeOnTheScreen();
});

test('with too little evidence, a price search replaces the number', async () => {
  const {navigate} = await renderPrice({
    prediction: null,
    no_prediction_reason: 'too_little_evidence',
  });

  await pressButton('Pesquisar preços');

  expect(screen.queryByText('Preço provável do vencedor')).toBeNull();
  expect(navigate).toHaveBeenCalledWith('PriceSearch', {q: 'papel toalha'});
});

test("the suggested search omits a catalog description's attributes", async () => {
  const {navigate} = await renderPrice({
    description: 'Biscoito apresentação: redondo, sabor: coco',
    prediction: null,
    no_prediction_reason: 'comparables_disagree',
  });

  await pressButton('Pesquisar preços');

  expect(navigate).toHaveBeenCalledWith('PriceSearch', {q: 'biscoito'});
});

test.each([
  'Papel toalha interfolhado',
  'R$ 11,90',
  'por pacote',
  'Qtd. 1.200 · Marca Alva',
  'Limpa Sul Ltda',
  'SP · Município de Jaú',
  '9 mar 2026',
])('a comparable shows %s', async text => {
  await renderPrice({unit: null});

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a comparable of another pack size shows its converted price', async () => {
  await renderPrice({
    comparables: [buildComparable({adjusted_price: '5.9500'})],
  });

  expect(
    await screen.findByText('Ajustado ao item: R$ 5,95'),
  ).toBeOnTheScreen();
});

test('a comparable opens its source', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderPrice();

  await pressControl('Abrir fonte', 'link');

  expect(openUrl).toHaveBeenCalledWith('https://pncp.example/editais/7');
});

test('the details of a comparable lead to its winner', async () => {
  const {navigate} = await renderPrice();
  await pressButton(/Papel toalha interfolhado/);

  await pressButton('Vencedor');

  expect(navigate).toHaveBeenCalledWith('Supplier', {
    cnpj: '11444777000161',
    name: 'Limpa Sul Ltda',
  });
});

test('excluding a comparable shows the new price', async () => {
  apiMock.onPut(EXCLUSION_PATH).reply(
    200,
    buildDetail({
      prediction: buildPrediction({price: '13.0000'}),
      comparables: [buildComparable({is_excluded: true})],
    }),
  );
  await renderPrice();

  await pressButton('Desconsiderar');

  expect(await screen.findByText('R$ 13,00')).toBeOnTheScreen();
  expect(screen.getByText('Desconsiderada')).toBeOnTheScreen();
});

test("an exclusion also changes the price on the item's card", async () => {
  const params = {noticeId: NOTICE_ID, itemNumber: 1};
  apiMock
    .onGet(`${NOTICE_PATH}/prices`)
    .reply(200, buildPage([buildItemPrice()]));
  apiMock.onGet(`${NOTICE_PATH}/items/1/price`).reply(200, buildDetail());
  apiMock
    .onPut(EXCLUSION_PATH)
    .reply(200, buildDetail({prediction: buildPrediction({price: '13.0000'})}));
  await renderScreen(
    <>
      <LikelyPriceRow {...params} />
      <ItemPriceScreen route={{params}} />
    </>,
  );
  await screen.findByRole('button', {name: 'R$ 12,00'});

  await pressButton('Desconsiderar');

  expect(
    await screen.findByRole('button', {name: 'R$ 13,00'}),
  ).toBeOnTheScreen();
});

test('an excluded comparable can be restored', async () => {
  apiMock.onDelete(EXCLUSION_PATH).reply(200, buildDetail());
  await renderPrice({comparables: [buildComparable({is_excluded: true})]});

  await pressButton('Voltar a usar');

  expect(
    await screen.findByRole('button', {name: 'Desconsiderar'}),
  ).toBeOnTheScreen();
});

test('a failed exclusion is reported and changes nothing', async () => {
  apiMock.onPut(EXCLUSION_PATH).networkError();
  await renderPrice();

  await pressButton('Desconsiderar');

  expect(await screen.findByText(/Verifique sua conexão/)).toBeOnTheScreen();
  expect(screen.queryByText('Desconsiderada')).toBeNull();
});

test('a Viewer cannot exclude a comparable', async () => {
  await renderPrice({}, {role: 'viewer'});

  await screen.findByText('Papel toalha interfolhado');

  expect(screen.queryByText('Desconsiderar')).toBeNull();
});

test('the comparables after the third are shown on request', async () => {
  const comparables = [1, 2, 3, 4, 5].map(id =>
    buildComparable({award_id: id}),
  );
  await renderPrice({comparables});
  expect(await screen.findAllByText('R$ 11,90')).toHaveLength(3);

  await pressButton('Ver as 5 compras');

  expect(screen.getAllByText('R$ 11,90')).toHaveLength(5);
});

test('a screen reader steps through the months of the chart', async () => {
  await renderPrice({
    series: [
      buildPoint('2026-01-01', '9.0000'),
      buildPoint('2026-03-01', '11.0000'),
    ],
  });
  await screen.findByText('R$ 11,00 em mar 2026');

  await fireEventAsync(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: {actionName: 'decrement'},
  });

  expect(screen.getByText('R$ 9,00 em jan 2026')).toBeOnTheScreen();
});

test.each([
  [0.31, /resultado de 31% das licitações/],
  [0.002, /resultado de menos de 1% das licitações/],
  [null, /^12\.500 preços vencedores de 9 estados, de fev 2025 a mar 2026\.$/],
])('a covered share of %s is stated', async (share, expected) => {
  apiMock.onGet('/prices/coverage').reply(200, {
    award_count: 12500,
    first_awarded_on: '2025-02-03',
    last_awarded_on: '2026-03-09',
    uf_count: 9,
    covered_share: share,
  });

  await renderPrice();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the free tier sees the gate', async () => {
  await renderPrice({}, {tier: 'free'});

  expect(
    await screen.findByText('Saiba por quanto dá para vencer'),
  ).toBeOnTheScreen();
});
