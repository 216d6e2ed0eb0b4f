export const getHint = (page) => page.getByTestId('scan-hint');
export const getShutter = (page) => page.getByRole('button', { name: 'Capture', exact: true });

/** Matches the Scanner's page counter while it shows `pageCount`. */
export const getCounter = (page, pageCount) =>
  page.getByRole('img', { name: new RegExp(`^${pageCount} pages?(, processing)?$`) });

export async function openNewBookSheet(page, scenario = '') {
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await page.getByRole('button', { name: 'New scan' }).click();
}

/** Goes from the Library to the Scanner of a new book. */
export async function openScanner(page, scenario = '', title = 'The Harbour Light') {
  await openNewBookSheet(page, scenario);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Start scanning' }).click();
}
