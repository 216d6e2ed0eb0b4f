import type { Box, Point, Size } from '@/lib/vision/geometry/types';
import { createImageFromPixels } from '@/lib/vision/images/rendering';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkiaApi,
  TileMode,
  VertexMode,
} from '@/lib/vision/images/skia';
import type { PreviewFrame, PreviewMesh } from '@/lib/vision/live/types';

const PAGE_GAP = 4;

/** Returns a box for each page: side by side, equally high, and as large as fits centred in `size`. */
export function layoutPreviewPages(pages: Pick<PreviewMesh, 'aspect'>[], size: Size): Box[] {
  const totalGap = PAGE_GAP * (pages.length - 1);
  const widthPerHeight = pages.reduce((sum, { aspect }) => sum + 1 / aspect, 0);
  const height = Math.min(size.height, (size.width - totalGap) / widthPerHeight);
  let x = (size.width - totalGap - height * widthPerHeight) / 2;
  return pages.map(({ aspect }) => {
    const box = { x, y: (size.height - height) / 2, width: height / aspect, height };
    x += box.width + PAGE_GAP;
    return box;
  });
}

function createVertices(skia: SkiaApi, mesh: PreviewMesh, frame: Size, box: Box) {
  const { columnCount, rowCount, sourcePoints } = mesh;
  const positions: Point[] = [];
  const indices: number[] = [];
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      const index = positions.length;
      positions.push({
        x: box.x + (box.width * column) / (columnCount - 1),
        y: box.y + (box.height * row) / (rowCount - 1),
      });
      if (row === 0 || column === 0) continue;
      const above = index - columnCount;
      indices.push(above - 1, above, index, above - 1, index, index - 1);
    }
  }
  const texturePoints = sourcePoints.map(({ x, y }) => ({ x: x * frame.width, y: y * frame.height }));
  return skia.MakeVertices(VertexMode.Triangles, positions, texturePoints, undefined, indices);
}

/** Draws the pages of `frame` flattened by `meshes`, where `layoutPreviewPages` puts them in `size`. */
export function drawFlatPreview(
  skia: SkiaApi,
  canvas: SkCanvas,
  { frame, meshes }: { frame: PreviewFrame; meshes: PreviewMesh[] },
  size: Size,
): void {
  const image = createImageFromPixels(skia, frame);
  const shader = image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None);
  const paint = skia.Paint();
  paint.setShader(shader);
  layoutPreviewPages(meshes, size).forEach((box, index) => {
    const vertices = createVertices(skia, meshes[index], frame, box);
    canvas.drawVertices(vertices, BlendMode.SrcOver, paint);
    vertices.dispose();
  });
  for (const resource of [paint, shader, image]) resource.dispose();
}
