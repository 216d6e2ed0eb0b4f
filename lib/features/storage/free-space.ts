import { AppError, toAppError, type AppErrorCode } from '@/lib/errors';
import type { FileStore } from '@/lib/platform/file-store';

const BYTES_PER_MEGABYTE = 1_000_000;
export const LOW_STORAGE_BYTE_COUNT = 200 * BYTES_PER_MEGABYTE;
const FULL_STORAGE_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;

export type StorageLevel = 'sufficient' | 'low' | 'full';

export async function getStorageLevel(fileStore: FileStore): Promise<StorageLevel> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < FULL_STORAGE_BYTE_COUNT) return 'full';
  return freeByteCount < LOW_STORAGE_BYTE_COUNT ? 'low' : 'sufficient';
}

/** Rejects with `storageFull` when nothing more may be stored. The caller warns the user on `low`. */
export async function requireFreeSpace(fileStore: FileStore): Promise<Exclude<StorageLevel, 'full'>> {
  const level = await getStorageLevel(fileStore);
  if (level === 'full') {
    throw new AppError(
      'storageFull',
      `Free space is under FULL_STORAGE_BYTE_COUNT=${FULL_STORAGE_BYTE_COUNT}`,
    );
  }
  return level;
}

/** A full disk surfaces as whatever error the failed write produced, so free space decides the code first. */
export async function classifyWriteError(
  fileStore: FileStore,
  error: unknown,
  fallbackCode: AppErrorCode,
): Promise<AppError> {
  const appError = toAppError(error, fallbackCode);
  const isStorageFull = (await getStorageLevel(fileStore)) === 'full';
  return isStorageFull ? new AppError('storageFull', appError.message) : appError;
}

/** Returns the size in bytes of everything that the app stores. */
export function getUsedByteCount(fileStore: FileStore): Promise<number> {
  return fileStore.getSize('');
}
