import { pressButton, startDrag } from './support/controls';
import { getShutter } from './support/scanner';
import { expect, test } from './support/test';
import { openFirstDemoPage, replacePageText } from './support/viewer';

const openFakePage = (page) => openFirstDemoPage(page, { scenario: 'fake-pipeline,demo-spread' });

async function openFakePageFromBook(page) {
  await page.goto('/books/demo?scenario=fake-pipeline,demo-spread,auto-capture-off');
  await pressButton(page, 'Page 1');
}

async function openCorrectedPage(page) {
  await openFakePage(page);
  await replacePageText(page, 'A corrected line.');
  await pressButton(page, 'Done');
}

test('a swipe shows the next page', async ({ page }) => {
  await openFakePage(page);

  await page.mouse.move(370, 420);
  await page.mouse.down();
  await page.mouse.move(10, 420, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Page 2 of 2' })).toBeVisible();
});

test('a correction can be reverted', async ({ page }) => {
  await openCorrectedPage(page);

  await pressButton(page, 'Revert');
  await page.getByRole('dialog').getByRole('button', { name: 'Revert' }).click();

  await expect(page.getByText('The ferry came into the harbour')).toBeVisible();
});

test('Re-run OCR drops a correction only when the user agrees', async ({ page }) => {
  await openCorrectedPage(page);

  await pressButton(page, 'Re-run OCR');
  await pressButton(page, 'Use the new text');

  await expect(page.getByText('The ferry came into the harbour')).toBeVisible();
});

test('a dragged corner is applied and can be reset', async ({ page }) => {
  await openFakePage(page);
  const handle = page.getByLabel('Top left corner');
  const readHandleX = async () => (await handle.boundingBox()).x;
  await pressButton(page, 'Crop');
  const originalX = await readHandleX();

  await startDrag(page, handle, { x: 60, y: 40 });
  await page.mouse.up();
  expect(await readHandleX()).toBeGreaterThan(originalX + 40);
  await pressButton(page, 'Apply');
  await pressButton(page, 'Crop');
  await expect.poll(readHandleX).toBeGreaterThan(originalX + 40);

  await pressButton(page, 'Reset to automatic');
  await pressButton(page, 'Crop');
  await expect.poll(readHandleX).toBeCloseTo(originalX);
});

test('an edit is kept when the user leaves without choosing Done', async ({ page }) => {
  await openFakePageFromBook(page);
  await replacePageText(page, 'A corrected line.');

  await page.goBack();
  await pressButton(page, 'Page 1');
  await pressButton(page, 'Text');

  await expect(page.getByText('A corrected line.')).toBeVisible();
});

test('going back from a changed crop asks first', async ({ page }) => {
  await openFakePageFromBook(page);
  await pressButton(page, 'Crop');
  await pressButton(page, 'Rotate');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('heading', { name: 'Page 1 of 2' })).toBeVisible();
});

test('Retake returns to the viewer at the same page', async ({ page }) => {
  await openFakePageFromBook(page);
  await pressButton(page, 'Next page');

  await pressButton(page, 'Retake');
  await getShutter(page).click();

  await expect(page.getByText('Page 2 replaced')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Page 2 of 2' })).toBeVisible();
});
