import type { DetectedPage, Point, Size } from '@/lib/vision/geometry/types';
import { interpolatePoints } from '@/lib/vision/geometry/vector';

/** Every edge gets the same number of points, so that one outline can be eased into the next. */
const EDGE_POINT_COUNT = 17;

function resampleEdge(edge: Point[]): Point[] {
  return Array.from({ length: EDGE_POINT_COUNT }, (_, index) => {
    const position = (index * (edge.length - 1)) / (EDGE_POINT_COUNT - 1);
    return interpolatePoints(edge[Math.floor(position)], edge[Math.ceil(position)], position % 1);
  });
}

/** Returns the outline of `pages` in a view of `size`, as x, y pairs clockwise from the top left. */
export function getOutlineCoordinates(pages: DetectedPage[], { width, height }: Size): number[] {
  const top = pages.flatMap(({ edges }) => resampleEdge(edges.top));
  const bottom = pages.flatMap(({ edges }) => resampleEdge(edges.bottom));
  return [...top, ...bottom.reverse()].flatMap(({ x, y }) => [x * width, y * height]);
}

/** Returns the SVG path through `coordinates`. */
export function formatOutlinePath(coordinates: number[]): string {
  'worklet';
  if (coordinates.length === 0) return 'M0 0';
  return `M${coordinates.map((coordinate) => coordinate.toFixed(1)).join(' ')}Z`;
}

/** Returns the SVG path of the spine, which joins the ends of the left page's edges. */
export function formatSpinePath(coordinates: number[]): string {
  'worklet';
  const edgeLength = 2 * EDGE_POINT_COUNT;
  if (coordinates.length !== 4 * edgeLength) return 'M0 0';
  const top = coordinates.slice(edgeLength - 2, edgeLength);
  const bottom = coordinates.slice(3 * edgeLength, 3 * edgeLength + 2);
  return `M${[...top, ...bottom].map((coordinate) => coordinate.toFixed(1)).join(' ')}`;
}
