import { endsSentence, hasLetterOrDigit, isUpperCase, LETTERS, startsWithLowerCase } from './characters';
import type { PageLine } from './page-lines';

/** A line at the top or bottom of a page that has the form of a page number or a running header. */
export interface MarginLine {
  line: PageLine;
  edge: 'top' | 'bottom';
  /** The Arabic or Devanagari number at either end of the line. */
  number: number | null;
  /** The rest of the line; empty for a bare page number. */
  title: string;
  /** The letters of `title`, in lower case. */
  titleKey: string;
}

const MAX_MARGIN_LINE_LENGTH = 90;
/** A line that is not set apart by a blank line must be this much shorter than the longest line near it. */
const MAX_ATTACHED_LENGTH_RATIO = 0.8;

const EDGE_LINE_COUNT = 4;

const NUMBER = '([0-9०-९]{1,4})';
const DECORATION = '[-–—|·•~*_()[\\]\\s]';
const BARE_NUMBER = new RegExp(
  `^${DECORATION}*(?:(?:page|seite|p[aá]gina|strona|стр|[ps])\\.? ?|第 ?)?${NUMBER}(?: ?(?:of|/) ?\\d+| ?[页頁])?${DECORATION}*$`,
  'i',
);
const BARE_ROMAN_NUMBER = /^(?=.)(?:xl|l?x{0,3})(?:ix|iv|v?i{0,3})$/;
const LEADING_NUMBER = new RegExp(`^${NUMBER}${DECORATION}+(.+)$`);
const TRAILING_NUMBER = new RegExp(`${DECORATION}+${NUMBER}$`);
const DIALOGUE = /^[-–—]|["”’»」]$/;
const NON_LETTERS = new RegExp(`[^${LETTERS}]+`, 'g');
const CHAPTER_LABEL =
  /^(?:(?:chapter|part|book|chapitre|partie|kapitel|teil|cap[ií]tulo|capitolo|parte|hoofdstuk|rozdział|chương|bölüm|κεφάλαιο|глава|часть|розділ|अध्याय)\s+\S+|第.{1,5}[章部]|제\s*\d+\s*장)$/i;

/** Returns whether `text` is a numbered label such as "Chapter 4" or "Part Two". */
export function isChapterLabel(text: string): boolean {
  return CHAPTER_LABEL.test(text);
}

function parseNumber(digits: string): number {
  return Number(digits.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - '०'.charCodeAt(0))));
}

function splitNumber(text: string): Pick<MarginLine, 'number' | 'title'> {
  const bareMatch = BARE_NUMBER.exec(text);
  if (bareMatch) return { number: parseNumber(bareMatch[1]), title: '' };
  if (BARE_ROMAN_NUMBER.test(text)) return { number: null, title: '' };
  if (isChapterLabel(text)) return { number: null, title: text };
  const leadingMatch = LEADING_NUMBER.exec(text);
  if (leadingMatch) return { number: parseNumber(leadingMatch[1]), title: leadingMatch[2] };
  const trailingMatch = TRAILING_NUMBER.exec(text);
  if (trailingMatch)
    return { number: parseNumber(trailingMatch[1]), title: text.slice(0, trailingMatch.index) };
  return { number: null, title: text };
}

/** `lines` run from the line to parse towards the middle of the page. */
function parseMarginLine(lines: PageLine[], edge: MarginLine['edge']): MarginLine | null {
  const [line, innerLine] = lines;
  if (!line) return null;
  const { text } = line;
  if (text.length > MAX_MARGIN_LINE_LENGTH) return null;
  const isSetApart =
    !innerLine ||
    (edge === 'top' ? innerLine : line).followsBlankLine ||
    text.length < Math.max(...lines.map((other) => other.text.length)) * MAX_ATTACHED_LENGTH_RATIO;
  const hasEdgeDigit = /[0-9०-९]/.test(text[0] + text[text.length - 1]);
  if (!isSetApart && !hasEdgeDigit && !isUpperCase(text)) return null;

  const { number, title } = splitNumber(text);
  if (title === '') return { line, edge, number, title, titleKey: '' };
  // A title can be a question, and one in capitals can end with a full stop.
  const isProse =
    number === null && ((endsSentence(text) && !text.endsWith('?')) || startsWithLowerCase(text));
  if (!hasLetterOrDigit(title) || (isProse && !isUpperCase(text)) || DIALOGUE.test(title)) return null;
  return { line, edge, number, title, titleKey: title.replace(NON_LETTERS, '').toLowerCase() };
}

/** Reads the first of `lines`, and the second too if one of the two is a bare number and the other a title. */
function readEdge(lines: PageLine[], edge: MarginLine['edge']): MarginLine[] {
  const outer = parseMarginLine(lines, edge);
  if (!outer) return [];
  const isComplete = outer.title !== '' && outer.number !== null;
  const inner = !isComplete && parseMarginLine(lines.slice(1), edge);
  return inner && (outer.title === '') !== (inner.title === '') ? [outer, inner] : [outer];
}

/** Returns the lines of one page that can be page numbers or running headers, judged by their form alone. */
export function readMarginLines(lines: PageLine[]): MarginLine[] {
  const topLines = readEdge(lines.slice(0, EDGE_LINE_COUNT), 'top');
  const bottomLines = readEdge(
    lines.slice(Math.max(topLines.length, lines.length - EDGE_LINE_COUNT)).reverse(),
    'bottom',
  );
  return [...topLines, ...bottomLines];
}
