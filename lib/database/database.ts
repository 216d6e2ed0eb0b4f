import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlDriver } from '@/lib/platform/sql-driver';

import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

const TABLE_NAMES = [
  'books',
  'pages',
  'text_blocks',
  'listen_positions',
  'export_jobs',
  'import_jobs',
  'settings',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];
export type Queries = SqliteRemoteDatabase;
export type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

/**
 * Serializes all access to the one connection, so no reader sees an uncommitted change.
 * An `action` must use only the `queries` that it is given: a nested `read` or `write` would deadlock.
 */
export interface Database {
  read<Result>(action: (queries: Queries) => PromiseLike<Result>): Promise<Result>;
  /** Runs `action` in a transaction. */
  write<Result>(action: (queries: Queries) => PromiseLike<Result>): Promise<Result>;
  /** Calls `listener` after each committed change. Returns the function that unsubscribes it. */
  subscribe(listener: ChangeListener): () => void;
}

function getChangedTables(sql: string): readonly TableName[] {
  const [, verb, tableName] = /^(insert into|update|delete from) "(\w+)"/.exec(sql) ?? [];
  const canCascade = verb === 'delete from' && (tableName === 'books' || tableName === 'pages');
  return TABLE_NAMES.filter((name) => canCascade || name === tableName);
}

/** Migrates the database behind `driver` and returns it. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  // Migrations run with foreign keys off: rebuilding a table would otherwise cascade into its children.
  await driver.execute('PRAGMA foreign_keys = OFF');
  await migrateDatabase(driver);
  await driver.execute('PRAGMA foreign_keys = ON');

  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  let changedTables = new Set<TableName>();
  const queries = drizzle(
    async (sql, parameters, method) => {
      getChangedTables(sql).forEach((name) => changedTables.add(name));
      const rows = await driver.query(sql, parameters);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    // The proxy driver reads `casing` only from the third parameter, after the batch callback.
    undefined,
    { casing: 'snake_case' },
  );

  return {
    read: (action) => mutex.runExclusive(async () => action(queries)),
    write: (action) =>
      mutex.runExclusive(async () => {
        changedTables = new Set();
        const result = await runInTransaction(driver, () => action(queries));
        if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
