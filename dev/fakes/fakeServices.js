import {requestPermission} from './deviceStore';
import {createFakeBilling} from './fakeBilling';
import {createFakePush} from './fakePush';

function createFakeNetwork(device) {
  return {
    onChange(listener) {
      listener(device.getState().isOnline);
      return device.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) {
          listener(state.isOnline);
        }
      });
    },
  };
}

function createFakePermissions(device) {
  return {
    async getCameraState() {
      return device.getState().cameraPermission;
    },
    async requestCamera() {
      const {cameraPromptResult} = device.getState();
      return requestPermission(device, 'cameraPermission', cameraPromptResult);
    },
    async openSettings() {
      device.setState(state => ({
        settingsOpenCount: state.settingsOpenCount + 1,
      }));
    },
  };
}

function createFakeShare(device) {
  async function recordSharedItem(item) {
    device.setState(state => ({sharedItems: [...state.sharedItems, item]}));
  }
  return {shareText: recordSharedItem, shareFile: recordSharedItem};
}

/** The fakes that the browser preview and Jest have in common. */
export function createFakeServices(device) {
  return {
    network: createFakeNetwork(device),
    push: createFakePush(device),
    billing: createFakeBilling(device),
    share: createFakeShare(device),
    permissions: createFakePermissions(device),
  };
}
