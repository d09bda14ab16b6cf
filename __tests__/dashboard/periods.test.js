import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {getAxisLabels} from '../../src/screens/dashboard/awardedSeries';
import DashboardReportScreen from '../../src/screens/dashboard/DashboardReportScreen';
import {apiMock, renderScreen} from '../support';
import {pressButton, pressControl} from '../support/pressControl';
import {renderDashboard} from './fixtures';

// April has already begun in UTC.
const NOW = Date.parse('2027-03-31T22:00:00-03:00');

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

afterEach(() => {
  Date.now.mockRestore();
});

function getLastPeriod() {
  return apiMock.history.get.findLast(({url}) => url === '/dashboard').params;
}

async function pickDate(name, day) {
  await pressButton(name);
  await fireEventAsync(
    screen.getByTestId('date-picker'),
    'confirm',
    new Date(`${day}T12:00`),
  );
}

async function chooseRange(firstDay, lastDay) {
  await pressControl('Mês', 'tab');
  await pickDate(/Ou as datas/, firstDay);
  await pickDate(/Até/, lastDay);
  await pressButton('Ver estas datas');
}

async function chooseMonth(name) {
  await pressControl('Mês', 'tab');
  await pressButton(name);
  await screen.findByText('Taxa de vitória');
}

test('a month is requested by its name', async () => {
  await renderDashboard();

  await chooseMonth('fev 2027');

  expect(getLastPeriod()).toEqual({month: '2027-02'});
});

test.each([
  ['fev 2027', 0],
  ['mar 2027', 1],
])('%s has %i sections of upcoming deadlines', async (month, expectedCount) => {
  await renderDashboard();

  await chooseMonth(month);

  expect(screen.queryAllByText('Próximos prazos')).toHaveLength(expectedCount);
});

test('a range is requested by its days', async () => {
  await renderDashboard();

  await chooseRange('2027-01-05', '2027-02-20');

  await waitFor(() =>
    expect(getLastPeriod()).toEqual({
      first_day: '2027-01-05',
      last_day: '2027-02-20',
    }),
  );
});

test.each([
  ['2027-02-20', '2027-01-05', 'A data inicial não pode ser depois da final.'],
  ['2027-03-01', '2027-04-01', 'O período não pode terminar depois de hoje.'],
  ['2020-01-01', '2027-01-05', 'Escolha um período de até 5 anos.'],
])('the range %s to %s is refused', async (firstDay, lastDay, message) => {
  await renderDashboard();

  await chooseRange(firstDay, lastDay);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the monthly report is of the last complete month by default', async () => {
  const {navigate} = await renderDashboard();

  await pressButton('Relatório e planilha');
  await pressButton('Relatório mensal em PDF');

  expect(navigate).toHaveBeenCalledWith('DashboardReport', {
    period: {month: '2027-02'},
  });
});

test('the report is downloaded under the names of the client and the month', async () => {
  const {services} = await renderScreen(DashboardReportScreen, {
    params: {period: {month: '2027-02'}},
  });

  await screen.findByRole('button', {name: 'Compartilhar'});

  expect(services.files.download.mock.lastCall[0]).toMatchObject({
    url: expect.stringContaining('/dashboard/report?month=2027-02'),
    fileName: 'relatorio-alvorada-higiene-ltda-2027-02.pdf',
  });
});

test('the chart of one day has one label', () => {
  expect(
    getAxisLabels({first_day: '2027-03-10', last_day: '2027-03-10'}),
  ).toEqual(['10 mar']);
});
