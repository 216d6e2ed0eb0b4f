import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/context/theme';
import { getTint, DURATIONS_MS, type Tone } from '@/lib/theme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({ label, progress, tone = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: DURATIONS_MS.stateChange }),
  }));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: getTint(tone, 0.2) }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, borderRadius: 2, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 2 },
});
