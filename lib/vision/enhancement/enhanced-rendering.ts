import {
  applyViewport,
  createMeshVertices,
  createPhotoShader,
  readFlatPage,
  type PageViewport,
} from '../dewarp/mesh-rendering';
import type { PageMesh } from '../dewarp/types';
import { WHOLE_PAGE } from '../geometry/box';
import type { Box, Size } from '../geometry/types';
import { getImageSize, renderImage } from '../images/rendering';
import { withResources } from '../images/resources';
import { BlendMode, ClipOp, type SkCanvas, type SkiaApi, type SkImage } from '../images/skia';
import { LUMINANCE_WEIGHTS } from './cell-grid';
import { createGainShader } from './gain-shader';
import { findMaskRuns } from './masks';
import { computeToneLevels, type ToneZone } from './tone-levels';
import type { PageAnalysis } from './types';

interface AnalyzedPage {
  photo: SkImage;
  mesh: PageMesh;
  analysis: PageAnalysis;
}

/** Converts to gray on a linear ramp between two luminances (0 to 1). Transparency counts as white. */
function createRampFilter(skia: SkiaApi, blackLuminance: number, whiteLuminance: number) {
  const slope = 1 / (whiteLuminance - blackLuminance);
  const { red, green, blue } = LUMINANCE_WEIGHTS;
  const grayRow = [slope * red, slope * green, slope * blue, -slope * blackLuminance - 1, 1];
  const opaqueRow = [0, 0, 0, 0, 1];
  return skia.ColorFilter.MakeMatrix([...grayRow, ...grayRow, ...grayRow, ...opaqueRow]);
}

/** Clips `canvas`, which is in page coordinates (0 to 1), by `boxes` in cells of `gridSize`. */
function clipByCells(skia: SkiaApi, canvas: SkCanvas, boxes: Box[], gridSize: Size, operation: ClipOp): void {
  withResources((track) => {
    const builder = track(skia.PathBuilder.Make());
    for (const box of boxes) builder.addRect(box);
    builder.transform(track(skia.Matrix()).scale(1 / gridSize.width, 1 / gridSize.height));
    canvas.clipPath(track(builder.detach()), operation, false);
  });
}

/**
 * Returns `viewport` of the flat page in gray, with white paper and no occlusions. The caller disposes it.
 * Each pixel is shaded once at most, by built-in stages: a runtime shader takes twice as long on the CPU.
 */
export function renderEnhancedPage(
  skia: SkiaApi,
  { photo, mesh, analysis }: AnalyzedPage,
  viewport: PageViewport,
): SkImage {
  const { gridSize, erasures } = analysis;
  const photoSize = getImageSize(photo);
  // From the full-size photo, each pixel is a point sample with the ink's full contrast.
  const inkSamples = readFlatPage(skia, photo, mesh, { size: gridSize, region: WHOLE_PAGE });
  const { gains, whiteLevel, pictureZone, printZones } = computeToneLevels(analysis, inkSamples);

  return withResources((track) => {
    const vertices = track(createMeshVertices(skia, mesh, photoSize));
    const photoShader = track(createPhotoShader(photo, mesh));
    const gainShader = track(createGainShader(skia, gains, mesh, photoSize));
    const paint = track(skia.Paint());
    paint.setShader(track(skia.Shader.MakeBlend(BlendMode.Modulate, photoShader, gainShader)));
    paint.setBlendMode(BlendMode.Src);

    function drawZone(canvas: SkCanvas, { boxes, blackLevel }: ToneZone): void {
      paint.setColorFilter(track(createRampFilter(skia, blackLevel * whiteLevel, whiteLevel)));
      canvas.save();
      clipByCells(skia, canvas, boxes, gridSize, ClipOp.Intersect);
      canvas.drawVertices(vertices, BlendMode.Src, paint);
      canvas.restore();
    }

    return renderImage(skia, viewport.size, (canvas) => {
      canvas.clear(skia.Color('white'));
      applyViewport(canvas, viewport);
      clipByCells(skia, canvas, findMaskRuns(erasures, gridSize), gridSize, ClipOp.Difference);
      drawZone(canvas, pictureZone);
      clipByCells(skia, canvas, pictureZone.boxes, gridSize, ClipOp.Difference);
      for (const zone of printZones) drawZone(canvas, zone);
    });
  });
}
