import { readFileSync } from 'node:fs';

import { loadSkia } from '@/dev/node/skia';
import { createNodeVisionRuntime } from '@/dev/node/vision-runtime';

it('decodes a photo at its own size', async () => {
  const vision = createNodeVisionRuntime(await loadSkia());

  const photo = await vision.run('decodeImage', readFileSync('dev/demo-book/spread-1.jpg'));

  expect(photo).toMatchObject({ width: 3264, height: 2448 });
});

it('rejects bytes that are not an image', async () => {
  const vision = createNodeVisionRuntime(await loadSkia());

  await expect(vision.run('decodeImage', new Uint8Array(64))).rejects.toMatchObject({
    code: 'imageUnreadable',
  });
});
