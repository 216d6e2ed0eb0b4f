import type { Point, Size } from '../geometry/types';
import type { FlatPage, MeshResolution, PageMesh } from './types';

/** Fine enough that a triangle's affine map stays within a fraction of a pixel of the surface. */
export const FULL_MESH_RESOLUTION: MeshResolution = { columnCount: 41, rowCount: 21 };

/** The app uses a few resolutions, each many times a page. */
function cacheByResolution<Result>(compute: (resolution: MeshResolution) => Result) {
  const resultsByResolution = new Map<string, Result>();
  return (resolution: MeshResolution): Result => {
    const key = `${resolution.columnCount}x${resolution.rowCount}`;
    const result = resultsByResolution.get(key) ?? compute(resolution);
    resultsByResolution.set(key, result);
    return result;
  };
}

function computeGridPoints({ columnCount, rowCount }: MeshResolution): Point[] {
  const points: Point[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      points.push({ x: column / (columnCount - 1), y: row / (rowCount - 1) });
    }
  }
  return points;
}

function computeTriangleIndices({ columnCount, rowCount }: MeshResolution): number[] {
  const indices: number[] = [];
  for (let row = 0; row < rowCount - 1; row++) {
    for (let column = 0; column < columnCount - 1; column++) {
      const upper = row * columnCount + column;
      const lower = upper + columnCount;
      indices.push(upper, upper + 1, lower, upper + 1, lower + 1, lower);
    }
  }
  return indices;
}

/** Returns the row-major vertices of a mesh on the flat page, from (0, 0) to (1, 1). Callers share the result. */
export const getGridPoints = cacheByResolution(computeGridPoints);

/** Returns three vertex indices for each triangle of a mesh. Callers share the result. */
export const getTriangleIndices = cacheByResolution(computeTriangleIndices);

/** Returns the vertices of `mesh` in the pixels of its photo. */
export function getTexturePoints({ sourcePoints }: PageMesh, { width, height }: Size): Point[] {
  return sourcePoints.map(({ x, y }) => ({ x: x * width, y: y * height }));
}

export function buildPageMesh(page: FlatPage, resolution: MeshResolution): PageMesh {
  return { ...resolution, aspect: page.aspect, sourcePoints: getGridPoints(resolution).map(page.mapToPhoto) };
}
