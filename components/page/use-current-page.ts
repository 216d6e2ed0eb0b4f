import { useState } from 'react';

import type { PageSummary } from '@/lib/features/books/page-queries';

/** Follows the shown page when it moves. When it is deleted, the page that takes its index is shown. */
export function useCurrentPage(pages: PageSummary[], initialPageId: string) {
  const [selection, setSelection] = useState({ id: initialPageId, index: 0 });
  const page =
    pages.find(({ id }) => id === selection.id) ?? pages[Math.min(selection.index, pages.length - 1)];
  if (page.id !== selection.id || page.index !== selection.index)
    setSelection({ id: page.id, index: page.index });
  return { page, showPageAt: (index: number) => setSelection({ id: pages[index].id, index }) };
}
