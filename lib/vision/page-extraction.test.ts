import { loadSkia } from '@/dev/node/skia';
import { createTextMarks, printPage } from '@/dev/testing/curved-page';
import {
  CURLED_GEOMETRY,
  extractPixels,
  getDarkestLevel,
  getLevelAt,
  readLevels,
  scanMarks,
} from '@/dev/testing/page-scanner';

import { analyzeFlatPage } from './enhancement/page-analysis';
import { FULL_FRAME_QUAD, NO_MARGIN_CROP } from './geometry/quad';
import { flattenPage } from './page-extraction';

const FLAT_GEOMETRY = { corners: FULL_FRAME_QUAD, edges: null, isFlat: true };
const FULL_TEXT = createTextMarks(25);
const PAGE_NUMBER = { x: 0.5, y: 0.92, width: 0.006, height: 0.012 };
const TOP_MARGIN = { x: 0, y: 0, width: 1, height: 0.1 };

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

const findDarkRunStarts = (levels) =>
  levels.flatMap((level, index) => (level < 128 && levels[index - 1] >= 128 ? [index] : []));

describe('dewarping', () => {
  it.each([
    ['detected edges', CURLED_GEOMETRY],
    ["the user's corners", { ...CURLED_GEOMETRY, edges: null }],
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

    const page = scanMarks(skia, rules, { geometry });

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
    const page = scanMarks(skia, FULL_TEXT);

    expect(getDarkestLevel(page, { x: 0, y: 0.138, width: 1, height: 0.006 })).toBeGreaterThan(240);
  });

  it('keeps the first and last letter of each line and the page number', () => {
    const page = scanMarks(skia, [...FULL_TEXT, PAGE_NUMBER]);

    const marks = [...FULL_TEXT.filter(({ x }) => x < 0.101 || x > 0.891), PAGE_NUMBER];
    const levels = marks.map(({ x, y, height }) =>
      getDarkestLevel(page, { x: x - 0.004, y, width: 0.016, height }),
    );
    expect(Math.max(...levels)).toBeLessThan(100);
  });

  it('keeps the blank half of a half-empty page in shape', () => {
    const page = scanMarks(skia, [...createTextMarks(8), { x: 0.8, y: 0.85, width: 0.02, height: 0.014 }]);

    expect(getLevelAt(page, 0.81, 0.857)).toBeLessThan(100);
  });

  it.each([
    ['crossed', [FULL_FRAME_QUAD[0], FULL_FRAME_QUAD[2], FULL_FRAME_QUAD[1], FULL_FRAME_QUAD[3]]],
    ['coincident', Array(4).fill({ x: 0.5, y: 0.5 })],
    ['not numbers', Array(4).fill({ x: NaN, y: NaN })],
  ])('rejects corners that are %s', (_, corners) => {
    expect(() => scanMarks(skia, [], { geometry: { ...CURLED_GEOMETRY, corners } })).toThrow(
      expect.objectContaining({ code: 'cornersInvalid' }),
    );
  });
});

describe('margin trim', () => {
  it('leaves a pad of 3% around the text and the page number', () => {
    const { marginCrop } = scanMarks(skia, [...FULL_TEXT, PAGE_NUMBER], { marginCrop: null });

    const expected = { top: 0.09, right: 0.07, bottom: 0.038, left: 0.07 };
    for (const side of Object.keys(expected)) {
      expect(expected[side] - marginCrop[side]).toBeGreaterThan(-0.005);
      expect(expected[side] - marginCrop[side]).toBeLessThan(0.03);
    }
  });

  it('removes at most 30% from a side', () => {
    expect(scanMarks(skia, createTextMarks(6), { marginCrop: null }).marginCrop.bottom).toBe(0.3);
  });

  it('does not trim a blank page', () => {
    expect(scanMarks(skia, [], { marginCrop: null }).marginCrop).toEqual(NO_MARGIN_CROP);
  });

  it("applies the user's margins instead", () => {
    const { width, height } = scanMarks(skia, FULL_TEXT, {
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
      skia,
      printPage(skia, [...createTextMarks(8), ...marks], 'white'),
      FLAT_GEOMETRY,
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
    const page = extractPixels(skia, printPage(skia, FULL_TEXT), FLAT_GEOMETRY);

    expect(getDarkestLevel(page, TOP_MARGIN)).toBe(255);
  });
});
