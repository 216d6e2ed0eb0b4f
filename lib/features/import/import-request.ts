import { max } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { importJobs } from '@/lib/database/schema';
import { i18n } from '@/lib/i18n';

import { insertBook } from '../books/book-changes';
import { getBook } from '../books/book-queries';
import type { LibraryServices } from '../core-services';
import { discardFiles } from '../storage/file-cleanup';
import { requireFreeSpace } from '../storage/free-space';
import { getImportDirectory } from '../storage/paths';
import { getTitleFromFileName } from './file-title';
import { assertWithinPageLimit } from './render-pdf';
import type { StagedFile } from './staging';

export type ImportDestination =
  | { type: 'newBook'; title: string; language: string }
  | { type: 'bookPerFile'; language: string }
  | { type: 'existingBook'; bookId: string };

export interface ImportRequest {
  /** In page order. */
  files: StagedFile[];
  destination: ImportDestination;
  /** Makes two facing pages of each image. */
  splitsSpreads: boolean;
}

/** The jobs of one request. */
export interface ImportBatch {
  jobIds: string[];
  bookIds: string[];
  pageCount: number;
}

export function countPages(files: StagedFile[], splitsSpreads: boolean): number {
  return files.reduce(
    (total, file) => total + (file.kind === 'image' && splitsSpreads ? 2 : file.pageCount),
    0,
  );
}

/** Creates the new books, and returns the id of each file's book. */
async function resolveBookIds(
  queries: Queries,
  createUuid: () => string,
  { files, destination }: ImportRequest,
): Promise<string[]> {
  if (destination.type === 'existingBook') {
    const { id } = await getBook(queries, destination.bookId);
    return files.map(() => id);
  }
  const createBookWithTitle = async (title: string) => {
    const bookId = createUuid();
    await insertBook(queries, bookId, { title, language: destination.language, source: 'import' });
    return bookId;
  };
  if (destination.type === 'newBook') {
    const bookId = await createBookWithTitle(destination.title);
    return files.map(() => bookId);
  }
  const bookIds: string[] = [];
  for (const { name } of files) {
    bookIds.push(await createBookWithTitle(getTitleFromFileName(name, i18n.t('import.untitled'))));
  }
  return bookIds;
}

/** Stores the books and jobs of `request` in one transaction. If it rejects, the files stay staged. */
export async function storeImportRequest(
  { database, fileStore, createUuid }: LibraryServices,
  request: ImportRequest,
): Promise<ImportBatch> {
  const { files, splitsSpreads } = request;
  const pageCount = countPages(files, splitsSpreads);
  assertWithinPageLimit(pageCount);
  await requireFreeSpace(fileStore);

  const sources = files.map((file) => {
    const jobId = createUuid();
    return {
      file,
      jobId,
      sourcePath: `${getImportDirectory(jobId)}/source.${file.kind === 'pdf' ? 'pdf' : 'jpg'}`,
    };
  });
  try {
    for (const { file, sourcePath } of sources) await fileStore.move(file.path, sourcePath);
    return await database.write(async (queries) => {
      const bookIds = await resolveBookIds(queries, createUuid, request);
      const [{ lastOrder }] = await queries.select({ lastOrder: max(importJobs.order) }).from(importJobs);
      for (const [index, { file, jobId, sourcePath }] of sources.entries()) {
        await queries.insert(importJobs).values({
          id: jobId,
          bookId: bookIds[index],
          order: (lastOrder ?? 0) + index + 1,
          kind: file.kind,
          fileName: file.name,
          sourcePath,
          splitsSpreads,
          totalPageCount: countPages([file], splitsSpreads),
          state: 'queued',
        });
      }
      return { jobIds: sources.map(({ jobId }) => jobId), bookIds: [...new Set(bookIds)], pageCount };
    });
  } catch (error) {
    for (const { file, jobId, sourcePath } of sources) {
      if (await fileStore.exists(sourcePath)) await fileStore.move(sourcePath, file.path);
      await discardFiles(fileStore, [getImportDirectory(jobId)]);
    }
    throw error;
  }
}
