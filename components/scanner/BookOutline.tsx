import { useEffect } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/context/theme';
import { formatOutlinePath, formatSpinePath, getOutlineCoordinates } from '@/lib/features/scanning/outline';
import type { Size } from '@/lib/vision/geometry/types';

import { FadingLayer } from './FadingLayer';
import { useScanSession, useScanState } from './scan-session-context';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const OUTLINE_EASING = { duration: 120, easing: Easing.out(Easing.quad) };
const FILL_OPACITY = 0.12;

/** Follows the pages' curved edges. A frame moves it on the UI thread, without a re-render. */
export function BookOutline({ size }: { size: Size }) {
  const { colors } = useTheme();
  const { store } = useScanSession();
  const status = useScanState((state) => state.rules.detection.status);
  const coordinates = useSharedValue<number[]>([]);

  useEffect(() => {
    let shownPageCount = 0;
    return store.subscribe(({ liveView }, previousState) => {
      if (liveView === previousState.liveView) return;
      const pages = liveView?.detection.pages ?? [];
      if (pages.length > 0) {
        const target = getOutlineCoordinates(pages, size);
        coordinates.set(pages.length === shownPageCount ? withTiming(target, OUTLINE_EASING) : target);
      }
      shownPageCount = pages.length;
    });
  }, [store, coordinates, size]);

  const outlineProps = useAnimatedProps(() => ({ d: formatOutlinePath(coordinates.get()) }));
  const spineProps = useAnimatedProps(() => ({ d: formatSpinePath(coordinates.get()) }));
  const color = status === 'detected' ? colors.success : colors.primary;

  return (
    <FadingLayer isVisible={status !== 'searching'}>
      <Svg {...size} stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <AnimatedPath animatedProps={outlineProps} strokeWidth={3} fill={color} fillOpacity={FILL_OPACITY} />
        <AnimatedPath animatedProps={spineProps} strokeWidth={2.5} strokeDasharray="6 7" fill="none" />
      </Svg>
    </FadingLayer>
  );
}
