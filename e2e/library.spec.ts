import { chooseFromMenu, getButton, pressButton } from './support/controls';
import { expect, test } from './support/test';

const getBookRows = (page) => page.getByRole('button', { name: / pages? · / });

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
