import { AppError } from '@/lib/errors';
import { getBook } from '@/lib/features/books/book-queries';
import { getPage, listTextBlocks } from '@/lib/features/books/page-queries';
import type { CoreServices } from '@/lib/features/core-services';
import { PdfWriter, type PdfPage } from '@/lib/pdf/pdf-writer';
import type { ConversionOptions } from '@/lib/platform/image-converter';
import { getEffectiveText } from '@/lib/text/effective-text';
import { alignTextToBlocks } from '@/lib/text/word-alignment';
import { PDF_PAGE_SIDE } from '@/lib/vision/dewarp/page-size';

import { collectReadyPages } from './page-readiness';
import type { JobContext, PdfOptions, PdfQuality, WrittenFile } from './types';

/** A page of text takes about 210 KB at quality 0.6 and 1600 px, so `small` also has fewer pixels. */
const IMAGE_OPTIONS: Record<PdfQuality, ConversionOptions> = {
  standard: { format: 'jpeg', quality: 0.85, maxSide: PDF_PAGE_SIDE },
  small: { format: 'jpeg', quality: 0.6, maxSide: 1320 },
};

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
  await imageConverter.convert(page.processedImagePath, jpegPath, IMAGE_OPTIONS[quality]);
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
