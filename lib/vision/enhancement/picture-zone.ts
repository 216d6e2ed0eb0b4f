import { getGridPoints } from '../dewarp/page-mesh';
import type { MeshResolution } from '../dewarp/types';
import type { SkColor } from '../images/skia';
import { findMaskRuns, subtractMask } from './masks';
import { PICTURE_BLACK_POINT, PICTURE_WHITE_POINT } from './tone-levels';
import type { ToneZone } from './tone-zones';
import type { PageAnalysis } from './types';

/** An 8-bit gain is precise enough for paper down to this fraction of the page's brightest. */
const MIN_PAPER_LUMINANCE_FRACTION = 0.125;

export interface PictureZone extends ToneZone {
  /** A gray for each vertex of the mesh. The photo multiplied by them is evenly lit. */
  gains: SkColor[];
}

/** Returns the pictures as one zone, or null without any. Steps between zones would show in their midtones. */
export function computePictureZone(analysis: PageAnalysis, mesh: MeshResolution): PictureZone | null {
  const { gridSize, paperLuminance, pictures, erasures } = analysis;
  if (!pictures.includes(1)) return null;
  const luminances = getGridPoints(mesh).map(({ x, y }) => {
    const row = Math.round(y * (gridSize.height - 1));
    return paperLuminance[row * gridSize.width + Math.round(x * (gridSize.width - 1))] || 1;
  });
  const evenLuminance = Math.max(
    Math.min(...luminances),
    MIN_PAPER_LUMINANCE_FRACTION * Math.max(...luminances),
  );
  return {
    boxes: findMaskRuns(subtractMask(pictures, erasures), gridSize),
    blackLuminance: (PICTURE_BLACK_POINT * evenLuminance) / 255,
    whiteLuminance: (PICTURE_WHITE_POINT * evenLuminance) / 255,
    gains: luminances.map((luminance) => {
      const gain = Math.min(1, evenLuminance / luminance);
      return Float32Array.of(gain, gain, gain, 1);
    }),
  };
}
