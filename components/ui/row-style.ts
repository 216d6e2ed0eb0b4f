import type { ViewStyle } from 'react-native';

import { SPACING } from '@/lib/theme';

/** The layout of a row in a `SettingsGroup`. Each kind of row adds its own height. */
export const GROUP_ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingHorizontal: 14,
  paddingVertical: 10,
};
