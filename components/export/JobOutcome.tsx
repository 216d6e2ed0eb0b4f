import { StyleSheet, View } from 'react-native';

import { IconTile, StateMessage, type IconName } from '@/components/ui';
import { SPACING, type Tone } from '@/lib/theme';

interface JobOutcomeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
}

export function JobOutcome({ icon, tone, title, message }: JobOutcomeProps) {
  return (
    <View role={tone === 'success' ? 'status' : 'alert'} aria-live="polite" style={styles.outcome}>
      <IconTile icon={icon} tone={tone} size={72} />
      <StateMessage title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.md },
});
