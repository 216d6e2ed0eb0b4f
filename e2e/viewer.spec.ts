import { expect, test } from './support/test';
import { getButton, openFirstDemoPage, replacePageText, startDrag } from './support/viewer';

const openFakePage = (page) => openFirstDemoPage(page, { scenario: 'fake-pipeline,demo-spread' });

async function openCorrectedPage(page) {
  await openFakePage(page);
  await replacePageText(page, 'A corrected line.');
  await getButton(page, 'Done').click();
}

test('a swipe shows the next page', async ({ page }) => {
  await openFakePage(page);

  await page.mouse.move(370, 420);
  await page.mouse.down();
  await page.mouse.move(10, 420, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Page 2 of 2' })).toBeVisible();
});

test('an edit is kept when the user leaves without choosing Done', async ({ page }) => {
  await page.goto('/books/demo?scenario=fake-pipeline,demo-spread');
  await getButton(page, 'Page 1').click();
  await replacePageText(page, 'A corrected line.');

  await page.goBack();
  await getButton(page, 'Page 1').click();
  await getButton(page, 'Text').click();

  await expect(page.getByText('A corrected line.')).toBeVisible();
});

test('a correction can be reverted', async ({ page }) => {
  await openCorrectedPage(page);

  await getButton(page, 'Revert').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revert' }).click();

  await expect(page.getByText('The ferry came into the harbour')).toBeVisible();
});

test('Re-run OCR drops a correction only when the user agrees', async ({ page }) => {
  await openCorrectedPage(page);

  await getButton(page, 'Re-run OCR').click();
  await getButton(page, 'Use the new text').click();

  await expect(page.getByText('The ferry came into the harbour')).toBeVisible();
});

test('a captured curved page becomes ready with straight lines and trimmed margins', async ({ page }) => {
  await openFirstDemoPage(page, { query: 'Nora' });

  const image = await page.getByRole('img', { name: 'Page 1' }).boundingBox();
  const getMatchBox = async (query) => {
    await openFirstDemoPage(page, { query });
    return page.getByTestId('search-match').first().boundingBox();
  };
  // The demo page has full-width lines. A curved line's box would be several times as high as the line pitch.
  const firstLine = await getMatchBox('six, an hour late and low in the water, and Nora');
  const secondLine = await getMatchBox('Quill was the only passenger to get off. She');

  expect(firstLine.height).toBeLessThan(secondLine.y - firstLine.y);
  expect(firstLine.width / image.width).toBeGreaterThan(0.88);
});

test('a dragged corner is applied and can be reset', async ({ page }) => {
  await openFakePage(page);
  const handle = page.getByLabel('Top left corner');
  const readHandleX = async () => {
    await getButton(page, 'Crop').click();
    await expect(handle).toBeVisible();
    return (await handle.boundingBox()).x;
  };
  const originalX = await readHandleX();

  await startDrag(page, handle, { x: 60, y: 40 });
  await page.mouse.up();
  await getButton(page, 'Apply').click();
  expect(await readHandleX()).toBeGreaterThan(originalX + 40);

  await getButton(page, 'Reset to automatic').click();
  await expect(getButton(page, 'Crop')).toBeVisible();
  await expect(page.getByText('Working on this page…')).toBeHidden();
  expect(await readHandleX()).toBeCloseTo(originalX);
});
