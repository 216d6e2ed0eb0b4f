import type { AlignedLine } from '@/lib/text/word-alignment';
import { hasSpaceBetween } from '@/lib/text/word-tokens';
import type { Size } from '@/lib/vision/geometry/types';

import type { CharacterMap } from './character-map';
import { FONT_METRICS } from './glyphless-font';
import { formatNumber } from './syntax';

export const FONT_RESOURCE_NAME = 'Text';

/** Each line's matrix scales text space to this font size, at which whole numbers are precise enough. */
const FONT_SIZE_UNITS = 20;
const GLYPH_WIDTH_UNITS = (FONT_SIZE_UNITS * FONT_METRICS.advanceWidth) / FONT_METRICS.unitsPerEm;
/** Poppler joins words that are under 0.15 of the font size apart, even with a space between them. */
const MIN_SPACE_WIDTH_UNITS = 4;
/** Poppler takes narrow characters for overprinted duplicates, so a crowded line gets a smaller font. */
const MIN_CHARACTER_WIDTH_EM = 0.2;
const MIN_FONT_SIZE_PT = 0.1;

/** Returns the operators, in Latin-1, that lay `lines` over a page of `pageSizePt` as invisible text. */
export function formatTextLayer(lines: AlignedLine[], pageSizePt: Size, characterMap: CharacterMap): string {
  const textObjects = lines.map((line) => formatLine(line, pageSizePt, characterMap));
  return [`3 Tr /${FONT_RESOURCE_NAME} ${FONT_SIZE_UNITS} Tf`, ...textObjects].join('\n');
}

function chooseFontSizePt({ box, words }: AlignedLine, pageSizePt: Size): number {
  const characterCount = words.reduce((total, { text }) => total + text.length, 0);
  const meanCharacterWidthPt =
    (words.reduce((total, { width }) => total + width, 0) * pageSizePt.width) / characterCount;
  const fontSizePt = Math.min(box.height * pageSizePt.height, meanCharacterWidthPt / MIN_CHARACTER_WIDTH_EM);
  return Math.max(MIN_FONT_SIZE_PT, fontSizePt);
}

function formatLine(line: AlignedLine, pageSizePt: Size, characterMap: CharacterMap): string {
  const { box, words } = line;
  const fontSizePt = chooseFontSizePt(line, pageSizePt);
  const pointsPerUnit = fontSizePt / FONT_SIZE_UNITS;
  const lineBottomPt = (1 - box.y - box.height) * pageSizePt.height;
  const baselinePt = lineBottomPt - (fontSizePt * FONT_METRICS.descent) / FONT_METRICS.unitsPerEm;
  const matrix = [pointsPerUnit, 0, 0, pointsPerUnit, words[0].x * pageSizePt.width, baselinePt];
  const toUnits = (x: number) => Math.round(((x - words[0].x) * pageSizePt.width) / pointsPerUnit);

  const formatRun = (text: string, widthUnits: number) => {
    const { literal, codeCount } = characterMap.encode(text);
    const scalePercent = Math.round((100 * widthUnits) / (codeCount * GLYPH_WIDTH_UNITS));
    return `${Math.max(1, scalePercent)} Tz(${literal})Tj `;
  };

  const wordOperators = words.map((word, index) => {
    const startUnits = toUnits(word.x);
    const widthUnits = toUnits(word.x + word.width) - startUnits;
    const next = words[index + 1];
    if (!next) return formatRun(word.text, widthUnits);
    // pdf.js gives combining marks no width, so each word is positioned and not left to the glyph advances.
    const advanceUnits = toUnits(next.x) - startUnits;
    const moveToNext = `${advanceUnits} 0 Td `;
    if (!hasSpaceBetween(word, next)) return formatRun(word.text, advanceUnits) + moveToNext;
    const spaceUnits = Math.max(MIN_SPACE_WIDTH_UNITS, advanceUnits - widthUnits);
    return formatRun(word.text, advanceUnits - spaceUnits) + formatRun(' ', spaceUnits) + moveToNext;
  });
  return `BT ${matrix.map(formatNumber).join(' ')} Tm ${wordOperators.join('')}ET`;
}
