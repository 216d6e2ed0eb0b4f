import type { Box, Point, Size } from '../geometry/types';
import { VertexMode, type SkiaApi, type SkVertices } from '../images/skia';
import { FULL_MESH_RESOLUTION, getGridPoints, getTexturePoints, getTriangleIndices } from './page-mesh';
import type { PageMesh } from './types';

/** In quads. It divides the number of quads along both sides of the mesh. */
const TILE_SIDE = 5;
const TILE_COLUMN_COUNT = (FULL_MESH_RESOLUTION.columnCount - 1) / TILE_SIDE;
const TILE_ROW_COUNT = (FULL_MESH_RESOLUTION.rowCount - 1) / TILE_SIDE;
const TILE_RESOLUTION = { columnCount: TILE_SIDE + 1, rowCount: TILE_SIDE + 1 };

/** Returns those of a mesh's row-major `points` that belong to one tile. */
function selectTilePoints(points: Point[], tileIndex: number): Point[] {
  const firstColumn = (tileIndex % TILE_COLUMN_COUNT) * TILE_SIDE;
  const firstRow = Math.floor(tileIndex / TILE_COLUMN_COUNT) * TILE_SIDE;
  const tilePoints: Point[] = [];
  for (let row = firstRow; row <= firstRow + TILE_SIDE; row++) {
    const start = row * FULL_MESH_RESOLUTION.columnCount + firstColumn;
    tilePoints.push(...points.slice(start, start + TILE_RESOLUTION.columnCount));
  }
  return tilePoints;
}

/**
 * As `createMeshVertices` for a `mesh` of `FULL_MESH_RESOLUTION`, cut into row-major tiles. Skia sets up every
 * triangle of a draw, even outside the clip, so a part of the page is drawn faster from its tiles.
 * The caller disposes them.
 */
export function createMeshTiles(skia: SkiaApi, mesh: PageMesh, photoSize: Size): SkVertices[] {
  const texturePoints = getTexturePoints(mesh, photoSize);
  return Array.from({ length: TILE_COLUMN_COUNT * TILE_ROW_COUNT }, (_, tileIndex) =>
    skia.MakeVertices(
      VertexMode.Triangles,
      selectTilePoints(getGridPoints(mesh), tileIndex),
      selectTilePoints(texturePoints, tileIndex),
      undefined,
      getTriangleIndices(TILE_RESOLUTION),
    ),
  );
}

/** Returns the indexes of the tiles that overlap or touch `boxes`, which lie on a page of `pageSize` units. */
export function findTouchedTiles(boxes: Box[], pageSize: Size): number[] {
  const tileWidth = pageSize.width / TILE_COLUMN_COUNT;
  const tileHeight = pageSize.height / TILE_ROW_COUNT;
  const tileIndexes = new Set<number>();
  for (const { x, y, width, height } of boxes) {
    // Rounding may give a pixel on a shared border to either tile.
    const firstColumn = Math.max(0, Math.ceil(x / tileWidth) - 1);
    const lastColumn = Math.min(TILE_COLUMN_COUNT - 1, Math.floor((x + width) / tileWidth));
    const lastRow = Math.min(TILE_ROW_COUNT - 1, Math.floor((y + height) / tileHeight));
    for (let row = Math.max(0, Math.ceil(y / tileHeight) - 1); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++)
        tileIndexes.add(row * TILE_COLUMN_COUNT + column);
    }
  }
  return [...tileIndexes];
}
