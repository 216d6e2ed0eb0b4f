/** Presses the button named `buttonName` and answers the browser's file chooser with `files`. */
export async function chooseFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles(files);
}

export function createFile(name, bytes) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

/** Opens Import in `scenario`, whose picker returns a PDF, and starts importing it. */
export async function startPdfImport(page, scenario) {
  await page.goto(`/import?scenario=${scenario}`);
  await page.getByRole('button', { name: 'Choose a PDF' }).click();
  await page.getByRole('button', { name: /^Import \d+ pages$/ }).click();
}
