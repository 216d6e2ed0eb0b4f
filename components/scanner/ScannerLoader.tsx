import { useTranslation } from 'react-i18next';

import { Header, MissingContentScreen, QueryFallback, Screen } from '@/components/ui';
import { useBook, usePage } from '@/hooks/use-library-data';
import { validateTitle } from '@/lib/features/books/title';
import type { ScanTarget } from '@/lib/features/scanning/scan-target';
import { resolveOcrLanguage } from '@/lib/ocr/languages';

import { ScannerScreen } from './ScannerScreen';

export type ScannerParams = {
  bookId: string;
  insertIndex?: string;
  retakePageId?: string;
  /** `title` and `language` describe a book that its first capture will create. */
  title?: string;
  language?: string;
};

function parseIndex(text = ''): number | undefined {
  return /^\d+$/.test(text) ? Number(text) : undefined;
}

/** Resolves the route's parameters to the book and page that the Scanner works on. */
export function ScannerLoader({ bookId, insertIndex, retakePageId, title, language = '' }: ScannerParams) {
  const { t } = useTranslation();
  const bookQuery = useBook(bookId);
  const pageQuery = usePage(retakePageId ?? '');
  const { data: book } = bookQuery;
  const { data: page } = pageQuery;

  if (book === undefined || page === undefined) {
    return (
      <Screen header={<Header title="" />}>
        <QueryFallback queries={[bookQuery, pageQuery]} />
      </Screen>
    );
  }

  const newBook =
    title && !validateTitle(title) ? { title, language: resolveOcrLanguage(language) } : undefined;
  const bookTitle = book?.title ?? newBook?.title;
  if (!bookTitle) return <MissingContentScreen title={t('errors.bookNotFound')} />;
  if (retakePageId && page?.bookId !== bookId)
    return <MissingContentScreen title={t('errors.pageNotFound')} />;

  const target: ScanTarget = page
    ? { kind: 'retake', bookId, page }
    : { kind: 'add', bookId, insertIndex: parseIndex(insertIndex), newBook };
  return <ScannerScreen target={target} title={bookTitle} pageCount={book?.pageCount ?? 0} />;
}
