import { AppError, toAppError } from '@/lib/errors';
import type { PdfDocument, PdfRenderOptions } from '@/lib/platform/pdf-renderer';
import type { PlatformAdapters } from '@/lib/platform/platform';
import type { Size } from '@/lib/vision/geometry/types';
import { MAX_PHOTO_SIDE } from '@/lib/vision/images/image-operations';

import { TEMPORARY_DIRECTORY } from '../storage/paths';
import { isPdfEncrypted } from './pdf-trailer';

export const MAX_IMPORT_PAGE_COUNT = 500;

const RENDER_OPTIONS: PdfRenderOptions = { dpi: 200, maxSide: MAX_PHOTO_SIDE, quality: 0.9 };

type PdfServices = Pick<PlatformAdapters, 'fileStore' | 'pdfRenderer' | 'createUuid'>;

export interface RenderedPdfPage extends Size {
  /** A JPEG that is deleted when `onPage` settles, unless `onPage` has moved it. */
  imagePath: string;
  pageIndex: number;
  pageCount: number;
}

export interface RenderPdfOptions {
  startIndex?: number;
  /** Is awaited before each page is rendered. When it returns false, `renderPdf` resolves early. */
  shouldContinue?(): boolean | Promise<boolean>;
  /** The next page is not rendered before this settles. */
  onPage(page: RenderedPdfPage): Promise<void>;
}

export function assertWithinPageLimit(pageCount: number): void {
  if (pageCount <= MAX_IMPORT_PAGE_COUNT) return;
  throw new AppError(
    'pageLimitExceeded',
    `pageCount=${pageCount} exceeds MAX_IMPORT_PAGE_COUNT=${MAX_IMPORT_PAGE_COUNT}`,
    { pageCount, limit: MAX_IMPORT_PAGE_COUNT },
  );
}

async function withPdf<Result>(
  { fileStore, pdfRenderer }: PdfServices,
  pdfPath: string,
  readDocument: (document: PdfDocument) => Promise<Result>,
): Promise<Result> {
  if ((await fileStore.getSize(pdfPath)) === 0)
    throw new AppError('fileEmpty', `pdfPath=${pdfPath} is empty`);
  if (await isPdfEncrypted(fileStore, pdfPath)) {
    throw new AppError('pdfProtected', `pdfPath=${pdfPath} has an /Encrypt entry`);
  }
  const document = await pdfRenderer.open(pdfPath);
  try {
    if (document.pageCount === 0) throw new AppError('pdfUnreadable', `pdfPath=${pdfPath} has no pages`);
    assertWithinPageLimit(document.pageCount);
    return await readDocument(document);
  } finally {
    await document.close();
  }
}

/** Renders nothing. Rejects with `fileEmpty`, `pdfProtected`, `pdfUnreadable` or `pageLimitExceeded`. */
export function inspectPdf(services: PdfServices, pdfPath: string): Promise<{ pageCount: number }> {
  return withPdf(services, pdfPath, async ({ pageCount }) => ({ pageCount }));
}

/**
 * Renders one page at a time at 200 dpi. Before the first page it rejects as `inspectPdf` does, and later with
 * `pdfUnreadable` for a page that cannot be rendered.
 */
export function renderPdf(
  services: PdfServices,
  pdfPath: string,
  { startIndex = 0, shouldContinue = () => true, onPage }: RenderPdfOptions,
): Promise<void> {
  return withPdf(services, pdfPath, async (document) => {
    const { pageCount } = document;
    for (let pageIndex = startIndex; pageIndex < pageCount && (await shouldContinue()); pageIndex++) {
      const imagePath = `${TEMPORARY_DIRECTORY}/${services.createUuid()}.jpg`;
      try {
        const size = await document
          .renderPage(pageIndex, imagePath, RENDER_OPTIONS)
          .catch((error: unknown) => {
            throw toAppError(error, 'pdfUnreadable');
          });
        await onPage({ ...size, imagePath, pageIndex, pageCount });
      } finally {
        await services.fileStore.delete(imagePath);
      }
    }
  });
}
