import type { Queries } from '@/lib/database/database';
import { validatePageSequence, type PageSequenceWarning } from '@/lib/text/page-sequence';

import { listPageTexts } from './page-queries';

/** Returns a book's missing and repeated pages, including the warnings that the user dismissed. */
export async function listSequenceWarnings(queries: Queries, bookId: string): Promise<PageSequenceWarning[]> {
  const pages = await listPageTexts(queries, bookId);
  return validatePageSequence(
    pages.map(({ id, state, text }) => ({ id, text: state === 'ready' ? text : null })),
  );
}
