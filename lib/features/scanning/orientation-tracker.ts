import type { Database } from '@/lib/database/database';
import { getUprightQuarterTurns } from '@/lib/vision/geometry/quad';
import type { QuarterTurns } from '@/lib/vision/geometry/types';

import { findPage } from '../books/page-queries';

/**
 * Tracks which way up the book lies in the preview. Only the page queue can tell upright from
 * upside down, because it reads the text, so the answer comes from pages that it has processed.
 */
export function createOrientationTracker(database: Database) {
  let quarterTurns: QuarterTurns = 0;
  let watchedPage: { pageId: string; photoQuarterTurns: QuarterTurns } | null = null;

  async function readWatchedPage() {
    if (!watchedPage) return;
    const { pageId, photoQuarterTurns } = watchedPage;
    const page = await database.read((queries) => findPage(queries, pageId));
    if (page?.state === 'captured' || page?.state === 'processing') return;
    watchedPage = null;
    if (!page?.edges) return;
    quarterTurns = ((photoQuarterTurns + getUprightQuarterTurns(page.corners)) % 4) as QuarterTurns;
  }

  return {
    /** The clockwise rotation that shows the book in a preview frame upright. */
    getQuarterTurns: () => quarterTurns,

    /** Keeps an earlier page that is still queued, because the queue reaches that one first. */
    watchPage(pageId: string, photoQuarterTurns: QuarterTurns) {
      watchedPage ??= { pageId, photoQuarterTurns };
    },

    /** Follows the page queue until the returned function is called. */
    subscribe: () =>
      database.subscribe(() => {
        readWatchedPage().catch((error) => console.warn('Cannot read the page orientation', error));
      }),
  };
}
