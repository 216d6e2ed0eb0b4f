import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { createTestDirectory } from './library-fixture';

/** `name` is relative to dev/fixtures. */
export const readFixture = (name) => new Uint8Array(readFileSync(path.join(__dirname, '../fixtures', name)));

/** Returns `bytes` as a picker would. */
export function createPickedFile(name, bytes) {
  const filePath = path.join(createTestDirectory(), randomUUID());
  writeFileSync(filePath, bytes);
  return { name, uri: pathToFileURL(filePath).href };
}

/** Returns an image's size and which of its quarters are dark, decoded independently of the app. */
export async function describeImage(bytes) {
  const image = await loadImage(Buffer.from(bytes));
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const centers = { topLeft: [1, 1], topRight: [3, 1], bottomLeft: [1, 3], bottomRight: [3, 3] };
  const isDark = ([x, y]) => context.getImageData((x * width) >> 2, (y * height) >> 2, 1, 1).data[0] < 128;
  return { width, height, darkQuarters: Object.keys(centers).filter((name) => isDark(centers[name])) };
}
