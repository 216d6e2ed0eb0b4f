import { Mutex } from 'async-mutex';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { AppError } from '@/lib/errors';
import { getPrimarySubtag } from '@/lib/ocr/languages';
import { AudioFocus } from '@/modules/audio-focus';

import type {
  SpeechSession,
  SpeechSynthesizer,
  Utterance,
  UtteranceResult,
  Voice,
} from '../speech-synthesizer';
import { enableEffectsAudioMode, enableSpeechAudioMode } from './audio-modes';

/** Android's network voices send the text to a server. The two Apple families are novelty and legacy voices. */
const EXCLUDED_VOICE_ID = /network|^com\.apple\.(speech\.synthesis\.voice|eloquence)\./i;

/** AVSpeechUtterance's rate is not linear above the default: 1.25 times the default is about twice as fast. */
const IOS_FAST_RATE_SLOPE = 0.25;

function convertToEngineRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) * IOS_FAST_RATE_SLOPE : rate;
}

function convertVoice({ identifier, name, language, quality }: Speech.Voice): Voice {
  return {
    id: identifier,
    name: name === identifier ? null : name,
    language,
    // expo-speech reports Apple's premium voices as `Default`.
    isEnhanced: quality === Speech.VoiceQuality.Enhanced || identifier.includes('.premium.'),
  };
}

function speakUtterance({ text, voice, rate, onWord }: Utterance): Promise<UtteranceResult> {
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      voice: voice.id,
      // Android passes this to `Locale(language)`, which does not parse a region.
      language: getPrimarySubtag(voice.language),
      rate: convertToEngineRate(rate),
      onBoundary: ({ charIndex, charLength }: { charIndex: number; charLength: number }) =>
        onWord?.(charIndex, charIndex + charLength),
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: () => reject(new AppError('speechFailed', `The engine failed with voice.id=${voice.id}`)),
    });
  });
}

export function createDeviceSpeechSynthesizer(): SpeechSynthesizer {
  const sessionMutex = new Mutex();
  let activeSession: SpeechSession | null = null;
  let voices: Voice[] = [];

  AudioFocus.addListener('onInterruption', () => activeSession?.onInterruption());

  return {
    async listVoices() {
      const engineVoices = await Speech.getAvailableVoicesAsync();
      voices = engineVoices.filter(({ identifier }) => !EXCLUDED_VOICE_ID.test(identifier)).map(convertVoice);
      return voices;
    },

    async speak(utterance) {
      // expo-speech calls no callback in either of these cases.
      if (!voices.some(({ id }) => id === utterance.voice.id)) {
        throw new AppError('speechFailed', `voice.id=${utterance.voice.id} is not installed`);
      }
      if (utterance.text.length > Speech.maxSpeechInputLength) {
        throw new AppError(
          'speechFailed',
          `text.length=${utterance.text.length} exceeds maxSpeechInputLength=${Speech.maxSpeechInputLength}`,
        );
      }
      return speakUtterance(utterance);
    },

    stop: () => Speech.stop(),

    startSession: (session) =>
      sessionMutex.runExclusive(async () => {
        activeSession = session;
        await enableSpeechAudioMode();
        const { title, category, pause } = session.labels;
        return AudioFocus.acquire(title, category, pause);
      }),

    endSession: () =>
      sessionMutex.runExclusive(async () => {
        activeSession = null;
        await AudioFocus.release();
        await enableEffectsAudioMode();
      }),
  };
}
