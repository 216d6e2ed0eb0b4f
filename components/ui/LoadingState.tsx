import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme';

import { Spinner } from './Spinner';
import { Text } from './Text';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={message ?? t('common.loading')} style={styles.container}>
      <Spinner size="large" />
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
