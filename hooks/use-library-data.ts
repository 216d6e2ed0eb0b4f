import { findBook, listBooks } from '@/lib/features/books/book-queries';
import { findPage, listPages, listTextBlocks } from '@/lib/features/books/page-queries';
import type { Settings } from '@/lib/database/schema';
import { readSettings } from '@/lib/features/settings/settings';

import { useDatabaseQuery } from './use-database-query';

export const useSettings = () =>
  useDatabaseQuery({ key: ['settings'], tables: ['settings'], read: readSettings });

export const useBooks = (sort: Settings['librarySort']) =>
  useDatabaseQuery({
    key: ['books', sort],
    tables: ['books', 'pages'],
    read: (queries) => listBooks(queries, sort),
    keepsPreviousData: true,
  });

/** `data` is null when the book does not exist. */
export const useBook = (bookId: string) =>
  useDatabaseQuery({
    key: ['book', bookId],
    tables: ['books', 'pages'],
    read: (queries) => findBook(queries, bookId),
  });

export const usePages = (bookId: string) =>
  useDatabaseQuery({
    key: ['pages', bookId],
    tables: ['pages'],
    read: (queries) => listPages(queries, bookId),
  });

/** `data` is null when the page does not exist. */
export const usePage = (pageId: string) =>
  useDatabaseQuery({
    key: ['page', pageId],
    tables: ['pages'],
    read: (queries) => findPage(queries, pageId),
  });

export const useTextBlocks = (pageId: string) =>
  useDatabaseQuery({
    key: ['textBlocks', pageId],
    tables: ['text_blocks'],
    read: (queries) => listTextBlocks(queries, pageId),
  });
