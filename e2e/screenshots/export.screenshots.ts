import { getButton, pressButton } from '../support/controls';
import { getExportButton } from '../support/export';
import { choosePdf } from '../support/import';
import { expect, saveScreenshots, test } from '../support/test';

test('export and epub states of the demo book', async ({ page }) => {
  await page.goto('/books/demo?scenario=demo-book,export-stalls');
  await getButton(page, 'Export PDF').click({ timeout: 240_000 });
  await expect(page.getByText('All 7 pages')).toBeVisible();
  await saveScreenshots(page, 'export-options');
  await getExportButton(page).click();
  await expect(page.getByText('4 of 7')).toBeVisible();
  await saveScreenshots(page, 'export-progress');

  await page.goto('/books/demo?scenario=export-fails-once');
  await pressButton(page, 'Export PDF');
  await expect(page.getByText('Flatleaf closed before the export finished')).toBeVisible();
  await saveScreenshots(page, 'export-interrupted');
  await getExportButton(page).click();
  await expect(page.getByRole('heading', { name: 'The file could not be created' })).toBeVisible();
  await saveScreenshots(page, 'export-failed');
  await pressButton(page, 'Retry');
  await expect(page.getByText('Your PDF is ready')).toBeVisible();
  await saveScreenshots(page, 'export-done');

  await page.goto('/convert-epub?scenario=sharing-unavailable');
  const bookRow = getButton(page, 'The Harbour Light, 7 pages');
  await expect(bookRow).toBeVisible();
  await saveScreenshots(page, 'epub-source');
  await bookRow.click();
  await page.getByRole('textbox', { name: 'Author' }).fill('Elinor Marsh');
  await saveScreenshots(page, 'epub-details');
  await pressButton(page, 'Convert to EPUB');
  await expect(page.getByText('Sharing is not available')).toBeVisible();
  await saveScreenshots(page, 'epub-sharing-unavailable');
});

test('export-pages-not-ready and export-range-error', async ({ page }) => {
  await page.goto('/books/demo/export?scenario=listen-book,export-pending-pages');
  await expect(page.getByText('Pages 7–8 are still being processed.')).toBeVisible();
  await saveScreenshots(page, 'export-pages-not-ready');
  await page.getByRole('textbox', { name: 'Pages' }).fill('1-3, 12');
  await saveScreenshots(page, 'export-range-error');
});

test('export-small-screen', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/books/demo/export?scenario=listen-long-book');
  await expect(page.getByText('All 500 pages')).toBeVisible();
  await saveScreenshots(page, 'export-small-screen');
});

test('epub states of an external PDF', async ({ page }) => {
  await page.goto('/convert-epub');
  await choosePdf(page, 'Contract.pdf', { pages: [{}], isProtected: true });
  await expect(page.getByText('This PDF is protected')).toBeVisible();
  await saveScreenshots(page, 'epub-protected');
  await choosePdf(page, 'Sketches.pdf', { pages: [{}, {}] });
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Sketches');
  await saveScreenshots(page, 'epub-pdf-details');
  await pressButton(page, 'Convert to EPUB');
  await expect(page.getByText('No readable text found')).toBeVisible();
  await saveScreenshots(page, 'epub-no-text');
});
