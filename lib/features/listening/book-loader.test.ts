import { createDeferred } from '@/dev/testing/library-fixture';
import { createPlayerFixture } from '@/dev/testing/player-fixture';

import { deleteBook } from '../books/book-changes';
import { deletePages, movePage } from '../books/page-order';
import { findLatestListeningProgress } from './listen-positions';

const PAGES = ['One. Two.', 'Three. Four.', 'Five. Six.'];

async function playToFourthSentence() {
  const fixture = await createPlayerFixture(PAGES);
  await fixture.open();
  await fixture.finishUtterance(3);
  return fixture;
}

/** Opens the book in a new player, and returns its first utterance. */
async function relaunch({ launch }) {
  const { open, speech } = launch();
  await open();
  return speech.utterances[0];
}

const CHANGES = [
  ['edited before the sentence', ({ editPage }) => editPage(1, 'New. Words. Three. Four.'), 'Four.'],
  ['edited in the sentence', ({ editPage }) => editPage(1, 'Three!! Forty.'), 'Forty.'],
  ['emptied', ({ editPage }) => editPage(1, ''), 'Five.'],
  ['moved', ({ services, pageIds }) => movePage(services, pageIds[1], 0), 'Four.'],
  ['deleted', ({ services, pageIds }) => deletePages(services, [pageIds[1]]), 'Five.'],
];

describe('resuming', () => {
  it('resumes at the same sentence after a kill', async () => {
    expect(await relaunch(await playToFourthSentence())).toMatchObject({ text: 'Four.' });
  });

  it('resumes with the rate and voice of the book', async () => {
    const fixture = await playToFourthSentence();
    fixture.player.setRate(1.25);
    fixture.player.setVoice('en-ravi');

    expect(await relaunch(fixture)).toMatchObject({ rate: 1.25, voice: { id: 'en-ravi' } });
  });

  it.each(CHANGES)('resumes when the page was %s', async (_, applyChange, expectedText) => {
    const fixture = await playToFourthSentence();
    fixture.player.close();

    await applyChange(fixture);

    expect(await relaunch(fixture)).toMatchObject({ text: expectedText });
  });

  it('starts a finished book from its beginning', async () => {
    const fixture = await playToFourthSentence();
    await fixture.finishUtterance(3);

    expect(await relaunch(fixture)).toMatchObject({ text: 'One.' });
  });

  it('resumes a finished book at the pages added since', async () => {
    const fixture = await playToFourthSentence();
    await fixture.finishUtterance(3);
    fixture.player.close();
    fixture.services.textRecognizer.text = 'Seven.';
    await fixture.addSpread();
    await fixture.services.pageQueue.waitUntilIdle();

    expect(await relaunch(fixture)).toMatchObject({ text: 'Seven.' });
  });

  it('skips no sentence when the last page that was heard is deleted after more pages were added', async () => {
    const fixture = await playToFourthSentence();
    await fixture.finishUtterance(3);
    fixture.player.close();
    fixture.services.textRecognizer.text = 'Seven. Eight.';
    await fixture.addSpread();
    await fixture.services.pageQueue.waitUntilIdle();

    await deletePages(fixture.services, [fixture.pageIds[2]]);

    expect(await relaunch(fixture)).toMatchObject({ text: 'Seven.' });
  });

  it('offers a book for continuing until it is finished', async () => {
    const { services, bookId, finishUtterance } = await playToFourthSentence();
    const readProgress = () => services.database.read(findLatestListeningProgress);
    expect(await readProgress()).toMatchObject({ book: { id: bookId }, pageIndex: 1 });

    await finishUtterance(3);

    expect(await readProgress()).toBeNull();
  });
});

describe('changes during playback', () => {
  it.each(CHANGES)('goes on when the page is %s', async (_, applyChange, expectedText) => {
    const fixture = await playToFourthSentence();

    await applyChange(fixture);
    await fixture.flush();

    expect(fixture.getActiveTexts()).toEqual([expectedText]);
  });

  it('speaks a correction to a later page without repeating the current sentence', async () => {
    const { speech, editPage, finishUtterance } = await playToFourthSentence();

    await editPage(2, 'Fifty.');
    await finishUtterance();

    expect(speech.utterances.slice(3).map(({ text }) => text)).toEqual(['Four.', 'Fifty.']);
  });

  it('stops when the book is deleted', async () => {
    const { services, bookId, speech, flush, getState } = await playToFourthSentence();

    await deleteBook(services, bookId);
    await flush();

    expect(getState().status).toBe('missing');
    expect(speech).toMatchObject({ session: null, activeUtterances: new Set() });
  });
});

describe('pages that are still processing', () => {
  async function waitForPendingPage(readyTexts, pendingText) {
    const fixture = await createPlayerFixture(readyTexts);
    const blocker = createDeferred();
    Object.assign(fixture.services.textRecognizer, { blocker: blocker.promise, text: pendingText });
    await fixture.addSpread({ sides: ['single'] });
    await fixture.open();
    await fixture.finishUtterance(readyTexts.length);
    expect(fixture.getState().status).toBe('waiting');
    blocker.resolve();
    await fixture.services.pageQueue.waitUntilIdle();
    await fixture.flush();
    return fixture;
  }

  it('starts once the first page is ready', async () => {
    expect((await waitForPendingPage([], 'One.')).getActiveTexts()).toEqual(['One.']);
  });

  it('goes on once the next page is ready', async () => {
    expect((await waitForPendingPage(['One.'], 'Two.')).getActiveTexts()).toEqual(['Two.']);
  });

  it('repeats a sentence that the next page completes', async () => {
    const { getActiveTexts } = await waitForPendingPage(['The tide went'], 'out again.');

    expect(getActiveTexts()).toEqual(['The tide went out again.']);
  });
});
