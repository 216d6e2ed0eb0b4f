import { toAppError } from '@/lib/errors';
import type { PlatformAdapters } from '@/lib/platform/platform';
import type { CaptureMode, PageGeometry } from '@/lib/vision/geometry/types';
import type { ImageHandle } from '@/lib/vision/images/image-registry';

import { createPageLocator } from './page-location';
import type { OrientationDetector, PageProcessor } from './types';

interface DecodedPhoto {
  path: string;
  image: ImageHandle;
  pagesByMode: Partial<Record<CaptureMode, PageGeometry[]>>;
}

export function createPageProcessor(
  { fileStore, pageVision }: Pick<PlatformAdapters, 'fileStore' | 'pageVision'>,
  orientationDetector: OrientationDetector,
): PageProcessor {
  const locatePages = createPageLocator(pageVision, orientationDetector);
  let currentPhoto: DecodedPhoto | null = null;

  async function releasePhoto(): Promise<void> {
    const photo = currentPhoto;
    currentPhoto = null;
    if (photo) await pageVision.run('releaseImage', photo.image);
  }

  async function loadPhoto(path: string): Promise<DecodedPhoto> {
    if (currentPhoto?.path === path) return currentPhoto;
    await releasePhoto();
    const bytes = await fileStore.read(path).catch((error: unknown) => {
      throw toAppError(error, 'imageUnreadable');
    });
    currentPhoto = { path, image: await pageVision.run('decodeImage', bytes), pagesByMode: {} };
    return currentPhoto;
  }

  return {
    async detectPage({ rawImagePath, rawImageKind, side }, language) {
      const { image, pagesByMode } = await loadPhoto(rawImagePath);
      const mode = side === 'single' ? 'single' : 'spread';
      const pages = (pagesByMode[mode] ??= await locatePages({ photo: image, rawImageKind, mode, language }));
      return pages[side === 'right' ? 1 : 0];
    },

    async processPage({ rawImagePath }, geometry, marginCrop, enhance) {
      const { image } = await loadPhoto(rawImagePath);
      return pageVision.run('extractPage', image, geometry, { marginCrop, enhance });
    },

    releasePhoto,
  };
}
