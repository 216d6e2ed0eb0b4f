import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStylesHook, useTheme } from '@/context/theme';
import { FONTS, RADII, SPACING } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Only screen readers get the label. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** A control inside the field's end. */
  trailing?: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const note = error || hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden preset="smallStrong">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {note ? (
        <Text role={error ? 'alert' : undefined} preset="small" color={error ? 'error' : 'textSecondary'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  icon: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
