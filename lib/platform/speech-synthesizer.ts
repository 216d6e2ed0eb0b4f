/** The phone's text-to-speech engine. */
export interface SpeechSynthesizer {
  stop(): Promise<void>;
}
