import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '@/lib/vision/geometry/types';

const TARGET_SIZE = 48;
/** How a screen reader's actions move the corner, in points. */
const NUDGES = { up: { x: 0, y: -4 }, down: { x: 0, y: 4 }, left: { x: -4, y: 0 }, right: { x: 4, y: 0 } };

type NudgeName = keyof typeof NUDGES;

interface CornerHandleProps {
  label: string;
  center: Point;
  onDragStart(): void;
  /** `offset` is the finger's distance in points from where the drag began. */
  onDrag(offset: Point): void;
  onDragEnd(): void;
}

/** The touch target over a corner that `CropOutline` draws. */
export function CornerHandle({ label, center, onDragStart, onDrag, onDragEnd }: CornerHandleProps) {
  const { t } = useTranslation();
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(onDragStart)
    .onUpdate(({ translationX, translationY }) => onDrag({ x: translationX, y: translationY }))
    .onFinalize(onDragEnd);

  function nudgeCorner({ nativeEvent }: AccessibilityActionEvent): void {
    onDragStart();
    onDrag(NUDGES[nativeEvent.actionName as NudgeName]);
    onDragEnd();
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        aria-label={label}
        accessibilityActions={(Object.keys(NUDGES) as NudgeName[]).map((name) => ({
          name,
          label: t(`viewer.nudges.${name}`),
        }))}
        onAccessibilityAction={nudgeCorner}
        style={[styles.target, { left: center.x - TARGET_SIZE / 2, top: center.y - TARGET_SIZE / 2 }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: TARGET_SIZE, height: TARGET_SIZE },
});
