import { pressButton } from '../support/controls';
import { expectUtterance, finishUtterance, openBookRoute, speakWord } from '../support/listen';
import { expect, saveScreenshots, test } from '../support/test';

const SCROLL_DURATION_MS = 1000;

async function saveWhenVisible(page, text, stateName) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await page.waitForTimeout(SCROLL_DURATION_MS);
  await saveScreenshots(page, stateName);
}

test('player', async ({ page }) => {
  await openBookRoute(page, 'listen', 'listen-book', '&pageId=demo-1&charOffset=170');
  await speakWord(page, 'headland');
  await saveWhenVisible(page, 'Page 2 of 6', 'listen-playing');

  await pressButton(page, 'Voice: Alice');
  await pressButton(page, 'Play a sample of Orla');
  await saveWhenVisible(page, 'Ireland', 'listen-voices');
  await page.keyboard.press('Escape');

  await pressButton(page, 'Speed: 1×');
  await page.getByRole('radio', { name: '1.25×' }).click();
  await saveWhenVisible(page, 'For this book', 'listen-speed');
  await page.keyboard.press('Escape');

  await expectUtterance(page, { rate: 1.25 });
  await page.evaluate(() => fakeSpeech.utterances.at(-1).fail());
  await page.getByText('She sat down in her coat').hover();
  await page.mouse.wheel(0, 900);
  await saveWhenVisible(page, 'Back to the sentence', 'listen-engine-failed');

  await pressButton(page, 'Back');
  await saveWhenVisible(page, 'Continue listening', 'library-continue-listening');
});

test('page image', async ({ page }) => {
  await openBookRoute(page, 'listen', 'demo-spread');
  await pressButton(page, 'Next sentence');
  await pressButton(page, 'Next sentence');
  await pressButton(page, 'Show the page');
  await expect(page.getByTestId('active-sentence-box').first()).toBeVisible();
  await saveWhenVisible(page, 'Page 1 of 2', 'listen-page-image');
});

test('skipped page', async ({ page }) => {
  await openBookRoute(page, 'listen', 'listen-blank-page');
  await pressButton(page, 'Next page');
  await speakWord(page, 'keeper');
  await saveWhenVisible(page, 'Skipped page 2', 'listen-skipped-page');
});

test('end of the book', async ({ page }) => {
  await openBookRoute(page, 'listen', 'listen-book', '&pageId=demo-5&charOffset=9999');
  await finishUtterance(page);
  await saveWhenVisible(page, 'Listen again', 'listen-finished');
});

for (const [scenario, text] of [
  ['listen-no-text', 'No text to read'],
  ['listen-processing', 'Getting the text ready'],
  ['listen-other-language', 'the default voice is used'],
]) {
  test(scenario, async ({ page }) => {
    await openBookRoute(page, 'listen', scenario);
    await saveWhenVisible(page, text, scenario);
  });
}

test('no speech engine, on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto(
    '/books/demo/listen?scenario=listen-long-book,speech-missing&pageId=demo-399&charOffset=900',
  );
  await saveWhenVisible(page, 'no offline voice', 'listen-no-engine');
});

test('reflow', async ({ page }) => {
  await openBookRoute(page, 'reflow');
  await saveWhenVisible(page, 'The New Keeper', 'reflow');
});
