import type { BookSummary } from '@/lib/features/books/book-queries';
import type { CoreServices } from '@/lib/features/core-services';
import { getTitleFromFileName } from '@/lib/features/import/file-title';
import { inspectPdf } from '@/lib/features/import/render-pdf';
import { readSettings } from '@/lib/features/settings/settings';
import { discardFilesOnError } from '@/lib/features/storage/file-cleanup';
import { requireFreeSpace } from '@/lib/features/storage/free-space';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/paths';
import { i18n } from '@/lib/i18n';

import type { ExportRequest, UnreadyPagePolicy } from './types';

export type EpubSource =
  { type: 'book'; bookId: string } | { type: 'pdf'; sourcePath: string; fileName: string; pageCount: number };

/** The values of the form that starts a conversion. */
export interface EpubDraft {
  source: EpubSource;
  title: string;
  author: string;
  language: string;
}

export function createBookDraft({ id, title, author, language }: BookSummary): EpubDraft {
  return { source: { type: 'book', bookId: id }, title, author: author ?? '', language };
}

/**
 * Lets the user pick a PDF, and stores it in the temporary directory. Returns null when the user cancels.
 * Rejects with the refusals of an import, and then keeps no file.
 */
export async function pickPdfDraft(
  services: Pick<CoreServices, 'database' | 'filePicker' | 'fileStore' | 'pdfRenderer' | 'createUuid'>,
): Promise<EpubDraft | null> {
  const { database, filePicker, fileStore, createUuid } = services;
  await requireFreeSpace(fileStore);
  const file = await filePicker.pickPdf();
  if (!file) return null;
  const sourcePath = `${TEMPORARY_DIRECTORY}/${createUuid()}.pdf`;
  return discardFilesOnError(fileStore, [sourcePath], async () => {
    await fileStore.importFile(file.uri, sourcePath);
    const { pageCount } = await inspectPdf(services, sourcePath);
    const { ocrLanguage } = await database.read(readSettings);
    return {
      source: { type: 'pdf', sourcePath, fileName: file.name, pageCount },
      title: getTitleFromFileName(file.name, i18n.t('import.untitled')),
      author: '',
      language: ocrLanguage,
    };
  });
}

export function createEpubRequest(
  { source, title, author, language }: EpubDraft,
  unreadyPages: UnreadyPagePolicy,
): ExportRequest {
  const options = { title: title.trim(), author: author.trim() || null, language, unreadyPages };
  return source.type === 'book'
    ? { kind: 'epub', bookId: source.bookId, options }
    : { kind: 'epub', bookId: null, sourcePath: source.sourcePath, options };
}
