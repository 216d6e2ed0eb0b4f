import { DEMO_PAGE_TEXTS } from '../dev/demo-book/page-texts';
import {
  expectUtterance,
  finishUtterance,
  getActiveSentence,
  openBookRoute,
  pressButton,
} from './support/listen';
import { expect, test } from './support/test';
import { replacePageText, startDrag } from './support/viewer';

const startingWith = (text) => ({ text: expect.stringMatching(new RegExp(`^${text}`)) });

test('speaks a word that was corrected in the page viewer', async ({ page }) => {
  await openBookRoute(page, 'page', 'listen-book', '&pageId=demo-0');
  await replacePageText(page, DEMO_PAGE_TEXTS[0].replace('ferry', 'steamer'));
  await pressButton(page, 'Done');
  await expect(page.getByRole('textbox')).toBeHidden();
  await expect(page.getByText('The steamer came')).toBeVisible();

  await openBookRoute(page, 'listen');
  await finishUtterance(page);

  await expectUtterance(page, startingWith('The steamer came into the harbour'));
});

test('resumes at the same sentence of page 3 after a pause and a quit', async ({ page }) => {
  await openBookRoute(page, 'listen');
  await pressButton(page, 'Next page');
  await pressButton(page, 'Next page');
  await finishUtterance(page);
  await expectUtterance(page, startingWith('The sun had dropped'));
  await pressButton(page, 'Pause');
  await pressButton(page, 'Back');
  const continueButton = page.getByRole('button', { name: /Continue listening.*Page 3 of 6/ });
  await expect(continueButton).toBeVisible();

  await page.goto('/?scenario=speech-manual');
  await continueButton.click();

  await expectUtterance(page, startingWith('The sun had dropped'));
  await expect(getActiveSentence(page)).toContainText('The sun had dropped');
});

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
    await expect(page.getByRole('button', { name: 'Back to the sentence' })).toBeVisible({ timeout: 500 });
  }).toPass();
  await pressButton(page, 'Back to the sentence');

  await expect(getActiveSentence(page)).toBeInViewport();
});

test('keeps playing in the Library, which can pause it', async ({ page }) => {
  await openBookRoute(page, 'listen');
  await expectUtterance(page, { text: 'The New Keeper' });

  await pressButton(page, 'Back');
  await finishUtterance(page);
  await expectUtterance(page, startingWith('The ferry'));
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

  await expectUtterance(page, startingWith('The path climbed'));
});

test('renders few pages of a long reflowed book, and opens a page from its marker', async ({ page }) => {
  await openBookRoute(page, 'reflow', 'listen-long-book');
  await expect(page.getByRole('button', { name: 'Open page 1', exact: true })).toBeVisible();
  expect(await page.getByRole('button', { name: /^Open page/ }).count()).toBeLessThan(10);

  await pressButton(page, 'Open page 1');

  await expect(page).toHaveURL(/\/page\?pageId=demo-0/);
  await expect(page.getByRole('heading', { name: 'Page 1 of 500' })).toBeVisible();
});
