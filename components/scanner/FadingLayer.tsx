import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/lib/theme';

/** Covers its parent, lets touches through, and fades in and out. */
export function FadingLayer({ isVisible, children }: { isVisible: boolean; children: ReactNode }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: DURATIONS_MS.stateChange }),
  }));
  return <Animated.View style={[styles.layer, fadeStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
