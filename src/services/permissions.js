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

const STATES_BY_STATUS = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  // The system can still prompt, as after an "only this time" grant has ended.
  [RESULTS.DENIED]: 'undetermined',
  [RESULTS.BLOCKED]: 'denied',
  [RESULTS.UNAVAILABLE]: 'denied',
};

/**
 * On Android only a request reports BLOCKED, and a later check reports DENIED,
 * so the refusal is recorded under `storageKey`.
 */
function createPermission({storageKey, checkStatus, requestStatus}) {
  const clearRefusal = () => secureStorage.removeItem(storageKey);

  return {
    clearRefusal,
    async getState() {
      const state = STATES_BY_STATUS[await checkStatus()];
      if (state === 'granted') {
        await clearRefusal();
      }
      return (await secureStorage.getItem(storageKey)) ? 'denied' : state;
    },
    async request() {
      const status = await requestStatus();
      if (Platform.OS === 'android' && status === RESULTS.BLOCKED) {
        await secureStorage.setItem(storageKey, 'true');
      }
      return STATES_BY_STATUS[status];
    },
  };
}

function getCameraPermissionName() {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.ANDROID.CAMERA;
}

const cameraPermission = createPermission({
  storageKey: 'certame.blocked.camera',
  checkStatus: () => check(getCameraPermissionName()),
  requestStatus: () => request(getCameraPermissionName()),
});

export const notificationPermission = createPermission({
  storageKey: 'certame.blocked.notifications',
  checkStatus: async () => (await checkNotifications()).status,
  requestStatus: async () =>
    (await requestNotifications(['alert', 'badge', 'sound'])).status,
});

/** @type {import('./ServicesContext').PermissionService} */
export const permissions = {
  getCameraState: cameraPermission.getState,
  requestCamera: cameraPermission.request,
  async openSettings() {
    // The camera can be set to "ask every time" there, which no check reveals.
    await cameraPermission.clearRefusal();
    await openSettings('application');
  },
};
