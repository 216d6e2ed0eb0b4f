import type { Alphabet } from '../../lib/ocr/network';
import { createBinaryReader } from './binary-reader';
import { readLayers, type Layer } from './layers';

/** Indexes into the table of contents of a .traineddata file. */
const COMPONENT_INDEXES = { network: 17, characterSet: 21, recoder: 22 };

/** Every character set starts with the space, followed by two entries that the networks never emit. */
const RESERVED_CHARACTERS = [' ', null, null];

function getComponent(file: Buffer, name: keyof typeof COMPONENT_INDEXES): Buffer {
  const reader = createBinaryReader(file);
  const [start, ...laterOffsets] = reader.readArray(reader.readInt64).slice(COMPONENT_INDEXES[name]);
  if (!(start >= 0)) throw new Error(`The traineddata file lacks component name=${name}`);
  const end = laterOffsets.find((offset) => offset >= 0);
  return file.subarray(start, end);
}

function readCharacters(file: Buffer): (string | null)[] {
  const [, ...entries] = getComponent(file, 'characterSet').toString().trimEnd().split('\n');
  const characters = entries.slice(RESERVED_CHARACTERS.length).map((entry) => entry.split(' ')[0]);
  return [...RESERVED_CHARACTERS, ...characters];
}

function readSymbols(file: Buffer): Alphabet['symbols'] {
  const reader = createBinaryReader(getComponent(file, 'recoder'));
  const codeSequences = reader.readArray(() => {
    reader.readUint8(); // Whether the character is its own normal form.
    return reader.readArray(reader.readInt32);
  });
  const symbols: Alphabet['symbols'] = {};
  readCharacters(file).forEach((character, index) => {
    if (character !== null) symbols[codeSequences[index].join()] = character;
  });
  return symbols;
}

/** Extracts the LSTM line recognizer from the bytes of a Tesseract .traineddata file. */
export function parseTraineddata(file: Buffer): { layers: Layer[]; alphabet: Alphabet } {
  const reader = createBinaryReader(getComponent(file, 'network'));
  const layers = readLayers(reader);
  reader.readString(); // The network's specification.
  reader.readBytes(12); // Training flags and two iteration counts.
  const symbols = readSymbols(file);
  const maxCodeCount = Math.max(...Object.keys(symbols).map((codes) => codes.split(',').length));
  return { layers, alphabet: { blankCode: reader.readInt32(), maxCodeCount, symbols } };
}
