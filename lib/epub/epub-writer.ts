import { strToU8 } from 'fflate';
import JSZip from 'jszip';

import { AppError } from '@/lib/errors';

import { groupIntoChapters, type Chapter, type EpubParagraph } from './chapters';
import {
  CONTAINER_DOCUMENT,
  CONTENT_DIRECTORY,
  formatChapterDocument,
  formatNavigationDocument,
  formatPackageDocument,
  NAVIGATION_FILE_NAME,
  PACKAGE_FILE_NAME,
  STYLESHEET,
  STYLESHEET_FILE_NAME,
  type EpubMetadata,
} from './documents';

/** The fastest level, because jszip deflates in JavaScript. */
const COMPRESSION_LEVEL = 1;

export interface EpubContent {
  paragraphs: EpubParagraph[];
  pageCount: number;
  formatChapterTitle(chapter: Chapter): string;
}

/** Is awaited after each zipped file, so the caller can yield to the interface, or reject to stop. */
export type EpubProgressListener = (completedFileCount: number, totalFileCount: number) => Promise<void>;

/** Returns the bytes of a text-only EPUB 3. Rejects with `noReadableText` when there are no paragraphs. */
export async function buildEpub(
  metadata: EpubMetadata,
  { paragraphs, pageCount, formatChapterTitle }: EpubContent,
  onProgress: EpubProgressListener,
): Promise<Uint8Array> {
  if (paragraphs.length === 0)
    throw new AppError('noReadableText', `No paragraph on pageCount=${pageCount} pages`);
  const chapters = groupIntoChapters(paragraphs, pageCount).map((chapter, index) => ({
    id: `chapter-${index + 1}`,
    fileName: `chapter-${index + 1}.xhtml`,
    title: formatChapterTitle(chapter),
    paragraphs: chapter.paragraphs,
  }));

  const zip = new JSZip();
  const addFile = (path: string, text: string, options?: JSZip.JSZipFileOptions) =>
    zip.file(path, strToU8(text), { createFolders: false, date: metadata.modifiedAt, ...options });
  const addContentFile = (fileName: string, text: string) =>
    addFile(`${CONTENT_DIRECTORY}/${fileName}`, text);

  // Readers recognize an EPUB by this first, uncompressed entry.
  addFile('mimetype', 'application/epub+zip', { compression: 'STORE' });
  addFile('META-INF/container.xml', CONTAINER_DOCUMENT);
  addContentFile(PACKAGE_FILE_NAME, formatPackageDocument(metadata, chapters));
  addContentFile(NAVIGATION_FILE_NAME, formatNavigationDocument(metadata, chapters));
  addContentFile(STYLESHEET_FILE_NAME, STYLESHEET);
  for (const chapter of chapters) addContentFile(chapter.fileName, formatChapterDocument(metadata, chapter));
  return generateZip(zip, onProgress);
}

/**
 * jszip schedules its steps with `setImmediate`, which React Native runs before any touch or frame.
 * So the stream is paused at each new file until `onProgress` settles.
 */
async function generateZip(zip: JSZip, onProgress: EpubProgressListener): Promise<Uint8Array> {
  const paths = Object.keys(zip.files);
  const stream = zip.generateInternalStream({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: COMPRESSION_LEVEL },
  });
  let reportedPath: string | null = null;
  let lastReport = Promise.resolve();
  const bytes = await new Promise<Uint8Array>((resolve, reject) => {
    stream
      .accumulate(({ currentFile }) => {
        if (!currentFile || currentFile === reportedPath) return;
        reportedPath = currentFile;
        stream.pause();
        lastReport = onProgress(paths.indexOf(currentFile) + 1, paths.length);
        lastReport.then(() => stream.resume(), reject);
      })
      .then(resolve, reject);
  });
  // The stream ends with its last file, even while paused.
  await lastReport;
  return bytes;
}
