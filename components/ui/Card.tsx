import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/context/theme';
import { getTint, RADII, SPACING, type Tone } from '@/lib/theme';

const TINT_FILL_OPACITY = 0.07;
const TINT_BORDER_OPACITY = 0.22;

interface CardProps extends ViewProps {
  /** Makes it a tinted hero card. */
  tone?: Tone;
}

export function Card({ tone, style, ...props }: CardProps) {
  const { colors } = useTheme();
  const colorStyle = tone
    ? {
        backgroundColor: getTint(tone, TINT_FILL_OPACITY),
        borderColor: getTint(tone, TINT_BORDER_OPACITY),
      }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return <View {...props} style={[styles.card, colorStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADII.card, borderWidth: 1 },
});
