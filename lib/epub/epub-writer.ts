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

/** Is awaited after each formatted chapter and each zipped file. It can yield, or reject to stop. */
export type EpubProgressListener = (completedStepCount: number, stepCount: number) => Promise<void>;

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
  const fileCount = Object.keys(zip.files).length + chapters.length;
  const stepCount = chapters.length + fileCount;
  for (const [index, chapter] of chapters.entries()) {
    addContentFile(chapter.fileName, formatChapterDocument(metadata, chapter));
    await onProgress(index + 1, stepCount);
  }
  return generateZip(zip, (zippedFileCount) => onProgress(chapters.length + zippedFileCount, stepCount));
}

/**
 * jszip schedules its steps with `setImmediate`, which React Native runs before any touch or frame.
 * So the stream is paused at each new file until `onProgress` settles.
 */
async function generateZip(
  zip: JSZip,
  onProgress: (zippedFileCount: number) => Promise<void>,
): Promise<Uint8Array> {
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
        lastReport = onProgress(paths.indexOf(currentFile) + 1);
        lastReport.then(() => stream.resume(), reject);
      })
      .then(resolve, reject);
  });
  // The stream ends with its last file, even while paused.
  await lastReport;
  return bytes;
}
