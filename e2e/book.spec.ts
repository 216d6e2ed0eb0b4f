import { liftPage } from './support/book';
import { chooseFromMenu, getButton, pressButton } from './support/controls';
import { expect, test } from './support/test';

const openBook = (page, scenario) => page.goto(`/books/book?scenario=${scenario},fake-pipeline`);

/** Searches the Library for `query`, expects the result `resultName`, and returns to the book. */
async function expectSearchResult(page, query, resultName) {
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill(query);
  await expect(getButton(page, `The Harbour Light, ${resultName}`)).toBeVisible();
  await page.getByRole('button', { name: /matching page/ }).click();
}

const expectPageAt = (page, seededNumber, expectedNumber) =>
  expectSearchResult(page, `Marker ${seededNumber}.`, `page ${expectedNumber}`);

test('pages can be rearranged', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 640 });
  await openBook(page, 'book-12-pages');

  await test.step('dragging a page onto another moves it there', async () => {
    await pressButton(page, 'Reorder');
    const target = await getButton(page, 'Move page 5').boundingBox();
    await liftPage(page, 1);
    await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 4 });
    await page.mouse.up();
    await pressButton(page, 'Done');
    await expectPageAt(page, 1, 5);
  });

  await test.step('holding a page at the bottom edge scrolls to the end of the book', async () => {
    await pressButton(page, 'Reorder');
    await liftPage(page, 1);
    await page.mouse.move(330, 560, { steps: 4 });
    await expect(getButton(page, 'Move page 12')).toBeInViewport({ ratio: 1 });
    await page.mouse.up();
    await pressButton(page, 'Done');
    await expectPageAt(page, 2, 12);
  });

  await test.step('"Move to page…" moves a page without dragging', async () => {
    await chooseFromMenu(page, 'Options for page 2', 'Move to page…');
    await page.getByRole('textbox', { name: 'Page number' }).fill('11');
    await pressButton(page, 'Move');
    await expectPageAt(page, 4, 11);
  });

  await test.step('deleting a page renumbers the pages after it', async () => {
    await chooseFromMenu(page, 'Options for page 2', 'Delete page');
    await pressButton(page, 'Delete');
    await expect(page.getByText('11 pages · English')).toBeVisible();
    await expectPageAt(page, 1, 2);
  });
});

test('pages can be processed again', async ({ page }) => {
  await openBook(page, 'book-failed-pages');

  await test.step('failed pages become ready after Retry all', async () => {
    await expect(getButton(page, 'Page 2, Failed')).toBeVisible();
    await pressButton(page, 'Retry all');
    await expect(getButton(page, 'Page 2')).toBeVisible();
    await expect(getButton(page, 'Page 3')).toBeVisible();
    await expect(getButton(page, 'Next problem')).toBeHidden();
  });

  await test.step('a new language replaces the text of every page but the corrected one', async () => {
    await chooseFromMenu(page, 'Book options', 'Change language');
    await page.getByRole('radio', { name: 'Français' }).click();
    await pressButton(page, 'Re-run OCR');
    await expect(page.getByText('4 pages · Français')).toBeVisible();
    await expectSearchResult(page, 'ferry', '3 matching pages');
  });

  await test.step('Retake asks first when the page has a correction', async () => {
    await chooseFromMenu(page, 'Options for page 1', 'Retake page');
    await expect(page.getByText('replaces the text that you corrected')).toBeVisible();
    await pressButton(page, 'Retake page');
    await expect(page).toHaveURL(/scanner\?retakePageId=book-0/);
  });
});

test('page sequence warnings can be resolved', async ({ page }) => {
  await openBook(page, 'book-broken-sequence');

  await test.step('a page that was scanned twice can be removed', async () => {
    await expect(page.getByText('Page 4 looks like a second scan of page 3')).toBeVisible();
    await pressButton(page, 'Remove');
    await pressButton(page, 'Delete');
    await expect(page.getByText('4 pages · English')).toBeVisible();
    await expect(page.getByText('second scan')).toBeHidden();
  });

  await test.step('"Scan them" opens the scanner at the index of the missing pages', async () => {
    await expect(page.getByText('Pages 4–5 may be missing')).toBeVisible();
    await pressButton(page, 'Scan them');
    await expect(page).toHaveURL(/scanner\?insertIndex=2/);
    await page.goBack();
  });

  await test.step('a dismissed warning goes away', async () => {
    await pressButton(page, 'Dismiss');
    await expect(page.getByText('may be missing')).toBeHidden();
  });
});

test('a book of 500 pages loads only the thumbnails near the screen', async ({ page }) => {
  const thumbnailUrls = new Set();
  page.on('request', (request) => request.url().endsWith('.jpg') && thumbnailUrls.add(request.url()));
  await openBook(page, 'book-500-pages');

  await pressButton(page, 'Next problem');
  await expect(getButton(page, 'Page 300, Check text')).toBeInViewport();
  await chooseFromMenu(page, 'Book options', 'Go to page');
  await page.getByRole('textbox', { name: 'Page number' }).fill('500');
  await pressButton(page, 'Go');
  await expect(getButton(page, 'Page 500')).toBeInViewport();
  await chooseFromMenu(page, 'Book options', 'Reorder pages');
  await expect(getButton(page, 'Move page 500')).toBeInViewport();

  expect(thumbnailUrls.size).toBeGreaterThan(9);
  expect(thumbnailUrls.size).toBeLessThan(100);
});
