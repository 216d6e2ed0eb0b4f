import NativeSlider, { type SliderProps as NativeSliderProps } from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';
import { MIN_TOUCH_TARGET, type Tone } from '@/lib/theme';

interface SliderProps extends Omit<NativeSliderProps, 'ref'> {
  label: string;
  tone?: Tone;
}

export function Slider({ label, tone = 'primary', style, ...props }: SliderProps) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      {...props}
      tapToSeek
      aria-label={label}
      minimumTrackTintColor={colors[tone]}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors[tone]}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_TARGET } });
