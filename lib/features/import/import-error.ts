import { AppError, toAppError } from '@/lib/errors';
import type { FileStore } from '@/lib/platform/file-store';

import { getStorageLevel } from '../storage/free-space';

/** A full disk surfaces as whatever error the failed write produced, so free space decides the code first. */
export async function toImportError(fileStore: FileStore, error: unknown): Promise<AppError> {
  const appError = toAppError(error, 'importFailed');
  return (await getStorageLevel(fileStore)) === 'full'
    ? new AppError('storageFull', appError.message)
    : appError;
}
