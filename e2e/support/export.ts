import { readFile } from 'node:fs/promises';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Book detail, beneath the sheet, has a button of the same name. */
export const getExportButton = (page) => getButton(page, 'Export PDF').last();

/** Clicks `button`, and returns the file that reaches the share sheet, which is a download in the browser. */
export async function clickForSharedFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function choosePdf(page, name, bytes) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose a PDF/ }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
}
