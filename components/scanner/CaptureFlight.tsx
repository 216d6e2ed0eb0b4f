import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import type { ScanState } from '@/lib/features/scanning/scan-state';
import type { Point, Size } from '@/lib/vision/geometry/types';

import { FlatPreview } from './FlatPreview';
import { RotatedLayer } from './RotatedLayer';
import { useCaptureProgress } from './use-capture-progress';

const FLIGHT_DURATION_MS = 560;
/** The pages lift, fly, and fade once they have landed. */
const KEYFRAMES = [0, 0.25, 0.85, 1];

const selectCapturedView = (state: ScanState) => state.lastPhoto?.liveView ?? null;

interface CaptureFlightProps {
  /** The size of the preview strip, which is the parent. */
  size: Size;
  /** From the strip's centre to the thumbnail's. */
  offset: Point;
}

/** Flies a copy of the captured pages from the preview strip into the thumbnail. */
export function CaptureFlight({ size, offset }: CaptureFlightProps) {
  const progress = useCaptureProgress(FLIGHT_DURATION_MS);
  const flightStyle = useAnimatedStyle(() => {
    const getValue = (values: number[]) => interpolate(progress.get(), KEYFRAMES, values);
    return {
      opacity: getValue([1, 1, 1, 0]),
      transform: [
        { translateX: getValue([0, 0, offset.x, offset.x]) },
        { translateY: getValue([0, -8, offset.y, offset.y]) },
        { scale: getValue([1, 1.08, 0.28, 0.24]) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.flight, flightStyle]}>
      <RotatedLayer size={size}>
        {(uprightSize) => <FlatPreview selectLiveView={selectCapturedView} {...uprightSize} />}
      </RotatedLayer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ flight: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
