import { getButton, pressButton } from '../support/controls';
import { expect, saveScreenshots, test } from '../support/test';

const FONT_SCALE = 1.3;

/** Imitates the phone's text size setting, which the web build lacks. Icons keep their size, as on a phone. */
function scaleText(fontScale) {
  const scaledElements = new WeakSet();
  new MutationObserver(() => {
    const unscaledTexts = [...document.querySelectorAll('div[dir], h1, input, textarea')]
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => /Inter|Literata/.test(fontFamily));
    for (const { element, fontSize, lineHeight } of unscaledTexts) {
      scaledElements.add(element);
      element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
    }
  }).observe(document, { subtree: true, childList: true });
}

async function saveWhenVisible(locator, stateName) {
  await expect(locator).toBeVisible();
  await saveScreenshots(locator.page(), `large-text-${stateName}`);
}

test.use({ viewport: { width: 360, height: 640 } });
test.beforeEach(({ page }) => page.addInitScript(scaleText, FONT_SCALE));

test('a book', async ({ page }) => {
  await page.goto('/books/demo?scenario=demo-spread,speech-manual,auto-capture-off');
  await saveWhenVisible(getButton(page, 'Page 1'), 'book');

  await pressButton(page, 'Page 1');
  await saveWhenVisible(getButton(page, 'Text'), 'page');
  await pressButton(page, 'Text');
  await saveWhenVisible(getButton(page, 'Edit'), 'page-text');
  await pressButton(page, 'Crop');
  await saveWhenVisible(page.getByLabel('Top left corner'), 'crop-corners');
  await page.getByRole('radio', { name: 'Margins' }).click();
  await saveWhenVisible(page.getByTestId('trim-preview'), 'crop-margins');
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Back');
  await saveWhenVisible(getButton(page, 'Discard'), 'discard');
  await pressButton(page, 'Discard');
  await expect(getButton(page, 'Crop')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Add pages');
  await saveWhenVisible(page.getByText('Book detected'), 'scanner');
  await pressButton(page, 'Done');
  await pressButton(page, 'Reflow view');
  await saveWhenVisible(getButton(page, 'Listen from here'), 'reflow');
  await pressButton(page, 'Listen from here');
  await saveWhenVisible(getButton(page, 'Pause'), 'listen');
  await page.goto('/books/demo/export');
  await saveWhenVisible(page.getByText('All 2 pages'), 'export');
});

test('the library', async ({ page }) => {
  await page.goto('/?scenario=book-problems,stalled-ocr,import-photos');
  await saveWhenVisible(page.getByRole('searchbox'), 'library');
  await pressButton(page, /^The Harbour Light/);
  await saveWhenVisible(page.getByText('may be missing'), 'book-problems');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await saveWhenVisible(page.getByText('free on this phone'), 'settings');
  await pressButton(page, 'Back');
  await pressButton(page, 'Import');
  await saveWhenVisible(page.getByText('Choose photos'), 'import-source');
  await pressButton(page, /^Choose photos/);
  await saveWhenVisible(getButton(page, /^Import \d+ pages/), 'import-review');
});
