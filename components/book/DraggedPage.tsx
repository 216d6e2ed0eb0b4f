import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { PageDrag } from '@/hooks/use-page-drag';
import { CELL_PADDING, type GridLayout } from '@/lib/features/books/page-grid';
import type { Point } from '@/lib/vision/geometry/types';

import { PageThumbnail } from './PageThumbnail';

const LIFTED_SCALE = 1.1;

interface DraggedPageProps {
  drag: PageDrag;
  pointer: SharedValue<Point>;
  layout: GridLayout;
}

/** The lifted page, which follows the pointer on the UI thread. */
export function DraggedPage({ drag: { page, grabOffset }, pointer, layout }: DraggedPageProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - grabOffset.x },
      { translateY: pointer.get().y - grabOffset.y },
      { scale: LIFTED_SCALE },
      { rotate: '2deg' },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="dragged-page"
      style={[styles.page, { width: layout.cellWidth }, positionStyle]}
    >
      <PageThumbnail isMarked page={page} layout={layout} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, left: 0, paddingHorizontal: CELL_PADDING, pointerEvents: 'none' },
});
