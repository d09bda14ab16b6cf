import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {notificationPermission} from '../../src/services/permissions';
import {createPushService} from '../../src/services/push';

jest.mock('../../src/services/permissions', () => ({
  notificationPermission: {getState: jest.fn(), request: jest.fn()},
}));
jest.mock('expo-notifications', () => {
  const getLastNotificationResponse = jest.fn();
  return {
    AndroidImportance: {HIGH: 6},
    addNotificationReceivedListener: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    addPushTokenListener: jest.fn(),
    clearLastNotificationResponse: () =>
      getLastNotificationResponse.mockReturnValue(null),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse,
    setNotificationChannelAsync: jest.fn(),
  };
});

const DATA = {alert_id: '7'};
// What the library builds from the intent of a tapped FCM notification.
const ANDROID_TAP = {
  notification: {
    request: {content: {title: null, data: DATA}, trigger: {type: 'push'}},
  },
};
const IOS_NOTIFICATION = {
  request: {
    content: {title: 'Prazo', body: 'Faltam 24 h', data: null},
    trigger: {type: 'push', payload: DATA},
  },
};

const listener = jest.fn();

function emitEvent(addListener, event) {
  addListener.mock.calls.forEach(([subscriber]) => subscriber(event));
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  notificationPermission.getState.mockResolvedValue('undetermined');
  notificationPermission.request.mockResolvedValue('granted');
  Notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: 'android',
    data: 'token-1',
  });
});

describe('register', () => {
  test('a granted request delivers the token', async () => {
    const push = createPushService();
    push.onToken(listener);

    await push.register();

    expect(listener).toHaveBeenCalledWith({
      token: 'token-1',
      platform: 'android',
    });
  });

  test('Android gets the channel that the server names', async () => {
    await createPushService().register();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'alerts',
      {name: 'Alertas', importance: 6},
    );
  });

  test('after a denial it neither asks again nor requests a token', async () => {
    notificationPermission.getState.mockResolvedValue('denied');

    expect(await createPushService().register()).toBe('denied');
    expect(notificationPermission.request).not.toHaveBeenCalled();
    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  test('a build without FCM configuration does not fail', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    Notifications.getDevicePushTokenAsync.mockRejectedValue(
      new Error('Default FirebaseApp is not initialized'),
    );

    expect(await createPushService().register()).toBe('granted');
  });
});

test('a rotated token is delivered', () => {
  createPushService().onToken(listener);

  emitEvent(Notifications.addPushTokenListener, {
    type: 'android',
    data: 'token-2',
  });

  expect(listener).toHaveBeenCalledWith({
    token: 'token-2',
    platform: 'android',
  });
});

describe('onMessage', () => {
  test('an iOS message takes its data from the APNs payload', () => {
    createPushService().onMessage(listener);

    emitEvent(Notifications.addNotificationReceivedListener, IOS_NOTIFICATION);

    expect(listener).toHaveBeenCalledWith({
      title: 'Prazo',
      body: 'Faltam 24 h',
      data: DATA,
      isOpened: false,
    });
  });

  test('a tap is reported as opened', () => {
    createPushService().onMessage(listener);

    emitEvent(
      Notifications.addNotificationResponseReceivedListener,
      ANDROID_TAP,
    );

    expect(listener).toHaveBeenCalledWith({
      title: '',
      body: '',
      data: DATA,
      isOpened: true,
    });
  });

  test('the tap that launched the app reaches only the first subscriber', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(ANDROID_TAP);
    const push = createPushService();

    push.onMessage(listener);
    push.onMessage(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
