import type { BookSummary } from '@/lib/features/books/book-queries';
import { countRemainingPages } from '@/lib/features/processing/remaining-work';

import { useDatabaseQuery } from './use-database-query';
import { useUnfinishedImport } from './use-import-status';

export const useRemainingPageCount = () =>
  useDatabaseQuery({
    key: ['remainingPageCount'],
    tables: ['pages', 'import_jobs'],
    read: countRemainingPages,
  }).data ?? 0;

export interface BookProgress {
  importState: 'complete' | 'running' | 'stopped';
  /** Includes the pages that an unfinished import has yet to add. */
  totalPageCount: number;
  /** Pages that will be worked on without any action from the user. */
  remainingPageCount: number;
}

export function useBookProgress({ id, pageCount, pendingPageCount }: BookSummary): BookProgress {
  const { data: unfinishedImport } = useUnfinishedImport(id);
  if (!unfinishedImport) {
    return { importState: 'complete', totalPageCount: pageCount, remainingPageCount: pendingPageCount };
  }
  const { isRunning, remainingPageCount: unaddedCount } = unfinishedImport;
  return {
    importState: isRunning ? 'running' : 'stopped',
    totalPageCount: pageCount + unaddedCount,
    remainingPageCount: pendingPageCount + (isRunning ? unaddedCount : 0),
  };
}
