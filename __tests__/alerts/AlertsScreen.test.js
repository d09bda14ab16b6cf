import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {usePendingRouteStore} from '../../src/navigation/openRoute';
import AlertBell from '../../src/screens/alerts/AlertBell';
import AlertsScreen from '../../src/screens/alerts/AlertsScreen';
import {apiMock, buildPage, ORGANIZATION, renderScreen} from '../support';

const ALERT = {
  id: 'alert-1',
  org_id: ORGANIZATION.id,
  kind: 'new_match',
  target_id: 'target-1',
  opportunity_id: null,
  title: 'Nova licitação · Alvorada Higiene Ltda',
  body: 'Materiais de limpeza',
  headline: 'Nova licitação',
  organization_name: 'Alvorada Higiene Ltda',
  subject: 'Materiais de limpeza',
  details: '',
  read: false,
  created_at: '2027-01-08T12:00:00Z',
};

function stubAlerts(alerts) {
  apiMock.onGet('/alerts').reply(200, buildPage(alerts));
  apiMock
    .onGet('/alerts/unread-count')
    .reply(200, {count: alerts.filter(alert => !alert.read).length});
}

test.each([
  [{}, 'NoticeDetail', {noticeId: 'target-1'}],
  [{kind: 'doc_expiry'}, 'DocumentDetail', {documentId: 'target-1'}],
  [{opportunity_id: 'card-1'}, 'OpportunityDetail', {opportunityId: 'card-1'}],
  [
    {kind: 'new_file', attachment_id: '2'},
    'AttachmentViewer',
    {noticeId: 'target-1', attachmentId: '2'},
  ],
  [{kind: 'new_file'}, 'NoticeDetail', {noticeId: 'target-1', tab: 'files'}],
])(
  'an alert with %j opens %s and shows as read',
  async (values, name, params) => {
    stubAlerts([{...ALERT, ...values}]);
    await renderScreen(AlertsScreen);

    await fireEventAsync.press(
      await screen.findByRole('button', {name: /^Não lido\./}),
    );

    expect(usePendingRouteStore.getState().pendingRoute).toEqual({
      organizationId: ORGANIZATION.id,
      originName: 'Alerts',
      name,
      params,
    });
    expect(screen.queryByRole('button', {name: /^Não lido\./})).toBeNull();
  },
);

test('marks all alerts as read', async () => {
  stubAlerts([ALERT]);
  apiMock.onPost('/alerts/read').reply(() => {
    stubAlerts([{...ALERT, read: true}]);
    return [204];
  });
  await renderScreen(AlertsScreen);

  await fireEventAsync.press(
    await screen.findByRole('button', {name: 'Marcar todos como lidos'}),
  );

  expect(
    await screen.findByText(/foram marcados como lidos/),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(
      screen.queryByRole('button', {name: /^Não lido\./}),
    ).not.toBeOnTheScreen(),
  );
});

test('hides an alert of an organization that the user has left', async () => {
  stubAlerts([{...ALERT, org_id: 'former-organization'}]);
  await renderScreen(AlertsScreen);

  expect(
    await screen.findByText('Nenhum alerta por enquanto'),
  ).toBeOnTheScreen();
});

test('the bell announces the unread count', async () => {
  stubAlerts([ALERT, ALERT]);
  await renderScreen(AlertBell);

  expect(
    await screen.findByRole('button', {name: 'Alertas, 2 não lidos'}),
  ).toBeOnTheScreen();
});
