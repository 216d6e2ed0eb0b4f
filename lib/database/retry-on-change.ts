import type { Database } from './database';

/** Calls `attempt` now and after each committed change, until it resolves to something other than undefined. */
export async function retryOnChange<Result>(
  database: Database,
  attempt: () => Promise<Result | undefined>,
): Promise<Result> {
  let notifyChange = () => {};
  const unsubscribe = database.subscribe(() => notifyChange());
  try {
    for (;;) {
      // Created before the attempt, so a change during the attempt is not missed.
      const nextChange = new Promise<void>((resolve) => (notifyChange = resolve));
      const result = await attempt();
      if (result !== undefined) return result;
      await nextChange;
    }
  } finally {
    unsubscribe();
  }
}
