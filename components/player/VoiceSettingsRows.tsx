import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow, showErrorToast } from '@/components/ui';
import { useServices } from '@/context/services';
import { useSettings } from '@/hooks/use-library-data';
import { useVoices } from '@/hooks/use-listening';
import { chooseVoice } from '@/lib/features/listening/voices';
import { updateSettings, type SettingsChange } from '@/lib/features/settings/settings';

import { SpeedSheet } from './SpeedSheet';
import { useVoiceOptions } from './use-voice-options';
import { VoiceSheet } from './VoiceSheet';

/** The default voice and speed, as two rows for a `SettingsGroup`. Voices are those of the default language. */
export function VoiceSettingsRows() {
  const { t } = useTranslation();
  const services = useServices();
  const { deviceLanguage } = services;
  const { data: settings } = useSettings();
  const { data: voices } = useVoices();
  const language = settings?.ocrLanguage ?? deviceLanguage;
  const voiceIds = [settings?.ttsVoiceId ?? null];
  const voiceId = chooseVoice(voices ?? [], { language, deviceLanguage, voiceIds })?.voice.id;
  const options = useVoiceOptions(language, voiceId);
  const [openSheet, setOpenSheet] = useState<'voice' | 'speed' | null>(null);
  if (!settings) return null;

  const rate = settings.ttsRate;
  const closeSheet = () => setOpenSheet(null);
  const saveChange = (change: SettingsChange) => updateSettings(services, change).catch(showErrorToast);
  return (
    <>
      <SettingsRow
        icon="account-voice"
        tone="listening"
        label={t('listen.voice')}
        value={options && (options.find(({ voice }) => voice.id === voiceId)?.name ?? t('listen.noVoice'))}
        onPress={() => setOpenSheet('voice')}
      />
      <SettingsRow
        icon="speedometer"
        tone="listening"
        label={t('listen.speed')}
        value={t('listen.speedValue', { rate })}
        onPress={() => setOpenSheet('speed')}
      />
      <VoiceSheet
        isOpen={openSheet === 'voice'}
        onClose={closeSheet}
        language={language}
        rate={rate}
        voiceId={voiceId}
        onChange={(ttsVoiceId) => saveChange({ ttsVoiceId })}
      />
      <SpeedSheet
        isOpen={openSheet === 'speed'}
        onClose={closeSheet}
        subtitle={t('listen.speedForNewBooks')}
        rate={rate}
        onChange={(ttsRate) => saveChange({ ttsRate })}
      />
    </>
  );
}
