import { getButton, pressButton, startDrag } from './support/controls';
import {
  expectUtterance,
  finishUtterance,
  getActiveSentence,
  matchTextStart,
  openBookRoute,
} from './support/listen';
import { expect, test } from './support/test';

test('speaks a tapped sentence with the chosen voice and speed', async ({ page }) => {
  await openBookRoute(page, 'listen');

  await page.getByText('Nobody had come to meet her.', { exact: true }).click();
  await pressButton(page, 'Speed: 1×');
  await page.getByRole('radio', { name: '1.5×' }).click();
  await page.keyboard.press('Escape');
  await pressButton(page, 'Voice: Alice');
  await expect(page.getByRole('radio', { name: 'Jonas' })).toHaveCount(0);
  await page.getByRole('radio', { name: 'Orla' }).click();

  await expectUtterance(page, { text: 'Nobody had come to meet her.', rate: 1.5, voice: { name: 'Orla' } });
});

test('follows a seek in a long book until the user scrolls away', async ({ page }) => {
  await openBookRoute(page, 'listen', 'listen-long-book', '&pageId=demo-399&charOffset=900');
  await startDrag(page, page.getByRole('slider'), { x: -60, y: 0 });
  await page.mouse.up();
  await expect(page.getByText(/^Page 1\d\d of 500/).filter({ visible: true })).toBeVisible();
  const getSentenceTop = async () => (await getActiveSentence(page).boundingBox())?.y;
  await expect.poll(async () => Math.abs((await getSentenceTop()) - 260)).toBeLessThan(50);

  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(getButton(page, 'Back to the sentence')).toBeVisible({ timeout: 500 });
  }).toPass();
  await pressButton(page, 'Back to the sentence');

  await expect(getActiveSentence(page)).toBeInViewport();
});

test('keeps playing in the Library, which can pause it', async ({ page }) => {
  await openBookRoute(page, 'listen');
  await expectUtterance(page, { text: 'The New Keeper' });

  await pressButton(page, 'Back');
  await finishUtterance(page);
  await expectUtterance(page, matchTextStart('The ferry'));
  await expect(page.getByText('Now listening')).toBeVisible();
  await pressButton(page, 'Pause');

  expect(await page.evaluate(() => fakeSpeech.activeUtterances.size)).toBe(0);
});

test('listens from the top of the reflowed text, also after a change of text size', async ({ page }) => {
  await openBookRoute(page, 'reflow');
  await page
    .getByText('The path climbed')
    .evaluate((paragraph) => paragraph.scrollIntoView({ block: 'start' }));
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 5);

  await pressButton(page, 'Larger text');
  await expect(page.getByText('The path climbed')).toHaveCSS('font-size', '20px');
  await expect.poll(async () => (await page.getByText('The path climbed').boundingBox()).y).toBeLessThan(70);
  await pressButton(page, 'Listen from here');

  await expectUtterance(page, matchTextStart('The path climbed'));
});

test('renders few pages of a long reflowed book, and opens a page from its marker', async ({ page }) => {
  await openBookRoute(page, 'reflow', 'listen-long-book');
  await expect(getButton(page, 'Open page 1')).toBeVisible();
  expect(await page.getByRole('button', { name: /^Open page/ }).count()).toBeLessThan(10);

  await pressButton(page, 'Open page 1');

  await expect(page).toHaveURL(/\/page\?pageId=demo-0/);
  await expect(page.getByRole('heading', { name: 'Page 1 of 500' })).toBeVisible();
});
