import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import { useVoices } from '@/hooks/use-listening';
import { listSelectableVoices } from '@/lib/features/listening/voices';
import type { Voice } from '@/lib/platform/speech-synthesizer';

export interface VoiceOption {
  voice: Voice;
  name: string;
  description: string;
}

/** Returns the voices to offer for `language`, which include the one in use. Undefined while they load. */
export function useVoiceOptions(
  language: string,
  currentVoiceId: string | undefined,
): VoiceOption[] | undefined {
  const { t } = useTranslation();
  const { deviceLanguage } = useServices();
  const { data: voices } = useVoices();
  if (!voices) return undefined;

  const offeredVoices = new Set([
    ...listSelectableVoices(voices, language, deviceLanguage),
    ...voices.filter(({ id }) => id === currentVoiceId),
  ]);
  return [...offeredVoices].map((voice, index) => {
    const region = voice.language.split(/[-_]/).at(-1);
    const regionName = t(`listen.regions.${region}`, { defaultValue: voice.language });
    return {
      voice,
      name: voice.name ?? t('listen.numberedVoice', { number: index + 1 }),
      description: voice.isEnhanced ? `${regionName} · ${t('listen.enhancedVoice')}` : regionName,
    };
  });
}
