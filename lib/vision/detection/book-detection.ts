import { computeQuadArea, getUprightQuarterTurns } from '../geometry/quad';
import type { BookDetection, PageEdges, PageSide, Quad, QuarterTurns } from '../geometry/types';
import { getCorners, getLeftSide, getRightSide } from './outline';

export function getOuterCorners(pages: PageEdges[]): Quad {
  return getCorners(getLeftSide(pages[0]), getRightSide(pages[pages.length - 1]));
}

/** Turns `pages` by 180° if that brings them nearer to needing `preferredQuarterTurns`. */
export function orientPages(pages: PageEdges[], preferredQuarterTurns: QuarterTurns): PageEdges[] {
  const difference = (getUprightQuarterTurns(getOuterCorners(pages)) - preferredQuarterTurns + 4) % 4;
  if (difference < 2) return pages;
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
