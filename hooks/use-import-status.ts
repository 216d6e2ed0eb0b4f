import type { ImportBatch } from '@/lib/features/import/import-request';
import { findUnfinishedImport, readImportProgress } from '@/lib/features/import/import-status';

import { useDatabaseQuery } from './use-database-query';

/** `data` is null when the book is not waiting for any imported page. */
export const useUnfinishedImport = (bookId: string) =>
  useDatabaseQuery({
    key: ['unfinishedImport', bookId],
    tables: ['import_jobs'],
    read: (queries) => findUnfinishedImport(queries, bookId),
  });

export const useImportProgress = (batch: ImportBatch) =>
  useDatabaseQuery({
    key: ['importProgress', batch],
    tables: ['import_jobs', 'pages'],
    read: (queries) => readImportProgress(queries, batch),
  });
