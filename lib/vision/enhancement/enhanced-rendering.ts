import {
  applyViewport,
  createMeshVertices,
  createPhotoShader,
  readFlatPage,
  type PageViewport,
} from '../dewarp/mesh-rendering';
import { createMeshTiles, findTouchedTiles } from '../dewarp/mesh-tiles';
import type { PageMesh } from '../dewarp/types';
import { WHOLE_PAGE } from '../geometry/box';
import type { Box, Size } from '../geometry/types';
import { getImageSize, renderImage } from '../images/rendering';
import { withResources } from '../images/resources';
import {
  BlendMode,
  ClipOp,
  type SkCanvas,
  type SkiaApi,
  type SkImage,
  type SkVertices,
} from '../images/skia';
import { LUMINANCE_WEIGHTS } from './cell-grid';
import { computePictureZone } from './picture-zone';
import { computeToneLevels } from './tone-levels';
import { groupIntoZones, type ToneZone } from './tone-zones';
import type { PageAnalysis } from './types';

interface AnalyzedPage {
  photo: SkImage;
  mesh: PageMesh;
  analysis: PageAnalysis;
}

/** Converts to gray on a zone's linear ramp. Transparency counts as white. */
function createRampFilter(skia: SkiaApi, { blackLuminance, whiteLuminance }: ToneZone) {
  const slope = 1 / (whiteLuminance - blackLuminance);
  const { red, green, blue } = LUMINANCE_WEIGHTS;
  const grayRow = [slope * red, slope * green, slope * blue, -slope * blackLuminance - 1, 1];
  const opaqueRow = [0, 0, 0, 0, 1];
  return skia.ColorFilter.MakeMatrix([...grayRow, ...grayRow, ...grayRow, ...opaqueRow]);
}

/** Clips `canvas`, which is in page coordinates (0 to 1), to `boxes` in cells of `gridSize`. */
function clipToCells(skia: SkiaApi, canvas: SkCanvas, boxes: Box[], gridSize: Size): void {
  withResources((track) => {
    const builder = track(skia.PathBuilder.Make());
    for (const box of boxes) builder.addRect(box);
    builder.transform(track(skia.Matrix()).scale(1 / gridSize.width, 1 / gridSize.height));
    canvas.clipPath(track(builder.detach()), ClipOp.Intersect, false);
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
  const { gridSize } = analysis;
  const photoSize = getImageSize(photo);
  // From the full-size photo, each pixel is a point sample with the ink's full contrast.
  const inkSamples = readFlatPage(skia, photo, mesh, { size: gridSize, region: WHOLE_PAGE });
  const printZones = groupIntoZones(analysis, computeToneLevels(analysis, inkSamples));
  const pictureZone = computePictureZone(analysis, mesh);

  return withResources((track) => {
    const paint = track(skia.Paint());
    paint.setShader(track(createPhotoShader(photo, mesh)));
    paint.setBlendMode(BlendMode.Src);

    function drawZone(canvas: SkCanvas, zone: ToneZone, meshParts: SkVertices[]): void {
      paint.setColorFilter(track(createRampFilter(skia, zone)));
      canvas.save();
      clipToCells(skia, canvas, zone.boxes, gridSize);
      // The blend mode multiplies the photo by the vertices' colours, if they have any.
      for (const vertices of meshParts) canvas.drawVertices(vertices, BlendMode.Modulate, paint);
      canvas.restore();
    }

    return renderImage(skia, viewport.size, (canvas) => {
      canvas.clear(skia.Color('white'));
      applyViewport(canvas, viewport);
      const tiles = createMeshTiles(skia, mesh, photoSize).map(track);
      for (const zone of printZones) {
        const zoneTiles = findTouchedTiles(zone.boxes, gridSize).map((tileIndex) => tiles[tileIndex]);
        drawZone(canvas, zone, zoneTiles);
      }
      if (pictureZone)
        drawZone(canvas, pictureZone, [track(createMeshVertices(skia, mesh, photoSize, pictureZone.gains))]);
    });
  });
}
