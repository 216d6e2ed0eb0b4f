import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createPagePipeline } from '@/lib/features/core-services';
import type { PlatformAdapters } from '@/lib/platform/platform';

const SPREAD_FILE_NAMES = ['spread-1.jpg', 'spread-2.jpg', 'spread-3.jpg'];

/** Processes the demo book's spreads as the page queue does, and returns the stored pages' paths in order. */
export async function flattenDemoPages(adapters: PlatformAdapters): Promise<string[]> {
  const { pageProcessor } = createPagePipeline(adapters);
  const imagePaths: string[] = [];
  for (const rawImagePath of SPREAD_FILE_NAMES) {
    await adapters.fileStore.write(rawImagePath, await readFile(path.join(__dirname, rawImagePath)));
    for (const side of ['left', 'right'] as const) {
      const source = { rawImagePath, rawImageKind: 'camera', side } as const;
      const { image } = await pageProcessor.processPage(
        source,
        await pageProcessor.detectPage(source, 'en'),
        null,
        true,
      );
      const imagePath = `page-${imagePaths.length + 1}.jpg`;
      await adapters.fileStore.write(imagePath, image);
      imagePaths.push(imagePath);
    }
  }
  await pageProcessor.releasePhoto();
  return imagePaths;
}
