import { strToU8, zlibSync } from 'fflate';

import { formatReference } from './syntax';

/** The second line has bytes over 127, which tell file transfer programs that the content is binary. */
const FILE_HEADER = '%PDF-1.7\n%\u00e2\u00e3\n';
const COMPRESSION_LEVEL = 3;

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** Writes PDF objects in sequence. It retains only their offsets, for the cross-reference table. */
export class ObjectWriter {
  /** The offset of object number n is at index n - 1. */
  private readonly offsets: number[] = [];
  private pendingChunks: Uint8Array[] = [];
  private byteCount = 0;
  private readonly writeBytes: WriteBytes;

  constructor(writeBytes: WriteBytes) {
    this.writeBytes = writeBytes;
    this.append(strToU8(FILE_HEADER));
  }

  /** Returns the number of an object that others can refer to before it is added. */
  reserveObjectNumber(): number {
    return this.offsets.push(0);
  }

  addDictionary(entries: string, objectNumber = this.reserveObjectNumber()): number {
    this.offsets[objectNumber - 1] = this.byteCount;
    this.append(strToU8(`${objectNumber} 0 obj\n<< ${entries} >>\nendobj\n`));
    return objectNumber;
  }

  addStream(entries: string, data: Uint8Array): number {
    const objectNumber = this.offsets.push(this.byteCount);
    this.append(strToU8(`${objectNumber} 0 obj\n<< ${entries} /Length ${data.length} >>\nstream\n`));
    this.append(data);
    this.append(strToU8('\nendstream\nendobj\n'));
    return objectNumber;
  }

  addCompressedStream(data: Uint8Array): number {
    return this.addStream('/Filter /FlateDecode', zlibSync(data, { level: COMPRESSION_LEVEL }));
  }

  /** Writes what was added since the last flush. */
  async flush(): Promise<void> {
    const chunks = this.pendingChunks;
    this.pendingChunks = [];
    for (const chunk of chunks) await this.writeBytes(chunk);
  }

  async finish(catalogNumber: number, infoNumber: number): Promise<void> {
    const size = this.offsets.length + 1;
    const lines = [
      `xref\n0 ${size}\n0000000000 65535 f `,
      ...this.offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n `),
      `trailer\n<< /Size ${size} /Root ${formatReference(catalogNumber)} /Info ${formatReference(infoNumber)} >>`,
      `startxref\n${this.byteCount}\n%%EOF\n`,
    ];
    this.append(strToU8(lines.join('\n')));
    await this.flush();
  }

  private append(bytes: Uint8Array): void {
    this.pendingChunks.push(bytes);
    this.byteCount += bytes.length;
  }
}
