import type { PagePipeline } from '@/lib/features/core-services';
import type { Services } from '@/lib/features/services';
import type { PlatformAdapters } from '@/lib/platform/platform';

/** A state to open the dev entry in, chosen with `?scenario=NAME`. Commas combine several. */
export interface Scenario {
  overrideAdapters?(adapters: PlatformAdapters): Partial<PlatformAdapters>;
  overridePipeline?(adapters: PlatformAdapters, pipeline: PagePipeline): Partial<PagePipeline>;
  /** Runs before the first screen shows, and only while the library is empty. */
  seed?(services: Services): Promise<unknown>;
}

export type Scenarios = Record<string, Scenario>;
