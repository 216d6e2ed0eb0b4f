import { NETWORK_BATCH_SIZE } from '../../lib/ocr/network';
import { addBatch, addLineSequence, type Batch } from './batching';
import {
  createGraphBuilder,
  ELEMENT_TYPES,
  MICROSOFT_DOMAIN,
  OMITTED_INPUT,
  type GraphBuilder,
} from './graph-builder';
import type { Layer, LstmLayer, Neuron } from './layers';
import { addPreprocessing } from './preprocessing';

/** Tesseract stores a 3x3 kernel column by column; ONNX expects it row by row. */
const KERNEL_INDEXES = [0, 3, 6, 1, 4, 7, 2, 5, 8];

/** LSTM weights are stored unsigned, because the signed kernels saturate on x86 CPUs without VNNI. */
const WEIGHT_ZERO_POINT = 128;

const getBiases = (neurons: Neuron[]) => neurons.map(({ bias }) => bias);
const getScales = (neurons: Neuron[]) => neurons.map(({ scale }) => scale);

/** Returns the weights from `start` to `end` as a row-major matrix with one column for each neuron. */
function getWeightMatrix(neurons: Neuron[], start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, row) =>
    neurons.map(({ weights }) => weights[start + row]),
  ).flat();
}

function addConvolution(graph: GraphBuilder, image: string, neurons: Neuron[]): string {
  const kernels = neurons.flatMap(({ weights, scale }) =>
    KERNEL_INDEXES.map((index) => weights[index] * scale),
  );
  const kernelTensor = graph.addConstant('float32', kernels, [neurons.length, 1, 3, 3]);
  const biases = graph.addConstant('float32', getBiases(neurons));
  return graph.addNode('Conv', [image, kernelTensor, biases], { pads: [1, 1, 1, 1] });
}

/**
 * Maps `sequences` [time, batch, features] to [time, 1, batch, features]. The `down` direction returns only its
 * last step. `lengths` is `OMITTED_INPUT` if no sequence is padded.
 */
function addLstm(graph: GraphBuilder, { sequences, lengths }: Batch, layer: LstmLayer): string {
  const { direction, inputSize, gates } = layer;
  const neurons = [...gates.input, ...gates.output, ...gates.forget, ...gates.cell];
  const hiddenSize = gates.cell.length;
  const addWeights = (start: number, end: number) => {
    const weights = getWeightMatrix(neurons, start, end).map((weight) => weight + WEIGHT_ZERO_POINT);
    return graph.addConstant('uint8', weights, [1, end - start, neurons.length]);
  };
  const recurrentBiases = neurons.map(() => 0);
  const zeroPoints = neurons.map(() => WEIGHT_ZERO_POINT);
  const quantization = [
    graph.addConstant('float32', getScales(neurons), [1, neurons.length]),
    graph.addConstant('uint8', zeroPoints, [1, neurons.length]),
  ];
  const inputs = [
    sequences,
    addWeights(0, inputSize),
    addWeights(inputSize, inputSize + hiddenSize),
    graph.addConstant('float32', [...getBiases(neurons), ...recurrentBiases], [1, 2 * neurons.length]),
    lengths,
    ...[OMITTED_INPUT, OMITTED_INPUT, OMITTED_INPUT], // No initial states or peepholes.
    ...quantization,
    ...quantization,
  ];
  return graph.addNode(
    'DynamicQuantizeLSTM',
    inputs,
    { hidden_size: hiddenSize, direction: direction === 'reverse' ? 'reverse' : 'forward' },
    { domain: MICROSOFT_DOMAIN, outputIndex: direction === 'down' ? 1 : 0 },
  );
}

/** Maps [1, features, height, width] to [width, 1, features], by running `layer` down each column. */
function addColumnLstm(graph: GraphBuilder, image: string, layer: LstmLayer): string {
  const features = graph.addNode('Squeeze', [image, graph.addConstant('int64', [0])]);
  const sequences = graph.addNode('Transpose', [features], { perm: [1, 2, 0] });
  const output = addLstm(graph, { sequences, lengths: OMITTED_INPUT }, layer);
  return graph.addNode('Reshape', [output, graph.addConstant('int64', [-1, 1, layer.gates.cell.length])]);
}

function addRowLstm(graph: GraphBuilder, batch: Batch, layer: LstmLayer): Batch {
  const output = addLstm(graph, batch, layer);
  return { ...batch, sequences: graph.addNode('Squeeze', [output, graph.addConstant('int64', [1])]) };
}

function addSoftmax(graph: GraphBuilder, features: string, neurons: Neuron[]): string {
  const inputSize = neurons[0].weights.length;
  // ONNX Runtime folds the cast and the scaling into one constant when it loads the model.
  const storedWeights = graph.addConstant('int8', getWeightMatrix(neurons, 0, inputSize), [
    inputSize,
    neurons.length,
  ]);
  const weights = graph.addNode('Mul', [
    graph.addNode('Cast', [storedWeights], { to: ELEMENT_TYPES.float32 }),
    graph.addConstant('float32', getScales(neurons)),
  ]);
  const logits = graph.addNode('Gemm', [features, weights, graph.addConstant('float32', getBiases(neurons))]);
  return graph.addNode('Softmax', [logits]);
}

/** Adds a layer that takes one line at a time. */
function addLineLayer(graph: GraphBuilder, input: string, layer: Layer): string {
  switch (layer.type) {
    case 'input':
      return addPreprocessing(graph, input, layer.height);
    case 'convolution':
      return addConvolution(graph, input, layer.neurons);
    case 'maxPool': {
      // The convolution's tanh is monotonic, so it runs after pooling, on fewer values.
      const size = [layer.height, layer.width];
      return graph.addNode('Tanh', [
        graph.addNode('MaxPool', [input], { kernel_shape: size, strides: size }),
      ]);
    }
    case 'lstm':
      return addColumnLstm(graph, input, layer);
    case 'softmax':
      return addSoftmax(graph, input, layer.neurons);
  }
}

function addOutputs(graph: GraphBuilder, distributions: string, lineIndex: number): void {
  const codes = graph.addNode('ArgMax', [distributions], { axis: 1, keepdims: 0 });
  const probabilities = graph.addNode('ReduceMax', [distributions, graph.addConstant('int64', [1])], {
    keepdims: 0,
  });
  graph.setOutput(`codes${lineIndex}`, 'int32', graph.addNode('Cast', [codes], { to: ELEMENT_TYPES.int32 }));
  graph.setOutput(`probabilities${lineIndex}`, 'float32', probabilities);
}

function isRowLstm(layer: Layer): layer is LstmLayer {
  return layer.type === 'lstm' && layer.direction !== 'down';
}

/** Returns an ONNX model that maps the RGBA pixels of `NETWORK_BATCH_SIZE` lines to their `NetworkOutput`s. */
export function buildModel(name: string, layers: Layer[]): Uint8Array {
  const graph = createGraphBuilder();
  const addLineLayers = (input: string, lineLayers: Layer[]) =>
    lineLayers.reduce((value, layer) => addLineLayer(graph, value, layer), input);
  const leadingLayers = layers.slice(0, layers.findIndex(isRowLstm));
  const rowLstms = layers.filter(isRowLstm);
  const trailingLayers = layers.slice(leadingLayers.length + rowLstms.length);
  const lineIndexes = [...Array(NETWORK_BATCH_SIZE).keys()];

  const sequences = lineIndexes.map((lineIndex) =>
    addLineLayers(graph.addInput(`pixels${lineIndex}`, 'uint8'), leadingLayers),
  );
  const batch = rowLstms.reduce(
    (input, layer) => addRowLstm(graph, input, layer),
    addBatch(graph, sequences),
  );
  for (const lineIndex of lineIndexes)
    addOutputs(graph, addLineLayers(addLineSequence(graph, batch, lineIndex), trailingLayers), lineIndex);
  return graph.encodeModel(name);
}
