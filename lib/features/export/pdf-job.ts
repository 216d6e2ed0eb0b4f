import { AppError } from '@/lib/errors';
import { getBook } from '@/lib/features/books/book-queries';
import { getPage, listTextBlocks } from '@/lib/features/books/page-queries';
import type { CoreServices } from '@/lib/features/core-services';
import { PdfWriter, type PdfPage } from '@/lib/pdf/pdf-writer';
import { getEffectiveText } from '@/lib/text/effective-text';
import { alignTextToBlocks } from '@/lib/text/word-alignment';

import { collectReadyPages } from './page-readiness';
import type { JobContext, PdfOptions, PdfQuality, WrittenFile } from './types';

const JPEG_QUALITIES: Record<PdfQuality, number> = { standard: 0.85, small: 0.6 };
const MAX_IMAGE_SIDE = 1600;

async function loadPdfPage(
  { database, fileStore, imageConverter }: CoreServices,
  pageId: string,
  { quality, hasTextLayer }: PdfOptions,
  scratchDirectory: string,
): Promise<PdfPage> {
  // One read, so the text boxes belong to the image.
  const { page, blocks } = await database.read(async (queries) => ({
    page: await getPage(queries, pageId),
    blocks: hasTextLayer ? await listTextBlocks(queries, pageId) : [],
  }));
  if (!page.processedImagePath)
    throw new AppError('pagesNotReady', `pageId=${pageId} has no processed image`);

  const jpegPath = `${scratchDirectory}/page.jpg`;
  await imageConverter.convert(page.processedImagePath, jpegPath, {
    format: 'jpeg',
    maxSide: MAX_IMAGE_SIDE,
    quality: JPEG_QUALITIES[quality],
  });
  return {
    jpeg: await fileStore.read(jpegPath),
    lines: hasTextLayer ? alignTextToBlocks(getEffectiveText(page), blocks) : [],
  };
}

export async function writeBookPdf(
  services: CoreServices,
  bookId: string,
  options: PdfOptions,
  context: JobContext,
): Promise<WrittenFile> {
  const { database, fileStore } = services;
  const { readyPages, omittedPageIndexes } = await collectReadyPages(
    database,
    { bookId, ...options },
    context,
  );
  if (readyPages.length === 0)
    throw new AppError('pagesNotReady', `No selected page of bookId=${bookId} is ready`);
  const { title, author, language } = await database.read((queries) => getBook(queries, bookId));

  const file = await fileStore.openWriter(context.partialPath);
  try {
    const pdfWriter = new PdfWriter((bytes) => file.write(bytes));
    for (const [index, { id }] of readyPages.entries()) {
      await context.reportProgress('addingPages', index, readyPages.length);
      await pdfWriter.addPage(await loadPdfPage(services, id, options, context.scratchDirectory));
    }
    await context.reportProgress('saving', 0, 1);
    await pdfWriter.finish({ title, author, language, createdAt: new Date() });
  } finally {
    await file.close();
  }
  return { title, pageCount: readyPages.length, omittedPageIndexes };
}
