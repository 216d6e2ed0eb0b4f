import { AppError } from '@/lib/errors';
import type { FileStore } from '@/lib/platform/file-store';

const BYTES_PER_MEGABYTE = 1_000_000;
export const LOW_STORAGE_BYTE_COUNT = 200 * BYTES_PER_MEGABYTE;
export const FULL_STORAGE_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;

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

/** Returns the size in bytes of everything that the app stores. */
export function getUsedByteCount(fileStore: FileStore): Promise<number> {
  return fileStore.getSize('');
}
