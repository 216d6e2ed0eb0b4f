import { applyHomography, createQuadHomography, invertHomography } from '../geometry/homography';
import { computeQuadArea } from '../geometry/quad';
import { computeQuantile } from '../geometry/statistics';
import type { Point, Quad, Size } from '../geometry/types';
import { getGridPoints } from './page-mesh';
import { measureQuad } from './page-size';
import { correctResidual } from './residual-field';
import { fitPageSurface, type SurfaceFitOptions } from './surface-fit';
import type { FlatPage, PageMapping, PageOutline } from './types';

/** The share of an edge's points that may lie outside the page, as noise or under a finger. */
const EDGE_OUTLIER_FRACTION = 0.2;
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

/** Rescales the page coordinates of `mapping` so that the rectangle around `outline` runs from 0 to 1. */
function fitToOutline(mapping: PageMapping, unitAspect: number, { corners, edges }: PageOutline): FlatPage {
  const mapToY = (points: Point[]) => points.map((point) => mapping.mapToPage(point).y);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const cornerX = corners.map((corner) => mapping.mapToPage(corner).x);
  const left = Math.min(...cornerX);
  const width = Math.max(...cornerX) - left;
  const top = computeQuantile(mapToY(edges?.top ?? [topLeft, topRight]), EDGE_OUTLIER_FRACTION);
  const bottom = computeQuantile(
    mapToY(edges?.bottom ?? [bottomLeft, bottomRight]),
    1 - EDGE_OUTLIER_FRACTION,
  );
  const height = bottom - top;
  return {
    aspect: (unitAspect * height) / width,
    mapToPhoto: ({ x, y }) => mapping.mapToPhoto({ x: left + x * width, y: top + y * height }),
    mapToPage(photoPoint) {
      const { x, y } = mapping.mapToPage(photoPoint);
      return { x: (x - left) / width, y: (y - top) / height };
    },
  };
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
  const cylinder = fitToOutline(surface, 1, outline);
  if (!isPagePlausible(cylinder, outline.corners, photoSize)) {
    const hasOptions = options.text !== undefined || options.initialPose !== undefined;
    return hasOptions ? fitFlatPage(outline, photoSize) : createPlainCrop(outline.corners, photoSize);
  }
  const page = options.text
    ? fitToOutline(correctResidual(cylinder, options.text.lines), cylinder.aspect, outline)
    : cylinder;
  return { ...page, pose: surface.pose };
}
