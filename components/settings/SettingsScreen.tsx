import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { VoiceSettingsRows } from '@/components/player/VoiceSettingsRows';
import { Header, QueryFallback, Screen, SettingsGroup, SettingsRow } from '@/components/ui';
import { useSettings } from '@/hooks/use-library-data';

import { AppCard } from './AppCard';
import { ScanningSettings } from './ScanningSettings';
import { StorageRow } from './StorageRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const settingsQuery = useSettings();
  const { data: settings } = settingsQuery;
  const header = <Header title={t('settings.title')} icon="cog-outline" />;

  if (!settings) {
    return (
      <Screen header={header}>
        <QueryFallback queries={[settingsQuery]} />
      </Screen>
    );
  }
  return (
    <Screen isScrollable header={header}>
      <AppCard />
      <ScanningSettings settings={settings} />
      <SettingsGroup title={t('settings.listening')}>
        <VoiceSettingsRows />
      </SettingsGroup>
      <SettingsGroup title={t('settings.about')}>
        <StorageRow />
        <SettingsRow
          icon="scale-balance"
          tone="textSecondary"
          label={t('settings.licenses')}
          onPress={() => router.push('/licenses')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.tools')}>
        <SettingsRow
          icon="book-arrow-right-outline"
          tone="success"
          label={t('settings.convertToEpub')}
          description={t('settings.convertToEpubHint')}
          onPress={() => router.push('/convert-epub')}
        />
      </SettingsGroup>
    </Screen>
  );
}
