import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  advanceAutoScroll,
  getCellIndex,
  getCellOrigin,
  getContentHeight,
  type GridLayout,
  type PageMove,
} from '@/lib/features/books/page-grid';
import type { PageSummary } from '@/lib/features/books/page-queries';
import type { Point } from '@/lib/vision/geometry/types';

const HOLD_DURATION_MS = 250;
/** The release that drops a page can also reach the cell as a press, just after the drag ends. */
const PRESS_SUPPRESSION_MS = 300;

export interface PageDrag extends PageMove {
  page: PageSummary;
  /** The pointer's position inside the cell that it picked up. */
  grabOffset: Point;
}

interface PageDragOptions {
  pages: PageSummary[];
  layout: GridLayout;
  viewportHeight: number;
  getScrollOffset(): number;
  scrollTo(offset: number): void;
  onDrop(move: PageMove): void;
  onPress(page: PageSummary): void;
}

/** Picks a page up after a hold, tracks the cell below the pointer, and scrolls near the viewport's edges. */
export function usePageDrag({
  pages,
  layout,
  viewportHeight,
  getScrollOffset,
  scrollTo,
  onDrop,
  onPress,
}: PageDragOptions) {
  const [drag, setDrag] = useState<PageDrag | null>(null);
  /** In the viewport's coordinates. */
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });

  const convertToContentPoint = ({ x, y }: Point) => ({ x, y: y + getScrollOffset() });
  const getTargetIndex = (point: Point) =>
    Math.min(getCellIndex(layout, convertToContentPoint(point)), pages.length - 1);

  function startDrag(point: Point) {
    const contentPoint = convertToContentPoint(point);
    const index = getCellIndex(layout, contentPoint);
    if (index >= pages.length) return;
    const origin = getCellOrigin(layout, index);
    const grabOffset = { x: contentPoint.x - origin.x, y: contentPoint.y - origin.y };
    setDrag({ page: pages[index], pageId: pages[index].id, targetIndex: index, grabOffset });
    void impactAsync(ImpactFeedbackStyle.Medium);
  }

  function endDrag(point: Point, isCompleted: boolean) {
    setDrag(null);
    if (drag && isCompleted) onDrop({ pageId: drag.pageId, targetIndex: getTargetIndex(point) });
  }

  const advanceDrag = useEffectEvent((elapsedMs: number) => {
    const point = pointer.get();
    const offset = getScrollOffset();
    const contentHeight = getContentHeight(layout, pages.length);
    const nextOffset = advanceAutoScroll({ offset, viewportHeight, contentHeight }, point.y, elapsedMs);
    if (nextOffset !== offset) scrollTo(nextOffset);
    const targetIndex = getTargetIndex(point);
    setDrag((current) =>
      current && current.targetIndex !== targetIndex ? { ...current, targetIndex } : current,
    );
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    let previousTimeMs: number | undefined;
    let frameId = requestAnimationFrame(function runFrame(timeMs) {
      advanceDrag(timeMs - (previousTimeMs ?? timeMs));
      previousTimeMs = timeMs;
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  const isPressSuppressedRef = useRef(false);
  useEffect(() => {
    if (isDragging) {
      isPressSuppressedRef.current = true;
      return;
    }
    const timer = setTimeout(() => (isPressSuppressedRef.current = false), PRESS_SUPPRESSION_MS);
    return () => clearTimeout(timer);
  }, [isDragging]);
  const pressPage = useCallback(
    (page: PageSummary) => {
      if (!isPressSuppressedRef.current) onPress(page);
    },
    [onPress],
  );

  const gesture = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(({ x, y }) => {
      pointer.set({ x, y });
      scheduleOnRN(startDrag, { x, y });
    })
    .onUpdate(({ x, y }) => pointer.set({ x, y }))
    .onEnd(({ x, y }, isCompleted) => scheduleOnRN(endDrag, { x, y }, isCompleted));

  return { drag, pointer, gesture, pressPage };
}
