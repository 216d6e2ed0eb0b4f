import { chooseFromMenu, getButton, pressButton } from './support/controls';
import { expect, test } from './support/test';

const getBookRows = (page) => page.getByRole('button', { name: / pages? · / });

async function readUsedKilobytes(page) {
  await pressButton(page, 'Settings');
  const sizeText = await page.getByText(/^[\d.]+ [KM]B$/).textContent();
  await pressButton(page, 'Back');
  return parseFloat(sizeText) * (sizeText.endsWith('MB') ? 1000 : 1);
}

test('a fresh install shows "No books yet" with New scan and Import', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('No books yet')).toBeVisible();
  await expect(getButton(page, 'New scan')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();
});

test('a search for "HARBOUR" lists the book and page that contain "harbour"', async ({ page }) => {
  await page.goto('/?scenario=library-books');

  await page.getByRole('searchbox').fill('HARBOUR');

  const hit = getButton(page, 'The Harbour Light, page 2');
  await expect(hit).toContainText('came into the harbour');
  await expect(page.getByText('Birds of the Estuary')).toBeHidden();
  await hit.click();
  await expect(page).toHaveURL(/\/books\/harbour\/page\?pageId=harbour-1&query=HARBOUR/);
});

test('deleting a book of 10 pages removes it and lowers the storage used', async ({ page }) => {
  await page.goto('/?scenario=library-books');
  const initialKilobytes = await readUsedKilobytes(page);

  await page.getByRole('button', { name: /^Café Cooking, 10 pages/ }).click({ delay: 1500 });
  await page.getByRole('menuitem', { name: 'Delete book' }).click();
  await pressButton(page, 'Delete');

  await expect(page.getByText('Book deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: /Café Cooking/ })).toHaveCount(0);
  expect(await readUsedKilobytes(page)).toBeLessThan(initialKilobytes);
});

test('a renamed book takes its new place in the title order', async ({ page }) => {
  await page.goto('/?scenario=library-books');
  await pressButton(page, 'Sort by: Last updated');
  await page.getByRole('radio', { name: 'Title' }).click();

  await chooseFromMenu(page, 'Options for Birds of the Estuary', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Waders');
  await pressButton(page, 'Save');

  // The list recycles its rows, so their order in the document says nothing.
  const readTitlesFromTop = () =>
    getBookRows(page).evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.ariaLabel.slice(0, 6)),
    );
  await expect.poll(readTitlesFromTop).toEqual(['A Comp', 'Café C', 'The Ha', 'Waders']);
});

test('a library of 200 books renders only the rows near the screen', async ({ page }) => {
  await page.goto('/?scenario=library-200-books');

  await expect(page.getByText('200 books')).toBeVisible();
  await expect(getBookRows(page).first()).toBeVisible();
  expect(await getBookRows(page).count()).toBeLessThan(20);
});

test('settings survive a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Image enhancement' }).click();
  await page.getByRole('switch', { name: 'Auto-capture' }).click();
  await pressButton(page, 'Default OCR language, English');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(getButton(page, 'Default OCR language, Deutsch')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Default OCR language, Deutsch')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Image enhancement' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Auto-capture' })).not.toBeChecked();
});

test('the screen stays awake while pages are left', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = async () => {
      window.isScreenAwake = true;
      return { release: () => (window.isScreenAwake = false) };
    };
  });
  const readIsScreenAwake = () => page.evaluate(() => window.isScreenAwake);
  await page.goto('/?scenario=book-problems,stalled-ocr');

  await expect(page.getByText('1 page left')).toBeVisible();
  await expect.poll(readIsScreenAwake).toBe(true);

  await chooseFromMenu(page, 'Options for The Harbour Light', 'Delete book');
  await pressButton(page, 'Delete');
  await expect.poll(readIsScreenAwake).toBe(false);
});
