import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/context/theme';
import { TEXT_PRESETS, type ColorName, type TextPreset } from '@/lib/theme';

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ preset = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[TEXT_PRESETS[preset], { color: colors[color], textAlign: align }, style]}
    />
  );
}
