import { expect } from './test';

/** Opens a route of the demo book with an engine that the test controls. */
export function openBookRoute(page, route, scenario = 'listen-book', query = '') {
  return page.goto(`/books/demo/${route}?scenario=${scenario},speech-manual${query}`);
}

export const matchTextStart = (text) => ({ text: expect.stringMatching(new RegExp(`^${text}`)) });

export const getActiveSentence = (page) => page.getByTestId('active-sentence');

/** Waits until the engine speaks exactly one utterance, which matches `expected`. */
export function expectUtterance(page, expected) {
  const readUtterances = () =>
    page.evaluate(() =>
      [...(globalThis.fakeSpeech?.activeUtterances ?? [])].map(({ text, rate, voice }) => ({
        text,
        rate,
        voice,
      })),
    );
  return expect.poll(readUtterances).toMatchObject([expected]);
}

export async function finishUtterance(page) {
  await expectUtterance(page, {});
  await page.evaluate(() => fakeSpeech.utterances.at(-1).finish());
}

/** Reports `word` of the current utterance as being spoken. */
export async function speakWord(page, word) {
  await expectUtterance(page, { text: expect.stringContaining(word) });
  await page.evaluate((spokenWord) => {
    const { text, onWord } = fakeSpeech.utterances.at(-1);
    onWord(text.indexOf(spokenWord), text.indexOf(spokenWord) + spokenWord.length);
  }, word);
}
