import { applyViewport, drawMesh, readFlatPage, type PageViewport } from '../dewarp/mesh-rendering';
import { getGridPoints, getTriangleIndices } from '../dewarp/page-mesh';
import type { PageMesh } from '../dewarp/types';
import type { Box, Size } from '../geometry/types';
import { createImageFromPixels, getImageSize, renderImage } from '../images/rendering';
import { withResources, type TrackResource } from '../images/resources';
import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  TileMode,
  VertexMode,
  type SkCanvas,
  type SkiaApi,
  type SkImage,
} from '../images/skia';
import type { PageAnalysis } from './page-analysis';
import {
  chooseTextToneCurve,
  findDensestPrint,
  INK_PATCH_SIZE,
  PICTURE_TONE_CURVE,
  type ToneCurve,
} from './tone-curve';

/** The longer side in pixels of the shading image, which covers the page's bounding box in the photo. */
const SHADING_IMAGE_SIDE = 240;
/** The shading is also drawn this much larger underneath, so that filtering finds no gap at the page's border. */
const SHADING_OVERSCAN = 1.05;
const LUMINANCE_WEIGHTS = [0.299, 0.587, 0.114];

interface PageSource {
  photo: SkImage;
  mesh: PageMesh;
  analysis: PageAnalysis;
}

/** Returns the inverse of the paper's colour in each cell. A colour dodge with it divides by that colour. */
function createShadingImage(skia: SkiaApi, { gridSize, illumination }: PageAnalysis): SkImage {
  const { brightness, redRatio, blueRatio } = illumination;
  const pixels = new Uint8ClampedArray(brightness.length * 4).fill(255);
  for (let cell = 0; cell < brightness.length; cell++) {
    pixels[cell * 4] = 255 - brightness[cell] * redRatio;
    pixels[cell * 4 + 1] = 255 - brightness[cell];
    pixels[cell * 4 + 2] = 255 - brightness[cell] * blueRatio;
  }
  return createImageFromPixels(skia, { ...gridSize, pixels: new Uint8Array(pixels.buffer) });
}

function createLinearShader(image: SkImage, localMatrix?: ReturnType<SkiaApi['Matrix']>) {
  return image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    localMatrix,
  );
}

/**
 * Returns the shading as a shader in the photo's pixels. A mesh has one set of texture coordinates, so
 * warping the small shading image back onto the photo lets one full-size pass remap and divide at once.
 */
function createShadingShader(skia: SkiaApi, { photo, mesh, analysis }: PageSource, track: TrackResource) {
  const { gridSize } = analysis;
  const cellPoints = getGridPoints(mesh).map(({ x, y }) => ({
    x: x * gridSize.width,
    y: y * gridSize.height,
  }));
  const vertices = track(
    skia.MakeVertices(
      VertexMode.Triangles,
      mesh.sourcePoints,
      cellPoints,
      undefined,
      getTriangleIndices(mesh),
    ),
  );
  const bounds = vertices.bounds();
  const paint = track(skia.Paint());
  paint.setShader(track(createLinearShader(track(createShadingImage(skia, analysis)))));
  const side = SHADING_IMAGE_SIDE;
  const image = renderImage(skia, { width: side, height: side }, (canvas) => {
    canvas.clear(skia.Color('black'));
    for (const scale of [SHADING_OVERSCAN, 1]) {
      canvas.save();
      canvas.translate(side / 2, side / 2);
      canvas.scale((scale * side) / bounds.width, (scale * side) / bounds.height);
      canvas.translate(-bounds.x - bounds.width / 2, -bounds.y - bounds.height / 2);
      canvas.drawVertices(vertices, BlendMode.Src, paint);
      canvas.restore();
    }
  });
  const toPhoto = track(skia.Matrix());
  toPhoto.scale(photo.width(), photo.height());
  toPhoto.translate(bounds.x, bounds.y);
  toPhoto.scale(bounds.width / side, bounds.height / side);
  return track(createLinearShader(track(image), toPhoto));
}

/** Returns the colour matrix that converts to gray and applies `curve`. */
function createToneMatrix({ blackPoint, whitePoint }: ToneCurve): number[] {
  const gain = 1 / (whitePoint - blackPoint);
  const grayRow = [...LUMINANCE_WEIGHTS.map((weight) => weight * gain), 0, -blackPoint * gain];
  return [...grayRow, ...grayRow, ...grayRow, 0, 0, 0, 1, 0];
}

function measureTextToneCurve(
  skia: SkiaApi,
  { photo, mesh, analysis }: PageSource,
  { size, region }: PageViewport,
) {
  const center = findDensestPrint(analysis);
  const width = (INK_PATCH_SIZE.width * region.width) / size.width;
  const height = (INK_PATCH_SIZE.height * region.height) / size.height;
  const patchRegion = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  return chooseTextToneCurve(readFlatPage(skia, photo, mesh, { size: INK_PATCH_SIZE, region: patchRegion }));
}

function convertCellsToRect(skia: SkiaApi, box: Box, { width, height }: Size) {
  return skia.XYWHRect(box.x / width, box.y / height, box.width / width, box.height / height);
}

/** Draws `viewport` of the flat page in gray: evenly lit, with white paper and without intruders. */
export function drawEnhancedPage(
  skia: SkiaApi,
  canvas: SkCanvas,
  source: PageSource,
  viewport: PageViewport,
): void {
  const { photo, mesh, analysis } = source;
  withResources((track) => {
    const paint = track(skia.Paint());
    const shading = createShadingShader(skia, source, track);
    paint.setShader(
      track(skia.Shader.MakeBlend(BlendMode.ColorDodge, track(createLinearShader(photo)), shading)),
    );
    paint.setBlendMode(BlendMode.Src);
    const drawTonedPage = (curve: ToneCurve, clips: Box[], clipOperation: ClipOp) => {
      canvas.save();
      for (const clip of clips)
        canvas.clipRect(convertCellsToRect(skia, clip, analysis.gridSize), clipOperation, false);
      paint.setColorFilter(track(skia.ColorFilter.MakeMatrix(createToneMatrix(curve))));
      drawMesh(skia, canvas, mesh, getImageSize(photo), paint);
      canvas.restore();
    };

    applyViewport(canvas, viewport);
    drawTonedPage(measureTextToneCurve(skia, source, viewport), analysis.pictures, ClipOp.Difference);
    for (const picture of analysis.pictures) drawTonedPage(PICTURE_TONE_CURVE, [picture], ClipOp.Intersect);

    const eraser = track(skia.Paint());
    eraser.setColor(skia.Color('white'));
    eraser.setAntiAlias(false);
    for (const box of analysis.erasures)
      canvas.drawRect(convertCellsToRect(skia, box, analysis.gridSize), eraser);
  });
}
