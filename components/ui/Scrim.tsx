import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '@/context/theme';
import { DURATIONS_MS } from '@/lib/theme';

/** Returns a value that animates from 0 (closed) to 1 (open). It also drives fades under reduced motion. */
export function useOpenProgress(isOpen: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: isOpen ? DURATIONS_MS.movement : DURATIONS_MS.stateChange,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [isOpen, progress]);
  return progress;
}

/** Dims what lies behind a sheet or dialog. Screen readers use the panel's own close button instead. */
export function Scrim({ progress, onPress }: { progress: SharedValue<number>; onPress: () => void }) {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={() => onPress()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
