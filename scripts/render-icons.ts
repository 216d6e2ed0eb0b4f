// Renders the app's icons from assets/images/mark.svg: `npx tsx scripts/render-icons.ts`.
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { COLORS } from '../lib/theme/colors';

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');

interface IconSpecification {
  fileName: string;
  sizePx: number;
  markScale: number;
  /** As a fraction of `sizePx`; null for no background. */
  backgroundRadius: number | null;
}

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 1, backgroundRadius: 0 },
  // Android may mask everything outside the central circle, whose diameter is 61% of the size.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.66, backgroundRadius: null },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 1, backgroundRadius: null },
  { fileName: 'favicon.png', sizePx: 48, markScale: 1.1, backgroundRadius: 0.24 },
  { fileName: 'app-mark.png', sizePx: 192, markScale: 1, backgroundRadius: 0.24 },
];

async function renderIcon({
  fileName,
  sizePx,
  markScale,
  backgroundRadius,
}: IconSpecification): Promise<void> {
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  if (backgroundRadius !== null) {
    context.fillStyle = COLORS.light.primaryFill;
    context.roundRect(0, 0, sizePx, sizePx, sizePx * backgroundRadius);
    context.fill();
  }
  const markSizePx = sizePx * markScale;
  const insetPx = (sizePx - markSizePx) / 2;
  context.imageSmoothingQuality = 'high';
  const mark = await loadImage(path.join(IMAGE_DIRECTORY, 'mark.svg'));
  context.drawImage(mark, insetPx, insetPx, markSizePx, markSizePx);
  await writeFile(path.join(IMAGE_DIRECTORY, fileName), await canvas.encode('png'));
}

void Promise.all(ICONS.map(renderIcon));
