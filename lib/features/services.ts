import type { PlatformAdapters } from '@/lib/platform/platform';

import { createCoreServices, createPagePipeline, type CoreServices } from './core-services';
import { startExporter, type Exporter } from './export/exporter';
import { startImporter, type Importer } from './import/importer';
import { createPlayer, type Player } from './listening/player';
import { startPageQueue, type PageQueue } from './processing/page-queue';
import { sweepOrphanedFiles } from './storage/file-cleanup';

export interface Services extends CoreServices {
  pageQueue: PageQueue;
  player: Player;
  importer: Importer;
  exporter: Exporter;
}

/** Opens the library and resumes whatever work the last launch left unfinished. */
export async function startServices(
  adapters: PlatformAdapters,
  pipeline = createPagePipeline(adapters),
): Promise<Services> {
  const core = await createCoreServices(adapters, pipeline);
  // The user can retry a start that rejects, so background work begins only after the last step that can reject.
  const exporter = await startExporter(core);
  const importer = await startImporter(core);
  sweepOrphanedFiles(core).catch((error) => console.warn('The orphaned file sweep failed', error));
  return { ...core, exporter, importer, pageQueue: startPageQueue(core), player: createPlayer(core) };
}
