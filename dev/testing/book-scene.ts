// Draws an open book from a formula, so that tests know its exact edges.
import { applyHomography, createQuadHomography, invertHomography } from '@/lib/vision/geometry/homography';
import type { Point, Quad } from '@/lib/vision/geometry/types';
import type { RgbaImage } from '@/lib/vision/images/rendering';

type Color = [number, number, number];
type PageContent = 'text' | 'blank' | 'picture' | 'twoColumns';

export const PAPER_COLOR: Color = [228, 222, 208];
const INK_COLOR: Color = [40, 38, 36];
const PICTURE_COLOR: Color = [52, 70, 96];
const FINGER_COLOR: Color = [176, 120, 92];
const SCENE_SIZE = { width: 960, height: 720 };
const LINE_COUNT = 34;
const LETTER_COUNT = 56;

export interface BookScene {
  /** The outer corners of both pages, normalized. */
  corners: Quad;
  /** How far the middle of a page's top and bottom edge bulges, as a fraction of the page's height. */
  bulge: number;
  deskColor: Color;
  pages: [PageContent, PageContent];
  /** The width of the page stack beside each page, as a fraction of a page's width. */
  stackWidth: number;
  hasFinger: boolean;
}

export const DEFAULT_SCENE: BookScene = {
  corners: [
    { x: 0.16, y: 0.14 },
    { x: 0.84, y: 0.16 },
    { x: 0.88, y: 0.86 },
    { x: 0.12, y: 0.84 },
  ],
  bulge: 0.03,
  deskColor: [120, 78, 44],
  pages: ['text', 'text'],
  stackWidth: 0,
  hasFinger: false,
};

/** `across` runs from 0 at the spine to 1 at a page's outer side. */
function getBulge({ bulge }: BookScene, across: number): number {
  return across < 1 ? bulge * Math.sin(Math.PI * across ** 0.7) : 0;
}

/** Maps a point of the flat spread, from (0, 0) to (1, 1), to its normalized position in the scene. */
export function getScenePoint(scene: BookScene, { x, y }: Point): Point {
  const bulge = getBulge(scene, Math.abs(2 * x - 1));
  return applyHomography(createQuadHomography(scene.corners), { x, y: y * (1 + 2 * bulge) - bulge });
}

function isInk(across: number, down: number): boolean {
  const line = down * LINE_COUNT;
  const letter = across * LETTER_COUNT;
  const isSpace = (Math.floor(letter) * 7 + Math.floor(line) ** 2 * 3) % 11 < 2;
  return line % 1 < 0.45 && letter % 1 < 0.6 && !isSpace;
}

function getPageColor(content: PageContent, across: number, down: number): Color {
  const isInMargin = across < 0.12 || across > 0.88 || down < 0.09 || down > 0.9;
  const isInColumnGap = content === 'twoColumns' && Math.abs(across - 0.5) < 0.04;
  if (content === 'blank' || isInMargin || isInColumnGap) return PAPER_COLOR;
  if (content === 'picture') return PICTURE_COLOR;
  return isInk(across, down) ? INK_COLOR : PAPER_COLOR;
}

/** Returns the colour and the illumination at `point`, in the coordinates of the quad of the book's corners. */
function shadePoint(scene: BookScene, point: Point): [Color, number] {
  const across = Math.abs(2 * point.x - 1);
  const bulge = getBulge(scene, across);
  const down = (point.y + bulge) / (1 + 2 * bulge);
  if (scene.hasFinger && point.x < 0.05 && Math.abs(point.y - 0.6) < 0.04) return [FINGER_COLOR, 1];
  const distanceOutside = Math.max((across - 1 - scene.stackWidth) * 0.7, -down, down - 1);
  // The book's shadow on the desk, and the gutter's shadow on the page, fade with distance.
  if (distanceOutside > 0) return [scene.deskColor, 1 - 0.22 * Math.exp(-distanceOutside / 0.02)];
  if (across > 1) return [PAPER_COLOR, 0.88];
  return [getPageColor(scene.pages[point.x < 0.5 ? 0 : 1], across, down), 1 - 0.3 * Math.exp(-across / 0.04)];
}

/** Returns an image whose colour at each normalized position is that of `shade`. */
export function renderShader(shade: (point: Point) => [Color, number]): RgbaImage {
  const { width, height } = SCENE_SIZE;
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    const [color, illumination] = shade({
      x: ((index % width) + 0.5) / width,
      y: (Math.floor(index / width) + 0.5) / height,
    });
    for (let channel = 0; channel < 3; channel++) pixels[index * 4 + channel] = color[channel] * illumination;
  }
  return { width, height, pixels };
}

export function renderBookScene(scene: BookScene): RgbaImage {
  const toBook = invertHomography(createQuadHomography(scene.corners));
  return renderShader((point) => shadePoint(scene, applyHomography(toBook, point)));
}
