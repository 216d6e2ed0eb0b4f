import type { StoreApi } from 'zustand/vanilla';

import type { Voice } from '@/lib/platform/speech-synthesizer';
import type { Sentence } from '@/lib/text/book-sentences';

import type { CoreServices } from '../core-services';
import { readSettings } from '../settings/settings';
import { saveListenPosition } from './listen-positions';
import { getBookPosition, getDestinationAfter, type Destination } from './navigation';
import { isActive, type PlayerState } from './player-state';
import { createSpeechChannel, type SpeechOutcome } from './speech-channel';
import { getSampleText } from './voice-samples';
import { chooseVoice, loadVoices } from './voices';

export type PlayerServices = Pick<CoreServices, 'database' | 'speech' | 'deviceLanguage'>;

/** The transitions between `playing`, `waiting`, `paused` and `finished`, and their effects. */
export function createPlayback(
  { database, speech, deviceLanguage }: PlayerServices,
  store: StoreApi<PlayerState>,
) {
  const { getState, setState } = store;
  const channel = createSpeechChannel(speech, pause);
  let voiceSources: Promise<[Voice[], { ttsVoiceId: string | null }]> | null = null;

  async function resolveVoice({ book, bookVoiceId }: PlayerState) {
    voiceSources ??= Promise.all([loadVoices(speech), database.read(readSettings)]);
    const [voices, { ttsVoiceId }] = await voiceSources;
    const language = book?.language ?? deviceLanguage;
    const voiceChoice = chooseVoice(voices, {
      language,
      deviceLanguage,
      voiceIds: [bookVoiceId, ttsVoiceId],
    });
    if (getState().book === book) setState({ voiceChoice });
    return voiceChoice?.voice;
  }

  function savePosition() {
    const { book, sentence, rate, bookVoiceId, status } = getState();
    if (!book || !sentence) return;
    const position = {
      ...getBookPosition(book, sentence),
      bookId: book.id,
      sentenceText: sentence.text,
      isFinished: status === 'finished',
      rate,
      voiceId: bookVoiceId,
      updatedAt: new Date(),
    };
    database
      .write((queries) => saveListenPosition(queries, position))
      .then(
        () => setState({ hasSaveFailed: false }),
        (error) => {
          console.warn('The listening position was not saved', error);
          setState({ hasSaveFailed: true });
        },
      );
  }

  /** Stops all speech and applies `change`. Voices can be installed or removed before the next start. */
  function stop(change: Partial<PlayerState>) {
    channel.release();
    voiceSources = null;
    setState({ word: null, sampleVoice: null, ...change });
  }

  function pause() {
    const { status, sentence } = getState();
    if (!isActive(status) || !sentence) return stop({});
    stop({ status: 'paused' });
    savePosition();
  }

  function pauseAfter(outcome: SpeechOutcome) {
    pause();
    if (outcome !== 'done' && outcome !== 'stopped') setState({ problem: outcome });
  }

  /** Speaks the current sentence from its start. No timer is involved: timers stop in Android's background. */
  function speakSentence() {
    const state = getState();
    const { book, sentence, rate } = state;
    if (!book || !sentence) return;
    const onWord = (start: number, end: number) => setState({ word: { start, end } });
    setState({ status: 'playing', word: null, sampleVoice: null, problem: null });
    channel.speak({
      title: book.title,
      async getUtterance() {
        const voice = await resolveVoice(state);
        return voice ? { text: sentence.text, voice, rate, onWord } : null;
      },
      onEnd: (outcome) => (outcome === 'done' ? advance() : pauseAfter(outcome)),
    });
  }

  /** Makes `sentence` current. A note about skipped pages stays until the next page change. */
  function selectSentence(sentence: Sentence, skippedPageIndexes: number[], shouldSpeak: boolean) {
    const isSamePage = getState().sentence?.pageIndex === sentence.pageIndex;
    setState({ sentence, ...(!isSamePage && { skippedPageIndexes }) });
    if (shouldSpeak) speakSentence();
    else stop({ status: 'paused' });
    savePosition();
  }

  function playFrom(destination: Destination) {
    if (destination.kind === 'sentence') {
      selectSentence(destination.sentence, destination.skippedPageIndexes, true);
    } else if (destination.kind === 'pendingPage') {
      channel.cancel();
      setState({ status: 'waiting', word: null, sampleVoice: null });
    } else {
      stop({ status: getState().sentence ? 'finished' : 'noText', skippedPageIndexes: [] });
      savePosition();
    }
  }

  function advance() {
    const { book, sentence } = getState();
    if (book && sentence) playFrom(getDestinationAfter(book, sentence));
  }

  /** Applies a change of rate or voice: to the sentence being spoken, and to the saved position. */
  function changeSpeech(change: Partial<Pick<PlayerState, 'rate' | 'bookVoiceId'>>) {
    setState(change);
    if (getState().status === 'playing') speakSentence();
    else resolveVoice(getState()).catch((error) => console.warn('The voice was not resolved', error));
    savePosition();
  }

  /** Ends a sample. A book that was playing goes on with its sentence. */
  function stopSample() {
    const { sampleVoice, status } = getState();
    if (!sampleVoice) return;
    if (status === 'playing') speakSentence();
    else if (status === 'waiting') playFrom({ kind: 'pendingPage' });
    else stop({});
  }

  function playSample(voice: Voice, rate: number) {
    const text = getSampleText(voice.language);
    setState({ sampleVoice: voice, word: null, problem: null });
    channel.speak({
      title: getState().book?.title ?? text,
      getUtterance: async () => ({ text, voice, rate }),
      onEnd: (outcome) => (outcome === 'done' ? stopSample() : pauseAfter(outcome)),
    });
  }

  return {
    advance,
    changeSpeech,
    pause,
    playFrom,
    playSample,
    selectSentence,
    speakSentence,
    stop,
    stopSample,
  };
}

export type Playback = ReturnType<typeof createPlayback>;
