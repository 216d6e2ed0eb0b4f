import { getButton, pressButton } from './controls';

export const getHint = (page) => page.getByTestId('scan-hint');
export const getShutter = (page) => getButton(page, 'Capture');

/** Matches the Scanner's page counter while it shows `pageCount`. */
export const getCounter = (page, pageCount) =>
  page.getByRole('img', { name: new RegExp(`^${pageCount} pages?(, processing)?$`) });

export async function openNewBookSheet(page, scenario = '') {
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await pressButton(page, 'New scan');
}

/** Goes from the Library to the Scanner of a new book. */
export async function openScanner(page, scenario = '', title = 'The Harbour Light') {
  await openNewBookSheet(page, scenario);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await pressButton(page, 'Start scanning');
}

/** Returns a function that lists the hints shown so far. Some last too briefly to be polled. */
export async function recordHints(page) {
  await page.addInitScript(() => {
    window.shownHints = [];
    new MutationObserver(() => {
      const hint = document.querySelector('[data-testid="scan-hint"]')?.lastChild.textContent;
      if (hint && hint !== window.shownHints.at(-1)) window.shownHints.push(hint);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  return () => page.evaluate(() => window.shownHints);
}

export async function setAppVisibility(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
