import { readFileSync } from 'node:fs';

import { chooseFiles, createFile, getButton, pressButton } from '../support/controls';
import { startPdfImport } from '../support/import';
import { expect, saveScreenshots, test } from '../support/test';

test('photos', async ({ page }) => {
  await page.goto('/import?scenario=import-photos,import-slow,demo-spread');
  await expect(page.getByText('Choose photos')).toBeVisible();
  await saveScreenshots(page, 'import-source');

  await pressButton(page, /^Choose photos/);
  await page.getByRole('switch', { name: 'Two pages per photo' }).click();
  await expect(page.getByText('Import 6 pages')).toBeVisible();
  await saveScreenshots(page, 'import-review');

  await pressButton(page, /^Save to/);
  await saveScreenshots(page, 'import-destination');
});

test('progress', async ({ page }) => {
  await startPdfImport(page, 'import-long-pdf,import-slow');
  await expect(page.getByText(/^([4-9]|1\d) of 24 pages done/)).toBeVisible();
  await saveScreenshots(page, 'import-progress');

  await pressButton(page, 'Cancel');
  await expect(page.getByText('Import stopped', { exact: true })).toBeVisible();
  await saveScreenshots(page, 'import-stopped');

  await pressButton(page, 'Open book');
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await saveScreenshots(page, 'import-stopped-book');
});

test('damaged page and result', async ({ page }) => {
  await startPdfImport(page, 'import-short-pdf,import-slow,import-damaged-page');
  await expect(page.getByText('Skip page')).toBeVisible();
  await saveScreenshots(page, 'import-damaged-page');

  await pressButton(page, 'Skip page');
  await expect(page.getByText('Import complete')).toBeVisible();
  await saveScreenshots(page, 'import-done');
});

for (const [stateName, scenario] of [
  ['import-protected', 'import-protected-pdf'],
  ['import-too-many-pages', 'import-oversized-pdf'],
  ['import-storage-full', 'import-short-pdf,storage-full'],
]) {
  test(stateName, async ({ page }) => {
    await page.goto(`/import?scenario=${scenario}`);
    await pressButton(page, /^Choose a PDF/);
    await expect(getButton(page, 'Dismiss')).toBeVisible();
    await saveScreenshots(page, stateName);
  });
}

test('a bad image and a long name on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/import?scenario=storage-low');
  const photo = readFileSync('dev/demo-book/cover.jpg');
  await chooseFiles(page, /^Choose photos/, [
    createFile(`${'The harbour light and other stories, '.repeat(3)}cover.jpg`, photo),
    createFile('IMG_2042.JPG', 'not an image'),
    createFile('IMG_2043.JPG', photo),
  ]);
  await expect(page.getByText('Import 2 pages')).toBeVisible();
  await saveScreenshots(page, 'import-bad-image');
});
