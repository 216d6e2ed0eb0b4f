import { hasUnspacedCharacter } from '../text/characters';
import type { DecodedCharacter } from './ctc-decoding';
import type { OcrLanguage } from './languages';
import type { Span, TextLine } from './layout/types';
import { normalizeWord, restoreHyphen } from './normalization';
import { computeSum } from './statistics';

/** How far from the emitted space its gap may lie, in the line's ascents. */
const GAP_SEARCH_MARGIN = 0.25;

/** The symbols that the networks emit for shapes that are no characters. */
const STRAY_SYMBOL = /[|\\{}~@_°®©™¥¢<>]/;
const MAX_STRAY_MARK_LENGTH = 5;
const MIN_SYMBOL_CONFIDENCE = 0.85;

const LATIN_LETTER_OR_DIGIT = /[0-9A-Za-z]/;

/** `left` and `right` are in pixels of the page image. */
export interface Word extends Span {
  text: string;
  /** The mean probability of the word's characters. */
  confidence: number;
}

/** A line with the words that the network read in it. */
export interface RecognizedLine extends TextLine {
  words: Word[];
  /** The mean probability of all characters in `words`, or 0 if there are none. */
  confidence: number;
}

export function joinWords(words: Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

export function countCharacters(words: Word[]): number {
  return computeSum(words.map(({ text }) => text.length));
}

function computeConfidence(words: Word[]): number {
  return (
    computeSum(words.map(({ text, confidence }) => text.length * confidence)) /
    Math.max(1, countCharacters(words))
  );
}

/** The Chinese and Japanese networks emit spaces in text that has none. Those beside Latin words are real. */
function isSpuriousSpace(previous = '', next = ''): boolean {
  const neighbors = previous + next;
  return hasUnspacedCharacter(neighbors) && !LATIN_LETTER_OR_DIGIT.test(neighbors);
}

function splitAtSpaces(characters: DecodedCharacter[]): DecodedCharacter[][] {
  const groups: DecodedCharacter[][] = [[]];
  characters.forEach((character, index) => {
    if (character.text !== ' ') {
      groups[groups.length - 1].push(character);
      return;
    }
    if (!isSpuriousSpace(characters[index - 1]?.text, characters[index + 1]?.text)) groups.push([]);
  });
  return groups.filter((group) => group.length > 0);
}

/** Returns the widest ink-free range that touches `range`, or the middle of `range` if there is none. */
function findWordGap({ gaps, ascent }: TextLine, range: Span, minLeft: number): Span {
  const left = range.left - GAP_SEARCH_MARGIN * ascent;
  const right = range.right + GAP_SEARCH_MARGIN * ascent;
  const middle = Math.max(minLeft, (range.left + range.right) / 2);
  let widestGap = { left: middle, right: middle };
  for (let index = 0; index < gaps.length && gaps[index].left < right; index++) {
    const gap = gaps[index];
    if (gap.right <= left || gap.left <= minLeft) continue;
    if (gap.right - gap.left > widestGap.right - widestGap.left) widestGap = gap;
  }
  return widestGap;
}

/** Removes what a speck, a page edge or an adjoining picture added to either end of a line. */
function trimStrayMarks(words: Word[]): Word[] {
  const isKept = ({ text, confidence }: Word) =>
    confidence >= MIN_SYMBOL_CONFIDENCE || text.length > MAX_STRAY_MARK_LENGTH || !STRAY_SYMBOL.test(text);
  return words.slice(Math.max(0, words.findIndex(isKept)), words.findLastIndex(isKept) + 1);
}

/** Time steps are coarse, so word edges snap to the ink. */
function buildWords(
  characters: DecodedCharacter[],
  line: TextLine,
  crop: Span,
  language: OcrLanguage,
): Word[] {
  const toPageX = (fraction: number) => crop.left + fraction * (crop.right - crop.left);
  const groups = splitAtSpaces(characters);
  let left = line.dropCap?.left ?? line.left;
  const words = groups.map((group, index) => {
    const nextGroup = groups[index + 1];
    const gap = nextGroup
      ? findWordGap(
          line,
          { left: toPageX(group[group.length - 1].end), right: toPageX(nextGroup[0].start) },
          left,
        )
      : { left: Math.max(left, line.right), right: line.right };
    const text = normalizeWord(group.map((character) => character.text).join(''), language, index === 0);
    const word = {
      text: !nextGroup && line.endsWithDash ? restoreHyphen(text) : text,
      left,
      right: gap.left,
      confidence: computeSum(group.map(({ probability }) => probability)) / group.length,
    };
    left = gap.right;
    return word;
  });
  return trimStrayMarks(words.filter(({ text }) => text !== ''));
}

/** Groups the `characters` that the network read in `crop` into the words of `line`. */
export function buildRecognizedLine(
  characters: DecodedCharacter[],
  line: TextLine,
  crop: Span,
  language: OcrLanguage,
): RecognizedLine {
  const words = buildWords(characters, line, crop, language);
  return { ...line, words, confidence: computeConfidence(words) };
}
