const { createRequire } = require('node:module');
const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const requireFromSkia = createRequire(
  require.resolve('@shopify/react-native-skia/package.json')
);
const loadCanvasKit = requireFromSkia('canvaskit-wasm/bin/full/canvaskit');

/** React Native's environment, with a real CanvasKit behind Skia. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit({});
  }
};
