import { eq } from 'drizzle-orm';

import type { Queries } from '@/lib/database/database';
import { pages } from '@/lib/database/schema';
import { getEffectiveText } from '@/lib/text/effective-text';
import { validatePageSequence, type PageSequenceWarning } from '@/lib/text/page-sequence';

/** Returns a book's missing and repeated pages, including the warnings that the user dismissed. */
export async function listSequenceWarnings(queries: Queries, bookId: string): Promise<PageSequenceWarning[]> {
  const rows = await queries
    .select({ id: pages.id, state: pages.state, ocrText: pages.ocrText, correctedText: pages.correctedText })
    .from(pages)
    .where(eq(pages.bookId, bookId))
    .orderBy(pages.index);
  return validatePageSequence(
    rows.map((row) => ({ id: row.id, text: row.state === 'ready' ? getEffectiveText(row) : null })),
  );
}
