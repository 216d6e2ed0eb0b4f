import { loadSkia } from '@/dev/node/skia';
import {
  createTextMarks,
  CURLED_SCENE,
  getSceneGeometry,
  photographPage,
  printPage,
} from '@/dev/testing/curved-page';

import { analyzeFlatPage } from './enhancement/page-analysis';
import { FULL_FRAME_QUAD, NO_MARGIN_CROP } from './geometry/quad';
import { getImageSize } from './images/rendering';
import { AlphaType, ColorType } from './images/skia';
import { extractPage, flattenPage } from './page-extraction';

const GEOMETRY = getSceneGeometry(CURLED_SCENE);
const FLAT_GEOMETRY = { corners: FULL_FRAME_QUAD, edges: null, isFlat: true };
const FULL_TEXT = createTextMarks(25);
const PAGE_NUMBER = { x: 0.5, y: 0.92, width: 0.006, height: 0.012 };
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

function extractPixels(photo, geometry, options) {
  const { image, marginCrop } = extractPage(skia, photo, geometry, {
    marginCrop: NO_MARGIN_CROP,
    enhance: true,
    ...options,
  });
  const size = getImageSize(image);
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  photo.dispose();
  return { ...size, pixels, marginCrop };
}

/** Prints, bends, photographs and extracts a page. It is untrimmed unless `marginCrop` is given. */
function scanMarks(marks, { paperColor = undefined, geometry = GEOMETRY, ...options } = {}) {
  return extractPixels(
    photographPage(skia, printPage(skia, marks, paperColor), CURLED_SCENE),
    geometry,
    options,
  );
}

/** Returns one channel's values within `box` (0 to 1), row by row. */
function readLevels({ width, height, pixels }, box, channel = 1) {
  const levels = [];
  for (let y = Math.ceil(box.y * height); y < Math.min(1, box.y + box.height) * height; y++) {
    for (let x = Math.ceil(box.x * width); x < Math.min(1, box.x + box.width) * width; x++) {
      levels.push(pixels[(y * width + x) * 4 + channel]);
    }
  }
  return levels;
}

const getDarkestLevel = (page, box) => readLevels(page, box).reduce((a, b) => Math.min(a, b));
const getLightestLevel = (page, box) => readLevels(page, box).reduce((a, b) => Math.max(a, b));
const getLevelAt = (page, x, y, channel = 1) =>
  readLevels(page, { x, y, width: 0.01, height: 0.01 }, channel)[0];
const findDarkRunStarts = (levels) =>
  levels.flatMap((level, index) => (level < 128 && levels[index - 1] >= 128 ? [index] : []));

describe('dewarping', () => {
  it.each([
    ['detected edges', GEOMETRY],
    ["the user's corners", { ...GEOMETRY, edges: null }],
  ])('makes the cells of a printed grid equal within 3%%, given %s', (_, geometry) => {
    const rules = [
      ...Array.from({ length: 10 }, (_, index) => ({
        x: 0.05 + index * 0.1,
        y: 0.05,
        width: 0.006,
        height: 0.9,
      })),
      ...Array.from({ length: 19 }, (_, index) => ({
        x: 0.05,
        y: 0.05 + index * 0.05,
        width: 0.906,
        height: 0.005,
      })),
    ];

    const page = scanMarks(rules, { geometry });

    const positions = findDarkRunStarts(
      readLevels(page, { x: 0, y: 0.225, width: 1, height: 1 / page.height }),
    );
    const meanWidth = (positions[9] - positions[0]) / 9;
    const errors = positions
      .slice(1)
      .map((position, index) => Math.abs((position - positions[index]) / meanWidth - 1));
    expect(positions).toHaveLength(10);
    expect(Math.max(...errors)).toBeLessThan(0.03);
  });

  it('leaves the gap between two lines blank across the page', () => {
    const page = scanMarks(FULL_TEXT);

    expect(getDarkestLevel(page, { x: 0, y: 0.138, width: 1, height: 0.006 })).toBeGreaterThan(240);
  });

  it('keeps the first and last letter of each line and the page number', () => {
    const page = scanMarks([...FULL_TEXT, PAGE_NUMBER]);

    const marks = [...FULL_TEXT.filter(({ x }) => x < 0.101 || x > 0.891), PAGE_NUMBER];
    const levels = marks.map(({ x, y, height }) =>
      getDarkestLevel(page, { x: x - 0.004, y, width: 0.016, height }),
    );
    expect(Math.max(...levels)).toBeLessThan(100);
  });

  it('keeps the blank half of a half-empty page in shape', () => {
    const page = scanMarks([...createTextMarks(8), { x: 0.8, y: 0.85, width: 0.02, height: 0.014 }]);

    expect(getLevelAt(page, 0.81, 0.857)).toBeLessThan(100);
  });

  it.each([
    ['crossed', [FULL_FRAME_QUAD[0], FULL_FRAME_QUAD[2], FULL_FRAME_QUAD[1], FULL_FRAME_QUAD[3]]],
    ['coincident', Array(4).fill({ x: 0.5, y: 0.5 })],
    ['not numbers', Array(4).fill({ x: NaN, y: NaN })],
  ])('rejects corners that are %s', (_, corners) => {
    expect(() => scanMarks([], { geometry: { ...GEOMETRY, corners } })).toThrow(
      expect.objectContaining({ code: 'cornersInvalid' }),
    );
  });
});

describe('enhancement', () => {
  it('turns a blank page pure white', () => {
    expect(getDarkestLevel(scanMarks([]), { x: 0, y: 0, width: 1, height: 1 })).toBe(255);
  });

  it("removes the gutter's shadow", () => {
    const shadow = Array.from({ length: 40 }, (_, index) => ({
      x: 0,
      y: 0,
      width: index * 0.006,
      height: 1,
      color: '#00000005',
    }));

    const page = scanMarks([...FULL_TEXT, ...shadow]);

    expect(getDarkestLevel(page, MARGINS[0])).toBe(255);
  });

  it('removes show-through', () => {
    const showThrough = FULL_TEXT.map((mark) => ({ ...mark, color: '#00000014' }));

    const page = scanMarks([...showThrough, ...createTextMarks(10)]);

    expect(getDarkestLevel(page, { x: 0, y: 0.5, width: 1, height: 0.5 })).toBe(255);
  });

  it('darkens text that glare has faded', () => {
    const page = scanMarks(FULL_TEXT.map((mark) => (mark.x < 0.5 ? { ...mark, color: '#8c8678' } : mark)));

    expect(getDarkestLevel(page, { x: 0.1, y: 0.4, width: 0.2, height: 0.1 })).toBeLessThan(40);
  });

  it.each(['#c89878', '#583828'])('erases a finger of colour %s from the margin', (color) => {
    const page = scanMarks([...createTextMarks(20), { x: 0.6, y: 0.85, width: 0.12, height: 0.15, color }]);

    expect(getDarkestLevel(page, { x: 0, y: 0.8, width: 1, height: 0.2 })).toBe(255);
  });

  it('keeps the part of a picture that a pale stripe cuts off at the border', () => {
    const picture = { x: 0.2, y: 0.5, width: 0.7, height: 0.3, color: '#505050' };
    const borderPart = { ...picture, x: 0, y: 0.55, width: 0.175, height: 0.12 };

    const page = scanMarks([...createTextMarks(10), picture, borderPart]);

    expect(getLevelAt(page, 0.08, 0.6)).toBeLessThan(128);
  });

  it('keeps the ends of a dark band with light text', () => {
    const band = { x: 0, y: 0.405, width: 1, height: 0.07 };
    const lightText = createTextMarks(12)
      .filter(({ x, y }) => y > band.y && x > 0.18 && x < 0.82)
      .map((mark) => ({ ...mark, color: '#e0d6c0' }));

    const page = scanMarks([...createTextMarks(8), band, ...lightText]);

    expect(Math.max(getLevelAt(page, 0.05, 0.44), getLevelAt(page, 0.94, 0.44))).toBeLessThan(128);
  });

  it('erases a finger in the margin beside a picture', () => {
    const picture = { x: 0.2, y: 0.5, width: 0.6, height: 0.3, color: '#505050' };
    const finger = { x: 0.88, y: 0.6, width: 0.12, height: 0.08, color: '#a07050' };

    const page = scanMarks([...createTextMarks(10), picture, finger]);

    expect(getDarkestLevel(page, finger)).toBe(255);
  });

  it.each([0.6, 0.63])('does not take a finger at y=%d on ruled paper for a printed band', (y) => {
    const rules = Array.from({ length: 28 }, (_, index) => ({
      x: 0,
      y: 0.105 + 0.03 * index,
      width: 1,
      height: 0.002,
      color: '#7080a0',
    }));
    const finger = { x: 0.88, y, width: 0.12, height: 0.08, color: '#a07050' };

    const page = scanMarks([...rules, ...createTextMarks(10), finger]);

    expect(getLevelAt(page, 0.96, y + 0.04)).toBe(255);
  });

  it('keeps the text in a white box on reddish paper', () => {
    const box = { x: 0.25, y: 0.35, width: 0.5, height: 0.2, color: 'white' };

    const page = scanMarks([box, ...FULL_TEXT], { paperColor: 'rgb(255,140,190)' });

    expect(getDarkestLevel(page, { x: 0.4, y: 0.42, width: 0.2, height: 0.06 })).toBeLessThan(100);
  });

  it('keeps a page of faint text legible', () => {
    const page = scanMarks(FULL_TEXT.map((mark) => ({ ...mark, color: '#a09888' })));

    expect(getDarkestLevel(page, { x: 0.4, y: 0.4, width: 0.2, height: 0.1 })).toBeLessThan(80);
  });

  it('erases the crease right beside the text', () => {
    const wideText = FULL_TEXT.map((mark) => ({ ...mark, x: mark.x - 0.05 }));

    const page = scanMarks([...wideText, { x: 0.022, y: 0, width: 0.006, height: 1 }]);

    expect(getDarkestLevel(page, { x: 0, y: 0, width: 0.04, height: 1 })).toBeGreaterThan(240);
  });

  it('erases the desk inside corners that are set too wide', () => {
    const corners = GEOMETRY.corners.map(({ x, y }) => ({
      x: 0.65 + (x - 0.65) * 1.04,
      y: 0.5 + (y - 0.5) * 1.04,
    }));

    const page = scanMarks(FULL_TEXT, { geometry: { ...GEOMETRY, corners, edges: null } });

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

    const page = scanMarks([...createTextMarks(10), ...picture], { paperColor: '#c8c8c8' });

    const errors = [51, 128, 204].map((level, index) =>
      Math.abs(getLevelAt(page, 0.3 + index * 0.2, 0.65) - level),
    );
    expect(Math.max(...errors)).toBeLessThan(12);
  });

  it('keeps a dark cover dark and its title light', () => {
    const page = scanMarks([{ x: 0.2, y: 0.3, width: 0.6, height: 0.06, color: '#e0e0e0' }], {
      paperColor: '#303848',
    });

    expect(getLevelAt(page, 0.5, 0.7)).toBeLessThan(80);
    expect(getLevelAt(page, 0.5, 0.33)).toBeGreaterThan(230);
  });

  it('leaves no undrawn pixel in a dark cover', () => {
    const page = scanMarks([{ x: 0.2, y: 0.3, width: 0.6, height: 0.06, color: '#e0e0e0' }], {
      paperColor: '#303848',
    });

    expect(getLightestLevel(page, { x: 0, y: 0.4, width: 1, height: 0.6 })).toBeLessThan(128);
  });

  it('leaves no undrawn pixel in a stroke that crosses dark and faded text', () => {
    const text = FULL_TEXT.map((mark) => (mark.x < 0.5 ? { ...mark, color: '#8c8678' } : mark));

    const page = scanMarks([...text, { x: 0.1, y: 0.448, width: 0.8, height: 0.014 }]);

    expect(getLightestLevel(page, { x: 0.12, y: 0.454, width: 0.76, height: 0.002 })).toBeLessThan(128);
  });

  it('turns white what lies outside the photo', () => {
    const corners = FULL_FRAME_QUAD.map(({ x, y }) => ({ x: x * 1.2, y }));

    const page = extractPixels(printPage(skia, [], '#303848'), { ...FLAT_GEOMETRY, corners }, {});

    expect(getDarkestLevel(page, { x: 0.85, y: 0, width: 0.15, height: 1 })).toBe(255);
  });

  it('keeps the colour when enhancement is off', () => {
    const page = scanMarks(FULL_TEXT, { enhance: false });

    expect([0, 1, 2].map((channel) => getLevelAt(page, 0.5, 0.05, channel))).toEqual([0xe0, 0xd6, 0xc0]);
  });
});

describe('margin trim', () => {
  it('leaves a pad of 3% around the text and the page number', () => {
    const { marginCrop } = scanMarks([...FULL_TEXT, PAGE_NUMBER], { marginCrop: null });

    const expected = { top: 0.09, right: 0.07, bottom: 0.038, left: 0.07 };
    for (const side of Object.keys(expected)) {
      expect(expected[side] - marginCrop[side]).toBeGreaterThan(-0.005);
      expect(expected[side] - marginCrop[side]).toBeLessThan(0.03);
    }
  });

  it('removes at most 30% from a side', () => {
    expect(scanMarks(createTextMarks(6), { marginCrop: null }).marginCrop.bottom).toBe(0.3);
  });

  it('does not trim a blank page', () => {
    expect(scanMarks([], { marginCrop: null }).marginCrop).toEqual(NO_MARGIN_CROP);
  });

  it("applies the user's margins instead", () => {
    const { width, height } = scanMarks(FULL_TEXT, {
      marginCrop: { top: 0.25, right: 0, bottom: 0.25, left: 0 },
    });

    expect(height / width).toBeCloseTo(1.414 / 2, 2);
  });
});

describe('flat pages', () => {
  it('keeps a pale tint and a mark at the border', () => {
    const marks = [
      { x: 0.2, y: 0.5, width: 0.6, height: 0.2, color: '#f0f0f0' },
      { x: 0.95, y: 0.3, width: 0.05, height: 0.05 },
    ];

    const page = extractPixels(
      printPage(skia, [...createTextMarks(8), ...marks], 'white'),
      FLAT_GEOMETRY,
      {},
    );

    expect(Math.abs(getLevelAt(page, 0.5, 0.6) - 0xf0)).toBeLessThan(3);
    expect(getLevelAt(page, 0.97, 0.32)).toBeLessThan(50);
  });

  it.each([0, 1, 2, 3])('does not trim a hairline page number %i pixels from the centre', (offset) => {
    const size = { width: 1654, height: 2339 };
    const hairline = { x: 0.5 + offset / size.width, y: 0.92, width: 1.5 / size.width, height: 0.008 };
    const document = printPage(skia, [...FULL_TEXT, hairline], 'white', size);

    const { marginCrop } = analyzeFlatPage(flattenPage(skia, document, FLAT_GEOMETRY).colorPreview, []);

    document.dispose();
    expect(marginCrop.bottom).toBeLessThan(0.05);
  });

  it('whitens the paper of a yellowed scan', () => {
    const page = extractPixels(printPage(skia, FULL_TEXT), FLAT_GEOMETRY, {});

    expect(getDarkestLevel(page, MARGINS[2])).toBe(255);
  });
});
