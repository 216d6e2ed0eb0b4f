import type { PlatformAdapters } from '@/lib/platform/platform';
import type { PageGeometry, Size } from '@/lib/vision/geometry/types';

import { TEMPORARY_DIRECTORY } from '../storage/paths';

const PREVIEW_SIDE = 1000;

export interface PagePreview extends Size {
  /** A temporary file, which the caller deletes. */
  path: string;
}

/** Flattens a page without trimming it, which gives the area that its margins refer to. */
export async function renderUntrimmedPreview(
  { fileStore, pageVision, createUuid }: Pick<PlatformAdapters, 'fileStore' | 'pageVision' | 'createUuid'>,
  rawImagePath: string,
  geometry: PageGeometry,
): Promise<PagePreview> {
  const photo = await pageVision.run('decodeImage', await fileStore.read(rawImagePath));
  try {
    const { bytes, width, height } = await pageVision.run('renderPagePreview', photo, geometry, PREVIEW_SIDE);
    const path = `${TEMPORARY_DIRECTORY}/${createUuid()}.jpg`;
    await fileStore.write(path, bytes);
    return { path, width, height };
  } finally {
    await pageVision.run('releaseImage', photo);
  }
}
