import { applyHomography, createQuadHomography, invertHomography } from '../geometry/homography';
import type { Point, Quad } from '../geometry/types';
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
/**
 * Only two verticals, this fraction of the page apart, measure the pitch. Without them the pitch is held
 * near zero, or the fit would explain every twist of the page by a steep camera.
 */
const MIN_VERTICAL_SEPARATION = 0.4;
const MEASURED_PITCH_DEVIATION = 0.5;
const UNMEASURED_PITCH_DEVIATION = 0.03;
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
  /** The expected pitch of the camera in radians, before any evidence. */
  pitchDeviation: number;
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
  const isCut = isOnPhotoBorder(interpolatePoints(start, end, 0.5));
  return { start, end, deviation: isCut ? PHOTO_BORDER_DEVIATION : PAGE_SIDE_DEVIATION };
}

/** Returns the distance between the outermost reliable `verticals`, as a fraction of the page's width. */
function measureSeparation(verticals: Constraint[], corners: Quad): number {
  const toPage = invertHomography(createQuadHomography(corners));
  const positions = verticals
    .filter(({ deviation }) => deviation < PHOTO_BORDER_DEVIATION)
    .map(({ start }) => applyHomography(toPage, start).x);
  return Math.max(...positions) - Math.min(...positions);
}

/** Lists everything that is known to be horizontal or vertical on the page. */
export function collectConstraints(outline: PageOutline, text?: TextEvidence): PageConstraints {
  const [topLeft, topRight, bottomRight, bottomLeft] = outline.corners;
  const vertical = [
    createSideConstraint([topLeft, bottomLeft]),
    createSideConstraint([topRight, bottomRight]),
    ...(text?.margins ?? []).map(([start, end]) => ({ start, end, deviation: TEXT_MARGIN_DEVIATION })),
  ];
  const isPitchMeasured = measureSeparation(vertical, outline.corners) >= MIN_VERTICAL_SEPARATION;
  return {
    horizontal: [
      ...getEdgeConstraints(outline, text !== undefined),
      ...(text?.lines ?? []).flatMap((line) => splitPolyline(line, TEXT_LINE_DEVIATION)),
    ],
    vertical,
    pitchDeviation: isPitchMeasured ? MEASURED_PITCH_DEVIATION : UNMEASURED_PITCH_DEVIATION,
  };
}
