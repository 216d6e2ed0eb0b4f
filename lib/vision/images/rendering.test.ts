import { loadSkia } from '@/dev/node/skia';

import { readScaledPixels, renderImage } from './rendering';

it('keeps thin lines as grey when it reduces an image eight times', async () => {
  const skia = await loadSkia();
  const image = renderImage(skia, { width: 64, height: 64 }, (canvas) => {
    canvas.clear(skia.Color('white'));
    for (let x = 0; x < 64; x += 8) canvas.drawRect(skia.XYWHRect(x, 0, 1, 64), skia.Paint());
  });

  const { pixels } = readScaledPixels(skia, image, 8);

  expect(pixels[4 * (4 * 8 + 4)]).toBeLessThan(240);
});
