import type { Voice } from '@/lib/platform/speech-synthesizer';
import type { Sentence } from '@/lib/text/book-sentences';
import type { TextRange } from '@/lib/text/sentences';

import type { ReadableBook } from './readable-book';
import type { SpeechOutcome } from './speech-channel';
import type { VoiceChoice } from './voices';

/**
 * `waiting`: playback goes on by itself once a pending page has text.
 * `missing`: the book does not exist. `loadFailed`: see `loadError`.
 */
export type PlayerStatus =
  'closed' | 'loading' | 'loadFailed' | 'missing' | 'noText' | 'waiting' | 'playing' | 'paused' | 'finished';

export type SpeechProblem = Exclude<SpeechOutcome, 'done' | 'stopped'>;

export interface PlayerState {
  status: PlayerStatus;
  bookId: string | null;
  book: ReadableBook | null;
  loadError: unknown;
  /** A sentence of `book`. Null until playback has reached one. */
  sentence: Sentence | null;
  /** The word being spoken, as a range of `sentence.text`. */
  word: TextRange | null;
  /** The pages without text that playback passed to reach the current page. */
  skippedPageIndexes: number[];
  rate: number;
  /** The voice chosen for this book, if any. */
  bookVoiceId: string | null;
  voiceChoice: VoiceChoice | null;
  /** The voice whose sample is playing. */
  sampleVoice: Voice | null;
  /** Why playback or a sample stopped. */
  problem: SpeechProblem | null;
  hasSaveFailed: boolean;
}

export const CLOSED_STATE: PlayerState = {
  status: 'closed',
  bookId: null,
  book: null,
  loadError: null,
  sentence: null,
  word: null,
  skippedPageIndexes: [],
  rate: 1,
  bookVoiceId: null,
  voiceChoice: null,
  sampleVoice: null,
  problem: null,
  hasSaveFailed: false,
};

/** Returns whether the book is being read, or is going to be without further input. */
export function isActive(status: PlayerStatus): boolean {
  return status === 'playing' || status === 'waiting';
}
