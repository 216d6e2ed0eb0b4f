import { eq } from 'drizzle-orm';

import { pages, type Page } from '@/lib/database/schema';
import type { LibraryServices } from '@/lib/features/core-services';

import { getTextPageId, insertTextBook } from './text-book';

export interface SyntheticPage {
  text: string;
  /** Serves as the photo, the page and the thumbnails. */
  image: Uint8Array;
  columns?: Partial<Page>;
}

interface SyntheticBook {
  bookId: string;
  title: string;
  pages: SyntheticPage[];
}

/** Adds a text book in which each page has its own image file, and can have its own state. */
export async function addSyntheticBook(services: LibraryServices, book: SyntheticBook): Promise<void> {
  const { bookId, title } = book;
  const { database, fileStore, bookFileNamer } = services;
  const paths = book.pages.map(() => bookFileNamer.createPath(bookId));
  await Promise.all(book.pages.map(({ image }, index) => fileStore.write(paths[index], image)));
  const pageTexts = book.pages.map(({ text }) => text);
  await insertTextBook(database, { bookId, title, pageTexts, imagePath: paths[0] });
  await database.write(async (queries) => {
    for (const [index, path] of paths.entries()) {
      const imageColumns = {
        rawImagePath: path,
        processedImagePath: path,
        thumbnailPath: path,
        colorThumbnailPath: path,
      };
      await queries
        .update(pages)
        .set({ ...imageColumns, ...book.pages[index].columns })
        .where(eq(pages.id, getTextPageId(bookId, index)));
    }
  });
}
