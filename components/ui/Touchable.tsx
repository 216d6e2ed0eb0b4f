import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY, DURATIONS_MS, MIN_TOUCH_TARGET } from '@/lib/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE_LOSS = 0.02;
const PRESSED_OPACITY_LOSS = 0.3;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a labelled target of at least 44 pt that reacts to a press. */
export function Touchable({ label, role = 'button', disabled, style, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - PRESSED_OPACITY_LOSS * pressProgress.get(),
    transform: [{ scale: 1 - PRESSED_SCALE_LOSS * pressProgress.get() }],
  }));
  const animatePress = (progress: number) =>
    pressProgress.set(withTiming(progress, { duration: DURATIONS_MS.press }));

  return (
    <AnimatedPressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[styles.target, style, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({ target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET } });
