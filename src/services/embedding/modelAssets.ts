import { Asset } from "expo-asset";

import keyIndexFile from "@assets/model/story-embedding-keys.bin";
import modelFile from "@assets/model/story-embedding.onnx";

export const modelAsset = Asset.fromModule(modelFile);
export const keyIndexAsset = Asset.fromModule(keyIndexFile);
