import { openDatabase, type Database } from '@/lib/database/database';
import type { PlatformAdapters } from '@/lib/platform/platform';

import { createPageProcessor } from './processing/page-processor';
import { createTextRecognizer } from './processing/text-recognizer';
import type { PageProcessor, TextRecognizer } from './processing/types';
import { initializeSettings } from './settings/settings';
import { createBookFileNamer, TEMPORARY_DIRECTORY, type BookFileNamer } from './storage/paths';

export interface PagePipeline {
  pageProcessor: PageProcessor;
  textRecognizer: TextRecognizer;
}

/** What the use cases that change books and pages need. */
export interface LibraryServices extends Pick<PlatformAdapters, 'fileStore' | 'createUuid'> {
  database: Database;
  bookFileNamer: BookFileNamer;
}

/** What every feature builds on. */
export interface CoreServices extends PlatformAdapters, PagePipeline, LibraryServices {}

export function createPagePipeline(adapters: PlatformAdapters): PagePipeline {
  const textRecognizer = createTextRecognizer(adapters);
  return { textRecognizer, pageProcessor: createPageProcessor(adapters, textRecognizer) };
}

/** Opens the library. It starts no background work. */
export async function createCoreServices(
  adapters: PlatformAdapters,
  pipeline: PagePipeline,
): Promise<CoreServices> {
  const database = await openDatabase(adapters.sqlDriver);
  await initializeSettings(database, adapters.deviceLanguage);
  await adapters.fileStore.delete(TEMPORARY_DIRECTORY);
  return { ...adapters, ...pipeline, database, bookFileNamer: createBookFileNamer(adapters.createUuid()) };
}
