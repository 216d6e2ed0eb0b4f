import type { SqlDriver } from '@/lib/platform/sql-driver';

export async function runInTransaction<Result>(
  driver: SqlDriver,
  action: () => PromiseLike<Result>,
): Promise<Result> {
  await driver.execute('BEGIN IMMEDIATE');
  try {
    const result = await action();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk, SQLite has already rolled back and ROLLBACK fails; the first error is the cause.
    await driver.execute('ROLLBACK').catch((rollbackError) => console.warn('ROLLBACK failed', rollbackError));
    throw error;
  }
}
