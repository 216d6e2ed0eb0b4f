import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Icon, Text } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import { COLORS, PAGE_SHADOW, RADII, SPACING } from '@/lib/theme';

const HANDLE_SIZE = 40;
const DIVIDER_WIDTH = 2;
const ACCESSIBILITY_STEP = 0.25;

interface ComparisonSliderProps {
  width: number;
  beforeLabel: string;
  afterLabel: string;
  /** The "before" picture. The parent view is the "after" picture. */
  children: ReactNode;
}

/** Fills its parent, and shows `children` to the left of a divider that follows the finger. */
export function ComparisonSlider({ width, beforeLabel, afterLabel, children }: ComparisonSliderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fraction = useSharedValue(0.5);
  const beforeStyle = useAnimatedStyle(() => ({ width: fraction.get() * width }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: fraction.get() * width }] }));
  const pan = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ x }) => fraction.set(clamp(x / width, 0, 1)));

  function stepDivider({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    fraction.set(clamp(fraction.get() + step, 0, 1));
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={t('viewer.divider')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepDivider}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.before, beforeStyle]}>{children}</Animated.View>
        <View style={styles.labels}>
          {[beforeLabel, afterLabel].map((label) => (
            <Text key={label} preset="captionStrong" color="onFill" style={styles.label}>
              {label}
            </Text>
          ))}
        </View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.handle}>
            <Icon name="unfold-more-vertical" color="primaryFill" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  before: {
    height: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: RADII.page,
    borderBottomLeftRadius: RADII.page,
  },
  labels: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  label: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: COLORS.dark.scrim,
    userSelect: 'none',
  },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -DIVIDER_WIDTH / 2,
    width: DIVIDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.paper,
    boxShadow: PAGE_SHADOW,
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 1,
    borderColor: COLORS.light.border,
    backgroundColor: colors.paper,
    boxShadow: PAGE_SHADOW,
  },
}));
