import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getLanguageName,
  LanguagePicker,
  reportOutcome,
  SettingsGroup,
  SettingsRow,
  SwitchRow,
} from '@/components/ui';
import { useServices } from '@/context/services';
import type { Settings } from '@/lib/database/schema';
import { updateSettings, type SettingsChange } from '@/lib/features/settings/settings';

export function ScanningSettings({ settings }: { settings: Settings }) {
  const { t } = useTranslation();
  const services = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveChange = (change: SettingsChange) => reportOutcome(updateSettings(services, change));

  return (
    <SettingsGroup title={t('settings.scanning')}>
      <SettingsRow
        icon="translate"
        label={t('settings.ocrLanguage')}
        value={getLanguageName(settings.ocrLanguage)}
        onPress={() => setIsPickerOpen(true)}
      />
      <SwitchRow
        icon="auto-fix"
        label={t('settings.enhance')}
        description={t('settings.enhanceHint')}
        value={settings.enhance}
        onValueChange={(enhance) => saveChange({ enhance })}
      />
      <SwitchRow
        icon="camera-outline"
        label={t('settings.autoCapture')}
        description={t('settings.autoCaptureHint')}
        value={settings.autoCapture}
        onValueChange={(autoCapture) => saveChange({ autoCapture })}
      />
      <LanguagePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        subtitle={t('settings.ocrLanguageHint')}
        value={settings.ocrLanguage}
        onChange={(ocrLanguage) => saveChange({ ocrLanguage })}
      />
    </SettingsGroup>
  );
}
