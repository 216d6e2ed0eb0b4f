import {
  advanceAutoScroll,
  createGridLayout,
  getCellIndex,
  getCellOrigin,
  getRenderedRange,
  previewPageMove,
} from './page-grid';

const layout = createGridLayout(390);

describe('getCellIndex', () => {
  it.each([0, 1, 2, 3, 499])('finds cell %i from a point inside it', (index) => {
    const { x, y } = getCellOrigin(layout, index);

    expect(getCellIndex(layout, { x: x + 5, y: y + 5 })).toBe(index);
  });

  it('gives the nearest cell for a point outside the grid', () => {
    expect(getCellIndex(layout, { x: 900, y: -50 })).toBe(2);
  });
});

describe('getRenderedRange', () => {
  it('covers every cell in the viewport', () => {
    const lastVisiblePoint = { x: 380, y: 101 * layout.cellHeight + 599 };

    const { start, end } = getRenderedRange(layout, 100, 600);

    expect(start).toBeLessThanOrEqual(300);
    expect(end).toBeGreaterThan(getCellIndex(layout, lastVisiblePoint));
  });

  it('stays small deep inside a long book', () => {
    const { start, end } = getRenderedRange(layout, 100, 600);

    expect(end - start).toBeLessThan(30);
  });
});

describe('advanceAutoScroll', () => {
  const scroll = { offset: 1000, viewportHeight: 600, contentHeight: 2000 };

  it('holds still while the pointer is away from the edges', () => {
    expect(advanceAutoScroll(scroll, 300, 16)).toBe(1000);
  });

  it('scrolls up near the top edge', () => {
    expect(advanceAutoScroll(scroll, 20, 16)).toBeLessThan(1000);
  });

  it('scrolls faster nearer to the bottom edge', () => {
    expect(advanceAutoScroll(scroll, 595, 16)).toBeGreaterThan(advanceAutoScroll(scroll, 550, 16));
  });

  it('stops at the end of the content', () => {
    expect(advanceAutoScroll(scroll, 600, 10_000)).toBe(1400);
  });

  it('does not scroll content that fits the viewport', () => {
    expect(advanceAutoScroll({ ...scroll, offset: 0, contentHeight: 200 }, 600, 16)).toBe(0);
  });
});

describe('previewPageMove', () => {
  const pages = [...'abcd'].map((id) => ({ id }));

  it.each([
    ['a', 2, 'bcad'],
    ['d', 0, 'dabc'],
    ['b', 1, 'abcd'],
    ['deleted', 1, 'abcd'],
  ])('moves page %s to index %i', (pageId, targetIndex, expectedOrder) => {
    const reorderedPages = previewPageMove(pages, { pageId, targetIndex });

    expect(reorderedPages.map(({ id }) => id).join('')).toBe(expectedOrder);
  });
});
