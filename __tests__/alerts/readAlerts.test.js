import {act, screen, waitFor} from '@testing-library/react-native';
import {addReadAlert} from '../../src/offline/readAlerts';
import AlertsScreen from '../../src/screens/alerts/AlertsScreen';
import PushListener from '../../src/screens/alerts/PushListener';
import {apiMock, buildPage, ORGANIZATION, renderScreen} from '../support';

const READ_PATH = '/alerts/alert-1/read';
const ALERT = {
  id: 'alert-1',
  org_id: ORGANIZATION.id,
  kind: 'new_match',
  title: 'Nova licitação',
  subject: 'Materiais de limpeza',
  organization_name: ORGANIZATION.legal_name,
  read: false,
  created_at: '2027-01-08T12:00:00Z',
};

function renderInbox(options) {
  apiMock.onGet('/alerts').reply(200, buildPage([ALERT]));
  return renderScreen(
    <>
      <PushListener />
      <AlertsScreen />
    </>,
    options,
  );
}

async function readAlertOffline() {
  apiMock.onPost(READ_PATH).networkError();
  const {services} = await renderInbox();
  await screen.findByRole('button', {name: /^Não lido\./});
  await act(async () => addReadAlert(ALERT.id));
  await waitFor(() => expect(apiMock.history.post).toHaveLength(1));
  return services;
}

test('an alert stays read when the request that marks it fails', async () => {
  await readAlertOffline();

  expect(
    screen.getByRole('button', {name: /^Nova licitação/}),
  ).toBeOnTheScreen();
});

test('an alert read without a connection is marked on the server after a restart', async () => {
  const services = await readAlertOffline();
  await screen.unmountAsync();
  apiMock.resetHistory();
  apiMock.onPost(READ_PATH).reply(204);

  await renderInbox({services});

  expect(
    await screen.findByRole('button', {name: /^Nova licitação/}),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(apiMock.history.post).toMatchObject([{url: READ_PATH}]),
  );
});
