import { onnx } from "onnx-proto";

export const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

type Attributes = Record<string, number | string>;

const IR_VERSION = 8;
const OPSET_VERSION = 18;

function createAttribute([name, value]: [string, number | string]): onnx.IAttributeProto {
  return typeof value === "number"
    ? { name, type: AttributeType.INT, i: value }
    : { name, type: AttributeType.STRING, s: Buffer.from(value) };
}

function createVectorInfo(name: string, elemType: number, dimParam: string): onnx.IValueInfoProto {
  return { name, type: { tensorType: { elemType, shape: { dim: [{ dimParam }] } } } };
}

/** Collects the nodes of an ONNX graph. Each method returns the names of the tensors it adds. */
export function createGraphBuilder() {
  const input: onnx.IValueInfoProto[] = [];
  const initializer: onnx.ITensorProto[] = [];
  const node: onnx.INodeProto[] = [];

  function addInput(name: string, dataType: number): string {
    input.push(createVectorInfo(name, dataType, "termCount"));
    return name;
  }

  function addConstant(dataType: number, dims: number[], values: ArrayBufferView): string {
    const name = `constant${initializer.length}`;
    initializer.push({ name, dataType, dims, rawData: new Uint8Array(values.buffer) });
    return name;
  }

  function addNodeWithOutputs(
    outputCount: number,
    opType: string,
    inputs: string[],
    attributes: Attributes = {},
  ): string[] {
    const output = Array.from({ length: outputCount }, (_, index) => `node${node.length}_${index}`);
    const attribute = Object.entries(attributes).map(createAttribute);
    node.push({ opType, input: inputs, output, attribute });
    return output;
  }

  function addNode(opType: string, inputs: string[], attributes?: Attributes): string {
    return addNodeWithOutputs(1, opType, inputs, attributes)[0]!;
  }

  function encodeModel(output: { name: string; tensor: string; dataType: number }): Uint8Array {
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      docString: "Endpaper story embedding. Licence: CC BY-SA 4.0.",
      graph: {
        name: "storyEmbedding",
        input,
        initializer,
        node: [...node, { opType: "Identity", input: [output.tensor], output: [output.name] }],
        output: [createVectorInfo(output.name, output.dataType, "featureCount")],
      },
    }).finish();
  }

  return { addInput, addConstant, addNode, addNodeWithOutputs, encodeModel };
}
