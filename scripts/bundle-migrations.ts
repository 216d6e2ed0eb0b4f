// Collects the generated SQL migrations into one JSON file that Metro, Jest and Node can all import.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'lib/database/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) =>
  sql.join(''),
);
writeFileSync(`${MIGRATIONS_DIRECTORY}/migrations.json`, `${JSON.stringify(migrations, null, 2)}\n`);
