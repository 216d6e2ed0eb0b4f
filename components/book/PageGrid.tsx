import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { COLUMN_COUNT, createGridLayout, GRID_PADDING } from '@/lib/features/books/page-grid';
import type { PageSummary } from '@/lib/features/books/page-queries';

import { PageCell, type PageCellProps } from './PageCell';

interface PageGridProps extends Pick<PageCellProps, 'bookId' | 'onOpenOverlay'> {
  pages: PageSummary[];
  markedPageId?: string;
  header: ReactElement;
  ref: Ref<FlashListRef<PageSummary>>;
}

/** Centres the page at `index`. `scrollToIndex` would also load the thumbnails of two screens on the way. */
export function scrollToPage(grid: FlashListRef<PageSummary>, index: number): void {
  const cell = grid.getLayout(index);
  if (!cell) return;
  const offset = grid.getFirstItemOffset() + cell.y - (grid.getWindowSize().height - cell.height) / 2;
  grid.scrollToOffset({ offset: Math.max(0, offset), animated: false });
}

export function PageGrid({ pages, markedPageId, header, ref, ...cellProps }: PageGridProps) {
  const { width } = useWindowDimensions();
  const layout = useMemo(() => createGridLayout(width), [width]);
  return (
    <FlashList
      ref={ref}
      data={pages}
      numColumns={COLUMN_COUNT}
      keyExtractor={(page) => page.id}
      renderItem={({ item: page }) => (
        <PageCell {...cellProps} page={page} layout={layout} isMarked={page.id === markedPageId} />
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GRID_PADDING } });
