import { loadSkia } from '@/dev/node/skia';

import { compositeOnWhite } from './compositing';
import { readScaledPixels } from './rendering';

const OPAQUE_GRAY = [40, 40, 40, 255];
const TRANSPARENT = [0, 0, 0, 0];
const WHITE = [255, 255, 255, 255];

it.each([
  ['keeps an opaque page', OPAQUE_GRAY, OPAQUE_GRAY],
  ['turns the transparent corner of a page white', TRANSPARENT, WHITE],
])('%s', async (_, lastPixel, expectedPixel) => {
  const skia = await loadSkia();
  const otherPixels = [...OPAQUE_GRAY, ...OPAQUE_GRAY, ...OPAQUE_GRAY];
  const page = { width: 2, height: 2, pixels: Uint8Array.from([...otherPixels, ...lastPixel]) };

  const { pixels } = readScaledPixels(skia, compositeOnWhite(skia, page), Infinity);

  expect([...pixels]).toEqual([...otherPixels, ...expectedPixel]);
});
