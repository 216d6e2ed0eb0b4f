const { TestEnvironment } = require('jest-environment-node');

// Native addons and WebAssembly glue check typed arrays with instanceof, so tests share Node's constructors.
const SHARED_GLOBALS = {
  ArrayBuffer,
  BigInt64Array,
  Float32Array,
  Int32Array,
  Uint8Array,
  Uint8ClampedArray,
};

module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, SHARED_GLOBALS);
  }
};
