import { eq } from 'drizzle-orm';

import { books } from '@/lib/database/schema';
import type { EpubParagraph } from '@/lib/epub/chapters';
import { buildEpub } from '@/lib/epub/epub-writer';
import { listPageTexts } from '@/lib/features/books/page-queries';
import type { CoreServices } from '@/lib/features/core-services';
import { i18n } from '@/lib/i18n';
import { createBookText } from '@/lib/text/book-text';

import { recognizeExternalPdf } from './external-pdf-text';
import { collectReadyPages } from './page-readiness';
import type { EpubOptions, JobContext, WrittenFile } from './types';

/** `pageTexts` has an entry for each page of the source: null for a page that is left out. */
async function writeEpub(
  { fileStore, createUuid }: CoreServices,
  pageTexts: (string | null)[],
  { title, author, language }: EpubOptions,
  { partialPath, reportProgress }: JobContext,
): Promise<void> {
  const pageCount = pageTexts.length;
  const bookText = createBookText(pageTexts.map((text, index) => ({ id: String(index), text })));
  const paragraphs: EpubParagraph[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    await reportProgress('findingParagraphs', pageIndex, pageCount);
    paragraphs.push(...bookText.getParagraphs(pageIndex));
  }

  const epub = await buildEpub(
    { uuid: createUuid(), title, author, language, modifiedAt: new Date() },
    {
      paragraphs,
      pageCount,
      formatChapterTitle: ({ firstPage, lastPage }) =>
        firstPage === lastPage
          ? i18n.t('common.pageNumber', { number: firstPage })
          : i18n.t('export.chapterTitle', { firstPage, lastPage }),
    },
    (completedStepCount, stepCount) => reportProgress('saving', completedStepCount, stepCount),
  );
  await fileStore.write(partialPath, epub);
}

export async function writeBookEpub(
  services: CoreServices,
  bookId: string,
  options: EpubOptions,
  context: JobContext,
): Promise<WrittenFile> {
  const { database } = services;
  const selection = { bookId, pageIds: null, unreadyPages: options.unreadyPages };
  const { readyPages, omittedPageIndexes } = await collectReadyPages(database, selection, context);
  const readyIds = new Set(readyPages.map(({ id }) => id));
  const pages = await database.read((queries) => listPageTexts(queries, bookId));
  const pageTexts = pages.map(({ id, text }) => (readyIds.has(id) ? text : null));
  await writeEpub(services, pageTexts, options, context);
  // The book keeps the author, for its next EPUB and for the metadata of its PDFs.
  await database.write((queries) =>
    queries.update(books).set({ author: options.author }).where(eq(books.id, bookId)),
  );
  return { title: options.title, pageCount: readyPages.length, omittedPageIndexes };
}

export async function writeExternalPdfEpub(
  services: CoreServices,
  sourcePath: string,
  options: EpubOptions,
  context: JobContext,
): Promise<WrittenFile> {
  const pageTexts = await recognizeExternalPdf(services, sourcePath, options.language, context);
  await writeEpub(services, pageTexts, options, context);
  return { title: options.title, pageCount: pageTexts.length, omittedPageIndexes: [] };
}
