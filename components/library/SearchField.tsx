import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, TextField } from '@/components/ui';
import { SPACING } from '@/lib/theme';

const MAX_QUERY_LENGTH = 200;

export function SearchField({ value, onChange }: { value: string; onChange: (value: string) => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TextField
        isLabelHidden
        role="searchbox"
        icon="magnify"
        label={t('library.search')}
        placeholder={t('library.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChange}
        trailing={
          value !== '' && (
            <IconButton
              icon="close-circle"
              iconSize={18}
              color="textSecondary"
              label={t('library.clearSearch')}
              onPress={() => onChange('')}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
