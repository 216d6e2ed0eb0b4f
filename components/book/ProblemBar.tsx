import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar, Button, Icon, Text } from '@/components/ui';
import { SPACING } from '@/lib/theme';

export function ProblemBar({ problemCount, onNext }: { problemCount: number; onNext: () => void }) {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <View style={styles.summary}>
        <Icon name="alert-outline" size={18} color="warning" />
        <Text preset="smallStrong" style={styles.text}>
          {t('book.problemPages', { count: problemCount })}
        </Text>
      </View>
      <Button isCompact variant="soft" icon="arrow-down" label={t('book.nextProblem')} onPress={onNext} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
