import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';

import { Icon } from './Icon';
import { GROUP_ROW_STYLE } from './row-style';
import { SettingsGroup } from './SettingsGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface RadioListProps<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <SettingsGroup>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <View key={String(option.value)} style={styles.rule}>
              <Touchable
                role="radio"
                label={option.label}
                accessibilityHint={option.description}
                aria-checked={isSelected}
                onPress={() => onChange(option.value)}
                style={styles.row}
              >
                {option.leading}
                <View style={styles.texts}>
                  <Text preset={isSelected ? 'bodyStrong' : 'body'} numberOfLines={2}>
                    {option.label}
                  </Text>
                  {option.description ? (
                    <Text preset="small" color="textSecondary">
                      {option.description}
                    </Text>
                  ) : null}
                </View>
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              </Touchable>
            </View>
          );
        })}
      </SettingsGroup>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  rule: { borderTopWidth: 1, borderTopColor: colors.border },
  row: { ...GROUP_ROW_STYLE, minHeight: 50 },
  texts: { flex: 1 },
}));
