import { AppError } from '@/lib/errors';
import type { FileStore } from '@/lib/platform/file-store';

import { decodeLatin1 } from './latin1';
import { parseDictionary } from './pdf-syntax';

/** Readers accept other data before the `%PDF-` header, within this many bytes. */
const HEADER_SEARCH_LENGTH = 1024;
/** The number of bytes that are read at a time. It bounds a trailer and any padding after the end marker. */
const WINDOW_LENGTH = 32_768;
const TRAILER_KEYWORD = 'trailer';

type ReadText = (offset: number, length?: number) => Promise<string>;
type Trailer = Map<string, string>;

async function readTableTrailer(readText: ReadText, tableOffset: number): Promise<Trailer | null> {
  // Windows overlap, so that no boundary splits the keyword.
  for (let offset = tableOffset; ; offset += WINDOW_LENGTH - TRAILER_KEYWORD.length) {
    const text = await readText(offset);
    const keywordIndex = text.indexOf(TRAILER_KEYWORD);
    if (keywordIndex >= 0) return parseDictionary(await readText(offset + keywordIndex));
    if (text.length < WINDOW_LENGTH) return null;
  }
}

/** Returns the trailer of the cross-reference table or stream at `offset`, or null if none starts there. */
async function readSectionTrailer(readText: ReadText, offset: number): Promise<Trailer | null> {
  const text = await readText(offset);
  if (/^\s*xref/.test(text)) return readTableTrailer(readText, offset);
  if (!/^\s*\d+\s+\d+\s+obj/.test(text)) return null;
  const dictionary = parseDictionary(text);
  return dictionary.get('/Type') === '/XRef' ? dictionary : null;
}

/**
 * Tells whether the newest trailer has an /Encrypt entry (ISO 32000, 7.5.5). Android's renderer opens a file that
 * has only an owner password without saying so, which is why every platform relies on this check.
 * Rejects with `pdfUnreadable` for a file that is not a PDF or is truncated.
 */
export async function isPdfEncrypted(fileStore: FileStore, pdfPath: string): Promise<boolean> {
  const byteCount = await fileStore.getSize(pdfPath);
  const readText: ReadText = async (offset, length = WINDOW_LENGTH) =>
    offset < byteCount
      ? decodeLatin1(await fileStore.readRange(pdfPath, offset, Math.min(length, byteCount - offset)))
      : '';

  const headerOffset = (await readText(0, HEADER_SEARCH_LENGTH)).indexOf('%PDF-');
  if (headerOffset < 0) throw new AppError('pdfUnreadable', `pdfPath=${pdfPath} has no %PDF- header`);

  const tail = await readText(Math.max(0, byteCount - WINDOW_LENGTH));
  const ending = tail.slice(Math.max(0, tail.lastIndexOf('startxref')));
  const startXref = /^startxref\s*(\d+)/.exec(ending);
  // Renderers repair a truncated file by dropping its missing pages, so it would pass for the whole.
  if (!startXref || /\d\s+obj\b/.test(ending)) {
    throw new AppError('pdfUnreadable', `pdfPath=${pdfPath} does not end with startxref`);
  }

  // In a linearized file this is the first section, and in an updated file the last. Both have the full trailer.
  const sectionTrailer = await readSectionTrailer(readText, headerOffset + Number(startXref[1]));
  // Some writers record a wrong offset. Renderers then take the last trailer in the file.
  const trailer = sectionTrailer ?? parseDictionary(tail.slice(tail.lastIndexOf(TRAILER_KEYWORD)));
  return trailer.has('/Encrypt') && trailer.get('/Encrypt') !== 'null';
}
