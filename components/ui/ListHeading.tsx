import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/lib/theme';

import { Text } from './Text';

/** The line above a list. `children` are compact plain buttons. */
export function ListHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text role="heading" preset="overline" color="textSecondary" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET, marginRight: -SPACING.sm },
  title: { flex: 1, marginLeft: SPACING.xs },
});
