import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { reportOutcome } from '@/components/ui';
import { useServices } from '@/context/services';
import { usePageDrag } from '@/hooks/use-page-drag';
import {
  createGridLayout,
  getCellOrigin,
  getContentHeight,
  getRenderedRange,
  previewPageMove,
  type PageMove,
} from '@/lib/features/books/page-grid';
import { movePage } from '@/lib/features/books/page-order';
import type { PageSummary } from '@/lib/features/books/page-queries';

import { DraggedPage } from './DraggedPage';
import { ReorderCell } from './ReorderCell';

export interface ReorderGridProps {
  pages: PageSummary[];
  /** The page to show first. */
  initialIndex: number;
  viewportHeight: number;
  onPressPage: (page: PageSummary) => void;
}

/**
 * Renders only the rows near the viewport. Unlike in FlashList, a cell stays with its page instead of being
 * recycled, so it can glide to a new index.
 */
export function ReorderGrid({ pages, initialIndex, viewportHeight, onPressPage }: ReorderGridProps) {
  const services = useServices();
  const { width } = useWindowDimensions();
  const layout = useMemo(() => createGridLayout(width), [width]);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentHeight = getContentHeight(layout, pages.length);
  const initialOffset = Math.max(
    0,
    Math.min(getCellOrigin(layout, initialIndex).y, contentHeight - viewportHeight),
  );
  /** Null until the content is laid out. */
  const scrollOffsetRef = useRef<number | null>(null);
  const getScrollOffset = () => scrollOffsetRef.current ?? initialOffset;
  const [firstRow, setFirstRow] = useState(Math.floor(initialOffset / layout.cellHeight));

  // A dropped page shows at its target until `pages` has the stored order.
  const [unsavedMove, setUnsavedMove] = useState<PageMove | null>(null);
  if (unsavedMove && pages[unsavedMove.targetIndex]?.id === unsavedMove.pageId) setUnsavedMove(null);

  function trackScrollOffset(offset: number) {
    scrollOffsetRef.current = offset;
    setFirstRow(Math.max(0, Math.floor(offset / layout.cellHeight)));
  }

  function scrollTo(offset: number) {
    trackScrollOffset(offset);
    scrollViewRef.current?.scrollTo({ y: offset, animated: false });
  }

  async function saveMove(move: PageMove) {
    if (pages[move.targetIndex].id === move.pageId) return;
    setUnsavedMove(move);
    const isSaved = await reportOutcome(movePage(services, move.pageId, move.targetIndex));
    if (!isSaved) setUnsavedMove(null);
  }

  const { drag, pointer, gesture, pressPage } = usePageDrag({
    pages,
    layout,
    viewportHeight,
    getScrollOffset,
    scrollTo,
    onDrop: saveMove,
    onPress: onPressPage,
  });

  const { start, end } = getRenderedRange(layout, firstRow, viewportHeight);
  // The views keep their stored order: re-inserting the one that holds the touch would cancel the drag.
  const cells = previewPageMove(pages, drag ?? unsavedMove)
    .slice(start, end)
    .map((page, offset) => ({ page, index: start + offset }))
    .sort((first, second) => first.page.index - second.page.index);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <ScrollView
          ref={scrollViewRef}
          scrollEnabled={!drag}
          scrollEventThrottle={16}
          // During a drag, scroll events only echo scrollTo, and they arrive late.
          onScroll={drag ? undefined : (event) => trackScrollOffset(event.nativeEvent.contentOffset.y)}
          onContentSizeChange={() => scrollTo(getScrollOffset())}
          contentContainerStyle={{ height: contentHeight }}
        >
          {cells.map(({ page, index }) => (
            <ReorderCell
              key={page.id}
              page={page}
              index={index}
              layout={layout}
              isDragged={page.id === drag?.pageId}
              onPress={pressPage}
            />
          ))}
        </ScrollView>
        {drag && <DraggedPage drag={drag} pointer={pointer} layout={layout} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
