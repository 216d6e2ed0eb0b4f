import { getCounter, getHint, getShutter, openNewBookSheet, openScanner } from './support/scanner';
import { expect, test } from './support/test';

const getPageCells = (page) => page.getByRole('button', { name: /^Page \d+/ });

/** Returns a function that lists the hints shown so far. Some last too briefly to be polled. */
async function recordHints(page) {
  await page.addInitScript(() => {
    window.shownHints = [];
    new MutationObserver(() => {
      const hint = document.querySelector('[data-testid="scan-hint"]')?.lastChild.textContent;
      if (hint && hint !== window.shownHints.at(-1)) window.shownHints.push(hint);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  return () => page.evaluate(() => window.shownHints);
}

async function setAppVisibility(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('a denied camera permission shows the explanation and disables the shutter until it is granted', async ({
  page,
}) => {
  await openScanner(page, 'permission-denied,auto-capture-off');
  await expect(page.getByText('Flatleaf needs the camera to scan your pages.')).toBeVisible();
  await page.getByRole('switch', { name: 'Manual capture' }).click();
  await expect(getShutter(page)).toBeDisabled();

  await page.getByRole('button', { name: 'Open settings' }).click();
  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');

  await expect(getShutter(page)).toBeEnabled();
});

test('an open book is detected, and one auto-capture adds two consecutive pages', async ({ page }) => {
  const listHints = await recordHints(page);
  await openScanner(page, 'camera-one-spread,fake-pipeline');

  await expect(getCounter(page, 2)).toBeVisible();
  await expect(getHint(page)).toContainText('Turn the page');
  expect(await listHints()).toContain('Book detected');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getPageCells(page)).toHaveCount(2);
  await expect(getPageCells(page).first()).toHaveAccessibleName('Page 1');
  await expect(getPageCells(page).last()).toHaveAccessibleName('Page 2');
});

test('a whole book is scanned without touching the phone', async ({ page }) => {
  await openScanner(page, 'fake-pipeline');
  await expect(getCounter(page, 6)).toBeVisible();
  await expect(getHint(page)).toContainText('Turn the page');
});

test('a new book whose only capture is undone leaves the Library empty', async ({ page }) => {
  await openScanner(page, 'camera-empty-desk,fake-pipeline');
  await page.getByRole('switch', { name: 'Manual capture' }).click();
  await getShutter(page).click();
  await expect(getCounter(page, 2)).toBeVisible();

  await page.getByRole('button', { name: 'Undo last capture' }).click();
  await expect(getCounter(page, 0)).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('No books yet')).toBeVisible();
});

test('Add pages appends a single page, and Retake then keeps the page count', async ({ page }) => {
  await page.goto('/books/demo?scenario=demo-spread,fake-pipeline,auto-capture-off');
  await page.getByRole('button', { name: 'Add pages' }).click();
  await page.getByRole('radio', { name: 'One page' }).click();
  await expect(getHint(page)).toContainText('Page detected');
  await getShutter(page).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getPageCells(page)).toHaveCount(3);

  await page.getByRole('button', { name: 'Options for page 2' }).click();
  await page.getByRole('menuitem', { name: 'Retake page' }).click();
  await getShutter(page).click();

  await expect(page.getByText('Page 2 replaced')).toBeVisible();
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
    await page.getByRole('button', { name: 'Start scanning' }).click();
    await expect(page.getByText(expectedError)).toBeVisible();
  }
});
