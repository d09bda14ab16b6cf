import {screen} from '@testing-library/react-native';
import DashboardScreen from '../../src/screens/dashboard/DashboardScreen';
import {apiMock, renderScreen} from '../support';

export const DASHBOARD = {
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
  funnel: {
    matched_count: 0,
    pursued_count: 4,
    unmatched_count: 4,
    submitted_count: 0,
    won_count: 0,
  },
  margin: null,
  loss_reasons: [],
  price_gap: null,
  upcoming_deadlines: [],
};

export async function renderDashboard(overrides) {
  apiMock.onGet('/dashboard').reply(200, {...DASHBOARD, ...overrides});
  const result = await renderScreen(DashboardScreen);
  await screen.findByText('Taxa de vitória');
  return result;
}
