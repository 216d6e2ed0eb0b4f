import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/context/theme';
import type { ColorName } from '@/lib/theme';

export function Spinner({
  size = 'small',
  color = 'primary',
}: {
  size?: 'small' | 'large';
  color?: ColorName;
}) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />;
}
