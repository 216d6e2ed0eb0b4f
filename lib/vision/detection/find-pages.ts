import { isConvexQuad } from '../geometry/quad';
import type { CaptureMode, PageEdges } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';
import { isBook } from './book-verification';
import { CELL_SIZE, type CellImage } from './cell-image';
import { findEdges } from './edge-map';
import { createLayout, scoreAxis } from './layout';
import { getOuterCorners, mapOutline } from './outline';
import type { Ruling } from './ruling';
import { measureOutline } from './outline-measures';
import { createOutlineSearch } from './outline-search';
import { isolatePage, splitSpread } from './page-splitting';
import { computeRegionMap } from './region-map';
import { measureTextDirection } from './text-direction';

function convertToPixels(outline: PageEdges): PageEdges {
  return mapOutline(outline, ({ x, y }) => ({ x: x * CELL_SIZE, y: y * CELL_SIZE }));
}

function convertToCells(ruling: Ruling): Ruling {
  const [top, bottom] = [ruling.top, ruling.bottom].map(({ x, y }) => ({
    x: x / CELL_SIZE,
    y: y / CELL_SIZE,
  }));
  return { top, bottom };
}

function isConvex(outline: PageEdges): boolean {
  return isConvexQuad(getOuterCorners([outline]));
}

/** Returns the edges of each page in frame pixels, the left page first, or no pages if there is no book. */
export function findPages(frame: RgbaImage, cells: CellImage, mode: CaptureMode): PageEdges[] {
  const regions = computeRegionMap(cells);
  const edges = findEdges(cells, regions);
  const search = createOutlineSearch(edges, regions);
  const outlines = search.findOutlines().filter(isConvex);
  if (outlines.length === 0) return [];

  // The second outline is the first one turned by 90°, so one measurement serves both.
  const text = measureTextDirection(frame, convertToPixels(outlines[0]));
  const layouts = outlines.map((outline, index) =>
    createLayout(frame, convertToPixels(outline), {
      ...measureOutline(outline, cells, edges, regions),
      ...text,
      acrossFraction: index === 0 ? text.acrossFraction : -text.acrossFraction,
    }),
  );
  const best = layouts.reduce((a, b) => (scoreAxis(b, mode) > scoreAxis(a, mode) ? b : a));
  if (!isBook(best, mode)) return [];
  const tracePage = (left: Ruling, right: Ruling) =>
    convertToPixels(search.tracePage(convertToCells(left), convertToCells(right)));
  const pages =
    mode === 'spread' ? splitSpread(frame, best, tracePage) : [isolatePage(frame, best, tracePage)];
  return pages.every(isConvex) ? pages : [];
}
