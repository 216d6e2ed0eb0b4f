import type { Point } from '../geometry/types';
import { interpolatePoints } from '../geometry/vector';
import type { PageOutline, Segment, TextEvidence } from './types';

// Expected slope errors. Errors of neighbouring text segments are correlated, so theirs is overstated.
const TEXT_LINE_DEVIATION = 0.05;
const PAGE_EDGE_DEVIATION = 0.04;

const TEXT_MARGIN_DEVIATION = 0.001;
const PAGE_SIDE_DEVIATION = 0.006;
const PHOTO_BORDER_DEVIATION = 0.1;
/** A point this near to the photo's border, in normalized units, may be where the frame cuts the page. */
const PHOTO_BORDER_TOLERANCE = 0.004;
const MAX_EDGE_SEGMENT_COUNT = 24;
const STRAIGHT_EDGE_FRACTIONS = [0, 0.1, 0.3, 0.5, 0.7, 0.9, 1];

/** A segment in the photo that is horizontal or vertical on the flat page, within `deviation` as a slope. */
export interface Constraint {
  start: Point;
  end: Point;
  deviation: number;
}

export interface PageConstraints {
  horizontal: Constraint[];
  vertical: Constraint[];
}

function isOnPhotoBorder({ x, y }: Point): boolean {
  return Math.min(x, y, 1 - x, 1 - y) < PHOTO_BORDER_TOLERANCE;
}

function splitPolyline(points: Point[], deviation: number, stride = 1): Constraint[] {
  const constraints: Constraint[] = [];
  for (let index = 0; index < points.length - 1; index += stride) {
    const end = points[Math.min(index + stride, points.length - 1)];
    constraints.push({ start: points[index], end, deviation });
  }
  return constraints;
}

function getEdgeConstraints({ corners, edges }: PageOutline, hasText: boolean): Constraint[] {
  if (!edges) {
    // With nothing else to go by, the page is taken to be a plane: its edges are straight.
    if (hasText) return [];
    const [topLeft, topRight, bottomRight, bottomLeft] = corners;
    return [
      [topLeft, topRight],
      [bottomLeft, bottomRight],
    ].flatMap(([start, end]) =>
      splitPolyline(
        STRAIGHT_EDGE_FRACTIONS.map((fraction) => interpolatePoints(start, end, fraction)),
        PAGE_EDGE_DEVIATION,
      ),
    );
  }
  return [edges.top, edges.bottom]
    .flatMap((edge) =>
      splitPolyline(edge, PAGE_EDGE_DEVIATION, Math.ceil(edge.length / MAX_EDGE_SEGMENT_COUNT)),
    )
    .filter(({ start, end }) => !isOnPhotoBorder(start) && !isOnPhotoBorder(end));
}

function createSideConstraint([start, end]: Segment): Constraint {
  const isCut = isOnPhotoBorder({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 });
  return { start, end, deviation: isCut ? PHOTO_BORDER_DEVIATION : PAGE_SIDE_DEVIATION };
}

/** Lists everything that is known to be horizontal or vertical on the page. */
export function collectConstraints(outline: PageOutline, text?: TextEvidence): PageConstraints {
  const [topLeft, topRight, bottomRight, bottomLeft] = outline.corners;
  return {
    horizontal: [
      ...getEdgeConstraints(outline, text !== undefined),
      ...(text?.lines ?? []).flatMap((line) => splitPolyline(line, TEXT_LINE_DEVIATION)),
    ],
    vertical: [
      createSideConstraint([topLeft, bottomLeft]),
      createSideConstraint([topRight, bottomRight]),
      ...(text?.margins ?? []).map(([start, end]) => ({ start, end, deviation: TEXT_MARGIN_DEVIATION })),
    ],
  };
}
