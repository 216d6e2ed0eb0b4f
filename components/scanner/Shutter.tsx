import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Touchable } from '@/components/ui';
import { createStylesHook, useTheme } from '@/context/theme';
import { canPressShutter } from '@/lib/features/scanning/scan-state';
import { getSteadyProgress } from '@/lib/features/scanning/steadiness';
import { DURATIONS_MS } from '@/lib/theme';

import { useScanSession, useScanState } from './scan-session-context';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export const SHUTTER_SIZE = 72;
const RING_WIDTH = 4;
const RING_RADIUS = (SHUTTER_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: SHUTTER_SIZE / 2,
  cy: SHUTTER_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const DISC_SIZE = 56;
const BUSY_DISC_SCALE = 0.8;

/** Its ring fills while the book holds still, and its disc shrinks while a photo is being taken. */
export function Shutter() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const session = useScanSession();
  const isEnabled = useScanState(canPressShutter);
  const isDetected = useScanState((state) => state.rules.detection.status === 'detected');
  const isTakingPhoto = useScanState((state) => state.isTakingPhoto);
  const steadyProgress = useSharedValue(0);

  useEffect(
    () =>
      session.store.subscribe(({ rules }, previousState) => {
        const progress = getSteadyProgress(rules.detection);
        if (progress === getSteadyProgress(previousState.rules.detection)) return;
        steadyProgress.set(withTiming(progress, { duration: DURATIONS_MS.press }));
      }),
    [session, steadyProgress],
  );

  const ringProps = useAnimatedProps(() => ({ strokeDashoffset: RING_LENGTH * (1 - steadyProgress.get()) }));
  const discStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isTakingPhoto ? BUSY_DISC_SCALE : 1, { duration: DURATIONS_MS.press }) }],
  }));

  return (
    <Touchable
      label={t('scanner.shutter')}
      aria-busy={isTakingPhoto}
      disabled={!isEnabled}
      onPress={session.pressShutter}
      style={styles.shutter}
    >
      <Svg width={SHUTTER_SIZE} height={SHUTTER_SIZE} style={styles.ring}>
        <Circle {...RING} stroke={isEnabled && !isDetected ? colors.onFill : colors.border} />
        <AnimatedCircle
          {...RING}
          stroke={isDetected ? colors.success : colors.primary}
          strokeDasharray={RING_LENGTH}
          animatedProps={ringProps}
        />
      </Svg>
      <Animated.View style={[styles.disc, discStyle]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  shutter: { width: SHUTTER_SIZE, height: SHUTTER_SIZE, alignItems: 'center', justifyContent: 'center' },
  // The ring fills from the top.
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: DISC_SIZE / 2, backgroundColor: colors.onFill },
}));
