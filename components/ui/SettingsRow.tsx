import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { SPACING, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { GROUP_ROW_STYLE } from './row-style';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowContent({ label, description, icon, tone }: RowContentProps) {
  const styles = useStyles();
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text preset="bodyMedium">{label}</Text>
        {description ? (
          <Text preset="small" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface SettingsRowProps extends RowContentProps {
  value?: string;
  /** Adds a chevron and makes the row a button. */
  onPress?: () => void;
  /** A control at the end of a row that has no `onPress`. */
  trailing?: ReactNode;
}

export function SettingsRow({ value, onPress, trailing, ...content }: SettingsRowProps) {
  const styles = useStyles();
  const valueText = value ? (
    <Text color="textSecondary" numberOfLines={1} style={styles.value}>
      {value}
    </Text>
  ) : null;

  if (!onPress) {
    return (
      <View style={[styles.rule, styles.row]}>
        <RowContent {...content} />
        {valueText}
        {trailing}
      </View>
    );
  }
  return (
    <View style={styles.rule}>
      <Touchable
        label={value ? `${content.label}, ${value}` : content.label}
        accessibilityHint={content.description}
        onPress={() => onPress()}
        style={styles.row}
      >
        <RowContent {...content} />
        {valueText}
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </View>
      </Touchable>
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onValueChange, disabled, ...content }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.rule}>
      <Touchable
        role="switch"
        label={content.label}
        accessibilityHint={content.description}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={styles.row}
      >
        <RowContent {...content} />
        <SwitchIndicator isOn={value} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  rule: { borderTopWidth: 1, borderTopColor: colors.border },
  row: { ...GROUP_ROW_STYLE, minHeight: 64 },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
}));
