import type { BinaryReader } from './binary-reader';

/** The parameters of one output unit. Its real weights are `weights` multiplied by `scale`. */
export interface Neuron {
  weights: Int8Array;
  scale: number;
  bias: number;
}

export interface LstmLayer {
  type: 'lstm';
  /** `down` runs along each image column and keeps only its last output, which removes the height axis. */
  direction: 'down' | 'forward' | 'reverse';
  inputSize: number;
  /** Each neuron has `inputSize` input weights, followed by its recurrent weights. */
  gates: Record<'cell' | 'input' | 'forget' | 'output', Neuron[]>;
}

export type Layer =
  | { type: 'input'; height: number }
  | { type: 'convolution'; neurons: Neuron[] }
  | { type: 'maxPool'; width: number; height: number }
  | LstmLayer
  | { type: 'softmax'; neurons: Neuron[] };

const INT8_MATRIX_FLAG = 1;
const LEARNING_RATES_FLAG = 64;

function readNeurons(reader: BinaryReader): Neuron[] {
  const flags = reader.readUint8();
  if (!(flags & INT8_MATRIX_FLAG)) throw new Error(`Expected an int8 matrix, got flags=${flags}`);
  const rowCount = reader.readInt32();
  const columnCount = reader.readInt32();
  reader.readUint8(); // The value of an empty cell.
  const rows = Array.from({ length: rowCount }, () => Int8Array.from(reader.readBytes(columnCount)));
  const scales = reader.readArray(reader.readFloat64);
  return rows.map((row, index) => ({
    weights: row.subarray(0, -1),
    scale: scales[index],
    bias: row[columnCount - 1] * scales[index],
  }));
}

function readLayerHeader(reader: BinaryReader) {
  reader.readUint8(); // An obsolete numeric type.
  const typeName = reader.readString();
  reader.readBytes(2); // Training state.
  const flags = reader.readInt32();
  const inputSize = reader.readInt32();
  reader.readBytes(8); // Output size and weight count.
  reader.readString(); // Layer name.
  return { typeName, flags, inputSize };
}

function readLstmGates(reader: BinaryReader): LstmLayer['gates'] {
  reader.readInt32(); // Input size plus recurrent size.
  const [cell, input, forget, output] = Array.from({ length: 4 }, () => readNeurons(reader));
  return { cell, input, forget, output };
}

/** Reads a serialized Tesseract network and flattens its tree into layers in execution order. */
export function readLayers(reader: BinaryReader, isReversed = false): Layer[] {
  const { typeName, flags, inputSize } = readLayerHeader(reader);
  switch (typeName) {
    case 'Series':
    case 'XYTranspose':
    case 'RTLReversed': {
      const children = reader.readArray(() => readLayers(reader, isReversed || typeName === 'RTLReversed'));
      if (flags & LEARNING_RATES_FLAG) reader.readArray(() => reader.readBytes(4));
      return children.flat();
    }
    case 'Input': {
      // Batch size, height, width, depth and loss type.
      const [, height] = Array.from({ length: 5 }, reader.readInt32);
      return [{ type: 'input', height }];
    }
    case 'Convolve': {
      // This layer only gathers each pixel's neighbours. The following Tanh layer holds the kernel.
      const radii = [reader.readInt32(), reader.readInt32()];
      if (radii.some((radius) => radius !== 1)) throw new Error(`Expected a 3x3 kernel, got radii=${radii}`);
      return [];
    }
    case 'Tanh':
      return [{ type: 'convolution', neurons: readNeurons(reader) }];
    case 'Maxpool':
      return [{ type: 'maxPool', width: reader.readInt32(), height: reader.readInt32() }];
    case 'SummLSTM':
      return [{ type: 'lstm', direction: 'down', inputSize, gates: readLstmGates(reader) }];
    case 'LSTM': {
      const direction = isReversed ? 'reverse' : 'forward';
      return [{ type: 'lstm', direction, inputSize, gates: readLstmGates(reader) }];
    }
    case 'Softmax':
      return [{ type: 'softmax', neurons: readNeurons(reader) }];
    default:
      throw new Error(`Unsupported layer typeName=${typeName}`);
  }
}
