import { chooseVoice } from './voices';

const createVoice = (language, isEnhanced = false) => ({ id: language, name: null, language, isEnhanced });
const VOICES = ['de-DE', 'en-GB', 'en-US', 'pt_BR', 'zh-HK', 'zh-CN'].map((language) =>
  createVoice(language),
);

it.each([
  ['the region of the device', 'en', [], 'en-US', false],
  ['a regional voice for a bare tag', 'pt', [], 'pt_BR', false],
  ['Mandarin for simplified Chinese', 'zh-Hans', [], 'zh-CN', false],
  ['the first preference that is installed', 'en', ['removed', 'en-GB'], 'en-GB', false],
  ['the language over a preference in another', 'de', ['en-GB'], 'de-DE', false],
  ['the default voice for a language without one', 'uk', ['de-DE'], 'de-DE', true],
  ['the language of the device without a default', 'uk', [], 'en-US', true],
])('chooses %s', (_, language, voiceIds, id, isFallback) => {
  expect(chooseVoice(VOICES, { language, deviceLanguage: 'en-US', voiceIds })).toMatchObject({
    voice: { id },
    isFallback,
  });
});

it('prefers an enhanced voice', () => {
  const voices = [...VOICES, createVoice('en-IE', true)];

  expect(chooseVoice(voices, { language: 'en', deviceLanguage: 'en-US', voiceIds: [] }).voice.id).toBe(
    'en-IE',
  );
});
