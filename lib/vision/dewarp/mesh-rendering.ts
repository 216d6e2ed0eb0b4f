import { getBoundingBox } from '../geometry/box';
import type { Box, Size } from '../geometry/types';
import {
  drawScaledImage,
  fitSize,
  getImageSize,
  renderImage,
  renderPixels,
  type RgbaImage,
} from '../images/rendering';
import { withResources } from '../images/resources';
import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  TileMode,
  VertexMode,
  type SkCanvas,
  type SkColor,
  type SkiaApi,
  type SkImage,
} from '../images/skia';
import { getGridPoints, getTexturePoints, getTriangleIndices } from './page-mesh';
import { measureQuad } from './page-size';
import type { PageMesh, PageOutline } from './types';

/** How far a fitted page may reach beyond its detected edges, or else its corners, as a fraction of its length. */
const SURROUNDINGS_FRACTIONS = { edges: 0.05, corners: 0.12 };
/** Up to this fraction beyond the photo, repeating its border pixels is not visible. */
const OVERHANG_TOLERANCE = 0.002;

/** An image of `size` pixels that shows `region` (0 to 1) of the flat page. */
export interface PageViewport {
  size: Size;
  region: Box;
}

/**
 * Returns `photo` scaled down until the page at `outline` is at most `maxPageSide` pixels long. Skia uses no
 * mipmaps on a mesh, so small renderings of the page would alias without it. Only the page and its surroundings
 * are drawn. The caller disposes the result.
 */
export function reducePhoto(
  skia: SkiaApi,
  photo: SkImage,
  outline: PageOutline,
  maxPageSide: number,
): SkImage {
  const { corners, edges } = outline;
  const photoSize = getImageSize(photo);
  const quadSize = measureQuad(corners, photoSize);
  const scale = maxPageSide / Math.max(quadSize.width, quadSize.height);
  const size = fitSize(photoSize, scale * Math.max(photoSize.width, photoSize.height));
  const padding = SURROUNDINGS_FRACTIONS[edges ? 'edges' : 'corners'] * maxPageSide;
  const points = edges ? [...corners, ...edges.top, ...edges.bottom] : corners;
  const { x, y, width, height } = getBoundingBox(
    points.map((point) => ({ x: point.x * size.width, y: point.y * size.height })),
  );
  const bounds = skia.XYWHRect(x - padding, y - padding, width + 2 * padding, height + 2 * padding);
  return renderImage(skia, size, (canvas) => {
    canvas.clear(skia.Color('transparent'));
    canvas.clipRect(bounds, ClipOp.Intersect, false);
    drawScaledImage(skia, canvas, photo, size);
  });
}

/** Scales `canvas` so that drawing in flat page coordinates (0 to 1) fills `viewport`. */
export function applyViewport(canvas: SkCanvas, { size, region }: PageViewport): void {
  canvas.scale(size.width / region.width, size.height / region.height);
  canvas.translate(-region.x, -region.y);
}

/**
 * Returns the flat page as the unit square, textured in the pixels of the photo. `colors` has one for each vertex.
 * The caller disposes the result.
 */
export function createMeshVertices(skia: SkiaApi, mesh: PageMesh, photoSize: Size, colors?: SkColor[]) {
  const texturePoints = getTexturePoints(mesh, photoSize);
  const indices = getTriangleIndices(mesh);
  return skia.MakeVertices(VertexMode.Triangles, getGridPoints(mesh), texturePoints, colors, indices);
}

/** Returns `photo` as a shader that is transparent outside it. The caller disposes the shader. */
export function createPhotoShader(photo: SkImage, { sourcePoints }: PageMesh) {
  // Decal doubles the cost of a pixel, so it is used only when the mesh leaves the photo.
  const leavesPhoto = sourcePoints.some(
    ({ x, y }) =>
      x < -OVERHANG_TOLERANCE ||
      y < -OVERHANG_TOLERANCE ||
      x > 1 + OVERHANG_TOLERANCE ||
      y > 1 + OVERHANG_TOLERANCE,
  );
  const tileMode = leavesPhoto ? TileMode.Decal : TileMode.Clamp;
  return photo.makeShaderOptions(tileMode, tileMode, FilterMode.Linear, MipmapMode.None);
}

/**
 * Draws `viewport` of the flat page in the photo's colours. Outside the photo the page is transparent, which the
 * default `blendMode` leaves undrawn. `BlendMode.Src` is faster.
 */
export function drawFlatPage(
  skia: SkiaApi,
  canvas: SkCanvas,
  photo: SkImage,
  mesh: PageMesh,
  viewport: PageViewport,
  blendMode = BlendMode.SrcOver,
): void {
  withResources((track) => {
    const paint = track(skia.Paint());
    paint.setShader(track(createPhotoShader(photo, mesh)));
    paint.setBlendMode(blendMode);
    applyViewport(canvas, viewport);
    canvas.drawVertices(track(createMeshVertices(skia, mesh, getImageSize(photo))), BlendMode.Src, paint);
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
    drawFlatPage(skia, canvas, photo, mesh, viewport, BlendMode.Src);
  });
}
