import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {
  clearPendingRoute,
  usePendingRouteStore,
} from '../../src/navigation/openRoute';
import PushListener from '../../src/screens/alerts/PushListener';
import {useSessionStore} from '../../src/stores/sessionStore';
import {
  apiMock,
  buildPage,
  getRequestBodies,
  ORGANIZATION,
  renderScreen,
} from '../support';

const MESSAGE = {
  title: 'Edital impugnado · Zeta Ltda',
  body: 'Materiais de limpeza',
  data: {
    alert_id: 'alert-1',
    org_id: 'zeta',
    kind: 'challenge',
    target_id: 'notice-1',
  },
  isOpened: true,
};

function getPendingRoute() {
  return usePendingRouteStore.getState().pendingRoute;
}

beforeEach(() => {
  clearPendingRoute();
  apiMock.onPut('/devices/current').reply(204);
  apiMock.onPost('/alerts/alert-1/read').reply(204);
});

test('does not ask for permission at launch', async () => {
  const {services} = await renderScreen(PushListener);

  expect(services.device.getState().pushPermission).toBe('undetermined');
});

test('registers the token once the user allows push in the system settings', async () => {
  const {services} = await renderScreen(PushListener, {
    device: {pushPermission: 'denied', pushToken: 'token-1'},
  });

  await act(async () => {
    focusManager.setFocused(false);
    services.device.setState({pushPermission: 'granted'});
    focusManager.setFocused(true);
  });

  await waitFor(() =>
    expect(getRequestBodies('put', '/devices/current')).toMatchObject([
      {token: 'token-1'},
    ]),
  );
});

test('the push that launched the app switches organization and is marked as read', async () => {
  await renderScreen(PushListener, {
    organizations: [ORGANIZATION, {...ORGANIZATION, id: 'zeta'}],
    device: {launchMessage: MESSAGE},
  });

  await waitFor(() =>
    expect(apiMock.history.post).toMatchObject([{url: '/alerts/alert-1/read'}]),
  );
  expect(useSessionStore.getState().organizationId).toBe('zeta');
  expect(getPendingRoute()).toMatchObject({
    name: 'NoticeDetail',
    params: {noticeId: 'notice-1'},
  });
});

test('a push for several alerts opens the inbox', async () => {
  const {services} = await renderScreen(PushListener);

  act(() => services.push.emitMessage({...MESSAGE, data: {kind: 'new_match'}}));

  expect(getPendingRoute()).toEqual({name: 'Alerts'});
});

test('a push of an organization that the user has left opens nothing', async () => {
  const {services} = await renderScreen(PushListener);

  act(() => services.push.emitMessage(MESSAGE));

  expect(await screen.findByText(/não faz mais parte/)).toBeOnTheScreen();
  expect(getPendingRoute()).toBeNull();
});

test('a push of an organization that the user joined on another device opens it', async () => {
  const {services} = await renderScreen(PushListener);
  apiMock
    .onGet('/organizations')
    .reply(200, buildPage([ORGANIZATION, {...ORGANIZATION, id: 'zeta'}]));

  act(() => services.push.emitMessage(MESSAGE));

  await waitFor(() =>
    expect(useSessionStore.getState().organizationId).toBe('zeta'),
  );
  expect(getPendingRoute()).toMatchObject({name: 'NoticeDetail'});
});

test('a foreground push shows a toast and does not navigate', async () => {
  const {services} = await renderScreen(PushListener);

  act(() => services.push.emitMessage({...MESSAGE, isOpened: false}));

  expect(
    await screen.findByText('Edital impugnado · Zeta Ltda'),
  ).toBeOnTheScreen();
  expect(getPendingRoute()).toBeNull();
});
