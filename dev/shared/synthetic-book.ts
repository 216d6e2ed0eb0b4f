import { pages, type Page } from '@/lib/database/schema';
import { insertBook, updateBook } from '@/lib/features/books/book-changes';
import { getTextColumns } from '@/lib/features/books/page-changes';
import type { LibraryServices } from '@/lib/features/core-services';
import { FULL_FRAME_QUAD, NO_MARGIN_CROP } from '@/lib/vision/geometry/quad';

/** Keeps one statement under SQLite's limit on bound values. */
const INSERT_BATCH_SIZE = 100;

export interface SyntheticPage {
  text: string;
  /** Serves as the photo, the page and the thumbnails. Without it, the row points to no file. */
  image?: Uint8Array;
  columns?: Partial<Page>;
}

interface SyntheticBook {
  bookId: string;
  title: string;
  pages: SyntheticPage[];
}

/** Stores a book of ready pages without running the queue. The page at `index` has the id `BOOKID-INDEX`. */
export async function addSyntheticBook(services: LibraryServices, book: SyntheticBook): Promise<void> {
  const { bookId, title } = book;
  const rows: (typeof pages.$inferInsert)[] = [];
  for (const [index, { text, image, columns }] of book.pages.entries()) {
    const imagePath = services.bookFileNamer.createPath(bookId, 'jpg');
    if (image) await services.fileStore.write(imagePath, image);
    rows.push({
      id: `${bookId}-${index}`,
      bookId,
      index,
      side: 'single',
      state: 'ready',
      nextStep: 'recognize',
      queueOrder: 0,
      rawImagePath: imagePath,
      rawImageKind: 'camera',
      processedImagePath: imagePath,
      thumbnailPath: imagePath,
      colorThumbnailPath: imagePath,
      corners: FULL_FRAME_QUAD,
      marginCrop: NO_MARGIN_CROP,
      width: 1000,
      height: 1414,
      ocrConfidence: 0.95,
      ...getTextColumns({ ocrText: text, correctedText: null }),
      ...columns,
    });
  }
  await services.database.write(async (queries) => {
    await insertBook(queries, bookId, { title, language: 'en', source: 'scan' });
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      await queries.insert(pages).values(rows.slice(start, start + INSERT_BATCH_SIZE));
    }
    await updateBook(queries, bookId);
  });
}
