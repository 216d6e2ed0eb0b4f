import type { StoreApi } from 'zustand/vanilla';

import type { Database, Queries } from '@/lib/database/database';

import { readSettings } from '../settings/settings';
import { findListenPosition } from './listen-positions';
import { findSentence, getBookPosition, getStartDestination, type BookPosition } from './navigation';
import type { Playback } from './playback';
import { CLOSED_STATE, type PlayerState } from './player-state';
import { findReadableBook, isSameSnapshot, type ReadableBook } from './readable-book';

async function readListeningData(queries: Queries, bookId: string) {
  return {
    book: await findReadableBook(queries, bookId),
    savedPosition: await findListenPosition(queries, bookId),
    settings: await readSettings(queries),
  };
}

/** Loads the player's book, and keeps it and the current sentence in step with the database. */
export function createBookLoader(database: Database, store: StoreApi<PlayerState>, playback: Playback) {
  const { getState, setState } = store;
  /** Identifies the latest `open`, so that the result of an earlier one is dropped. */
  let request: { bookId: string; startPosition?: BookPosition } | null = null;
  let isReloadQueued = false;

  /** Moves the current sentence into `book`. Deleting a page has already moved `savedPosition` off it. */
  function replaceBook(book: ReadableBook, savedPosition: BookPosition | null) {
    const { book: oldBook, sentence: oldSentence, status } = getState();
    if (!oldBook || !oldSentence) {
      setState({ book });
      return playback.playFrom(getStartDestination(book, request?.startPosition ?? savedPosition));
    }
    const sentence =
      findSentence(book, getBookPosition(oldBook, oldSentence)) ??
      findSentence(book, savedPosition) ??
      book.sentences.findFirstFrom(0);
    const hasSentenceChanged = sentence?.text !== oldSentence.text;
    setState({ book, sentence, word: null, skippedPageIndexes: [] });

    if (!sentence) playback.stop({ status: 'noText' });
    else if (status === 'waiting' && !hasSentenceChanged) playback.advance();
    else if (status === 'waiting' || (status === 'playing' && hasSentenceChanged)) playback.speakSentence();
    else if (status === 'finished' && book.sentences.findAdjacent(sentence, 1))
      setState({ status: 'paused' });
  }

  async function load() {
    const ownRequest = request;
    if (!ownRequest) return;
    try {
      const { book, savedPosition, settings } = await database.read((queries) => {
        isReloadQueued = false;
        return readListeningData(queries, ownRequest.bookId);
      });
      if (request !== ownRequest) return;
      if (!book) return close({ status: 'missing', bookId: ownRequest.bookId });
      const oldBook = getState().book;
      if (!oldBook) {
        setState({
          rate: savedPosition?.rate ?? settings.ttsRate,
          bookVoiceId: savedPosition?.voiceId ?? null,
        });
      }
      if (!oldBook || !isSameSnapshot(oldBook, book)) replaceBook(book, savedPosition);
    } catch (loadError) {
      if (request === ownRequest) close({ status: 'loadFailed', bookId: ownRequest.bookId, loadError });
    }
  }

  function close(state: Partial<PlayerState> = {}) {
    request = null;
    playback.stop({ ...CLOSED_STATE, ...state });
  }

  database.subscribe((changedTables) => {
    if (!request || isReloadQueued || !(changedTables.has('pages') || changedTables.has('books'))) return;
    isReloadQueued = true;
    void load();
  });

  return {
    close,
    open(bookId: string, startPosition?: BookPosition): Promise<void> {
      close({ status: 'loading', bookId });
      request = { bookId, startPosition };
      return load();
    },
  };
}
