import {screen} from '@testing-library/react-native';
import {getCumulativeValues} from '../../src/screens/dashboard/awardedSeries';
import DashboardScreen from '../../src/screens/dashboard/DashboardScreen';
import {apiMock, renderScreen} from '../support';
import {pressControl} from '../support/pressControl';

const DASHBOARD = {
  first_day: '2027-02-09',
  last_day: '2027-03-10',
  stage_counts: [{stage: 'analysis', count: 4}],
  awarded_count: 2,
  lost_count: 1,
  win_rate: 67,
  awarded_value: '120000.00',
  previous_awarded_value: '100000.00',
  price_registration_value: '30000.00',
  daily_awarded_values: [
    {day: '2027-02-09', value: '30000.00'},
    {day: '2027-03-10', value: '90000.00'},
  ],
  average_score: 81,
  upcoming_deadlines: [],
};

async function renderDashboard(overrides) {
  apiMock.onGet('/dashboard').reply(200, {...DASHBOARD, ...overrides});
  const result = await renderScreen(DashboardScreen);
  await screen.findByText('Taxa de vitória');
  return result;
}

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
])('%s leads to the cards of %s', async (name, figure) => {
  const {navigate} = await renderDashboard();

  await pressControl(name);

  expect(navigate).toHaveBeenCalledWith('DashboardFigure', {
    period: '90d',
    figure,
  });
});

test('a refused export says why', async () => {
  const {services} = await renderDashboard();
  services.files.download.mockResolvedValue({
    status: 422,
    body: '{"code": "export_too_large"}',
  });

  await pressControl('Exportar planilha');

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
