import { MAX_WEIGHT } from "@/domain/grouping/sparseVector";

import { createGraphBuilder, DataType } from "./graphBuilder";
import { TRANSLATIONS_PER_ROW } from "./lexicon";
import type { ModelTables } from "./modelTables";

/** Keeping only the heaviest features removes noise and makes texts of any length comparable. */
const FEATURE_COUNT = 64;
const TERM_FREQUENCY_EXPONENT = 0.3;

/** Returns the ONNX model that maps a `ModelInput` to the elements of a `SparseVector`. */
export function encodeEmbeddingGraph(tables: ModelTables): Uint8Array {
  const { addInput, addConstant, addNode, addNodeWithOutputs, encodeModel } = createGraphBuilder();
  const addFloat = (value: number) => addConstant(DataType.FLOAT, [], Float32Array.of(value));
  const addInt32 = (value: number) => addConstant(DataType.INT32, [], Int32Array.of(value));
  const addShape = (...values: number[]) =>
    addConstant(DataType.INT64, [values.length], BigInt64Array.from(values, BigInt));
  const castTensor = (to: number, tensor: string) => addNode("Cast", [tensor], { to });
  const reshapeToColumn = (tensor: string) => addNode("Reshape", [tensor, addShape(-1, 1)]);
  const reshapeToVector = (tensor: string) => addNode("Reshape", [tensor, addShape(-1)]);

  const rows = addInput("rows", DataType.INT32);
  const ownFeatureIds = reshapeToColumn(addInput("featureIds", DataType.INT32));
  const termWeights = reshapeToColumn(addInput("weights", DataType.FLOAT));

  const rowShape = [tables.rowKeys.length + 1, TRANSLATIONS_PER_ROW];
  const conceptShape = [tables.conceptIdfs.length];
  const gatherRows = (dataType: number, values: ArrayBufferView) =>
    addNode("Gather", [addConstant(dataType, rowShape, values), rows]);
  const concepts = castTensor(DataType.INT32, gatherRows(DataType.UINT16, tables.rowConcepts));
  const gatherConcepts = (dataType: number, values: ArrayBufferView) =>
    addNode("Gather", [addConstant(dataType, conceptShape, values), concepts]);

  // A translated term spreads over its row's concepts. Any other term is its own feature, with
  // the inverse document frequency of the row's first concept.
  const isTranslated = addNode("Less", [ownFeatureIds, addInt32(0)]);
  const featureIds = addNode("Where", [
    isTranslated,
    gatherConcepts(DataType.INT32, tables.conceptFeatureIds),
    ownFeatureIds,
  ]);
  const firstColumn = Float32Array.from({ length: TRANSLATIONS_PER_ROW }).fill(0).fill(1, 0, 1);
  const rowShares = castTensor(DataType.FLOAT, gatherRows(DataType.UINT8, tables.rowShares));
  const shares = addNode("Where", [
    isTranslated,
    addNode("Div", [rowShares, addFloat(255)]),
    addConstant(DataType.FLOAT, [TRANSLATIONS_PER_ROW], firstColumn),
  ]);
  const idfs = gatherConcepts(DataType.FLOAT, tables.conceptIdfs);
  const weights = addNode("Mul", [addNode("Mul", [shares, idfs]), termWeights]);

  // A feature's value is its heaviest occurrence, raised slightly by repetition.
  const [distinctIds, , distinctIndexes] = addNodeWithOutputs(3, "Unique", [
    castTensor(DataType.INT64, reshapeToVector(featureIds)),
  ]) as [string, string, string];
  const distinctCount = addNode("Shape", [distinctIds]);
  const zeros = addNode("ConstantOfShape", [distinctCount]);
  const reducePerFeature = (reduction: string, tensor: string) =>
    addNode("ScatterElements", [zeros, distinctIndexes, reshapeToVector(tensor)], { reduction });
  const frequencies = addNode("Max", [reducePerFeature("add", shares), addFloat(1)]);
  const values = addNode("Mul", [
    reducePerFeature("max", weights),
    addNode("Pow", [frequencies, addFloat(TERM_FREQUENCY_EXPONENT)]),
  ]);

  const [topValues, topIndexes] = addNodeWithOutputs(2, "TopK", [
    values,
    addNode("Min", [distinctCount, addShape(FEATURE_COUNT)]),
  ]) as [string, string];
  const norm = addNode("Max", [addNode("ReduceL2", [topValues]), addFloat(1e-6)]);
  const scaledValues = addNode("Mul", [addNode("Div", [topValues, norm]), addFloat(MAX_WEIGHT)]);
  const quantizedValues = castTensor(DataType.INT32, addNode("Round", [scaledValues]));
  const topIds = castTensor(DataType.INT32, addNode("Gather", [distinctIds, topIndexes]));
  const packedFeatures = addNode("Add", [
    addNode("Mul", [topIds, addInt32(MAX_WEIGHT + 1)]),
    quantizedValues,
  ]);
  const isNonZero = addNode("Greater", [quantizedValues, addInt32(0)]);
  const features = addNode("Compress", [packedFeatures, isNonZero]);
  return encodeModel({ name: "features", tensor: features, dataType: DataType.INT32 });
}
