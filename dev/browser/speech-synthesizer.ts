import { AppError } from '@/lib/errors';
import type { SpeechSynthesizer, Utterance, UtteranceResult } from '@/lib/platform/speech-synthesizer';

import { createTimedSpeechSynthesizer } from '../fakes/speech-synthesizer';

const listLocalVoices = () => speechSynthesis.getVoices().filter((voice) => voice.localService);

function speakInBrowser(
  { text, rate, onWord }: Utterance,
  voice: SpeechSynthesisVoice,
): Promise<UtteranceResult> {
  return new Promise((resolve, reject) => {
    const utterance = Object.assign(new SpeechSynthesisUtterance(text), { voice, lang: voice.lang, rate });
    utterance.onboundary = ({ charIndex, charLength }) => onWord?.(charIndex, charIndex + charLength);
    utterance.onend = () => resolve('done');
    utterance.onerror = ({ error }) => {
      // `not-allowed` is the autoplay policy: the player pauses until the user presses Play.
      if (['interrupted', 'canceled', 'not-allowed'].includes(error)) resolve('stopped');
      else reject(new AppError('speechFailed', `speechSynthesis failed with error=${error}`));
    };
    speechSynthesis.speak(utterance);
  });
}

/** Speaks with the browser's on-device voices. Without any, as in headless Chromium, it is silent and timed. */
export function createBrowserSpeechSynthesizer(): SpeechSynthesizer {
  const timedSynthesizer = createTimedSpeechSynthesizer();
  // Chromium loads its voices asynchronously after the first request.
  listLocalVoices();

  return {
    ...timedSynthesizer,

    async listVoices() {
      const voices = listLocalVoices();
      if (voices.length === 0) return timedSynthesizer.listVoices();
      return voices.map(({ voiceURI, name, lang }) => ({
        id: voiceURI,
        name,
        language: lang,
        isEnhanced: false,
      }));
    },

    speak(utterance) {
      const voice = listLocalVoices().find(({ voiceURI }) => voiceURI === utterance.voice.id);
      return voice ? speakInBrowser(utterance, voice) : timedSynthesizer.speak(utterance);
    },

    async stop() {
      speechSynthesis.cancel();
      await timedSynthesizer.stop();
    },
  };
}
