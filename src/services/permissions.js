import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

import {secureStorage} from './secureStorage';

/**
 * Android reports DENIED both before the first request and after a refusal, so
 * the request is recorded under `storageKey`. iOS reports a refusal as BLOCKED.
 */
function createPermission({storageKey, checkStatus, requestStatus}) {
  async function convertStatus(status) {
    if (status === RESULTS.GRANTED || status === RESULTS.LIMITED) {
      return 'granted';
    }
    const wasRequested =
      Platform.OS === 'android' && (await secureStorage.getItem(storageKey));
    return status === RESULTS.DENIED && !wasRequested
      ? 'undetermined'
      : 'denied';
  }

  return {
    async getState() {
      return convertStatus(await checkStatus());
    },
    async request() {
      const status = await requestStatus();
      await secureStorage.setItem(storageKey, 'true');
      return convertStatus(status);
    },
  };
}

function getCameraPermissionName() {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.ANDROID.CAMERA;
}

const cameraPermission = createPermission({
  storageKey: 'certame.requested.camera',
  checkStatus: () => check(getCameraPermissionName()),
  requestStatus: () => request(getCameraPermissionName()),
});

export const notificationPermission = createPermission({
  storageKey: 'certame.requested.notifications',
  checkStatus: async () => (await checkNotifications()).status,
  requestStatus: async () =>
    (await requestNotifications(['alert', 'badge', 'sound'])).status,
});

/** @type {import('./ServicesContext').PermissionService} */
export const permissions = {
  getCameraState: cameraPermission.getState,
  requestCamera: cameraPermission.request,
  openSettings: () => openSettings('application'),
};
