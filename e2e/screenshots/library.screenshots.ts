import { liftPage } from '../support/book';
import { chooseFromMenu, getButton, pressButton } from '../support/controls';
import { expect, saveScreenshots, test } from '../support/test';

test('empty library', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No books yet')).toBeVisible();
  await saveScreenshots(page, 'library-empty');
});

test('library', async ({ page }) => {
  await page.goto('/?scenario=library-books');
  await expect(page.getByText('Café Cooking')).toBeVisible();
  await saveScreenshots(page, 'library-books');

  await page.getByRole('searchbox').fill('harbour');
  await expect(page.getByText('came into the')).toHaveCount(2);
  await saveScreenshots(page, 'library-search');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No results')).toBeVisible();
  await saveScreenshots(page, 'library-no-results');

  await pressButton(page, 'Clear search');
  await chooseFromMenu(page, 'Options for The Harbour Light', 'Rename');
  await expect(page.getByText('Rename book')).toBeVisible();
  await saveScreenshots(page, 'library-rename');

  await pressButton(page, 'Cancel');
  await chooseFromMenu(page, 'Options for The Harbour Light', 'Delete book');
  await expect(page.getByText('Delete this book?')).toBeVisible();
  await saveScreenshots(page, 'library-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Settings');
  await expect(page.getByText('free on this phone')).toBeVisible();
  await saveScreenshots(page, 'settings');

  await pressButton(page, 'Licences');
  await expect(page.getByText('Literata', { exact: true })).toBeVisible();
  await saveScreenshots(page, 'licenses');
});

test('book', async ({ page }) => {
  await page.goto('/books/demo?scenario=demo-book');
  await expect(getButton(page, 'Options for page 1')).toBeVisible({ timeout: 240_000 });
  await saveScreenshots(page, 'book-pages');

  await pressButton(page, 'Book options');
  await saveScreenshots(page, 'book-menu');

  await page.getByRole('menuitem', { name: 'Reorder pages' }).click();
  await liftPage(page, 2);
  await page.mouse.move(290, 430, { steps: 5 });
  await saveScreenshots(page, 'book-reorder');
});

test('empty book', async ({ page }) => {
  await page.goto('/books/book?scenario=book-empty');
  await expect(page.getByText('No pages yet')).toBeVisible();
  await saveScreenshots(page, 'book-empty');
});

test('book with problems', async ({ page }) => {
  await page.goto('/books/book?scenario=book-problems,stalled-ocr');
  await expect(page.getByText('may be missing')).toBeVisible();
  await saveScreenshots(page, 'book-problems');

  await pressButton(page, 'Back');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await saveScreenshots(page, 'library-processing');
});

test('failed start', async ({ page }) => {
  await page.goto('/?scenario=start-failed');
  await expect(page.getByText('Flatleaf could not start')).toBeVisible();
  await saveScreenshots(page, 'start-failed');
});

test('crash', async ({ page }) => {
  await page.goto('/?scenario=library-books,render-failed');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await saveScreenshots(page, 'crash');
});

test('unknown link', async ({ page }) => {
  await page.goto('/unknown');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await saveScreenshots(page, 'not-found');
});

test('small phone with a long title', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/?scenario=library-books');
  await page.getByRole('searchbox').fill('practical');
  await page.getByRole('button', { name: /Title matches/ }).click();
  await expect(getButton(page, 'Options for page 1')).toBeVisible();
  await saveScreenshots(page, 'small-book-pages');

  await pressButton(page, 'Book options');
  await saveScreenshots(page, 'small-book-menu');

  await page.getByRole('menuitem', { name: 'Delete book' }).click();
  await expect(page.getByText('Delete this book?')).toBeVisible();
  await saveScreenshots(page, 'small-book-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await page.getByText('A Complete and Practical').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'small-library-books');

  await pressButton(page, 'Settings');
  await expect(page.getByText('free on this phone')).toBeVisible();
  await saveScreenshots(page, 'small-settings');
});
