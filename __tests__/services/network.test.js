import {NativeModules} from 'react-native';

const getCurrentState = jest.fn();
// The library itself runs, over this stand-in for its native module.
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure() {},
  addListener() {},
  removeListeners() {},
};
const {createNetworkService} = require('../../src/services/network');

function readIsOnline(nativeState) {
  getCurrentState.mockResolvedValue(nativeState);
  return new Promise(resolve => createNetworkService().onChange(resolve));
}

beforeEach(() => {
  global.fetch = jest.fn(() => new Promise(() => {}));
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s', async (isConnected, expected) => {
  expect(await readIsOnline({isConnected})).toBe(expected);
});

test('no reachability request is sent', async () => {
  await readIsOnline({type: 'wifi', isConnected: true});

  expect(fetch).not.toHaveBeenCalled();
});
