import { eq } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { pages, textBlocks, type Page } from '@/lib/database/schema';
import type { AppErrorCode } from '@/lib/errors';
import { describeError } from '@/lib/i18n/describe-error';
import { joinBlockText, type RecognitionResult } from '@/lib/ocr/types';

import { getBook } from '../books/book-queries';
import { getTextColumns } from '../books/page-changes';
import { findPage } from '../books/page-queries';
import type { LibraryServices, PagePipeline } from '../core-services';
import { readSettings } from '../settings/settings';
import { discardFiles, discardFilesOnError, listDerivedImagePaths } from '../storage/file-cleanup';
import { classifyWriteError } from '../storage/free-space';

export type PageJobServices = LibraryServices & PagePipeline;

/** Keeps one INSERT under SQLite's limit of 32,766 parameters. */
const MAX_BLOCKS_PER_INSERT = 1000;

type ImageColumns = Awaited<ReturnType<typeof renderPageImages>>;

type JobOutcome =
  { status: 'ready'; recognition: RecognitionResult } | { status: 'failed'; errorMessage: string };

/** Detects the page if needed, flattens it and writes its three images to new files. */
async function renderPageImages(services: PageJobServices, page: Page, language: string) {
  const { database, fileStore, bookFileNamer, pageProcessor } = services;
  const { enhance } = await database.read(readSettings);
  const source = { rawImagePath: page.rawImagePath, rawImageKind: page.rawImageKind, side: page.side };
  const geometry =
    page.nextStep === 'detect'
      ? await pageProcessor.detectPage(source, language)
      : { corners: page.corners, edges: page.edges, isFlat: page.isFlat };
  const manualMarginCrop = page.isMarginCropManual ? page.marginCrop : null;
  const result = await pageProcessor.processPage(source, geometry, manualMarginCrop, enhance);

  const paths = {
    processedImagePath: bookFileNamer.createPath(page.bookId),
    thumbnailPath: bookFileNamer.createPath(page.bookId),
    colorThumbnailPath: bookFileNamer.createPath(page.bookId),
  };
  await discardFilesOnError(fileStore, listDerivedImagePaths(paths), async () => {
    await fileStore.write(paths.processedImagePath, result.image);
    await fileStore.write(paths.thumbnailPath, result.thumbnail);
    await fileStore.write(paths.colorThumbnailPath, result.colorThumbnail);
  });
  return { ...paths, ...geometry, marginCrop: result.marginCrop, width: result.width, height: result.height };
}

async function replaceRecognizedText(
  queries: Queries,
  createUuid: () => string,
  page: Page,
  recognition: RecognitionResult | null,
): Promise<void> {
  const ocrText = recognition && joinBlockText(recognition.blocks);
  await queries
    .update(pages)
    .set({ ...getTextColumns({ ...page, ocrText }), ocrConfidence: recognition?.confidence ?? null })
    .where(eq(pages.id, page.id));
  await queries.delete(textBlocks).where(eq(textBlocks.pageId, page.id));
  const rows = (recognition?.blocks ?? []).map(({ box, ...block }, order) => ({
    ...block,
    id: createUuid(),
    pageId: page.id,
    order,
    boxX: box.x,
    boxY: box.y,
    boxW: box.width,
    boxH: box.height,
  }));
  for (let start = 0; start < rows.length; start += MAX_BLOCKS_PER_INSERT) {
    await queries.insert(textBlocks).values(rows.slice(start, start + MAX_BLOCKS_PER_INSERT));
  }
}

/** Stores a job's results in one transaction, unless the page was deleted or requeued meanwhile. */
async function commitJob(
  { database, fileStore, createUuid }: PageJobServices,
  claimedPage: Page,
  images: ImageColumns | null,
  outcome: JobOutcome,
): Promise<void> {
  const newPaths = images ? listDerivedImagePaths(images) : [];
  const releasedPaths = await discardFilesOnError(fileStore, newPaths, () =>
    database.write(async (queries) => {
      const page = await findPage(queries, claimedPage.id);
      if (page?.revision !== claimedPage.revision) return newPaths;
      await queries
        .update(pages)
        .set({
          ...(images && { ...images, nextStep: 'recognize' }),
          state: outcome.status,
          errorMessage: outcome.status === 'failed' ? outcome.errorMessage : null,
        })
        .where(eq(pages.id, page.id));
      if (outcome.status === 'ready')
        await replaceRecognizedText(queries, createUuid, page, outcome.recognition);
      // The old text boxes do not fit a new image.
      else if (images) await replaceRecognizedText(queries, createUuid, page, null);
      return images ? listDerivedImagePaths(page) : [];
    }),
  );
  await discardFiles(fileStore, releasedPaths);
}

async function describeFailure(
  { fileStore }: PageJobServices,
  error: unknown,
  fallbackCode: AppErrorCode,
): Promise<JobOutcome> {
  const errorMessage = describeError(await classifyWriteError(fileStore, error, fallbackCode));
  return { status: 'failed', errorMessage };
}

async function recognizeImage(
  services: PageJobServices,
  imagePath: string,
  language: string,
): Promise<JobOutcome> {
  try {
    return { status: 'ready', recognition: await services.textRecognizer.recognize(imagePath, language) };
  } catch (error) {
    return describeFailure(services, error, 'recognitionFailed');
  }
}

/** Takes a claimed `page` to `ready` or `failed`. When only recognition fails, the page keeps its image. */
export async function runPageJob(services: PageJobServices, page: Page): Promise<void> {
  try {
    const { language } = await services.database.read((queries) => getBook(queries, page.bookId));
    if (page.nextStep === 'recognize' && page.processedImagePath) {
      await commitJob(
        services,
        page,
        null,
        await recognizeImage(services, page.processedImagePath, language),
      );
      return;
    }
    const images = await renderPageImages(services, page, language);
    const outcome = await recognizeImage(services, images.processedImagePath, language);
    await commitJob(services, page, images, outcome);
  } catch (error) {
    await commitJob(services, page, null, await describeFailure(services, error, 'processingFailed'));
  }
}
