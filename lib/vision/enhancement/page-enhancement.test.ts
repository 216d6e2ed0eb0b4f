import { loadSkia } from '@/dev/node/skia';
import { createTextMarks, printPage } from '@/dev/testing/curved-page';
import {
  CURLED_GEOMETRY,
  extractPixels,
  getDarkestLevel,
  getLevelAt,
  getLightestLevel,
  scanMarks,
} from '@/dev/testing/page-scanner';

import { FULL_FRAME_QUAD } from '../geometry/quad';

const FULL_TEXT = createTextMarks(25);
const MARGINS = [
  { x: 0, y: 0, width: 0.08, height: 1 },
  { x: 0.92, y: 0, width: 0.08, height: 1 },
  { x: 0, y: 0, width: 1, height: 0.1 },
  { x: 0, y: 0.87, width: 1, height: 0.13 },
];

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

it('turns a blank page pure white', () => {
  expect(getDarkestLevel(scanMarks(skia, []), { x: 0, y: 0, width: 1, height: 1 })).toBe(255);
});

it("removes the gutter's shadow", () => {
  const shadow = Array.from({ length: 40 }, (_, index) => ({
    x: 0,
    y: 0,
    width: index * 0.006,
    height: 1,
    color: '#00000005',
  }));

  const page = scanMarks(skia, [...FULL_TEXT, ...shadow]);

  expect(getDarkestLevel(page, MARGINS[0])).toBe(255);
});

it('removes show-through', () => {
  const showThrough = FULL_TEXT.map((mark) => ({ ...mark, color: '#00000014' }));

  const page = scanMarks(skia, [...showThrough, ...createTextMarks(10)]);

  expect(getDarkestLevel(page, { x: 0, y: 0.5, width: 1, height: 0.5 })).toBe(255);
});

it('darkens text that glare has faded', () => {
  const page = scanMarks(
    skia,
    FULL_TEXT.map((mark) => (mark.x < 0.5 ? { ...mark, color: '#8c8678' } : mark)),
  );

  expect(getDarkestLevel(page, { x: 0.1, y: 0.4, width: 0.2, height: 0.1 })).toBeLessThan(40);
});

it.each(['#c89878', '#583828'])('erases a finger of colour %s from the margin', (color) => {
  const page = scanMarks(skia, [
    ...createTextMarks(20),
    { x: 0.6, y: 0.85, width: 0.12, height: 0.15, color },
  ]);

  expect(getDarkestLevel(page, { x: 0, y: 0.8, width: 1, height: 0.2 })).toBe(255);
});

it('keeps the part of a picture that a pale stripe cuts off at the border', () => {
  const picture = { x: 0.2, y: 0.5, width: 0.7, height: 0.3, color: '#505050' };
  const borderPart = { ...picture, x: 0, y: 0.55, width: 0.175, height: 0.12 };

  const page = scanMarks(skia, [...createTextMarks(10), picture, borderPart]);

  expect(getLevelAt(page, 0.08, 0.6)).toBeLessThan(128);
});

it('keeps the ends of a dark band with light text', () => {
  const band = { x: 0, y: 0.405, width: 1, height: 0.07 };
  const lightText = createTextMarks(12)
    .filter(({ x, y }) => y > band.y && x > 0.18 && x < 0.82)
    .map((mark) => ({ ...mark, color: '#e0d6c0' }));

  const page = scanMarks(skia, [...createTextMarks(8), band, ...lightText]);

  expect(Math.max(getLevelAt(page, 0.05, 0.44), getLevelAt(page, 0.94, 0.44))).toBeLessThan(128);
});

it('erases a finger in the margin beside a picture', () => {
  const picture = { x: 0.2, y: 0.5, width: 0.6, height: 0.3, color: '#505050' };
  const finger = { x: 0.88, y: 0.6, width: 0.12, height: 0.08, color: '#a07050' };

  const page = scanMarks(skia, [...createTextMarks(10), picture, finger]);

  expect(getDarkestLevel(page, finger)).toBe(255);
});

it.each([0.6, 0.61, 0.63])('does not take a finger at y=%d on ruled paper for a printed band', (y) => {
  const rules = Array.from({ length: 28 }, (_, index) => ({
    x: 0,
    y: 0.105 + 0.03 * index,
    width: 1,
    height: 0.002,
    color: '#7080a0',
  }));
  const finger = { x: 0.88, y, width: 0.12, height: 0.08, color: '#a07050' };

  const page = scanMarks(skia, [...rules, ...createTextMarks(10), finger]);

  expect(getLevelAt(page, 0.96, y + 0.04)).toBe(255);
});

it('keeps the text in a white box on reddish paper', () => {
  const box = { x: 0.25, y: 0.35, width: 0.5, height: 0.2, color: 'white' };

  const page = scanMarks(skia, [box, ...FULL_TEXT], { paperColor: 'rgb(255,140,190)' });

  expect(getDarkestLevel(page, { x: 0.4, y: 0.42, width: 0.2, height: 0.06 })).toBeLessThan(100);
});

it('keeps a page of faint text legible', () => {
  const page = scanMarks(
    skia,
    FULL_TEXT.map((mark) => ({ ...mark, color: '#a09888' })),
  );

  expect(getDarkestLevel(page, { x: 0.4, y: 0.4, width: 0.2, height: 0.1 })).toBeLessThan(80);
});

it('erases the crease right beside the text', () => {
  const wideText = FULL_TEXT.map((mark) => ({ ...mark, x: mark.x - 0.05 }));

  const page = scanMarks(skia, [...wideText, { x: 0.022, y: 0, width: 0.006, height: 1 }]);

  expect(getDarkestLevel(page, { x: 0, y: 0, width: 0.04, height: 1 })).toBeGreaterThan(240);
});

it('erases the desk inside corners that are set too wide', () => {
  const corners = CURLED_GEOMETRY.corners.map(({ x, y }) => ({
    x: 0.65 + (x - 0.65) * 1.04,
    y: 0.5 + (y - 0.5) * 1.04,
  }));

  const page = scanMarks(skia, FULL_TEXT, { geometry: { ...CURLED_GEOMETRY, corners, edges: null } });

  expect(MARGINS.map((margin) => getDarkestLevel(page, margin))).toEqual([255, 255, 255, 255]);
});

it("keeps a picture's tones in proportion to the paper", () => {
  const grays = ['#282828', '#646464', '#a0a0a0'];
  const picture = grays.map((color, index) => ({
    x: 0.2 + index * 0.2,
    y: 0.5,
    width: 0.2,
    height: 0.3,
    color,
  }));

  const page = scanMarks(skia, [...createTextMarks(10), ...picture], { paperColor: '#c8c8c8' });

  const errors = [51, 128, 204].map((level, index) =>
    Math.abs(getLevelAt(page, 0.3 + index * 0.2, 0.65) - level),
  );
  expect(Math.max(...errors)).toBeLessThan(12);
});

it('keeps a dark cover dark and its title light', () => {
  const page = scanMarks(skia, [{ x: 0.2, y: 0.3, width: 0.6, height: 0.06, color: '#e0e0e0' }], {
    paperColor: '#303848',
  });

  expect(getLevelAt(page, 0.5, 0.7)).toBeLessThan(80);
  expect(getLevelAt(page, 0.5, 0.33)).toBeGreaterThan(230);
});

it('leaves no undrawn pixel in a dark cover', () => {
  const page = scanMarks(skia, [{ x: 0.2, y: 0.3, width: 0.6, height: 0.06, color: '#e0e0e0' }], {
    paperColor: '#303848',
  });

  expect(getLightestLevel(page, { x: 0, y: 0.4, width: 1, height: 0.6 })).toBeLessThan(128);
});

it('leaves no undrawn pixel in a stroke that crosses dark and faded text', () => {
  const text = FULL_TEXT.map((mark) => (mark.x < 0.5 ? { ...mark, color: '#8c8678' } : mark));

  const page = scanMarks(skia, [...text, { x: 0.1, y: 0.448, width: 0.8, height: 0.014 }]);

  expect(getLightestLevel(page, { x: 0.12, y: 0.454, width: 0.76, height: 0.002 })).toBeLessThan(128);
});

it('turns white what lies outside the photo', () => {
  const corners = FULL_FRAME_QUAD.map(({ x, y }) => ({ x: x * 1.2, y }));

  const page = extractPixels(skia, printPage(skia, [], '#303848'), { corners, edges: null, isFlat: true });

  expect(getDarkestLevel(page, { x: 0.85, y: 0, width: 0.15, height: 1 })).toBe(255);
});

it('keeps the colour when enhancement is off', () => {
  const page = scanMarks(skia, FULL_TEXT, { enhance: false });

  expect([0, 1, 2].map((channel) => getLevelAt(page, 0.5, 0.05, channel))).toEqual([0xe0, 0xd6, 0xc0]);
});
