import { useIsFocused } from 'expo-router';

import type { BookSummary } from '@/lib/features/books/book-queries';
import { listSequenceWarnings } from '@/lib/features/books/sequence-warnings';
import type { PageSequenceWarning } from '@/lib/text/page-sequence';

import { useDatabaseQuery } from './use-database-query';

/**
 * The check reads the whole book's text, so it runs only on the focused screen, and not for each result of the
 * queue: while pages are pending, only a change by the user, which sets `updatedAt`, repeats it.
 */
export function useSequenceWarnings(book: BookSummary): PageSequenceWarning[] {
  const hasPendingPages = book.pendingPageCount > 0;
  const { data: warnings = [] } = useDatabaseQuery({
    key: ['sequenceWarnings', book.id, hasPendingPages ? book.updatedAt : null],
    tables: hasPendingPages ? [] : ['pages'],
    read: (queries) => listSequenceWarnings(queries, book.id),
    enabled: useIsFocused(),
    keepsPreviousData: true,
  });
  return warnings.filter(({ key }) => !book.dismissedWarningKeys.includes(key));
}
