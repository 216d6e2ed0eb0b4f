export interface Voice {
  id: string;
  /** Null when the engine has only a technical identifier for the voice. */
  name: string | null;
  /** A BCP-47 tag. */
  language: string;
  isEnhanced: boolean;
}

export interface Utterance {
  text: string;
  /** An entry of the latest `listVoices` result. */
  voice: Voice;
  /** From 0.5 to 2; 1 is the voice's normal speed. */
  rate: number;
  /** Called, if the engine reports words, with the range of `text` that it is about to speak. */
  onWord?(start: number, end: number): void;
}

export type UtteranceResult = 'done' | 'stopped';

export interface SpeechSession {
  /** The texts of the system's playback notification. */
  labels: { title: string; category: string; pause: string };
  /** Called on a phone call, another app's audio, disconnected headphones or the system's Pause button. */
  onInterruption(): void;
}

/** The phone's text-to-speech engine. */
export interface SpeechSynthesizer {
  /** Returns the on-device voices. The list is empty without an engine, and can be while the engine starts. */
  listVoices(): Promise<Voice[]>;
  /** Queues `utterance`. Rejects with `speechFailed` if the engine cannot speak it. */
  speak(utterance: Utterance): Promise<UtteranceResult>;
  /** Stops all utterances. Their promises can settle later, with either result. */
  stop(): Promise<void>;
  /** Acquires audio focus and enables background playback. Returns false if focus is denied, as during a call. */
  startSession(session: SpeechSession): Promise<boolean>;
  endSession(): Promise<void>;
}
