import { AppError } from '@/lib/errors';
import type { SqlDriver } from '@/lib/platform/sql-driver';

import migrations from './migrations/migrations.json';
import { runInTransaction } from './transaction';

/** Applies each missing migration in its own transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const [[storedVersion]] = await driver.query('PRAGMA user_version', []);
  if (Number(storedVersion) > migrations.length) {
    throw new AppError(
      'libraryTooNew',
      `user_version=${storedVersion} exceeds ${migrations.length} migrations`,
    );
  }
  for (let version = Number(storedVersion); version < migrations.length; version++) {
    await runInTransaction(driver, () =>
      driver.execute(`${migrations[version]}\nPRAGMA user_version = ${version + 1};`),
    );
  }
}
