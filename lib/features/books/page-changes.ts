import { and, eq } from 'drizzle-orm';
import type { SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import type { Queries } from '@/lib/database/database';
import { pages, type Page } from '@/lib/database/schema';
import { AppError } from '@/lib/errors';
import { getEffectiveText, type PageTexts } from '@/lib/text/effective-text';
import { normalizeForSearch } from '@/lib/text/search-normalization';
import { areQuadsEqual, isConvexQuad, MAX_MARGIN_CROP } from '@/lib/vision/geometry/quad';
import type { MarginCrop, PageGeometry, PageSide, Quad } from '@/lib/vision/geometry/types';

import type { LibraryServices } from '../core-services';
import { createRequeueChange } from '../processing/requeue';
import { discardFiles, discardFilesOnError } from '../storage/file-cleanup';
import { updateBook } from './book-changes';
import { listReleasedRawImage } from './page-order';
import { getPage } from './page-queries';

type PageChange = SQLiteUpdateSetSource<typeof pages>;

export interface CorrectionChoice {
  /** Set only after the user agreed to lose the corrected text. */
  dropsCorrection?: boolean;
}

export interface ManualCrop extends CorrectionChoice {
  corners: Quad;
  /** Null selects the automatic trim. */
  marginCrop: MarginCrop | null;
}

/** Returns the columns to store for `texts`, which keeps `searchText` in step with them. */
export function getTextColumns(texts: PageTexts): PageTexts & { searchText: string } {
  const { ocrText, correctedText } = texts;
  return { ocrText, correctedText, searchText: normalizeForSearch(getEffectiveText(texts)) };
}

/** Returns the page as it was before the change. */
async function updatePage(
  queries: Queries,
  pageId: string,
  getChange: (page: Page) => PageChange,
): Promise<Page> {
  const page = await getPage(queries, pageId);
  await queries.update(pages).set(getChange(page)).where(eq(pages.id, pageId));
  await updateBook(queries, page.bookId);
  return page;
}

function getRequeueColumns(page: Page, { dropsCorrection }: CorrectionChoice): PageChange {
  return {
    ...createRequeueChange('interactive'),
    ...(dropsCorrection && getTextColumns({ ...page, correctedText: null })),
  };
}

/** Stores the user's text for a page. Null reverts to the recognized text. */
export async function saveCorrectedText(
  { database }: LibraryServices,
  pageId: string,
  correctedText: string | null,
): Promise<void> {
  await database.write((queries) =>
    updatePage(queries, pageId, (page) => getTextColumns({ ...page, correctedText })),
  );
}

/** Queues a page again from its first unfinished step: Retry for a failed page, Re-run OCR for a ready one. */
export async function requeuePage(
  { database }: LibraryServices,
  pageId: string,
  choice: CorrectionChoice = {},
): Promise<void> {
  await database.write((queries) => updatePage(queries, pageId, (page) => getRequeueColumns(page, choice)));
}

export async function retryFailedPages({ database }: LibraryServices, bookId: string): Promise<void> {
  await database.write((queries) =>
    queries
      .update(pages)
      .set(createRequeueChange('interactive'))
      .where(and(eq(pages.bookId, bookId), eq(pages.state, 'failed'))),
  );
}

/** Returns the geometry of `page` at `corners`. Detected edges fit only the detected corners. */
export function getCropGeometry(page: Page, corners: Quad): PageGeometry {
  return { corners, edges: areQuadsEqual(page.corners, corners) ? page.edges : null, isFlat: page.isFlat };
}

function validateCrop({ corners, marginCrop }: ManualCrop): void {
  const areMarginsValid = Object.values(marginCrop ?? {}).every(
    (value) => value >= 0 && value <= MAX_MARGIN_CROP,
  );
  if (!isConvexQuad(corners) || !areMarginsValid) {
    throw new AppError('cornersInvalid', `Invalid crop: ${JSON.stringify({ corners, marginCrop })}`);
  }
}

/** Processes a page again with the user's corners and margins. The old image stays until the new one is ready. */
export async function recropPage(
  { database }: LibraryServices,
  pageId: string,
  crop: ManualCrop,
): Promise<void> {
  validateCrop(crop);
  await database.write((queries) =>
    updatePage(queries, pageId, (page) => {
      const keepsCorners = areQuadsEqual(page.corners, crop.corners);
      return {
        ...getRequeueColumns(page, crop),
        nextStep: keepsCorners && page.nextStep === 'detect' ? 'detect' : 'process',
        ...getCropGeometry(page, crop.corners),
        marginCrop: crop.marginCrop ?? page.marginCrop,
        isMarginCropManual: crop.marginCrop !== null,
      };
    }),
  );
}

/** Returns a page to automatic detection and trim. */
export async function resetPageCrop(
  { database }: LibraryServices,
  pageId: string,
  choice: CorrectionChoice = {},
): Promise<void> {
  await database.write((queries) =>
    updatePage(queries, pageId, (page) => ({
      ...getRequeueColumns(page, choice),
      nextStep: 'detect',
      isMarginCropManual: false,
    })),
  );
}

/** Replaces a page's photo with the camera's file at `photoUri`. It drops the correction, so ask first. */
export async function retakePage(
  { database, fileStore, bookFileNamer }: LibraryServices,
  pageId: string,
  { photoUri, side }: { photoUri: string; side: PageSide },
): Promise<void> {
  const { bookId } = await database.read((queries) => getPage(queries, pageId));
  const rawImagePath = bookFileNamer.createPath(bookId);
  const releasedPaths = await discardFilesOnError(fileStore, [rawImagePath], async () => {
    await fileStore.importFile(photoUri, rawImagePath);
    return database.write(async (queries) => {
      const previousPage = await updatePage(queries, pageId, (page) => ({
        ...getRequeueColumns(page, { dropsCorrection: true }),
        nextStep: 'detect',
        isMarginCropManual: false,
        rawImagePath,
        rawImageKind: 'camera',
        side,
      }));
      return listReleasedRawImage(queries, previousPage.rawImagePath);
    });
  });
  await discardFiles(fileStore, releasedPaths);
}
