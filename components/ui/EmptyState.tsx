import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/lib/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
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
      <IconTile icon={icon} tone={tone} size={88} />
      <View style={styles.texts}>
        <Text role="heading" preset="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: SPACING.xl },
  texts: { width: '100%', maxWidth: 310, gap: SPACING.sm },
  buttons: { width: '100%', maxWidth: 280, gap: SPACING.md, marginTop: SPACING.xs },
});
