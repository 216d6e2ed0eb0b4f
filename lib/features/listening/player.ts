import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Voice } from '@/lib/platform/speech-synthesizer';
import type { Sentence } from '@/lib/text/book-sentences';

import { createBookLoader } from './book-loader';
import {
  findAdjacentPageStart,
  getPositionAtProgress,
  getStartDestination,
  listSkippedPages,
  type BookPosition,
} from './navigation';
import { createPlayback, type PlayerServices } from './playback';
import { CLOSED_STATE, isActive, type PlayerState } from './player-state';
import { clampRate } from './voices';

/** Reads one book aloud. It follows changes to that book's pages, and stops when the book is deleted. */
export interface Player {
  store: StoreApi<PlayerState>;
  /** Plays the book from `position`, else from its saved position. A book that is already playing just goes on. */
  open(bookId: string, position?: BookPosition): Promise<void>;
  close(): void;
  /** Plays the current sentence, or a finished book from its start. */
  play(): void;
  pause(): void;
  /** Plays from `sentence`, which must be of the current snapshot. */
  playSentence(sentence: Sentence): void;
  /** This, `skipPage` and `seekToProgress` leave a paused player paused. */
  skipSentence(step: 1 | -1): void;
  /** Goes to the first sentence of the nearest page on which one starts. */
  skipPage(step: 1 | -1): void;
  /** `progress` is from 0 to 1. */
  seekToProgress(progress: number): void;
  setRate(rate: number): void;
  setVoice(voiceId: string): void;
  playSample(voice: Voice, rate: number): void;
  stopSample(): void;
}

export function createPlayer(services: PlayerServices): Player {
  const store = createStore<PlayerState>(() => CLOSED_STATE);
  const playback = createPlayback(services, store);
  const bookLoader = createBookLoader(services.database, store, playback);

  function seek(sentence: Sentence | null, firstPassedPageIndex: number) {
    const { book, status } = store.getState();
    if (!book || !sentence) return;
    playback.selectSentence(
      sentence,
      listSkippedPages(book, firstPassedPageIndex, sentence),
      isActive(status),
    );
  }

  return {
    store,

    async open(bookId, position) {
      const state = store.getState();
      if (position || state.bookId !== bookId || !isActive(state.status))
        await bookLoader.open(bookId, position);
    },

    close: () => bookLoader.close(),

    play() {
      const { book, status } = store.getState();
      if (status === 'paused') playback.speakSentence();
      else if (status === 'finished' && book) playback.playFrom(getStartDestination(book, null));
    },

    pause: playback.pause,

    playSentence: (sentence) => playback.selectSentence(sentence, [], true),

    skipSentence(step) {
      const { book, sentence } = store.getState();
      if (!book || !sentence) return;
      const adjacentSentence = book.sentences.findAdjacent(sentence, step);
      if (!adjacentSentence && step === 1) playback.advance();
      else seek(adjacentSentence ?? sentence, sentence.pageIndex + 1);
    },

    skipPage(step) {
      const { book, sentence } = store.getState();
      if (book && sentence) seek(findAdjacentPageStart(book, sentence, step), sentence.pageIndex + 1);
    },

    seekToProgress(progress) {
      const { book } = store.getState();
      if (!book || book.pages.length === 0) return;
      const position = getPositionAtProgress(book, progress);
      seek(book.sentences.findAt(position) ?? book.sentences.findLast(), position.pageIndex);
    },

    setRate: (rate) => playback.changeSpeech({ rate: clampRate(rate) }),
    setVoice: (bookVoiceId) => playback.changeSpeech({ bookVoiceId }),
    playSample: playback.playSample,
    stopSample: playback.stopSample,
  };
}
