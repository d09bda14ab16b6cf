import {screen} from '@testing-library/react-native';
import {getCumulativeValues} from '../../src/screens/dashboard/awardedSeries';
import {pressControl} from '../support/pressControl';
import {DASHBOARD, renderDashboard} from './fixtures';

const RESULTS = {
  funnel: {
    matched_count: 42,
    pursued_count: 9,
    unmatched_count: 2,
    submitted_count: 5,
    won_count: 2,
  },
  margin: {profit: '18000.00', percent: '20.0', coverage_percent: 75},
  loss_reasons: [
    {key: 'price', text: null, count: 3},
    {key: 'typed:frete', text: 'Frete', count: 2},
    {key: 'not_given', text: null, count: 1},
  ],
  price_gap: {percent: '7.5', item_count: 12, card_count: 1},
};

test('the awarded value shows its change and its share of price registration', async () => {
  await renderDashboard();

  expect(screen.getByText('R$ 120.000')).toBeOnTheScreen();
  expect(screen.getByText('+20%')).toBeOnTheScreen();
  expect(
    screen.getByText('25% do total, sem garantia de compra'),
  ).toBeOnTheScreen();
});

test('the win rate is a dash when nothing was won or lost', async () => {
  await renderDashboard({win_rate: null, awarded_count: 0, lost_count: 0});

  expect(screen.getByText('—')).toBeOnTheScreen();
});

test.each([
  [/Valor ganho/, 'awarded'],
  [/registro de preços/, 'price_registration'],
  [/Taxa de vitória/, 'win_rate'],
  [/Pontuação média/, 'average_score'],
  [/Análise/, 'analysis'],
  [/Seguidas/, 'funnel_pursued'],
  [/Enviadas/, 'funnel_submitted'],
  [/Margem/, 'margin'],
  [/Vencedor abaixo/, 'price_gap'],
])('%s leads to the cards of %s', async (name, figure) => {
  const {navigate} = await renderDashboard(RESULTS);

  await pressControl(name);

  expect(navigate).toHaveBeenCalledWith('DashboardFigure', {
    period: {period: '90d'},
    figure,
  });
});

test('a refused export says why', async () => {
  const {services} = await renderDashboard();
  services.files.download.mockResolvedValue({
    status: 422,
    body: '{"code": "export_too_large"}',
  });

  await pressControl('Relatório e planilha');
  await pressControl('Planilha de licitações e indicadores');

  expect(
    await screen.findByText(/mais de 20.000 oportunidades/),
  ).toBeOnTheScreen();
});

test('the chart includes the wins of the first and the last day', () => {
  expect(getCumulativeValues(DASHBOARD)).toEqual([
    0,
    ...Array(11).fill(30000),
    120000,
  ]);
});

test('figures without data have no card', async () => {
  await renderDashboard();

  expect(
    screen.queryByText(/Funil|Margem|Vencedor|Motivos das perdas/),
  ).toBeNull();
});

test.each([
  [/Margem/, /Lucro de R\$ 18 mil .* 75% do valor ganho20%/],
  [/Vencedor abaixo/, /Em 12 itens perdidos de 1 licitação, .*7,5%/],
])('%s says what it covers', async (name, expectedText) => {
  await renderDashboard(RESULTS);

  expect(screen.getByRole('button', {name})).toHaveTextContent(expectedText);
});

test('a negative margin is a loss', async () => {
  await renderDashboard({
    margin: {profit: '-500.00', percent: '-2.5', coverage_percent: 100},
  });

  expect(screen.getByRole('button', {name: /Margem/})).toHaveTextContent(
    /Prejuízo de R\$ 500 .*−2,5%/,
  );
});

test('a negative gap says that the winner was above', async () => {
  await renderDashboard({
    price_gap: {percent: '-4.0', item_count: 1, card_count: 1},
  });

  expect(
    screen.getByRole('button', {name: /Vencedor acima/}),
  ).toHaveTextContent(/conhecidos4%/);
});

test('a period with matches and no cards shows its funnel', async () => {
  await renderDashboard({
    stage_counts: [{stage: 'analysis', count: 0}],
    funnel: {...DASHBOARD.funnel, matched_count: 42},
  });

  expect(screen.getByText('42')).toBeOnTheScreen();
});

test('the funnel says how many cards had no match', async () => {
  await renderDashboard(RESULTS);

  expect(screen.getByText(/2 seguidas pela busca ou à mão/)).toBeOnTheScreen();
});

test.each([
  ['Preço do concorrente', 'price'],
  ['Frete', 'typed:frete'],
  ['Não informado', 'not_given'],
])('the reason %s leads to its losses', async (title, reason) => {
  const {navigate} = await renderDashboard(RESULTS);

  await pressControl(new RegExp(title));

  expect(navigate).toHaveBeenCalledWith('DashboardFigure', {
    period: {period: '90d'},
    figure: 'lost',
    reason,
    title,
  });
});
