import { getPrimarySubtag } from '@/lib/ocr/languages';
import type { SpeechSynthesizer, Voice } from '@/lib/platform/speech-synthesizer';
import { clamp } from '@/lib/vision/geometry/statistics';

export const MIN_RATE = 0.5;
export const MAX_RATE = 2;
const RATE_STEPS_PER_UNIT = 20;

/** An engine that is still starting lists no voices. These are the delays before each further request. */
const VOICE_RETRY_DELAYS_MS = [250, 750];

/** Regions whose voices read the standard form of a language that has regional spoken languages. */
const PREFERRED_TAGS = ['zh-cn'];

export interface VoiceChoice {
  voice: Voice;
  /** No voice speaks the requested language. */
  isFallback: boolean;
}

export interface VoicePreferences {
  language: string;
  deviceLanguage: string;
  /** In order of priority. */
  voiceIds: (string | null)[];
}

/** Limits `rate` to the supported range, in steps of 0.05. */
export function clampRate(rate: number): number {
  return Math.round(clamp(rate, MIN_RATE, MAX_RATE) * RATE_STEPS_PER_UNIT) / RATE_STEPS_PER_UNIT;
}

/** Resolves to an empty list when the engine is missing or keeps failing. */
export async function loadVoices(speech: SpeechSynthesizer): Promise<Voice[]> {
  const requestVoices = () =>
    speech.listVoices().catch((error): Voice[] => {
      console.warn('listVoices failed', error);
      return [];
    });
  let voices = await requestVoices();
  for (const delayMs of VOICE_RETRY_DELAYS_MS) {
    if (voices.length > 0) break;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    voices = await requestVoices();
  }
  return voices;
}

/** Returns the voices of `language`, best first: enhanced voices, then those of the device's region. */
function listLanguageVoices(voices: Voice[], language: string, deviceLanguage: string): Voice[] {
  const primarySubtag = getPrimarySubtag(language);
  const preferredTags = [deviceLanguage.toLowerCase(), ...PREFERRED_TAGS];
  const getScore = (voice: Voice) =>
    (voice.isEnhanced ? 2 : 0) + (preferredTags.includes(voice.language.toLowerCase()) ? 1 : 0);
  return voices
    .filter((voice) => getPrimarySubtag(voice.language) === primarySubtag)
    .sort((first, second) => getScore(second) - getScore(first) || (first.id < second.id ? -1 : 1));
}

/** Returns the voices to offer for `language`: its own, else those of the device's language, else all. */
export function listSelectableVoices(voices: Voice[], language: string, deviceLanguage: string): Voice[] {
  const languageLists = [language, deviceLanguage].map((tag) =>
    listLanguageVoices(voices, tag, deviceLanguage),
  );
  return languageLists.find((list) => list.length > 0) ?? voices;
}

/** Returns null only when there are no voices. A preferred voice that is no longer installed is passed over. */
export function chooseVoice(voices: Voice[], preferences: VoicePreferences): VoiceChoice | null {
  const { language, deviceLanguage, voiceIds } = preferences;
  const selectableVoices = listSelectableVoices(voices, language, deviceLanguage);
  if (selectableVoices.length === 0) return null;
  const isFallback = getPrimarySubtag(selectableVoices[0].language) !== getPrimarySubtag(language);
  const allowedVoices = isFallback ? voices : selectableVoices;
  const preferredVoices = voiceIds.flatMap((voiceId) => allowedVoices.filter(({ id }) => id === voiceId));
  return { voice: preferredVoices.at(0) ?? selectableVoices[0], isFallback };
}
