import { chooseFromMenu, getButton, liftPage, pressButton } from './support/controls';
import { expect, test } from './support/test';

const openBook = (page, scenario) => page.goto(`/books/book?scenario=${scenario},fake-pipeline`);

/** Goes back to the Library and searches for the page that was seeded as `originalNumber`. */
async function expectPageAt(page, originalNumber, expectedNumber) {
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill(`Marker ${originalNumber}.`);
  await expect(getButton(page, `The Harbour Light, page ${expectedNumber}`)).toBeVisible();
}

test('dragging a page onto another moves it there', async ({ page }) => {
  await openBook(page, 'book-12-pages');
  await pressButton(page, 'Reorder');
  const target = await getButton(page, 'Move page 5').boundingBox();

  await liftPage(page, 1);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 4 });
  await page.mouse.up();
  await pressButton(page, 'Done');

  await expectPageAt(page, 1, 5);
});

test('holding a page at the bottom edge scrolls to the end of the book', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 560 });
  await openBook(page, 'book-12-pages');
  await pressButton(page, 'Reorder');

  await liftPage(page, 1);
  await page.mouse.move(330, 480, { steps: 4 });
  await expect(getButton(page, 'Move page 12')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  await pressButton(page, 'Done');

  await expectPageAt(page, 1, 12);
});

test('"Move to page…" moves a page without dragging', async ({ page }) => {
  await openBook(page, 'book-12-pages');

  await chooseFromMenu(page, 'Options for page 2', 'Move to page…');
  await page.getByRole('textbox', { name: 'Page number' }).fill('11');
  await pressButton(page, 'Move');

  await expectPageAt(page, 2, 11);
});

test('deleting a page renumbers the pages after it', async ({ page }) => {
  await openBook(page, 'book-12-pages');

  await chooseFromMenu(page, 'Options for page 2', 'Delete page');
  await pressButton(page, 'Delete');

  await expect(page.getByText('11 pages · English')).toBeVisible();
  await expectPageAt(page, 3, 2);
});

test('failed pages become ready after Retry all', async ({ page }) => {
  await openBook(page, 'book-failed-pages');
  await expect(getButton(page, 'Page 2, Failed')).toBeVisible();

  await pressButton(page, 'Retry all');

  await expect(getButton(page, 'Page 2')).toBeVisible();
  await expect(getButton(page, 'Page 3')).toBeVisible();
  await expect(getButton(page, 'Next problem')).toBeHidden();
});

test('changing the language recognizes every page again', async ({ page }) => {
  await openBook(page, 'book-12-pages');

  await chooseFromMenu(page, 'Book options', 'Change language');
  await page.getByRole('radio', { name: 'Français' }).click();
  await pressButton(page, 'Re-run OCR');

  await expect(page.getByText('12 pages · Français')).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('ferry');
  await expect(page.getByText('12 matching pages')).toBeVisible();
});

test('Retake asks first when the page has a correction', async ({ page }) => {
  await openBook(page, 'book-corrected-page');

  await chooseFromMenu(page, 'Options for page 1', 'Retake page');

  await expect(page.getByText('replaces the text that you corrected')).toBeVisible();
  await pressButton(page, 'Retake page');
  await expect(page).toHaveURL(/scanner\?retakePageId=book-0/);
});

test('"Scan them" opens the scanner at the index of the missing pages', async ({ page }) => {
  await openBook(page, 'book-missing-pages');
  await expect(page.getByText('Pages 4–5 may be missing')).toBeVisible();

  await pressButton(page, 'Scan them');

  await expect(page).toHaveURL(/scanner\?insertIndex=2/);
});

test('a dismissed warning goes away', async ({ page }) => {
  await openBook(page, 'book-missing-pages');

  await pressButton(page, 'Dismiss');

  await expect(page.getByText('may be missing')).toBeHidden();
});

test('a page that was scanned twice can be removed', async ({ page }) => {
  await openBook(page, 'book-duplicate-page');
  await expect(page.getByText('Page 4 looks like a second scan of page 3')).toBeVisible();

  await pressButton(page, 'Remove');
  await pressButton(page, 'Delete');

  await expect(page.getByText('4 pages · English')).toBeVisible();
  await expect(page.getByText('second scan')).toBeHidden();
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
