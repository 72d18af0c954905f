import { File } from "expo-file-system";
import { NativeModules } from "react-native";

import type { Embedder } from "./embedder";

/**
 * onnxruntime-react-native installs its binding at import and throws when that fails. Metro
 * reports an error during an import as fatal, so the failure has to be detected beforehand.
 */
function installNativeBinding(): void {
  if (!("OrtApi" in globalThis)) NativeModules.Onnxruntime?.install();
  if (!("OrtApi" in globalThis)) throw new Error("The native module Onnxruntime failed to install");
}

/** Loads the runtime, the stemmers and the model on first use, to keep them out of start-up. */
export async function loadEmbedder(): Promise<Embedder> {
  installNativeBinding();
  const [runtime, { createEmbedder, openModel }, { modelAsset, keyIndexAsset }] = await Promise.all(
    [import("onnxruntime-react-native"), import("./onnxEmbedder"), import("./modelAssets")],
  );
  await Promise.all([modelAsset.downloadAsync(), keyIndexAsset.downloadAsync()]);
  return createEmbedder(
    await openModel(runtime, modelAsset.localUri!),
    await new File(keyIndexAsset.localUri!).bytes(),
  );
}
