import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { AudioFocus } from '@/modules/audio-focus';

import { createDeviceSpeechSynthesizer } from './speech-synthesizer';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('@/modules/audio-focus', () => ({
  AudioFocus: { addListener: jest.fn(), acquire: jest.fn(async () => true), release: jest.fn() },
}));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  maxSpeechInputLength: 20,
  speak: jest.fn((_, options) => options.onDone()),
  getAvailableVoicesAsync: async () =>
    ['fr-fr-x-frb-local', 'fr-fr-x-frb-network'].map((name) => ({
      identifier: name,
      name,
      language: 'fr-FR',
    })),
}));

beforeEach(() => jest.clearAllMocks());

async function createFixture() {
  const speech = createDeviceSpeechSynthesizer();
  const voices = await speech.listVoices();
  const session = {
    labels: { title: 'Title', category: 'Listen', pause: 'Pause' },
    onInterruption: jest.fn(),
  };
  return { speech, voices, session, utterance: { text: 'Bonjour.', voice: voices[0], rate: 2 } };
}

it('lists no network voice', async () => {
  expect((await createFixture()).voices).toMatchObject([{ id: 'fr-fr-x-frb-local', name: null }]);
});

it('passes the voice, its bare language and the platform’s rate', async () => {
  const { speech, utterance } = await createFixture();

  await speech.speak(utterance);

  expect(Speech.speak.mock.calls[0][1]).toMatchObject({
    voice: 'fr-fr-x-frb-local',
    language: 'fr',
    rate: Platform.OS === 'ios' ? 1.25 : 2,
  });
});

it.each([
  ['a stale voice', { voice: { id: 'removed', language: 'fr' } }],
  ['overlong text', { text: 'x'.repeat(21) }],
])('rejects %s, for which the engine would never call back', async (_, change) => {
  const { speech, utterance } = await createFixture();

  await expect(speech.speak({ ...utterance, ...change })).rejects.toMatchObject({ code: 'speechFailed' });
});

it('plays in silent mode and in the background during a session', async () => {
  const { speech, session } = await createFixture();

  await speech.startSession(session);

  expect(setAudioModeAsync.mock.calls).toMatchObject([
    [{ playsInSilentMode: true, shouldPlayInBackground: true }],
  ]);
});

it('keeps expo-audio from taking the audio focus on Android, where the local module holds it', async () => {
  const { speech, session } = await createFixture();

  await speech.startSession(session);

  expect(setAudioModeAsync.mock.calls).toMatchObject([
    [{ interruptionMode: Platform.OS === 'android' ? 'mixWithOthers' : 'doNotMix' }],
  ]);
});

it('reports interruptions only during a session', async () => {
  const { speech, session } = await createFixture();
  const [[, emitInterruption]] = AudioFocus.addListener.mock.calls;

  await speech.startSession(session);
  emitInterruption();
  await speech.endSession();
  emitInterruption();

  expect(session.onInterruption).toHaveBeenCalledTimes(1);
});
