import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/lib/theme';

import { useScanState } from './scan-session-context';

/** Turns a small control's content with a book that lies sideways. */
export function Rotated({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const rotation = useScanState((state) => state.rotation);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${rotation}deg`, { duration: DURATIONS_MS.movement }) }],
  }));
  return <Animated.View style={[style, rotationStyle]}>{children}</Animated.View>;
}
