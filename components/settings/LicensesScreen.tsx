import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import licenses from '@/assets/licenses.json';
import { Header, Screen, SettingsRow, Sheet, Text, useOverlay } from '@/components/ui';

export function LicensesScreen() {
  const { t } = useTranslation();
  const { subject, open, getProps } = useOverlay<'license', (typeof licenses.components)[number]>();
  return (
    <Screen
      header={
        <Header
          title={t('settings.licenses')}
          subtitle={t('settings.licensesSubtitle')}
          icon="scale-balance"
        />
      }
    >
      <FlashList
        data={licenses.components}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <SettingsRow label={item.name} description={item.license} onPress={() => open('license', item)} />
        )}
        style={styles.list}
      />
      {subject && (
        <Sheet {...getProps('license')} title={subject.name} subtitle={subject.license}>
          <Text selectable preset="small">
            {licenses.texts[subject.textIndex]}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

// The first row's rule lies on the header's rule.
const styles = StyleSheet.create({ list: { marginTop: -1 } });
