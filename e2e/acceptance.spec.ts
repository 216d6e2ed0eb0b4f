// The product's twelve acceptance checks, through the screens, with the real processPage and recognize.
import { readEpub } from '../dev/fixtures/read-epub';
import { readPdf } from '../dev/fixtures/read-pdf';
import { getPageCells } from './support/book';
import { getButton, pressButton } from './support/controls';
import { clickForSharedFile, getExportButton, measureInkFraction } from './support/export';
import { choosePdf } from './support/import';
import {
  expectUtterance,
  finishUtterance,
  getActiveSentence,
  matchTextStart,
  openBookRoute,
} from './support/listen';
import {
  getCounter,
  getHint,
  getShutter,
  openScanner,
  recordHints,
  setAppVisibility,
} from './support/scanner';
import { expect, test } from './support/test';
import { openFirstDemoPage } from './support/viewer';

const TEN_PAGES_TIMEOUT_MS = 240_000;

async function readUsedByteCount(page) {
  await pressButton(page, 'Settings');
  const sizeText = await page.getByText(/^[\d.]+ [KM]?B$/).textContent();
  await pressButton(page, 'Back');
  const [value, unit] = sizeText.split(' ');
  return Number(value) * { B: 1, KB: 1e3, MB: 1e6 }[unit];
}

test('a fresh install shows "No books yet" with New scan and Import', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('No books yet')).toBeVisible();
  await expect(getButton(page, 'New scan')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();
});

test('a denied camera permission shows the explanation and disables the shutter until it is granted', async ({
  page,
}) => {
  await openScanner(page, 'permission-denied,auto-capture-off');
  await expect(page.getByText('Flatleaf needs the camera to scan your pages.')).toBeVisible();
  await page.getByRole('switch', { name: 'Manual capture' }).click();
  await expect(getShutter(page)).toBeDisabled();

  await pressButton(page, 'Open settings');
  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');

  await expect(getShutter(page)).toBeEnabled();
});

test('an open book is detected, and one auto-capture adds two consecutive pages', async ({ page }) => {
  const listHints = await recordHints(page);
  await openScanner(page, 'camera-one-spread');

  await expect(getCounter(page, 2)).toBeVisible();
  await expect(getHint(page)).toContainText('Turn the page');
  expect(await listHints()).toContain('Book detected');
  await pressButton(page, 'Done');

  await expect(getPageCells(page)).toHaveCount(2);
  await expect(getPageCells(page).first()).toHaveAccessibleName('Page 1');
  await expect(getPageCells(page).last()).toHaveAccessibleName('Page 2');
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

test('four pages are scanned and exported as a PDF without a network', async ({ page }) => {
  await openScanner(page);
  await expect(getCounter(page, 4)).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Export PDF');
  await page.getByRole('textbox', { name: 'Pages' }).fill('1-4');

  const { name, bytes } = await clickForSharedFile(page, getExportButton(page));

  const { pages } = await readPdf(bytes);
  expect(name).toBe('The Harbour Light.pdf');
  expect(pages).toHaveLength(4);
  expect(pages[0].text).toContain('came into the harbour');
});

test('a search for "HARBOUR" lists the book and page that contain "harbour"', async ({ page }) => {
  await page.goto('/?scenario=demo-spread');

  await page.getByRole('searchbox').fill('HARBOUR');

  const hit = getButton(page, 'The Harbour Light, page 1');
  await expect(hit).toContainText('came into the harbour');
  await hit.click();
  await expect(page.getByTestId('search-match').first()).toBeVisible();
});

test('a word of an exported PDF is found, and highlighted on the printed line', async ({ page }) => {
  await page.goto('/books/demo/export?scenario=demo-spread');

  const { bytes } = await clickForSharedFile(page, getExportButton(page));

  const { pages } = await readPdf(bytes);
  const { box } = pages[0].runs.find(({ text }) => text.includes('harbour'));
  const spaceBelow = { ...box, y: box.y + box.height, height: box.height / 5 };
  expect(await measureInkFraction(bytes, box)).toBeGreaterThan(0.1);
  expect(await measureInkFraction(bytes, spaceBelow)).toBeLessThan(0.02);
});

test('Listen speaks a word that was corrected in the Page viewer', async ({ page }) => {
  await page.goto('/books/demo?scenario=demo-spread,speech-manual');
  await pressButton(page, 'Page 1');
  await pressButton(page, 'Text');
  await pressButton(page, 'Edit');
  const textField = page.getByRole('textbox', { name: 'Page text' });
  await textField.fill((await textField.inputValue()).replace('ferry', 'steamer'));
  await pressButton(page, 'Done');
  await expect(textField).toBeHidden();
  await pressButton(page, 'Back');

  await pressButton(page, 'Listen');
  await finishUtterance(page);

  await expectUtterance(page, matchTextStart('The steamer came into the harbour'));
});

test('Listen resumes at the same sentence of page 3 after a pause and a quit', async ({ page }) => {
  await openBookRoute(page, 'listen', 'demo-4-pages');
  await pressButton(page, 'Next page');
  await pressButton(page, 'Next page');
  await finishUtterance(page);
  await expectUtterance(page, matchTextStart('The sun had dropped'));
  await pressButton(page, 'Pause');
  await pressButton(page, 'Back');
  const continueButton = page.getByRole('button', { name: /Continue listening.*Page 3 of 4/ });
  await expect(continueButton).toBeVisible();

  await page.goto('/?scenario=speech-manual');
  await continueButton.click();

  await expectUtterance(page, matchTextStart('The sun had dropped'));
  await expect(getActiveSentence(page)).toContainText('The sun had dropped');
});

test('Settings converts a book to an EPUB with text and no images', async ({ page }) => {
  await page.goto('/settings?scenario=demo-spread');
  await pressButton(page, 'Convert PDF to EPUB');
  await pressButton(page, 'The Harbour Light, 2 pages');
  await page.getByRole('textbox', { name: 'Author' }).fill('Elinor Marsh');

  const { name, bytes } = await clickForSharedFile(page, getButton(page, 'Convert to EPUB'));

  const { paths, paragraphs, packageDocument } = await readEpub(bytes);
  expect(name).toBe('The Harbour Light.epub');
  expect(paragraphs.join(' ')).toContain('came into the harbour');
  expect(packageDocument).toContain('<dc:creator>Elinor Marsh</dc:creator>');
  expect(paths.filter((path) => !/^mimetype$|\.(xml|opf|xhtml|css)$/.test(path))).toEqual([]);
});

test('a password-protected PDF is refused and creates no book', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Import');

  await choosePdf(page, 'Exam.pdf', { pages: [{}], isProtected: true });

  await expect(page.getByText('This PDF is protected')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('No books yet')).toBeVisible();
});

test('deleting a book of 10 pages removes it and lowers the storage used', async ({ page }) => {
  await page.goto('/?scenario=demo-10-pages');
  await getButton(page, 'Settings').waitFor({ timeout: TEN_PAGES_TIMEOUT_MS });
  const initialByteCount = await readUsedByteCount(page);

  await page.getByRole('button', { name: /^The Harbour Light, 10 pages/ }).click({ delay: 1500 });
  await page.getByRole('menuitem', { name: 'Delete book' }).click();
  await pressButton(page, 'Delete');

  await expect(page.getByText('No books yet')).toBeVisible();
  await expect.poll(() => readUsedByteCount(page)).toBeLessThan(initialByteCount / 2);
});
