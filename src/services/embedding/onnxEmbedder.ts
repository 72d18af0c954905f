import type * as OnnxRuntime from "onnxruntime-web";

import { openKeyIndex } from "@/domain/grouping/keyIndex";
import {
  createTextEncoder,
  INPUT_FORMAT_VERSION,
  type ModelInput,
} from "@/domain/grouping/modelInput";
import { createYielder } from "@/services/scheduling";

import { EmbeddingError, type Embedder } from "./embedder";

/** The part of the API that onnxruntime-web and onnxruntime-react-native share. */
export type Runtime = Pick<typeof OnnxRuntime, "InferenceSession" | "Tensor">;

/** Returns the packed features of one text, in any order. */
export type RunModel = (input: ModelInput) => Promise<ArrayLike<number>>;

const UNDETERMINED_LANGUAGE = "und";

export async function openModel(runtime: Runtime, modelUri: string): Promise<RunModel> {
  const session = await runtime.InferenceSession.create(modelUri);
  return async ({ rows, featureIds, weights }) => {
    const output = await session.run({
      rows: new runtime.Tensor("int32", rows),
      featureIds: new runtime.Tensor("int32", featureIds),
      weights: new runtime.Tensor("float32", weights),
    });
    return output.features!.data as Int32Array;
  };
}

export function createEmbedder(runModel: RunModel, keyIndexBytes: Uint8Array): Embedder {
  const keyIndex = openKeyIndex(keyIndexBytes);
  const encodeText = createTextEncoder(keyIndex, createYielder());

  async function computeVector(input: ModelInput) {
    try {
      return new Uint32Array(await runModel(input)).sort();
    } catch (cause) {
      throw new EmbeddingError(`Inference failed for ${input.rows.length} terms`, { cause });
    }
  }

  return {
    modelVersion: `${INPUT_FORMAT_VERSION}-${keyIndex.modelChecksum.toString(16)}`,
    async embedText(text, language) {
      const { opening, body } = await encodeText(text, language ?? UNDETERMINED_LANGUAGE);
      return { opening: await computeVector(opening), body: await computeVector(body) };
    },
  };
}
