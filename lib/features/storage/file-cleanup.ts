import { eq } from 'drizzle-orm';

import { books, pages, type Page } from '@/lib/database/schema';
import type { FileStore } from '@/lib/platform/file-store';

import type { LibraryServices } from '../core-services';
import { BOOKS_DIRECTORY, getBookDirectory } from './paths';

export type DerivedImagePaths = Pick<Page, 'processedImagePath' | 'thumbnailPath' | 'colorThumbnailPath'>;

export function listDerivedImagePaths(page: DerivedImagePaths): string[] {
  return [page.processedImagePath, page.thumbnailPath, page.colorThumbnailPath].filter(
    (path) => path !== null,
  );
}

/** Deletes files that no row refers to. It never rejects: the next launch sweeps whatever is left. */
export async function discardFiles(fileStore: FileStore, paths: string[]): Promise<void> {
  for (const path of paths) {
    await fileStore.delete(path).catch((error) => console.warn(`Cannot delete path=${path}`, error));
  }
}

/** Runs `action`, which writes the files at `paths` and stores them in rows. Deletes them if it rejects. */
export async function discardFilesOnError<Result>(
  fileStore: FileStore,
  paths: string[],
  action: () => Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    await discardFiles(fileStore, paths);
    throw error;
  }
}

async function sweepBookDirectory({ database, fileStore, bookFileNamer }: LibraryServices, bookId: string) {
  const { book, pageRows } = await database.read(async (queries) => ({
    book: await queries.select({ id: books.id }).from(books).where(eq(books.id, bookId)).get(),
    pageRows: await queries
      .select({
        rawImagePath: pages.rawImagePath,
        processedImagePath: pages.processedImagePath,
        thumbnailPath: pages.thumbnailPath,
        colorThumbnailPath: pages.colorThumbnailPath,
      })
      .from(pages)
      .where(eq(pages.bookId, bookId)),
  }));
  const referencedPaths = new Set(
    pageRows.flatMap((row) => [row.rawImagePath, ...listDerivedImagePaths(row)]),
  );
  const directory = getBookDirectory(bookId);
  const entries = await fileStore.list(directory);
  const orphanedPaths = entries
    .filter(({ name }) => !bookFileNamer.isFromThisLaunch(name))
    .map(({ name }) => `${directory}/${name}`)
    .filter((path) => !referencedPaths.has(path));
  const isDirectoryOrphaned = !book && orphanedPaths.length === entries.length;
  await discardFiles(fileStore, isDirectoryOrphaned ? [directory] : orphanedPaths);
}

/** Deletes the images that an earlier launch wrote or released without finishing the matching step. */
export async function sweepOrphanedFiles(services: LibraryServices): Promise<void> {
  for (const { name: bookId } of await services.fileStore.list(BOOKS_DIRECTORY)) {
    await sweepBookDirectory(services, bookId);
  }
}
