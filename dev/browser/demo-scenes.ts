import { Asset } from 'expo-asset';

import cover from '@/dev/demo-book/cover.json';
import spread1 from '@/dev/demo-book/spread-1.json';
import spread2 from '@/dev/demo-book/spread-2.json';
import spread3 from '@/dev/demo-book/spread-3.json';
import type { Point } from '@/lib/vision/geometry/types';

/** The longer side in pixels of the bitmap that the viewfinder draws. */
const BITMAP_SIDE = 1100;

/** A photo that the demo camera points at. Its points are normalized (0 to 1). */
export interface DemoScene {
  photo: Blob;
  bitmap: ImageBitmap;
  /** The book's corners; null for a photo that the developer picked. */
  corners: Point[] | null;
  /** The top and bottom of the spine; null when there is no page to turn. */
  spine: Point[] | null;
}

export async function createScene(
  photo: Blob,
  { corners, spine }: { corners?: Point[]; spine?: Point[] | null } = {},
): Promise<DemoScene> {
  const fullBitmap = await createImageBitmap(photo);
  const scale = BITMAP_SIDE / Math.max(fullBitmap.width, fullBitmap.height);
  const bitmap = await createImageBitmap(fullBitmap, {
    resizeWidth: Math.round(fullBitmap.width * scale),
    resizeHeight: Math.round(fullBitmap.height * scale),
    resizeQuality: 'high',
  });
  fullBitmap.close();
  return { photo, bitmap, corners: corners ?? null, spine: spine ?? null };
}

async function loadScene(assetModule: number, labels: Parameters<typeof createScene>[1]) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return createScene(await response.blob(), labels);
}

export async function loadDemoScenes() {
  const [coverScene, ...spreadScenes] = await Promise.all([
    loadScene(require('@/dev/demo-book/cover.jpg'), cover),
    loadScene(require('@/dev/demo-book/spread-1.jpg'), spread1),
    loadScene(require('@/dev/demo-book/spread-2.jpg'), spread2),
    loadScene(require('@/dev/demo-book/spread-3.jpg'), spread3),
  ]);
  return { single: [coverScene], spread: spreadScenes };
}
