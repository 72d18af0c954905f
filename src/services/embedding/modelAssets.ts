import { Asset } from "expo-asset";

export const modelAsset = Asset.fromModule(require("@assets/model/story-embedding.onnx"));
export const keyIndexAsset = Asset.fromModule(require("@assets/model/story-embedding-keys.bin"));
