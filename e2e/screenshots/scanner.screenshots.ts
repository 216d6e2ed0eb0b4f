import { chooseFromMenu, getButton, pressButton } from '../support/controls';
import { getCounter, getHint, getShutter, openNewBookSheet, openScanner } from '../support/scanner';
import { expect, saveScreenshots, test } from '../support/test';

const LONG_TITLE = 'The Harbour Light and Other Stories of the Northern Coast, '.repeat(3).slice(0, 120);

test('new-book and language-picker', async ({ page }) => {
  await openNewBookSheet(page);
  await expect(getButton(page, 'Language, English')).toBeVisible();
  await saveScreenshots(page, 'new-book');
  await pressButton(page, 'Language, English');
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeVisible();
  await saveScreenshots(page, 'language-picker');
});

test('scanner-searching', async ({ page }) => {
  await openScanner(page, 'camera-empty-desk');
  await expect(page.getByRole('switch', { name: 'Torch' })).toBeEnabled();
  await saveScreenshots(page, 'scanner-searching');
});

test('scanner-detected, scanner-captured and scanner-single-page', async ({ page }) => {
  await openScanner(page, 'auto-capture-off,camera-one-spread');
  await expect(getHint(page)).toContainText('Book detected');
  await saveScreenshots(page, 'scanner-detected');

  await page.getByRole('switch', { name: 'Auto-capture' }).click();
  await expect(page.getByRole('img', { name: '2 pages', exact: true })).toBeVisible();
  await saveScreenshots(page, 'scanner-captured');

  await page.getByRole('switch', { name: 'Auto-capture' }).click();
  await page.getByRole('radio', { name: 'One page' }).click();
  await expect(getHint(page)).toContainText('Page detected');
  await saveScreenshots(page, 'scanner-single-page');
});

test('scanner-sideways', async ({ page }) => {
  await openScanner(page, 'auto-capture-off,camera-sideways');
  await expect(getHint(page)).toContainText('Book detected');
  await saveScreenshots(page, 'scanner-sideways');
});

test('scanner-small-screen', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openScanner(page, 'camera-one-spread,storage-low', LONG_TITLE);
  await expect(getCounter(page, 2)).toBeVisible();
  await saveScreenshots(page, 'scanner-small-screen');
});

test('scanner-retake', async ({ page }) => {
  await page.goto('/books/demo?scenario=demo-spread,fake-pipeline,auto-capture-off');
  await chooseFromMenu(page, 'Options for page 2', 'Retake page');
  await expect(getShutter(page)).toBeEnabled();
  await saveScreenshots(page, 'scanner-retake');
});

for (const [stateName, scenario, text] of [
  ['scanner-permission-asking', 'permission-asking', 'Allow the camera'],
  ['scanner-permission-denied', 'permission-denied', 'Camera access is off'],
  ['scanner-camera-failed', 'camera-failed', 'The camera did not start'],
  ['scanner-capture-failed', 'capture-failed', 'The photo could not be taken'],
  ['scanner-storage-low', 'storage-low,auto-capture-off', 'Book detected'],
  ['scanner-storage-full', 'storage-full', 'Storage full'],
]) {
  test(stateName, async ({ page }) => {
    await openScanner(page, scenario);
    await expect(page.getByText(text)).toBeVisible();
    await saveScreenshots(page, stateName);
  });
}
