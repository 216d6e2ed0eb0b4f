import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '../sql-driver';

const DATABASE_NAME = 'flatleaf.db';

export async function openDeviceSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => connection.execAsync(sql),
    async query(sql, parameters) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
