import type { CellGrid } from './cell-grid';
import {
  countCellsInMask,
  dilateMask,
  fillRegion,
  findRegions,
  measureBorderDepth,
  subtractMask,
  type Mask,
  type Region,
} from './masks';

/** A cell has ink when its darkest pixel is below this fraction of the paper's brightness. */
const INK_BRIGHTNESS_RATIO = 0.8;
/** Marks that reach further into the page than this fraction of it are always print. */
const MAX_ARTIFACT_DEPTH = 0.09;
/** A mark this long (as a fraction of the page's height) and this thin (in cells) is the edge of a sheet. */
const MIN_EDGE_LINE_LENGTH = 0.08;
const MAX_EDGE_LINE_THICKNESS = 3;

export interface InkMasks {
  ink: Mask;
  /** Marks at the border that are not this page's print: sheet edges, the crease, the facing page. */
  artifacts: Mask;
}

function isEdgeLine({ box, cells }: Region, grid: CellGrid): boolean {
  return (
    box.height >= MIN_EDGE_LINE_LENGTH * grid.height && cells.length <= MAX_EDGE_LINE_THICKNESS * box.height
  );
}

export function findDarkCells({ darkest }: CellGrid, paperBrightness: Float32Array): Mask {
  const mask = new Uint8Array(darkest.length);
  for (let cell = 0; cell < mask.length; cell++) {
    if (darkest[cell] < INK_BRIGHTNESS_RATIO * paperBrightness[cell]) mask[cell] = 1;
  }
  return mask;
}

/** Separates the print among `darkCells` from marks that belong to the page's border or to `intruders`. */
export function separateInk(grid: CellGrid, darkCells: Mask, intruders: Mask, text: Mask): InkMasks {
  const { width, height } = grid;
  const ink = subtractMask(darkCells, intruders);
  const artifacts = new Uint8Array(ink.length);
  const nearIntruders = dilateMask(intruders, grid, 1);
  for (const region of findRegions(subtractMask(ink, text), grid)) {
    const { box } = region;
    const touchesBorder =
      Math.min(box.x, box.y, width - box.x - box.width, height - box.y - box.height) === 0 ||
      countCellsInMask(region, nearIntruders) > 0;
    if (
      (touchesBorder || isEdgeLine(region, grid)) &&
      measureBorderDepth(region, grid) <= MAX_ARTIFACT_DEPTH
    ) {
      fillRegion(ink, region, 0);
      fillRegion(artifacts, region, 1);
    }
  }
  return { ink, artifacts };
}
