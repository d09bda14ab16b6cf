import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import NotificationSettings from '../../src/screens/alerts/NotificationSettings';
import {apiMock, getRequestBodies, renderScreen} from '../support';

beforeEach(() => {
  apiMock
    .onGet('/alert-preferences')
    .reply(200, {disabled_kinds: ['deadline']});
  apiMock.onGet('/me/digest').reply(200, {is_enabled: false});
});

test('a switch turns its kind on', async () => {
  apiMock.onPut('/alert-preferences/deadline').reply(204);
  await renderScreen(NotificationSettings);

  await fireEventAsync.press(
    await screen.findByRole('switch', {name: 'Prazos', checked: false}),
  );

  await waitFor(() =>
    expect(getRequestBodies('put', '/alert-preferences/deadline')).toEqual([
      {is_enabled: true},
    ]),
  );
});

test('a failed change is reported and the switch returns', async () => {
  apiMock.onPut('/alert-preferences/deadline').networkError();
  await renderScreen(NotificationSettings);

  await fireEventAsync.press(
    await screen.findByRole('switch', {name: 'Prazos'}),
  );

  expect(await screen.findByText(/falar com o servidor/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', {name: 'Prazos', checked: false}),
  ).toBeOnTheScreen();
});

test('with push denied, the banner leads to the system settings', async () => {
  const {services} = await renderScreen(NotificationSettings, {
    device: {pushPermission: 'denied'},
  });

  await fireEventAsync.press(
    await screen.findByRole('button', {name: 'Abrir ajustes do celular'}),
  );

  expect(services.device.getState().settingsOpenCount).toBe(1);
});

test('granting the permission removes the banner', async () => {
  await renderScreen(NotificationSettings);

  await fireEventAsync.press(
    await screen.findByRole('button', {name: 'Ativar notificações'}),
  );

  await waitFor(() =>
    expect(
      screen.queryByText('Receba os alertas no celular'),
    ).not.toBeOnTheScreen(),
  );
});

test('a server without push says so instead of asking for the permission', async () => {
  apiMock
    .onGet('/alert-preferences')
    .reply(200, {disabled_kinds: [], is_push_available: false});
  await renderScreen(NotificationSettings);

  expect(await screen.findByText(/não envia notificações/)).toBeOnTheScreen();
  expect(screen.queryByText('Ativar notificações')).not.toBeOnTheScreen();
});
