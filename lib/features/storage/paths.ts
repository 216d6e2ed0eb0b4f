export const BOOKS_DIRECTORY = 'books';
export const EXPORTS_DIRECTORY = 'exports';
export const IMPORTS_DIRECTORY = 'imports';
/** Emptied on each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

export const getBookDirectory = (bookId: string): string => `${BOOKS_DIRECTORY}/${bookId}`;
export const getExportDirectory = (jobId: string): string => `${EXPORTS_DIRECTORY}/${jobId}`;
export const getImportDirectory = (jobId: string): string => `${IMPORTS_DIRECTORY}/${jobId}`;

/**
 * Names the images of books. A name is never reused, so image caches never go stale.
 * It includes the launch's id, so the orphan sweep can spare a file whose row is about to be written.
 */
export interface BookFileNamer {
  createPath(bookId: string): string;
  isFromThisLaunch(fileName: string): boolean;
}

export function createBookFileNamer(launchId: string): BookFileNamer {
  let fileCount = 0;
  return {
    createPath: (bookId) => `${getBookDirectory(bookId)}/${launchId}-${fileCount++}.jpg`,
    isFromThisLaunch: (fileName) => fileName.startsWith(launchId),
  };
}
