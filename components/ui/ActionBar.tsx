import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { SPACING } from '@/lib/theme';

/** A row of stretched buttons, for a screen's `footer`. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.screen,
  },
}));
