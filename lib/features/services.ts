import type { PlatformAdapters } from '@/lib/platform/platform';

import { createPagePipeline, startCoreServices, type CoreServices } from './core-services';
import { startExporter, type Exporter } from './export/exporter';
import { startImporter, type Importer } from './import/importer';
import { createPlayer, type Player } from './listening/player';
import { sweepOrphanedFiles } from './storage/file-cleanup';

export interface Services extends CoreServices {
  player: Player;
  importer: Importer;
  exporter: Exporter;
}

/** Opens the library and resumes whatever work the last launch left unfinished. */
export async function startServices(
  adapters: PlatformAdapters,
  pipeline = createPagePipeline(adapters),
): Promise<Services> {
  const core = await startCoreServices(adapters, pipeline);
  sweepOrphanedFiles(core).catch((error) => console.warn('The orphaned file sweep failed', error));
  return {
    ...core,
    player: createPlayer(core),
    importer: await startImporter(core),
    exporter: await startExporter(core),
  };
}
