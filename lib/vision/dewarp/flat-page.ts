import { applyHomography, createQuadHomography, invertHomography } from '../geometry/homography';
import { computeQuadArea } from '../geometry/quad';
import { computeQuantile } from '../geometry/statistics';
import type { Box, Point, Quad, Size } from '../geometry/types';
import { getGridPoints } from './page-mesh';
import { measureQuad } from './page-size';
import { correctResidual } from './residual-field';
import { fitPageSurface, type SurfaceFitOptions } from './surface-fit';
import type { FlatPage, PageMapping, PageOutline } from './types';

/** The share of an edge's points that may lie outside the page, as noise or under a finger. */
const EDGE_OUTLIER_FRACTION = 0.2;
/** The least distance from a text line's centre to the page's top or bottom, as a fraction of its height. */
const MIN_TEXT_CLEARANCE = 0.025;
/** Limits for a fitted page's aspect and its area in the photo, as factors of those of its corners' quad. */
const MAX_ASPECT_FACTOR = 1.8;
const MAX_AREA_FACTOR = 1.6;
const VALIDATION_RESOLUTION = { columnCount: 5, rowCount: 3 };

/** Returns the plain perspective crop of `corners`. */
export function createPlainCrop(corners: Quad, photoSize: Size): FlatPage {
  const toPhoto = createQuadHomography(corners);
  const toPage = invertHomography(toPhoto);
  const { width, height } = measureQuad(corners, photoSize);
  return {
    aspect: height / width,
    mapToPhoto: (point) => applyHomography(toPhoto, point),
    mapToPage: (point) => applyHomography(toPage, point),
  };
}

/** Returns the rectangle around `outline` in the page coordinates of `mapping`. */
function measureOutlineBounds(mapping: PageMapping, { corners, edges }: PageOutline): Box {
  const mapToY = (points: Point[]) => points.map((point) => mapping.mapToPage(point).y);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const cornerX = corners.map((corner) => mapping.mapToPage(corner).x);
  const x = Math.min(...cornerX);
  const y = computeQuantile(mapToY(edges?.top ?? [topLeft, topRight]), EDGE_OUTLIER_FRACTION);
  const bottom = computeQuantile(
    mapToY(edges?.bottom ?? [bottomLeft, bottomRight]),
    1 - EDGE_OUTLIER_FRACTION,
  );
  return { x, y, width: Math.max(...cornerX) - x, height: bottom - y };
}

/** Extends `bounds` up and down to clear `lines`. A detected edge, or the frame, may run through the text. */
function includeTextLines(bounds: Box, mapping: PageMapping, lines: Point[][]): Box {
  const lineY = lines.map((line) => mapping.mapToPage(line[line.length >> 1]).y);
  const clearance = MIN_TEXT_CLEARANCE * bounds.height;
  const y = Math.min(bounds.y, Math.min(...lineY) - clearance);
  const bottom = Math.max(bounds.y + bounds.height, Math.max(...lineY) + clearance);
  return { ...bounds, y, height: bottom - y };
}

/** Rescales the page coordinates of `mapping`, whose unit square has `unitAspect`, to run from 0 to 1 in `bounds`. */
function cropMapping(
  mapping: PageMapping,
  unitAspect: number,
  { x: left, y: top, width, height }: Box,
): FlatPage {
  return {
    aspect: (unitAspect * height) / width,
    mapToPhoto: ({ x, y }) => mapping.mapToPhoto({ x: left + x * width, y: top + y * height }),
    mapToPage(photoPoint) {
      const { x, y } = mapping.mapToPage(photoPoint);
      return { x: (x - left) / width, y: (y - top) / height };
    },
  };
}

function refineWithText(cylinder: FlatPage, outline: PageOutline, lines: Point[][]): FlatPage {
  const mapping = correctResidual(cylinder, lines);
  const bounds = measureOutlineBounds(mapping, outline);
  const isSetByUser = outline.edges === null;
  return cropMapping(
    mapping,
    cylinder.aspect,
    isSetByUser ? bounds : includeTextLines(bounds, mapping, lines),
  );
}

function isWithinFactor(ratio: number, maxFactor: number): boolean {
  return ratio <= maxFactor && ratio >= 1 / maxFactor;
}

/** Returns whether `page` has no fold, and resembles the quad of `corners` in aspect and area. */
function isPagePlausible(page: FlatPage, corners: Quad, photoSize: Size): boolean {
  const { columnCount } = VALIDATION_RESOLUTION;
  const points = getGridPoints(VALIDATION_RESOLUTION).map(page.mapToPhoto);
  let area = 0;
  for (let index = columnCount; index < points.length; index++) {
    if (index % columnCount === 0) continue;
    const upper = index - columnCount;
    const cellArea = computeQuadArea([points[upper - 1], points[upper], points[index], points[index - 1]]);
    if (!(cellArea > 0)) return false;
    area += cellArea;
  }
  const quadSize = measureQuad(corners, photoSize);
  return (
    isWithinFactor(area / computeQuadArea(corners), MAX_AREA_FACTOR) &&
    isWithinFactor((page.aspect * quadSize.width) / quadSize.height, MAX_ASPECT_FACTOR)
  );
}

/**
 * Returns the first plausible model of a page among: the surface fitted to its text and outline,
 * the surface fitted to its outline, and the plain crop. The corners of `outline` must be convex.
 */
export function fitFlatPage(
  outline: PageOutline,
  photoSize: Size,
  options: SurfaceFitOptions = {},
): FlatPage {
  const surface = fitPageSurface(outline, photoSize, options);
  const cylinder = cropMapping(surface, 1, measureOutlineBounds(surface, outline));
  if (!isPagePlausible(cylinder, outline.corners, photoSize)) {
    const hasOptions = options.text !== undefined || options.initialPose !== undefined;
    return hasOptions ? fitFlatPage(outline, photoSize) : createPlainCrop(outline.corners, photoSize);
  }
  const page = options.text ? refineWithText(cylinder, outline, options.text.lines) : cylinder;
  return { ...page, pose: surface.pose };
}
