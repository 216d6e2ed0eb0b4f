import { MIN_TOUCH_TARGET, SPACING } from '@/lib/theme';
import { clamp } from '@/lib/vision/geometry/statistics';
import type { Point } from '@/lib/vision/geometry/types';

export const COLUMN_COUNT = 3;
/** The space on each side of a thumbnail inside its cell. */
export const CELL_PADDING = SPACING.md / 2;
/** The space on each side of the grid. */
export const GRID_PADDING = SPACING.lg - CELL_PADDING;

const THUMBNAIL_HEIGHT_TO_WIDTH = Math.SQRT2;
const OVERSCAN_ROW_COUNT = 2;
const AUTO_SCROLL_ZONE_HEIGHT = 90;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 1.4;

/** All lengths are in points. */
export interface GridLayout {
  cellWidth: number;
  /** A thumbnail and the caption below it. */
  cellHeight: number;
  thumbnailWidth: number;
  thumbnailHeight: number;
}

export interface PageMove {
  pageId: string;
  targetIndex: number;
}

export function createGridLayout(viewportWidth: number): GridLayout {
  const cellWidth = (viewportWidth - 2 * GRID_PADDING) / COLUMN_COUNT;
  const thumbnailWidth = cellWidth - 2 * CELL_PADDING;
  const thumbnailHeight = Math.round(thumbnailWidth * THUMBNAIL_HEIGHT_TO_WIDTH);
  return { cellWidth, cellHeight: thumbnailHeight + MIN_TOUCH_TARGET, thumbnailWidth, thumbnailHeight };
}

export function getContentHeight(layout: GridLayout, pageCount: number): number {
  return Math.ceil(pageCount / COLUMN_COUNT) * layout.cellHeight;
}

/** Returns the top-left corner of the cell at `index`, in the scrolled content's coordinates. */
export function getCellOrigin(layout: GridLayout, index: number): Point {
  return {
    x: GRID_PADDING + (index % COLUMN_COUNT) * layout.cellWidth,
    y: Math.floor(index / COLUMN_COUNT) * layout.cellHeight,
  };
}

/** Returns the cell in the row and column nearest to `point`. It can lie past the last page. */
export function getCellIndex(layout: GridLayout, point: Point): number {
  const column = clamp(Math.floor((point.x - GRID_PADDING) / layout.cellWidth), 0, COLUMN_COUNT - 1);
  return Math.max(0, Math.floor(point.y / layout.cellHeight)) * COLUMN_COUNT + column;
}

/** Returns the indexes to render, `end` exclusive, when the row `firstRow` is at the top of the viewport. */
export function getRenderedRange(layout: GridLayout, firstRow: number, viewportHeight: number) {
  const visibleRowCount = Math.ceil(viewportHeight / layout.cellHeight) + 1;
  return {
    start: Math.max(0, firstRow - OVERSCAN_ROW_COUNT) * COLUMN_COUNT,
    end: (firstRow + visibleRowCount + OVERSCAN_ROW_COUNT) * COLUMN_COUNT,
  };
}

/** Returns the scroll offset after a drag has rested at `pointerY` for `elapsedMs`: faster nearer to an edge. */
export function advanceAutoScroll(
  scroll: { offset: number; viewportHeight: number; contentHeight: number },
  pointerY: number,
  elapsedMs: number,
): number {
  const getDepth = (edgeDistance: number) => clamp(1 - edgeDistance / AUTO_SCROLL_ZONE_HEIGHT, 0, 1) ** 2;
  const velocity =
    MAX_AUTO_SCROLL_POINTS_PER_MS * (getDepth(scroll.viewportHeight - pointerY) - getDepth(pointerY));
  return clamp(
    scroll.offset + velocity * elapsedMs,
    0,
    Math.max(0, scroll.contentHeight - scroll.viewportHeight),
  );
}

/** Returns `pages` in the order that `move` will give them. */
export function previewPageMove<Page extends { id: string }>(pages: Page[], move: PageMove | null): Page[] {
  const movedPage = move && pages.find(({ id }) => id === move.pageId);
  if (!movedPage) return pages;
  const reorderedPages = pages.filter((page) => page !== movedPage);
  reorderedPages.splice(move.targetIndex, 0, movedPage);
  return reorderedPages;
}
