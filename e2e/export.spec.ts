import { readEpub } from '../dev/fixtures/read-epub';
import { readPdf } from '../dev/fixtures/read-pdf';
import { createTestPdf } from '../dev/fixtures/test-pdf';
import {
  choosePdf,
  clickForSharedFile,
  getButton,
  getExportButton,
  measureInkFraction,
} from './support/export';
import { getCounter, openScanner } from './support/scanner';
import { expect, test } from './support/test';

const openExportSheet = (page, ...scenarios) =>
  page.goto(`/books/demo/export?scenario=${['listen-book', ...scenarios].join()}`);

test('four scanned pages become a searchable PDF without a network, and the book survives a reload', async ({
  page,
}) => {
  await openScanner(page);
  await expect(getCounter(page, 4)).toBeVisible();
  await getButton(page, 'Done').click();
  await getButton(page, 'Export PDF').click();
  await page.getByRole('textbox', { name: 'Pages' }).fill('1-4');

  const { name, bytes } = await clickForSharedFile(page, getExportButton(page));

  const { pages } = await readPdf(bytes);
  expect(name).toBe('The Harbour Light.pdf');
  expect(pages).toHaveLength(4);
  expect(pages[0].text).toContain('came into the harbour');
  // The highlight is on the printed line, and not in the space below it.
  const { box } = pages[0].runs.find(({ text }) => text.includes('harbour'));
  const spaceBelow = { ...box, y: box.y + box.height, height: box.height / 5 };
  expect(await measureInkFraction(bytes, box)).toBeGreaterThan(0.1);
  expect(await measureInkFraction(bytes, spaceBelow)).toBeLessThan(0.02);
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^The Harbour Light/ })).toBeVisible();
});

test('a page range that is wrong is explained and blocks the export', async ({ page }) => {
  await openExportSheet(page);

  await page.getByRole('textbox', { name: 'Pages' }).fill('2–9');

  await expect(page.getByText('There is no page 9. The last page is 6.')).toBeVisible();
  await expect(getExportButton(page)).toBeDisabled();
});

test('pages that are left out are named in the result', async ({ page }) => {
  await openExportSheet(page, 'export-pending-pages');
  await page.getByRole('textbox', { name: 'Pages' }).fill('6-');
  await page.getByRole('radio', { name: 'Leave out' }).click();

  await getExportButton(page).click();

  await expect(page.getByText('Pages 7–8 were not ready and are left out.')).toBeVisible();
});

test('Cancel returns to the options as they were typed', async ({ page }) => {
  await openExportSheet(page, 'export-pending-pages');
  await page.getByRole('textbox', { name: 'Pages' }).fill('7');
  await getExportButton(page).click();

  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('textbox', { name: 'Pages' })).toHaveValue('7');
});

test('Retry shares the PDF of a failed export', async ({ page }) => {
  await openExportSheet(page, 'export-fails-once');
  await page.getByRole('textbox', { name: 'Pages' }).fill('1-2');
  await getExportButton(page).click();

  const { bytes } = await clickForSharedFile(page, getButton(page, 'Retry'));

  expect((await readPdf(bytes)).pages).toHaveLength(2);
});

test('Settings converts a book to an EPUB with text and no images', async ({ page }) => {
  await page.goto('/settings?scenario=listen-book');
  await getButton(page, 'Convert PDF to EPUB').click();
  await page.getByRole('button', { name: 'The Harbour Light, 6 pages', exact: true }).click();
  await page.getByRole('textbox', { name: 'Author' }).fill('Elinor Marsh');

  const { name, bytes } = await clickForSharedFile(page, getButton(page, 'Convert to EPUB'));

  const { paths, paragraphs, packageDocument } = await readEpub(bytes);
  expect(name).toBe('The Harbour Light.epub');
  expect(paragraphs.join(' ')).toContain('came into the harbour');
  expect(packageDocument).toContain('<dc:creator>Elinor Marsh</dc:creator>');
  expect(paths.filter((path) => !/^mimetype$|\.(xml|opf|xhtml|css)$/.test(path))).toEqual([]);
});

test('an external PDF becomes an EPUB', async ({ page }) => {
  await page.goto('/convert-epub');
  await choosePdf(
    page,
    'Letters.pdf',
    createTestPdf({ pages: [{ lines: ['The ferry came into the harbour.'] }] }),
  );

  const { name, bytes } = await clickForSharedFile(page, getButton(page, 'Convert to EPUB'));

  expect(name).toBe('Letters.epub');
  expect((await readEpub(bytes)).chapters[0]).toContain('came into the harbour');
});
