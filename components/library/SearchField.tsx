import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { IconButton, TextField } from '@/components/ui';
import { SPACING } from '@/lib/theme';

const MAX_QUERY_LENGTH = 200;

export function SearchField({ value, onChange }: { value: string; onChange: (value: string) => void }) {
  const { t } = useTranslation();
  const hasText = value !== '';

  // The Library is the root screen, so Android's back button would otherwise leave the app during a search.
  useFocusEffect(
    useCallback(() => {
      if (!hasText || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onChange('');
        return true;
      });
      return () => subscription.remove();
    }, [hasText, onChange]),
  );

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
          hasText && (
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
