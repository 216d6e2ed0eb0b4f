import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/theme';
import { RADII, SPACING, type ColorName } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'bordered' | 'soft' | 'plain' | 'destructive' | 'listening';

const VARIANTS: Record<ButtonVariant, { content: ColorName; fill?: ColorName; border?: ColorName }> = {
  filled: { content: 'onFill', fill: 'primaryFill' },
  bordered: { content: 'text', border: 'border' },
  soft: { content: 'primary', fill: 'primarySoft' },
  plain: { content: 'primary' },
  destructive: { content: 'onFill', fill: 'errorFill' },
  listening: { content: 'onFill', fill: 'listeningFill' },
};

interface ButtonProps {
  label: string;
  /** What a screen reader announces, when `label` needs more context. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. Pass a `label` that names the work. */
  isBusy?: boolean;
  isCompact?: boolean;
  /** Shares the width of a row equally with the other stretched buttons. */
  isStretched?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'filled',
  icon,
  disabled,
  isBusy = false,
  isCompact = false,
  isStretched = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        !isCompact && styles.regular,
        isStretched && styles.stretched,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy ? <Spinner color={content} /> : icon && <Icon name={icon} size={18} color={content} />}
      <Text
        preset={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  regular: { minHeight: 50, paddingHorizontal: SPACING.lg },
  stretched: { flex: 1 },
  label: { flexShrink: 1 },
});
