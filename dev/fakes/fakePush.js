import {createEmitter} from '../../src/services/createEmitter';
import {requestPermission} from './deviceStore';

/** A PushService with `emitMessage`, which delivers a message to the app. */
export function createFakePush(device) {
  const tokenEmitter = createEmitter();
  const messageEmitter = createEmitter();

  return {
    async permissionState() {
      return device.getState().pushPermission;
    },
    async register() {
      const {pushPromptResult, pushToken} = device.getState();
      const state = requestPermission(
        device,
        'pushPermission',
        pushPromptResult,
      );
      if (state === 'granted') {
        tokenEmitter.emit({token: pushToken, platform: 'android'});
      }
      return state;
    },
    onToken: tokenEmitter.subscribe,
    onMessage(listener) {
      const {launchMessage} = device.getState();
      if (launchMessage) {
        device.setState({launchMessage: null});
        listener({...launchMessage, isOpened: true});
      }
      return messageEmitter.subscribe(listener);
    },
    emitMessage: messageEmitter.emit,
  };
}
