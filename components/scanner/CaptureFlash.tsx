import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStylesHook } from '@/context/theme';
import { DURATIONS_MS } from '@/lib/theme';

import { useCaptureProgress } from './use-capture-progress';

const PEAK_OPACITY = 0.7;

export function CaptureFlash() {
  const styles = useStyles();
  const progress = useCaptureProgress(DURATIONS_MS.movement);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: PEAK_OPACITY * (1 - progress.get()) }));
  return <Animated.View style={[styles.flash, fadeStyle]} />;
}

const useStyles = createStylesHook((colors) => ({
  flash: { ...StyleSheet.absoluteFill, backgroundColor: colors.paper, pointerEvents: 'none' },
}));
