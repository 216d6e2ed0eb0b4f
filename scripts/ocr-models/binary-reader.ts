/** Reads little-endian values from `buffer` in sequence. */
export function createBinaryReader(buffer: Buffer) {
  let offset = 0;

  function readBytes(byteCount: number): Buffer {
    if (offset + byteCount > buffer.length) {
      throw new Error(`byteCount=${byteCount} at offset=${offset} exceeds length=${buffer.length}`);
    }
    offset += byteCount;
    return buffer.subarray(offset - byteCount, offset);
  }

  const readInt32 = () => readBytes(4).readInt32LE();

  return {
    readBytes,
    readInt32,
    readUint8: () => readBytes(1).readUInt8(),
    readInt64: () => Number(readBytes(8).readBigInt64LE()),
    readFloat64: () => readBytes(8).readDoubleLE(),
    readString: () => readBytes(readInt32()).toString(),
    /** Reads a 32-bit count, then that many items. */
    readArray: <Item>(readItem: () => Item): Item[] => Array.from({ length: readInt32() }, readItem),
  };
}

export type BinaryReader = ReturnType<typeof createBinaryReader>;
