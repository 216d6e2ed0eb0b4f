import { computeQuadArea, getUprightQuarterTurns } from '../geometry/quad';
import type { BookDetection, PageEdges, PageSide, QuarterTurns } from '../geometry/types';
import { getOuterCorners } from './outline';

/** For each axis: most people hold the phone upright, or turn it counter-clockwise. */
const USUAL_QUARTER_TURNS: QuarterTurns[] = [0, 3];

/**
 * Turns `pages` by 180° if they seem upside down. `preferredQuarterTurns` decides for pages on its own axis,
 * and the usual way to hold the phone for the others.
 */
export function orientPages(pages: PageEdges[], preferredQuarterTurns: QuarterTurns): PageEdges[] {
  if (pages.length === 0) return pages;
  const quarterTurns = getUprightQuarterTurns(getOuterCorners(pages));
  const axis = quarterTurns % 2;
  const expectedQuarterTurns =
    axis === preferredQuarterTurns % 2 ? preferredQuarterTurns : USUAL_QUARTER_TURNS[axis];
  if (quarterTurns === expectedQuarterTurns) return pages;
  return pages
    .map(({ top, bottom }) => ({ top: [...bottom].reverse(), bottom: [...top].reverse() }))
    .reverse();
}

/** Describes `pages`, whose edges are normalized. */
export function createBookDetection(pages: PageEdges[]): BookDetection {
  const sides: PageSide[] = pages.length === 1 ? ['single'] : ['left', 'right'];
  const corners = getOuterCorners(pages);
  return {
    pages: pages.map((edges, index) => ({ side: sides[index], corners: getOuterCorners([edges]), edges })),
    corners,
    coverage: Math.min(1, computeQuadArea(corners)),
  };
}
