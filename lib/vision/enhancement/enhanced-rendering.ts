import {
  applyViewport,
  createPhotoShader,
  drawMesh,
  readFlatPage,
  WHOLE_PAGE,
  type PageViewport,
} from '../dewarp/mesh-rendering';
import { getGridPoints, getTriangleIndices } from '../dewarp/page-mesh';
import type { PageMesh } from '../dewarp/types';
import { createImageFromPixels, getImageSize, renderImage, type RgbaImage } from '../images/rendering';
import { withResources, type TrackResource } from '../images/resources';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  TileMode,
  VertexMode,
  type SkiaApi,
  type SkImage,
} from '../images/skia';
import { LUMINANCE_WEIGHTS } from './cell-grid';
import { findMaskRuns } from './masks';
import type { PageAnalysis } from './types';
import { computeToneLevels } from './tone-levels';

/** The side in pixels of the image of tone levels, which covers the page's bounding box in the photo. */
const LEVELS_IMAGE_SIDE = 200;
/** The levels are also drawn this much larger underneath, so that filtering finds no gap at the page's border. */
const LEVELS_OVERSCAN = 1.05;
/** A ramp from 0 that spans the whole range. */
const NEUTRAL_LEVELS_COLOR = '#00ff00';

/** Converts to gray on a linear ramp between the local black and white levels. Transparency counts as white. */
const TONE_SHADER_SOURCE = `
uniform shader photo;
uniform shader levels;

half4 main(float2 position) {
  half4 ramp = levels.eval(position);
  half luminance = dot(photo.eval(position), half4(${Object.values(LUMINANCE_WEIGHTS).join(', ')}, -1.0)) + 1.0;
  return half4(half3(saturate((luminance - ramp.r) / ramp.g)), 1.0);
}`;

interface AnalyzedPage {
  photo: SkImage;
  mesh: PageMesh;
  analysis: PageAnalysis;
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
 * Returns `levels` as a shader in the photo's pixels. A mesh has one set of texture coordinates, so warping
 * the small image back onto the photo lets a single full-size pass both flatten and enhance.
 */
function createLevelsShader(
  skia: SkiaApi,
  { photo, mesh }: AnalyzedPage,
  levels: RgbaImage,
  track: TrackResource,
) {
  const cellPoints = getGridPoints(mesh).map(({ x, y }) => ({ x: x * levels.width, y: y * levels.height }));
  const vertices = track(
    skia.MakeVertices(
      VertexMode.Triangles,
      mesh.sourcePoints,
      cellPoints,
      undefined,
      getTriangleIndices(mesh),
    ),
  );
  const { x, y, width, height } = vertices.bounds();
  const paint = track(skia.Paint());
  paint.setShader(track(createLinearShader(track(createImageFromPixels(skia, levels)))));
  const side = LEVELS_IMAGE_SIDE;
  const image = renderImage(skia, { width: side, height: side }, (canvas) => {
    canvas.clear(skia.Color(NEUTRAL_LEVELS_COLOR));
    for (const scale of [LEVELS_OVERSCAN, 1]) {
      canvas.save();
      canvas.translate(side / 2, side / 2);
      canvas.scale((scale * side) / width, (scale * side) / height);
      canvas.translate(-x - width / 2, -y - height / 2);
      canvas.drawVertices(vertices, BlendMode.Src, paint);
      canvas.restore();
    }
  });
  const toPhoto = track(skia.Matrix());
  toPhoto.scale(photo.width(), photo.height());
  toPhoto.translate(x, y);
  toPhoto.scale(width / side, height / side);
  return track(createLinearShader(track(image), toPhoto));
}

function createToneShader(skia: SkiaApi, page: AnalyzedPage, track: TrackResource) {
  const { photo, mesh, analysis } = page;

  // From the full-size photo, each pixel is a point sample with the ink's full contrast.
  const inkSamples = readFlatPage(skia, photo, mesh, {
    size: analysis.gridSize,
    region: WHOLE_PAGE,
  });
  const effect = skia.RuntimeEffect.Make(TONE_SHADER_SOURCE);
  if (!effect) throw new Error('Cannot compile TONE_SHADER_SOURCE');
  track(effect);
  const photoShader = track(createPhotoShader(photo, mesh));
  const levelsShader = createLevelsShader(skia, page, computeToneLevels(analysis, inkSamples), track);
  return track(effect.makeShaderWithChildren([], [photoShader, levelsShader]));
}

/** Returns `viewport` of the flat page in gray, with white paper and no occlusions. The caller disposes it. */
export function renderEnhancedPage(skia: SkiaApi, page: AnalyzedPage, viewport: PageViewport): SkImage {
  const { gridSize, erasures } = page.analysis;
  return withResources((track) => {
    const paint = track(skia.Paint());
    paint.setShader(createToneShader(skia, page, track));
    paint.setBlendMode(BlendMode.Src);
    const eraser = track(skia.Paint());
    eraser.setColor(skia.Color('white'));
    eraser.setAntiAlias(false);
    return renderImage(skia, viewport.size, (canvas) => {
      canvas.clear(skia.Color('white'));
      applyViewport(canvas, viewport);
      drawMesh(skia, canvas, page.mesh, getImageSize(page.photo), paint);
      canvas.scale(1 / gridSize.width, 1 / gridSize.height);
      for (const { x, y, width, height } of findMaskRuns(erasures, gridSize))
        canvas.drawRect(skia.XYWHRect(x, y, width, height), eraser);
    });
  });
}
