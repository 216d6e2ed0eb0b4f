import { useIsFocused } from 'expo-router';

import type { BookSummary } from '@/lib/features/books/book-queries';
import { listSequenceWarnings } from '@/lib/features/books/sequence-warnings';
import type { PageSequenceWarning } from '@/lib/text/page-sequence';

import { useDatabaseQuery } from './use-database-query';

/** Reads the whole book's text, so it waits until the screen has the focus and no page is pending. */
export function useSequenceWarnings(book: BookSummary): PageSequenceWarning[] {
  const isEnabled = useIsFocused() && book.pendingPageCount === 0;
  const { data: warnings = [] } = useDatabaseQuery({
    key: ['sequenceWarnings', book.id],
    tables: ['pages'],
    read: (queries) => listSequenceWarnings(queries, book.id),
    enabled: isEnabled,
  });
  if (book.pendingPageCount > 0) return [];
  return warnings.filter(({ key }) => !book.dismissedWarningKeys.includes(key));
}
