import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { getButton, pressButton } from '../support/controls';
import { finishUtterance, speakWord } from '../support/listen';
import { getHint } from '../support/scanner';
import { expect, test } from '../support/test';

const SCREEN = { width: 296, height: 640, radius: 18 };
const GAP = 20;
const BACKGROUND_COLOR = '#DBE5F7';
const ANIMATION_DURATION_MS = 1500;

async function joinScreenshots(screenshots) {
  const canvas = createCanvas(screenshots.length * (SCREEN.width + GAP) + GAP, SCREEN.height + 2 * GAP);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (const [index, screenshot] of screenshots.entries()) {
    const x = GAP + index * (SCREEN.width + GAP);
    context.save();
    context.beginPath();
    context.roundRect(x, GAP, SCREEN.width, SCREEN.height, SCREEN.radius);
    context.clip();
    context.drawImage(await loadImage(screenshot), x, GAP, SCREEN.width, SCREEN.height);
    context.restore();
  }
  return canvas.encode('png');
}

// docs/images/overview.png is a compressed copy of the result.
test('overview', async ({ page }) => {
  const screenshots = [];
  async function captureScreen() {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    screenshots.push(await page.screenshot());
  }

  await page.goto('/books/demo?scenario=demo-book,auto-capture-off,camera-one-spread,speech-manual');
  await getButton(page, 'Add pages').click({ timeout: 240_000 });
  await expect(getHint(page)).toContainText('Book detected');
  await captureScreen();

  await pressButton(page, 'Done');
  await captureScreen();

  await pressButton(page, 'Page 2');
  await pressButton(page, 'Text');
  await captureScreen();

  await pressButton(page, 'Back');
  await pressButton(page, 'Listen');
  await pressButton(page, 'Next page');
  await finishUtterance(page);
  await speakWord(page, 'harbour');
  await captureScreen();

  await pressButton(page, 'Back');
  await pressButton(page, 'Export PDF');
  await captureScreen();

  await writeFile(
    path.join(process.env.SCREENSHOT_DIRECTORY, 'overview.png'),
    await joinScreenshots(screenshots),
  );
});
