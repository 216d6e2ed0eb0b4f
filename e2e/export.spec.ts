import { readEpub } from '../dev/fixtures/read-epub';
import { getButton, pressButton } from './support/controls';
import { clickForSharedFile, getExportButton } from './support/export';
import { choosePdf } from './support/import';
import { expect, test } from './support/test';

const openExportSheet = (page, ...scenarios) =>
  page.goto(`/books/demo/export?scenario=${['listen-book', ...scenarios].join()}`);

test('a page range that is wrong is explained and blocks the export', async ({ page }) => {
  await openExportSheet(page);

  await page.getByRole('textbox', { name: 'Pages' }).fill('2–9');

  await expect(page.getByText('There is no page 9. The last page is 6.')).toBeVisible();
  await expect(getExportButton(page)).toBeDisabled();
});

test('Cancel returns to the options as they were typed', async ({ page }) => {
  await openExportSheet(page, 'export-pending-pages');
  await page.getByRole('textbox', { name: 'Pages' }).fill('7');
  await getExportButton(page).click();

  await pressButton(page, 'Cancel');

  await expect(page.getByRole('textbox', { name: 'Pages' })).toHaveValue('7');
});

test('an external PDF becomes an EPUB', async ({ page }) => {
  await page.goto('/convert-epub');
  await choosePdf(page, 'Letters.pdf', { pages: [{ lines: ['The ferry came into the harbour.'] }] });

  const { name, bytes } = await clickForSharedFile(page, getButton(page, 'Convert to EPUB'));

  expect(name).toBe('Letters.epub');
  expect((await readEpub(bytes)).chapters[0]).toContain('came into the harbour');
});
