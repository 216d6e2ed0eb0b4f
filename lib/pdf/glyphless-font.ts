/** Metrics in thousandths of the font size. `descent` must not be 0, or Apple's viewer finds no text. */
export const FONT_METRICS = { unitsPerEm: 1000, advanceWidth: 500, ascent: 800, descent: -200 };
/** Every character is drawn with this glyph. Glyph 0 is `.notdef`, which viewers treat as missing. */
export const EMPTY_GLYPH_ID = 1;

const GLYPH_COUNT = 2;
const VERSION_1 = [1, 0];
const FONT_CHECKSUM = 0xb1b0afba;
const HEADER_WORD_COUNT = 6;
const TABLE_RECORD_WORD_COUNT = 8;

/** A font is built as a list of big-endian 16-bit words. */
type Words = number[];

const createZeros = (count: number): Words => Array(count).fill(0);
const splitUint32 = (value: number): Words => [value >>> 16, value & 0xffff];
const padToUint32 = (words: Words): Words => [...words, ...createZeros(words.length % 2)];
const encodeTag = (tag: string): Words => [0, 2].map((i) => (tag.charCodeAt(i) << 8) | tag.charCodeAt(i + 1));

function computeChecksum(words: Words): number {
  return words.reduce((sum, word, index) => (sum + (word & 0xffff) * (index % 2 ? 1 : 0x10000)) >>> 0, 0);
}

/** Returns the tables that PDF requires of an embedded TrueType font, sorted by tag. */
function buildTables(checksumAdjustment: number): Record<string, Words> {
  const { unitsPerEm, advanceWidth, ascent, descent } = FONT_METRICS;
  return {
    // No glyph has an outline, but some font loaders refuse a table of length 0.
    glyf: createZeros(2),
    head: [
      ...VERSION_1,
      ...VERSION_1, // fontRevision
      ...splitUint32(checksumAdjustment),
      ...splitUint32(0x5f0f3cf5), // magicNumber
      0b11, // flags: baseline at y = 0, left side bearing at x = 0
      unitsPerEm,
      ...createZeros(8), // created, modified
      ...[0, descent, advanceWidth, ascent], // bounding box
      ...[0, 1, 2], // macStyle, lowestRecPPEM, fontDirectionHint
      ...[0, 0], // indexToLocFormat, glyphDataFormat
    ],
    hhea: [
      ...VERSION_1,
      ...[ascent, descent, 0], // ascender, descender, lineGap
      ...[advanceWidth, 0, 0, advanceWidth], // advanceWidthMax, minimum side bearings, xMaxExtent
      ...[1, 0, 0], // a vertical caret
      ...createZeros(5), // reserved, metricDataFormat
      GLYPH_COUNT, // numberOfHMetrics
    ],
    hmtx: [advanceWidth, 0, advanceWidth, 0],
    loca: createZeros(GLYPH_COUNT + 1),
    maxp: [
      ...VERSION_1,
      GLYPH_COUNT,
      ...createZeros(4), // outline limits
      1, // maxZones
      ...createZeros(8), // hinting and component limits
    ],
  };
}

function assembleFont(checksumAdjustment: number): Words {
  const tables = Object.entries(buildTables(checksumAdjustment));
  const entrySelector = Math.floor(Math.log2(tables.length));
  const searchRange = 16 * 2 ** entrySelector;
  const directory = [
    ...VERSION_1,
    tables.length,
    searchRange,
    entrySelector,
    16 * tables.length - searchRange,
  ];
  const body: Words = [];
  // A table's checksum is defined with checksumAdjustment=0.
  const unadjustedTables = buildTables(0);
  for (const [tag, words] of tables) {
    const wordOffset = HEADER_WORD_COUNT + TABLE_RECORD_WORD_COUNT * tables.length + body.length;
    const record = [computeChecksum(unadjustedTables[tag]), 2 * wordOffset, 2 * words.length];
    directory.push(...encodeTag(tag), ...record.flatMap(splitUint32));
    body.push(...padToUint32(words));
  }
  return [...directory, ...body];
}

export function encodeUint16s(words: Words): Uint8Array {
  return Uint8Array.from(words.flatMap((word) => [(word >> 8) & 0xff, word & 0xff]));
}

/** Builds a TrueType font whose glyphs have a width and no outline. */
export function buildGlyphlessFont(): Uint8Array {
  return encodeUint16s(assembleFont((FONT_CHECKSUM - computeChecksum(assembleFont(0))) >>> 0));
}
