import { readFile } from 'node:fs/promises';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { getButton } from './controls';

/** An export can include the wait for its pages to be flattened and recognized. */
const EXPORT_TIMEOUT_MS = 240_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Book detail, beneath the sheet, has a button of the same name. */
export const getExportButton = (page) => getButton(page, 'Export PDF').last();

/** Clicks `button`, and returns the file that reaches the share sheet, which is a download in the browser. */
export async function clickForSharedFile(page, button) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: EXPORT_TIMEOUT_MS }),
    button.click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Returns the fraction of dark pixels in `box`, which is normalized to the first page image of `pdf`. */
export async function measureInkFraction(pdf, box) {
  const image = await loadImage(pdf.subarray(pdf.indexOf(JPEG_SIGNATURE)));
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(
    box.x * image.width,
    box.y * image.height,
    box.width * image.width,
    box.height * image.height,
  );
  return data.filter((value, index) => index % 4 === 0 && value < 128).length / (data.length / 4);
}
