import fc from 'fast-check';

import { DEMO_PAGE_TEXTS } from '@/dev/demo-book/page-texts';
import { FAKE_VOICES } from '@/dev/fakes/speech-synthesizer';
import { createPlayerFixture } from '@/dev/testing/player-fixture';

import { updateBook } from '../books/book-changes';
import { updateSettings } from '../settings/settings';

const PAGES = ['One. Two.', 'Three. Four.', 'Five. Six.'];

async function startPlaying(pageTexts = PAGES) {
  const fixture = await createPlayerFixture(pageTexts);
  await fixture.open();
  return fixture;
}

afterEach(() => jest.restoreAllMocks());

describe('playback', () => {
  it('speaks each sentence once, then finishes and ends the audio session', async () => {
    const { speech, finishUtterance, getState } = await startPlaying();

    await finishUtterance(6);

    expect(speech.utterances.map(({ text }) => text).join(' ')).toBe(PAGES.join(' '));
    expect(getState().status).toBe('finished');
    expect(speech.session).toBeNull();
  });

  it('speaks a sentence across two pages as one utterance, without the header', async () => {
    const { open, pageIds, getActiveTexts } = await createPlayerFixture(DEMO_PAGE_TEXTS);

    await open({ pageId: pageIds[2], charOffset: DEMO_PAGE_TEXTS[2].indexOf('Amory') });

    expect(getActiveTexts()).toEqual([
      'In the morning Dr. Amory walked up from the village with a jar of marmalade.',
    ]);
  });

  it('starts the next sentence while timers are suspended', async () => {
    const { finishUtterance, getActiveTexts } = await startPlaying();
    jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);

    await finishUtterance(2);

    expect(getActiveTexts()).toEqual(['Three.']);
  });

  it('repeats the sentence after a pause', async () => {
    const { player, finishUtterance, flush, getActiveTexts } = await startPlaying();
    await finishUtterance();

    player.pause();
    expect(getActiveTexts()).toEqual([]);
    player.play();
    await flush();

    expect(getActiveTexts()).toEqual(['Two.']);
  });

  it('stays paused when it skips', async () => {
    const { player, flush, getState } = await startPlaying();
    player.pause();

    player.seekToProgress(0.7);
    player.skipSentence(-1);
    await flush();

    expect(getState()).toMatchObject({ status: 'paused', sentence: { text: 'Four.' } });
  });

  it('notes the pages without text that it skips', async () => {
    const { finishUtterance, getState } = await startPlaying(['One.', '', '12', 'Two.']);

    await finishUtterance();

    expect(getState()).toMatchObject({ skippedPageIndexes: [1, 2], sentence: { text: 'Two.' } });
  });

  it('goes back a page over one without text', async () => {
    const { player, finishUtterance, getState } = await startPlaying(['One. Two.', '', 'Three. Four.']);
    await finishUtterance(3);

    player.skipPage(-1);

    expect(getState().sentence.text).toBe('One.');
  });

  it('reports a book without text', async () => {
    const { getState } = await startPlaying(['', '']);

    expect(getState().status).toBe('noText');
  });

  it('pauses on an interruption', async () => {
    const { speech, getState, getActiveTexts } = await startPlaying();

    speech.session.onInterruption();

    expect(getState().status).toBe('paused');
    expect(getActiveTexts()).toEqual([]);
  });

  it('does not restart a playing book that is opened again', async () => {
    const { speech, open } = await startPlaying();

    await open();

    expect(speech.utterances).toHaveLength(1);
  });
});

describe('fast input and late callbacks', () => {
  it('speaks only the last of several skipped sentences', async () => {
    const { player, speech, flush } = await startPlaying();

    for (let tap = 0; tap < 3; tap++) player.skipSentence(1);
    await flush();

    expect(speech.utterances.map(({ text }) => text)).toEqual(['One.', 'Four.']);
  });

  it('ignores the end of a stopped utterance', async () => {
    const { player, speech, flush, getActiveTexts } = await startPlaying();
    player.skipSentence(1);
    await flush();

    speech.utterances[0].finish('done');
    await flush();

    expect(getActiveTexts()).toEqual(['Two.']);
  });

  it('speaks exactly the current sentence after any sequence of inputs', async () => {
    const { player, speech, flush, getState, getActiveTexts } = await startPlaying();
    const actions = {
      play: () => player.play(),
      pause: () => player.pause(),
      next: () => player.skipSentence(1),
      previous: () => player.skipSentence(-1),
      nextPage: () => player.skipPage(1),
      rate: () => player.setRate(1.5),
      finish: () => speech.utterances.at(-1).finish(),
      finishLate: () => speech.utterances.at(-2)?.finish(),
      microtask: () => Promise.resolve(),
      flush,
    };

    await fc.assert(
      fc.asyncProperty(fc.array(fc.constantFrom(...Object.keys(actions))), async (names) => {
        for (const name of names) {
          const result = actions[name]();
          if (result) await result;
          expect(getActiveTexts().length).toBeLessThanOrEqual(1);
        }
        await flush();
        const { status, sentence } = getState();
        expect(getActiveTexts()).toEqual(status === 'playing' ? [sentence.text] : []);
      }),
    );
  });
});

describe('rate and voice', () => {
  it('applies a new rate at once, within its range', async () => {
    const { player, speech, flush } = await startPlaying();

    player.setRate(3);
    await flush();

    expect([...speech.activeUtterances]).toMatchObject([{ text: 'One.', rate: 2 }]);
  });

  it('applies a new voice at once', async () => {
    const { player, speech, flush } = await startPlaying();

    player.setVoice('en-orla');
    await flush();

    expect([...speech.activeUtterances]).toMatchObject([{ text: 'One.', voice: { id: 'en-orla' } }]);
  });

  it('starts a new book with the default rate and voice', async () => {
    const { services, speech, open } = await createPlayerFixture(PAGES);
    await updateSettings(services, { ttsRate: 0.75, ttsVoiceId: 'en-tess' });

    await open();

    expect(speech.utterances).toMatchObject([{ rate: 0.75, voice: { id: 'en-tess' } }]);
  });

  it('falls back to the default voice when the language has none', async () => {
    const { services, bookId, open, getState } = await createPlayerFixture(PAGES);
    await services.database.write((queries) => updateBook(queries, bookId, { language: 'uk' }));

    await open();

    expect(getState()).toMatchObject({ status: 'playing', voiceChoice: { isFallback: true } });
  });

  it('goes on with the book after a sample', async () => {
    const { player, flush, finishUtterance, getActiveTexts } = await startPlaying();
    player.playSample(FAKE_VOICES[2], 1);
    await flush();
    expect(getActiveTexts()).toEqual(['Hello. I can read your book aloud.']);

    await finishUtterance();

    expect(getActiveTexts()).toEqual(['One.']);
  });
});

describe('engine problems', () => {
  const waitForState = (player, predicate) =>
    new Promise((resolve) => player.store.subscribe((state) => predicate(state) && resolve(state)));

  it('gives no notice when only the first voice list is empty', async () => {
    const { player, speech, open } = await createPlayerFixture(PAGES);
    jest.spyOn(speech, 'listVoices').mockResolvedValueOnce([]);

    await open();
    const state = await waitForState(player, ({ voiceChoice, problem }) => voiceChoice || problem);

    expect(state).toMatchObject({ problem: null, voiceChoice: { isFallback: false } });
  });

  it('reports an engine without voices', async () => {
    const { player, speech, open } = await createPlayerFixture(PAGES);
    speech.voices = [];

    await open();
    const state = await waitForState(player, ({ problem }) => problem);

    expect(state).toMatchObject({ status: 'paused', problem: 'noVoices' });
  });

  it('pauses on the sentence that the engine fails to speak', async () => {
    const { speech, flush, getState } = await startPlaying();
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);

    speech.utterances[0].fail();
    await flush();

    expect(getState()).toMatchObject({
      status: 'paused',
      problem: 'engineFailed',
      sentence: { text: 'One.' },
    });
  });

  it('does not speak while audio focus is denied', async () => {
    const { speech, open, getState } = await createPlayerFixture(PAGES);
    speech.grantsFocus = false;

    await open();

    expect(speech.utterances).toEqual([]);
    expect(getState()).toMatchObject({ status: 'paused', problem: 'audioBusy' });
  });
});
