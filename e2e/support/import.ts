import { createTestPdf } from '../../dev/fixtures/test-pdf';
import { chooseFiles, createFile, pressButton } from './controls';

/** Chooses a PDF that `createTestPdf` builds from `options`, in Import or in the EPUB conversion. */
export const choosePdf = (page, fileName, options) =>
  chooseFiles(page, /^Choose a PDF/, createFile(fileName, createTestPdf(options)));

/** Opens Import in `scenario`, whose picker returns a PDF, and starts importing it. */
export async function startPdfImport(page, scenario) {
  await page.goto(`/import?scenario=${scenario}`);
  await pressButton(page, /^Choose a PDF/);
  await pressButton(page, /^Import \d+ pages$/);
}
