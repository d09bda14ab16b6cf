const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const canvasKit = initCanvasKit();

/** Skia's Jest mock draws with the global CanvasKit. */
module.exports = class Environment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
  }
};
