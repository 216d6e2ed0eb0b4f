// JSON with typed arrays, for passing values into and out of the Hermes VM. It runs on both sides.
const ARRAY_TYPES = {
  Uint8Array,
  Uint8ClampedArray,
  Int8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};
const CHUNK_LENGTH = 8192;

interface SerializedArray {
  arrayType: keyof typeof ARRAY_TYPES;
  byteLength: number;
  /** One character a byte. It is empty for an array of zeros. */
  content: string;
}

function serializeArray(array: ArrayBufferView): SerializedArray {
  const bytes = new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
  const chunks: string[] = [];
  const hasContent = bytes.some(Boolean);
  for (let offset = 0; hasContent && offset < bytes.length; offset += CHUNK_LENGTH) {
    chunks.push(Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_LENGTH)));
  }
  const arrayType = Object.prototype.toString
    .call(array)
    .slice('[object '.length, -1) as keyof typeof ARRAY_TYPES;
  return { arrayType, byteLength: bytes.length, content: chunks.join('') };
}

function deserializeArray({ arrayType, byteLength, content }: SerializedArray): ArrayBufferView {
  const bytes = new Uint8Array(byteLength);
  for (let index = 0; index < content.length; index++) bytes[index] = content.charCodeAt(index);
  return new ARRAY_TYPES[arrayType](bytes.buffer);
}

export function serializeValue(value: unknown): string {
  return JSON.stringify(value, function (this: Record<string, unknown>, key, item) {
    // `item` is past Buffer's toJSON, so the original is read from its holder.
    const original = this[key];
    return ArrayBuffer.isView(original) ? serializeArray(original) : item;
  });
}

export function deserializeValue(text: string): unknown {
  return JSON.parse(text, (_key, item) => (item?.arrayType ? deserializeArray(item) : item));
}
