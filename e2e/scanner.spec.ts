import { getPageCells } from './support/book';
import { chooseFromMenu, getButton, pressButton } from './support/controls';
import { getCounter, getHint, getShutter, openNewBookSheet, openScanner } from './support/scanner';
import { expect, test } from './support/test';

test('a new book whose only capture is undone leaves the Library empty', async ({ page }) => {
  await openScanner(page, 'camera-empty-desk,fake-pipeline');
  await page.getByRole('switch', { name: 'Manual capture' }).click();
  await getShutter(page).click();
  await expect(getCounter(page, 2)).toBeVisible();

  await pressButton(page, 'Undo last capture');
  await expect(getCounter(page, 0)).toBeVisible();
  await pressButton(page, 'Done');

  await expect(page.getByText('No books yet')).toBeVisible();
});

test('Add pages appends a single page', async ({ page }) => {
  await page.goto('/books/demo?scenario=demo-spread,fake-pipeline,auto-capture-off');
  await pressButton(page, 'Add pages');
  await page.getByRole('radio', { name: 'One page' }).click();
  await expect(getHint(page)).toContainText('Page detected');
  await getShutter(page).click();
  await pressButton(page, 'Done');
  await expect(getPageCells(page)).toHaveCount(3);
});

test('the New book sheet refuses a blank title and one over 120 characters', async ({ page }) => {
  await openNewBookSheet(page);
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await expect(titleField).toHaveValue(/^Book \d+ \w+ \d{4}$/);

  for (const [title, expectedError] of [
    ['   ', 'Enter a title'],
    ['x'.repeat(121), 'Use 120 characters or fewer'],
  ]) {
    await titleField.fill(title);
    await pressButton(page, 'Start scanning');
    await expect(page.getByText(expectedError)).toBeVisible();
  }
});

test('"Insert pages after this" puts the new spread before the following page', async ({ page }) => {
  await page.goto('/books/book?scenario=book-12-pages,fake-pipeline,auto-capture-off');
  await chooseFromMenu(page, 'Options for page 1', 'Insert pages after this');

  await getShutter(page).click();
  await pressButton(page, 'Done');

  await expect(page.getByText('14 pages · English')).toBeVisible();
  await pressButton(page, 'Page 4');
  await pressButton(page, 'Text');
  await expect(page.getByText('Marker 2.')).toBeVisible();
});

test('closing the New book sheet asks before it drops a typed title', async ({ page }) => {
  await openNewBookSheet(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Emma');

  await getButton(page, 'Close').last().click();
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Emma');
});
