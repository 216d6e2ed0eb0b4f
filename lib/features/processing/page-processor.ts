import type { PlatformAdapters } from '@/lib/platform/platform';
import { FULL_FRAME_QUAD, NO_MARGIN_CROP } from '@/lib/vision/geometry/quad';

import type { OrientationDetector, PageProcessor } from './types';

export function createPageProcessor(
  { fileStore }: Pick<PlatformAdapters, 'fileStore' | 'pageVision'>,
  _orientationDetector: OrientationDetector,
): PageProcessor {
  return {
    detectPage: async () => ({ corners: FULL_FRAME_QUAD, edges: null, isFlat: false }),
    async processPage({ rawImagePath }) {
      const image = await fileStore.read(rawImagePath);
      return {
        image,
        thumbnail: image,
        colorThumbnail: image,
        width: 4,
        height: 3,
        marginCrop: NO_MARGIN_CROP,
      };
    },
    releasePhoto: async () => undefined,
  };
}
