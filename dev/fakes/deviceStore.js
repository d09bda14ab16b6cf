import {createStore} from 'zustand';

/**
 * The state of the simulated phone. The fakes read and write it, and tests
 * control them through `getState` and `setState`.
 */
export function createDeviceStore(initialState) {
  return createStore(() => ({
    isOnline: true,
    pushPermission: 'undetermined',
    pushPromptResult: 'granted',
    pushToken: `fake-${Math.random().toString(16).slice(2)}`,
    /** The notification whose tap launched the app. */
    launchMessage: null,
    cameraPermission: 'undetermined',
    cameraPromptResult: 'granted',
    /** @type {'available' | 'slow' | 'unreachable'} */
    storeAvailability: 'available',
    /** @type {'success' | 'cancel' | 'pending' | 'failure'} */
    purchaseOutcome: 'success',
    receipt: null,
    pendingReceipt: null,
    sharedItems: [],
    openedFiles: [],
    /** @type {'success' | 'cancel' | 'failure'} */
    saveOutcome: 'success',
    savedFiles: [],
    settingsOpenCount: 0,
    ...initialState,
  }));
}

/** Like the operating system, prompts only while the state is undetermined. */
export function requestPermission(device, permissionKey, promptResult) {
  if (device.getState()[permissionKey] === 'undetermined') {
    device.setState({[permissionKey]: promptResult});
  }
  return device.getState()[permissionKey];
}
