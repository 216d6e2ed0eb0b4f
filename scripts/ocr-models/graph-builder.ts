import path from 'node:path';

import { loadSync } from 'protobufjs';

export const ELEMENT_TYPES = { float32: 1, uint8: 2, int8: 3, int32: 6, int64: 7 };
/** Stands for an optional input of a node. */
export const OMITTED_INPUT = '';
export const MICROSOFT_DOMAIN = 'com.microsoft';

const IR_VERSION = 8;
const OPERATOR_SETS = [
  { domain: '', version: 18 },
  { domain: MICROSOFT_DOMAIN, version: 1 },
];

type ElementType = keyof typeof ELEMENT_TYPES;
type Attributes = Record<string, number | number[] | string>;

const ARRAY_FACTORIES: Record<ElementType, (values: number[]) => ArrayBufferView> = {
  float32: (values) => Float32Array.from(values),
  uint8: (values) => Uint8Array.from(values),
  int8: (values) => Int8Array.from(values),
  int32: (values) => Int32Array.from(values),
  int64: (values) => BigInt64Array.from(values, BigInt),
};

function describeAttribute([name, value]: [string, Attributes[string]]) {
  if (Array.isArray(value)) return { name, type: 'INTEGERS', integers: value };
  if (typeof value === 'string') return { name, type: 'TEXT', text: value };
  return { name, type: 'INTEGER', integer: value };
}

function describeValue(name: string, elementType: ElementType) {
  return { name, type: { tensor: { elementType: ELEMENT_TYPES[elementType] } } };
}

/** Builds an ONNX graph. Each `add` function returns the name of the value that it defines. */
export function createGraphBuilder() {
  const nodes: object[] = [];
  const initializers: object[] = [];
  const constantNamesByContent = new Map<string, string>();
  const inputs: object[] = [];
  const outputs: object[] = [];

  return {
    addInput(name: string, elementType: ElementType): string {
      inputs.push(describeValue(name, elementType));
      return name;
    },

    /** Equal constants are stored once. */
    addConstant(elementType: ElementType, values: number[], dimensions = [values.length]): string {
      const content = JSON.stringify([elementType, values, dimensions]);
      const existingName = constantNamesByContent.get(content);
      if (existingName) return existingName;
      const name = `constant${initializers.length}`;
      constantNamesByContent.set(content, name);
      const data = new Uint8Array(ARRAY_FACTORIES[elementType](values).buffer);
      initializers.push({ name, elementType: ELEMENT_TYPES[elementType], dimensions, data });
      return name;
    },

    /** `outputIndex` selects one output of an operator that has several. */
    addNode(
      operator: string,
      nodeInputs: string[],
      attributes: Attributes = {},
      { domain = '', outputIndex = 0 } = {},
    ): string {
      const name = `node${nodes.length}`;
      nodes.push({
        operator,
        domain,
        inputs: nodeInputs,
        outputs: [...Array<string>(outputIndex).fill(''), name],
        attributes: Object.entries(attributes).map(describeAttribute),
      });
      return name;
    },

    setOutput(name: string, elementType: ElementType, value: string): void {
      nodes.push({ operator: 'Identity', inputs: [value], outputs: [name] });
      outputs.push(describeValue(name, elementType));
    },

    encodeModel(name: string): Uint8Array {
      const modelType = loadSync(path.join(__dirname, 'onnx.proto')).lookupType('Model');
      const graph = { name, nodes, initializers, inputs, outputs };
      const model = modelType.fromObject({ irVersion: IR_VERSION, operatorSets: OPERATOR_SETS, graph });
      return modelType.encode(model).finish();
    },
  };
}

export type GraphBuilder = ReturnType<typeof createGraphBuilder>;
