import { loadSkia } from '@/dev/node/skia';
import { printPage } from '@/dev/testing/curved-page';

import { createPlainCrop } from '../dewarp/flat-page';
import { buildPageMesh, FULL_MESH_RESOLUTION } from '../dewarp/page-mesh';
import { WHOLE_PAGE } from '../geometry/box';
import { FULL_FRAME_QUAD } from '../geometry/quad';
import { getImageSize, readScaledPixels } from '../images/rendering';
import { renderEnhancedPage } from './enhanced-rendering';

const GRID_SIZE = { width: 88, height: 124 };
const CELL_COUNT = GRID_SIZE.width * GRID_SIZE.height;

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

/** Enhances `photo`, whose paper has the luminance `getPaperLuminance(column, row)`, and returns its gray levels. */
function renderLevels(photo, getPaperLuminance, { size = getImageSize(photo), isPicture = false } = {}) {
  const analysis = {
    gridSize: GRID_SIZE,
    paperLuminance: Float32Array.from({ length: CELL_COUNT }, (_, cell) =>
      getPaperLuminance(cell % GRID_SIZE.width, Math.floor(cell / GRID_SIZE.width)),
    ),
    pictures: new Uint8Array(CELL_COUNT).fill(Number(isPicture)),
    erasures: new Uint8Array(CELL_COUNT),
    print: new Uint8Array(CELL_COUNT),
  };
  const mesh = buildPageMesh(createPlainCrop(FULL_FRAME_QUAD, getImageSize(photo)), FULL_MESH_RESOLUTION);
  const image = renderEnhancedPage(skia, { photo, mesh, analysis }, { size, region: WHOLE_PAGE });
  const { pixels } = readScaledPixels(skia, image, Infinity);
  image.dispose();
  photo.dispose();
  return pixels.filter((_, offset) => offset % 4 === 0);
}

/** Prints a page of `reflectance` (0 to 1) with the paper luminance `getPaperLuminance(column)`. */
function printShadedPage(reflectance, getPaperLuminance) {
  const columns = Array.from({ length: GRID_SIZE.width }, (_, column) => {
    const level = Math.round(reflectance * getPaperLuminance(column));
    const x = column / GRID_SIZE.width;
    return { x, y: 0, width: 1 - x, height: 1, color: `rgb(${level},${level},${level})` };
  });
  return printPage(skia, columns);
}

const getShadedLuminance = (column) => 100 + 1.5 * column;

// At these sizes, the borders of the mesh's tiles pass through the centres of pixels.
it.each([
  { width: 84, height: 126 },
  { width: 204, height: 282 },
  { width: 316, height: 446 },
  { width: 412, height: 582 },
])('leaves no undrawn pixel between zones at $width x $height', (size) => {
  const getTileLuminance = (column, row) => 60 + 20 * Math.floor(column / 11) + 9 * Math.floor(row / 31);

  const levels = renderLevels(printPage(skia, [], 'black'), getTileLuminance, { size });

  expect(new Set(levels)).toEqual(new Set([0]));
});

it('turns unevenly lit paper white in every zone', () => {
  const levels = renderLevels(printShadedPage(1, getShadedLuminance), getShadedLuminance);

  expect(new Set(levels)).toEqual(new Set([255]));
});

it('evens out the light on a picture', () => {
  const photo = printShadedPage(0.5, getShadedLuminance);

  const levels = [...new Set(renderLevels(photo, getShadedLuminance, { isPicture: true }))];

  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(8);
});
