import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStylesHook } from '@/context/theme';
import { DURATIONS_MS, RADII, SPACING } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Scrim, useOpenProgress } from './Scrim';
import { Text } from './Text';

const CLOSING_DRAG_DISTANCE = 80;
const MIN_DRAG_DISTANCE = 8;

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** A row of stretched buttons. It stays visible above the keyboard while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

interface SheetPanelProps extends SheetContentProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Draws the scrim and the panel of `Sheet` and `RouteSheet`. */
export function SheetPanel({ isOpen, onClose, title, subtitle, footer, children }: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const progress = useOpenProgress(isOpen);
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragDistance = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(MIN_DRAG_DISTANCE)
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSING_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0, { duration: DURATIONS_MS.movement }));
    });
  const motionStyle = useAnimatedStyle(() => {
    const slideDistance = isMotionReduced ? 0 : (1 - progress.get()) * panelHeight.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [{ translateY: slideDistance + dragDistance.get() }],
    };
  });

  return (
    <View style={styles.root}>
      <Scrim progress={progress} onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Animated.View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
          style={[
            styles.panel,
            { marginTop: insets.top + SPACING.xl, paddingBottom: insets.bottom },
            motionStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View style={styles.titles}>
                  <Text role="heading" preset="title" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text preset="small" color="textSecondary" numberOfLines={2}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={t('common.close')}
                  onPress={() => onClose()}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, overflow: 'hidden' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.overlay,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACING.xs, paddingLeft: SPACING.lg },
  titles: { flex: 1, gap: 2, paddingTop: 9 },
  body: { flexGrow: 0 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
