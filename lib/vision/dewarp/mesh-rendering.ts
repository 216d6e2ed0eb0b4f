import type { Box, Size } from '../geometry/types';
import { getImageSize, renderPixels, type RgbaImage } from '../images/rendering';
import { withResources } from '../images/resources';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  TileMode,
  VertexMode,
  type SkCanvas,
  type SkiaApi,
  type SkImage,
  type SkPaint,
} from '../images/skia';
import { getGridPoints, getTriangleIndices } from './page-mesh';
import type { PageMesh } from './types';

export const WHOLE_PAGE: Box = { x: 0, y: 0, width: 1, height: 1 };

/** An image of `size` pixels that shows `region` (0 to 1) of the flat page. */
export interface PageViewport {
  size: Size;
  region: Box;
  /** Whether each pixel is a point sample, which keeps the ink's full contrast, instead of an area's mean. */
  isPointSampled?: boolean;
}

/** Scales `canvas` so that drawing in flat page coordinates (0 to 1) fills `viewport`. */
export function applyViewport(canvas: SkCanvas, { size, region }: PageViewport): void {
  canvas.scale(size.width / region.width, size.height / region.height);
  canvas.translate(-region.x, -region.y);
}

/** Draws the flat page into the unit square. The shader of `paint` is sampled in the pixels of the photo. */
export function drawMesh(
  skia: SkiaApi,
  canvas: SkCanvas,
  mesh: PageMesh,
  photoSize: Size,
  paint: SkPaint,
): void {
  const texturePoints = mesh.sourcePoints.map(({ x, y }) => ({
    x: x * photoSize.width,
    y: y * photoSize.height,
  }));
  const indices = getTriangleIndices(mesh);
  const vertices = skia.MakeVertices(
    VertexMode.Triangles,
    getGridPoints(mesh),
    texturePoints,
    undefined,
    indices,
  );
  canvas.drawVertices(vertices, BlendMode.Src, paint);
  vertices.dispose();
}

/** Draws `viewport` of the flat page in the photo's colours. What lies outside the photo is left undrawn. */
export function drawFlatPage(
  skia: SkiaApi,
  canvas: SkCanvas,
  photo: SkImage,
  mesh: PageMesh,
  viewport: PageViewport,
): void {
  withResources((track) => {
    const paint = track(skia.Paint());
    const mipmapMode = viewport.isPointSampled ? MipmapMode.None : MipmapMode.Nearest;
    paint.setShader(
      track(photo.makeShaderOptions(TileMode.Decal, TileMode.Decal, FilterMode.Linear, mipmapMode)),
    );
    applyViewport(canvas, viewport);
    drawMesh(skia, canvas, mesh, getImageSize(photo), paint);
  });
}

/** Returns the pixels of `viewport`. Those outside the photo are transparent black. */
export function readFlatPage(
  skia: SkiaApi,
  photo: SkImage,
  mesh: PageMesh,
  viewport: PageViewport,
): RgbaImage {
  return renderPixels(skia, viewport.size, (canvas) => {
    canvas.clear(skia.Color('transparent'));
    drawFlatPage(skia, canvas, photo, mesh, viewport);
  });
}
