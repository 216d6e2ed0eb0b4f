import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/lib/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { StateMessage } from './StateMessage';

interface EmptyStateProps {
  /** An icon to show on a tile, or an illustration. */
  icon: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons, stacked below the message. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when large text does not fit. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      {typeof icon === 'string' ? <IconTile icon={icon} tone={tone} size={88} /> : icon}
      <StateMessage title={title} message={message} />
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: SPACING.xl },
  buttons: { width: '100%', maxWidth: 280, gap: SPACING.md, marginTop: SPACING.xs },
});
