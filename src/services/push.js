import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import i18n from '../locales';
import {createEmitter} from './createEmitter';
import {notificationPermission} from './permissions';

// The server and AndroidManifest.xml name the same channel.
const CHANNEL_ID = 'alerts';

async function createAndroidChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('alerts:title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** @returns {import('./ServicesContext').PushMessage} */
function convertNotification({request: {content, trigger}}, isOpened) {
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    // On iOS, content.data is filled only for messages from Expo's own service.
    data: trigger?.payload ?? content.data ?? {},
    isOpened,
  };
}

function subscribeToMessages(listener) {
  function handleResponse(response) {
    // Otherwise the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();
    listener(convertNotification(response.notification, true));
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener(notification =>
      listener(convertNotification(notification, false)),
    ),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** @returns {import('./ServicesContext').PushService} */
export function createPushService() {
  const tokenEmitter = createEmitter();

  function emitToken({data}) {
    tokenEmitter.emit({token: data, platform: Platform.OS});
  }

  Notifications.addPushTokenListener(emitToken);

  return {
    permissionState: notificationPermission.getState,
    async register() {
      await createAndroidChannel();
      let state = await notificationPermission.getState();
      if (state === 'undetermined') {
        state = await notificationPermission.request();
      }
      if (state === 'granted') {
        // Not awaited: offline, iOS answers only after reconnecting. It rejects
        // in a build without APNs or FCM set up, where only the inbox fills.
        Notifications.getDevicePushTokenAsync().then(emitToken, error =>
          console.warn(`No device push token: ${error.message}`),
        );
      }
      return state;
    },
    onToken: tokenEmitter.subscribe,
    onMessage: subscribeToMessages,
  };
}
