import { sql } from 'drizzle-orm';

import { pages } from '@/lib/database/schema';

/** `interactive` work, which the user is waiting for, runs before all `background` work. */
export type QueuePriority = 'interactive' | 'background';

export function getQueueOrder(priority: QueuePriority): number {
  return priority === 'interactive' ? 0 : Date.now();
}

/** Returns the column values that queue a page again and invalidate any work in progress on it. */
export function createRequeueChange(priority: QueuePriority) {
  return {
    state: 'captured' as const,
    revision: sql`${pages.revision} + 1`,
    attemptCount: 0,
    errorMessage: null,
    queueOrder: getQueueOrder(priority),
  };
}
