const { TestEnvironment } = require("jest-environment-node");

/** Exposes onnxruntime-web as the global `ort`, because it cannot load inside Jest's sandbox. */
module.exports = class LogicEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.defineProperty(this.global, "ort", { get: () => require("onnxruntime-web") });
  }
};
