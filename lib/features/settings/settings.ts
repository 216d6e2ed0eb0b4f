import type { Database, Queries } from '@/lib/database/database';
import { settings, type Settings } from '@/lib/database/schema';
import { resolveOcrLanguage } from '@/lib/ocr/languages';

export type SettingsChange = Partial<Omit<Settings, 'id'>>;

/** Creates the settings row on the first launch. */
export async function initializeSettings(database: Database, deviceLanguage: string): Promise<void> {
  const ocrLanguage = resolveOcrLanguage(deviceLanguage);
  await database.write((queries) =>
    queries.insert(settings).values({ id: 1, ocrLanguage }).onConflictDoNothing(),
  );
}

export async function readSettings(queries: Queries): Promise<Settings> {
  const [row] = await queries.select().from(settings);
  return row;
}

export async function updateSettings(
  { database }: { database: Database },
  change: SettingsChange,
): Promise<void> {
  await database.write((queries) => queries.update(settings).set(change));
}
