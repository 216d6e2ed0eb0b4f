import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/lib/theme';

import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardRowProps {
  title: string;
  subtitle?: string;
  /** An icon tile or a cover. */
  leading?: ReactNode;
  /** Lies outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function CardRow({
  title,
  subtitle,
  leading,
  trailing,
  tone,
  onPress,
  onLongPress,
  children,
}: CardRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text preset="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text preset="small" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
  return (
    <Card tone={tone} style={styles.card}>
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.sm, marginRight: SPACING.xs },
});
