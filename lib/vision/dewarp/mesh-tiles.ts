import type { Box, Size } from '../geometry/types';
import { VertexMode, type SkiaApi, type SkVertices } from '../images/skia';
import { FULL_MESH_RESOLUTION, getTriangleIndices } from './page-mesh';
import type { PageMesh } from './types';

/** The side of a tile in quads of a mesh with `FULL_MESH_RESOLUTION`. */
const TILE_SIDE = 5;
const TILE_COLUMN_COUNT = (FULL_MESH_RESOLUTION.columnCount - 1) / TILE_SIDE;
const TILE_ROW_COUNT = (FULL_MESH_RESOLUTION.rowCount - 1) / TILE_SIDE;
const TILE_TRIANGLE_INDICES = getTriangleIndices({ columnCount: TILE_SIDE + 1, rowCount: TILE_SIDE + 1 });

function createTile(skia: SkiaApi, mesh: PageMesh, photoSize: Size, tileIndex: number): SkVertices {
  const { columnCount, rowCount, sourcePoints } = mesh;
  const firstColumn = (tileIndex % TILE_COLUMN_COUNT) * TILE_SIDE;
  const firstRow = Math.floor(tileIndex / TILE_COLUMN_COUNT) * TILE_SIDE;
  const positions = [];
  const texturePoints = [];
  for (let row = firstRow; row <= firstRow + TILE_SIDE; row++) {
    for (let column = firstColumn; column <= firstColumn + TILE_SIDE; column++) {
      const { x, y } = sourcePoints[row * columnCount + column];
      positions.push({ x: column / (columnCount - 1), y: row / (rowCount - 1) });
      texturePoints.push({ x: x * photoSize.width, y: y * photoSize.height });
    }
  }
  return skia.MakeVertices(VertexMode.Triangles, positions, texturePoints, undefined, TILE_TRIANGLE_INDICES);
}

/**
 * As `createMeshVertices`, cut into row-major tiles. Skia sets up every triangle of a draw, even outside the clip,
 * so a small part of the page is drawn faster from its tiles. The caller disposes them.
 */
export function createMeshTiles(skia: SkiaApi, mesh: PageMesh, photoSize: Size): SkVertices[] {
  return Array.from({ length: TILE_COLUMN_COUNT * TILE_ROW_COUNT }, (_, tileIndex) =>
    createTile(skia, mesh, photoSize, tileIndex),
  );
}

/** Returns the indexes of the tiles that overlap `boxes`, which lie on a page of `pageSize` units. */
export function findOverlappedTiles(boxes: Box[], pageSize: Size): number[] {
  const tileWidth = pageSize.width / TILE_COLUMN_COUNT;
  const tileHeight = pageSize.height / TILE_ROW_COUNT;
  const tileIndexes = new Set<number>();
  for (const { x, y, width, height } of boxes) {
    for (let row = Math.floor(y / tileHeight); row * tileHeight < y + height; row++) {
      for (let column = Math.floor(x / tileWidth); column * tileWidth < x + width; column++)
        tileIndexes.add(row * TILE_COLUMN_COUNT + column);
    }
  }
  return [...tileIndexes];
}
