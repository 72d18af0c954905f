import { NativeModules } from "react-native";

import { loadEmbedder } from "./loadEmbedder";

test.each([
  ["is not linked", undefined],
  ["installs no binding", { install: () => false }],
])("loading is refused before the import when the native module %s", async (_, nativeModule) => {
  NativeModules.Onnxruntime = nativeModule;
  await expect(loadEmbedder()).rejects.toThrow("failed to install");
});
