import { buildEpub } from '@/lib/epub/epub-writer';
import { getPage } from '@/lib/features/books/page-queries';
import type { CoreServices } from '@/lib/features/core-services';
import { renderPdf } from '@/lib/features/import/render-pdf';
import { i18n } from '@/lib/i18n';
import { joinBlockText } from '@/lib/ocr/types';
import { getEffectiveText } from '@/lib/text/effective-text';

import { collectReadyPages } from './page-readiness';
import type { EpubOptions, JobContext, WrittenFile } from './types';

export type EpubJobServices = Pick<
  CoreServices,
  'database' | 'fileStore' | 'pdfRenderer' | 'textRecognizer' | 'createUuid'
>;

const yieldToInterface = () => new Promise((resolve) => setTimeout(resolve));

/** `pageTexts` has an entry for each page of the source. */
async function writeEpub(
  { fileStore, createUuid }: EpubJobServices,
  pageTexts: string[],
  { title, author, language }: EpubOptions,
  { partialPath, reportProgress }: JobContext,
): Promise<void> {
  const paragraphs = pageTexts.flatMap((text, pageIndex) =>
    text ? { text, pageIndex, isHeading: false } : [],
  );
  const epub = await buildEpub(
    { uuid: createUuid(), title, author, language, modifiedAt: new Date() },
    {
      paragraphs,
      pageCount: pageTexts.length,
      formatChapterTitle: ({ firstPage, lastPage }) =>
        firstPage === lastPage
          ? i18n.t('common.pageNumber', { number: firstPage })
          : i18n.t('export.chapterTitle', { firstPage, lastPage }),
    },
    async (completedFileCount, totalFileCount) => {
      await reportProgress('saving', completedFileCount, totalFileCount);
      await yieldToInterface();
    },
  );
  await fileStore.write(partialPath, epub);
}

export async function writeBookEpub(
  services: EpubJobServices,
  bookId: string,
  options: EpubOptions,
  context: JobContext,
): Promise<WrittenFile> {
  const { database } = services;
  const selection = { bookId, pageIds: null, unreadyPages: options.unreadyPages };
  const { readyPages, omittedPageIndexes } = await collectReadyPages(database, selection, context);
  const pageTexts: string[] = Array(readyPages.length + omittedPageIndexes.length).fill('');
  for (const [completedCount, { id, index }] of readyPages.entries()) {
    await context.reportProgress('findingParagraphs', completedCount, readyPages.length);
    pageTexts[index] = getEffectiveText(await database.read((queries) => getPage(queries, id)));
  }
  await writeEpub(services, pageTexts, options, context);
  return { title: options.title, pageCount: readyPages.length, omittedPageIndexes };
}

export async function writeExternalPdfEpub(
  services: EpubJobServices,
  sourcePath: string,
  options: EpubOptions,
  context: JobContext,
): Promise<WrittenFile> {
  const pageTexts: string[] = [];
  await renderPdf(services, sourcePath, {
    async onPage({ imagePath, pageIndex, pageCount }) {
      await context.reportProgress('recognizing', pageIndex, pageCount);
      const { blocks } = await services.textRecognizer.recognize(imagePath, options.language);
      pageTexts.push(joinBlockText(blocks));
    },
  });
  await writeEpub(services, pageTexts, options, context);
  return { title: options.title, pageCount: pageTexts.length, omittedPageIndexes: [] };
}
