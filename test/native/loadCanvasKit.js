const { TextDecoder } = require('node:util');

const CanvasKitInit = require('canvaskit-wasm/bin/full/canvaskit');

/** Loads CanvasKit inside Jest's sandbox, because it checks its arguments with instanceof. */
module.exports = async function loadCanvasKit() {
  // CanvasKit needs UTF-16, which Expo's TextDecoder polyfill lacks.
  global.TextDecoder = TextDecoder;
  global.CanvasKit = await CanvasKitInit();
};
