import { i18n } from '@/lib/i18n';
import type { SpeechSynthesizer, Utterance, UtteranceResult } from '@/lib/platform/speech-synthesizer';

export type SpeechOutcome = UtteranceResult | 'noVoices' | 'audioBusy' | 'engineFailed';

export interface SpeechRequest {
  /** Shown in the system's playback notification. */
  title: string;
  /** Resolves to null when there is no voice. */
  getUtterance(): Promise<Utterance | null>;
  onEnd(outcome: SpeechOutcome): void;
}

/** Speaks one request at a time. A request that is replaced or released never calls back again. */
export interface SpeechChannel {
  /** Replaces the current request. The audio session stays open after it ends. */
  speak(request: SpeechRequest): void;
  /** Stops speaking and keeps the audio session. */
  cancel(): void;
  /** Stops speaking and ends the audio session. */
  release(): void;
}

const warnOnRejection = (promise: Promise<void>) =>
  promise.catch((error) => console.warn('The speech engine rejected a stop request', error));

export function createSpeechChannel(speech: SpeechSynthesizer, onInterruption: () => void): SpeechChannel {
  let currentRequest: SpeechRequest | null = null;
  let isEngineSpeaking = false;
  let engineStopped = Promise.resolve();
  let sessionGranted: Promise<boolean> | null = null;

  function startSession(title: string): Promise<boolean> {
    const labels = { title, category: i18n.t('listen.title'), pause: i18n.t('listen.pause') };
    return speech.startSession({ labels, onInterruption });
  }

  /** Returns null when `request` was replaced before it reached the engine. */
  async function runRequest(request: SpeechRequest): Promise<SpeechOutcome | null> {
    const isCurrent = () => currentRequest === request;
    const utterance = await request.getUtterance();
    if (!isCurrent()) return null;
    if (!utterance) return 'noVoices';
    sessionGranted ??= startSession(request.title);
    if (!(await sessionGranted)) return 'audioBusy';
    await engineStopped;
    if (!isCurrent()) return null;
    isEngineSpeaking = true;
    return speech.speak({
      ...utterance,
      onWord: (start, end) => isCurrent() && utterance.onWord?.(start, end),
    });
  }

  function cancel() {
    currentRequest = null;
    if (isEngineSpeaking) engineStopped = warnOnRejection(speech.stop());
    isEngineSpeaking = false;
  }

  return {
    cancel,

    speak(request) {
      cancel();
      currentRequest = request;
      const endRequest = (outcome: SpeechOutcome | null) => {
        if (outcome === null || currentRequest !== request) return;
        currentRequest = null;
        isEngineSpeaking = false;
        request.onEnd(outcome);
      };
      runRequest(request).then(endRequest, (error) => {
        console.warn('Speech failed', error);
        endRequest('engineFailed');
      });
    },

    release() {
      cancel();
      if (sessionGranted) void warnOnRejection(speech.endSession());
      sessionGranted = null;
    },
  };
}
