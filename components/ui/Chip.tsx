import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';
import { getTint, RADII, SPACING, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  /** The visible text, when it differs from the announced `label`. */
  text?: string;
  icon?: IconName;
  tone?: Tone;
  isSelected?: boolean;
}

export function Chip({ text, icon, tone = 'primary', isSelected = false, style, ...props }: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isSelected ? tone : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: getTint(tone, 0.09), borderColor: colors[tone] }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable {...props} style={[styles.target, style]}>
      <View style={[styles.chip, colorStyle]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text preset="smallStrong" color={contentColor} numberOfLines={1} style={styles.text}>
          {text ?? props.label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.chip,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});
