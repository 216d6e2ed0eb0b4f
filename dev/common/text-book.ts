import type { Database } from '@/lib/database/database';
import { pages } from '@/lib/database/schema';
import { insertBook, updateBook } from '@/lib/features/books/book-changes';
import { getTextColumns } from '@/lib/features/books/page-changes';
import { FULL_FRAME_QUAD, NO_MARGIN_CROP } from '@/lib/vision/geometry/quad';

export interface TextBook {
  bookId: string;
  title?: string;
  language?: string;
  pageTexts: string[];
  /** The one image of all pages. */
  imagePath: string;
}

export const getTextPageId = (bookId: string, pageIndex: number) => `${bookId}-${pageIndex}`;

/** Inserts a book of ready pages without running the page queue. */
export async function insertTextBook(database: Database, book: TextBook): Promise<void> {
  const { bookId, title = 'The Harbour Light', language = 'en', pageTexts, imagePath } = book;
  const rows = pageTexts.map((ocrText, index) => ({
    ...getTextColumns({ ocrText, correctedText: null }),
    id: getTextPageId(bookId, index),
    bookId,
    index,
    side: 'single' as const,
    state: 'ready' as const,
    nextStep: 'recognize' as const,
    queueOrder: 0,
    rawImagePath: imagePath,
    rawImageKind: 'camera' as const,
    processedImagePath: imagePath,
    thumbnailPath: imagePath,
    colorThumbnailPath: imagePath,
    corners: FULL_FRAME_QUAD,
    marginCrop: NO_MARGIN_CROP,
    width: 1000,
    height: 1414,
  }));
  await database.write(async (queries) => {
    await insertBook(queries, bookId, { title, language, source: 'scan' });
    await queries.insert(pages).values(rows);
    await updateBook(queries, bookId);
  });
}
