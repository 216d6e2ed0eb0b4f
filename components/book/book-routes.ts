import { router } from 'expo-router';

/** Without `target`, the scanner appends to the book. */
export function openScanner(
  bookId: string,
  target?: { insertIndex: number } | { retakePageId: string },
): void {
  router.push({ pathname: '/books/[bookId]/scanner', params: { bookId, ...target } });
}

export function openImport(bookId: string): void {
  router.push({ pathname: '/import', params: { bookId } });
}

export function openPage(bookId: string, pageId: string, query?: string): void {
  router.push({ pathname: '/books/[bookId]/page', params: { bookId, pageId, ...(query && { query }) } });
}
