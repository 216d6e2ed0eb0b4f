import { AppError } from '@/lib/errors';
import type {
  SpeechSession,
  SpeechSynthesizer,
  Utterance,
  UtteranceResult,
  Voice,
} from '@/lib/platform/speech-synthesizer';

export const FAKE_VOICES: Voice[] = [
  { id: 'en-alice', name: 'Alice', language: 'en-GB', isEnhanced: true },
  { id: 'en-miles', name: 'Miles', language: 'en-US', isEnhanced: true },
  { id: 'en-orla', name: 'Orla', language: 'en-IE', isEnhanced: false },
  { id: 'en-ravi', name: 'Ravi', language: 'en-IN', isEnhanced: false },
  { id: 'en-tess', name: 'Tess', language: 'en-AU', isEnhanced: false },
  { id: 'de-jonas', name: 'Jonas', language: 'de-DE', isEnhanced: false },
  { id: 'fr-elise', name: 'Élise', language: 'fr-FR', isEnhanced: false },
];

export interface FakeUtterance extends Utterance {
  /** Settles the promise that `speak` returned, also after `stop`, as a late engine callback does. */
  finish(result?: UtteranceResult): void;
  fail(): void;
}

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  voices: Voice[];
  grantsFocus: boolean;
  session: SpeechSession | null;
  /** Every utterance so far. */
  utterances: FakeUtterance[];
  /** The utterances that are neither settled nor stopped. More than one means overlapping speech. */
  activeUtterances: Set<FakeUtterance>;
}

/** Returns a silent engine whose utterances end only when the caller finishes them. */
export function createFakeSpeechSynthesizer(voices: Voice[] = FAKE_VOICES): FakeSpeechSynthesizer {
  const synthesizer: FakeSpeechSynthesizer = {
    voices,
    grantsFocus: true,
    session: null,
    utterances: [],
    activeUtterances: new Set(),

    listVoices: async () => synthesizer.voices,

    speak: (utterance) =>
      new Promise((resolve, reject) => {
        const fakeUtterance: FakeUtterance = {
          ...utterance,
          finish(result = 'done') {
            synthesizer.activeUtterances.delete(fakeUtterance);
            resolve(result);
          },
          fail() {
            synthesizer.activeUtterances.delete(fakeUtterance);
            reject(new AppError('speechFailed', 'The fake engine failed'));
          },
        };
        synthesizer.utterances.push(fakeUtterance);
        synthesizer.activeUtterances.add(fakeUtterance);
      }),

    stop: async () => synthesizer.activeUtterances.clear(),

    async startSession(session) {
      synthesizer.session = synthesizer.grantsFocus ? session : null;
      return synthesizer.grantsFocus;
    },

    async endSession() {
      synthesizer.session = null;
    },
  };
  return synthesizer;
}

const WORD_DURATION_MS = 320;

/** Returns a silent engine that reports each word and finishes each utterance at a reading pace. */
export function createTimedSpeechSynthesizer(): FakeSpeechSynthesizer {
  const synthesizer = createFakeSpeechSynthesizer();
  const queueUtterance = synthesizer.speak;

  async function reportWords(utterance: FakeUtterance) {
    for (const word of utterance.text.matchAll(/\S+/g)) {
      utterance.onWord?.(word.index, word.index + word[0].length);
      await new Promise((resolve) => setTimeout(resolve, WORD_DURATION_MS / utterance.rate));
      if (!synthesizer.activeUtterances.has(utterance)) return utterance.finish('stopped');
    }
    utterance.finish();
  }

  synthesizer.speak = (utterance) => {
    const result = queueUtterance(utterance);
    void reportWords(synthesizer.utterances[synthesizer.utterances.length - 1]);
    return result;
  };
  return synthesizer;
}
