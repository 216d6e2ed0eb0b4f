import initSqlJs from 'sql.js';

import type { SqlDriver } from '@/lib/platform/sql-driver';

export interface NodeSqlDriver extends SqlDriver {
  /** Returns the database file's bytes. No transaction may be open. */
  exportBytes(): Uint8Array;
}

/** Opens an in-memory database, empty or loaded from `databaseBytes`. */
export async function openNodeSqlDriver(databaseBytes?: Uint8Array): Promise<NodeSqlDriver> {
  const { Database } = await initSqlJs();
  const connection = new Database(databaseBytes);
  return {
    execute: async (sql) => void connection.exec(sql),
    query: async (sql, parameters) => connection.exec(sql, parameters)[0]?.values ?? [],
    exportBytes: () => connection.export(),
  };
}
