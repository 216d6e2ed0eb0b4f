import { endsSentence, hasLetterOrDigit, startsWithLowerCase } from './characters';
import { isChapterLabel } from './margin-lines';
import type { PageLine } from './page-lines';

/** One page's body, as groups of lines. Each group is a paragraph or the part of one that is on this page. */
export interface PageBody {
  groups: PageLine[][];
  /** The last group before any footnotes: the one that the next page can continue. */
  openGroup: PageLine[] | undefined;
  medianLineLength: number;
}

/** A line under this share of the median line length is short. */
const SHORT_LINE_RATIO = 0.6;
/** A line under this share of the median line length did not wrap. */
const FULL_LINE_RATIO = 0.85;
const MAX_HEADING_LENGTH = 60;
const MAX_HEADING_LINE_COUNT = 2;

const FOOTNOTE_MARKER = /^(?:\d{1,3}[.)]? ?[^\d\s]|[*†‡¹²³⁴⁵⁶⁷⁸⁹])/;
const DIALOGUE_START = /^["“‘„«»「『—–]/;
const PROSE_PUNCTUATION = /[-,;:–—、：]$|[，。；]/;

function getMedianLength(lines: PageLine[]): number {
  const lengths = lines.map(({ text }) => text.length).sort((first, second) => first - second);
  return lengths[Math.floor(lengths.length / 2)] ?? 0;
}

function hasHeadingForm(text: string): boolean {
  if (text.length > MAX_HEADING_LENGTH || !hasLetterOrDigit(text)) return false;
  return (
    isChapterLabel(text) || !(endsSentence(text) || PROSE_PUNCTUATION.test(text) || startsWithLowerCase(text))
  );
}

export function isHeading(lines: PageLine[]): boolean {
  return lines.length <= MAX_HEADING_LINE_COUNT && hasHeadingForm(lines.map(({ text }) => text).join(' '));
}

/** Returns whether `nextLine`, on the same page, starts a new paragraph after `group`. */
function isParagraphBreak(group: PageLine[], nextLine: PageLine, medianLineLength: number): boolean {
  if (nextLine.followsBlankLine) return true;
  const { text } = group[group.length - 1];
  if (text.length >= medianLineLength * SHORT_LINE_RATIO) return false;
  return (
    endsSentence(text) || (group.length === 1 && isHeading(group) && !startsWithLowerCase(nextLine.text))
  );
}

function findOpenGroup(groups: PageLine[][]): PageLine[] | undefined {
  const lastBodyGroup = groups.findLast((group) => !FOOTNOTE_MARKER.test(group[0].text));
  const isUnfinished = lastBodyGroup && !endsSentence(lastBodyGroup[lastBodyGroup.length - 1].text);
  return isUnfinished && !isHeading(lastBodyGroup) ? lastBodyGroup : groups.at(-1);
}

export function groupPageLines(lines: PageLine[]): PageBody {
  const medianLineLength = getMedianLength(lines);
  const groups: PageLine[][] = [];
  let group: PageLine[] | undefined;
  for (const line of lines) {
    if (group && !isParagraphBreak(group, line, medianLineLength)) {
      group.push(line);
    } else {
      group = [line];
      groups.push(group);
    }
  }
  return { groups, openGroup: findOpenGroup(groups), medianLineLength };
}

/**
 * Returns whether the first group of `nextBody` continues `body.openGroup`.
 * Page text does not record whether its first line was indented, so the two adjacent lines decide.
 */
export function continuesParagraph(body: PageBody, nextBody: PageBody): boolean {
  const [nextGroup] = nextBody.groups;
  if (!body.openGroup || !nextGroup) return false;
  const lastText = body.openGroup[body.openGroup.length - 1].text;
  const nextText = nextGroup[0].text;
  const isDialogue = DIALOGUE_START.test(nextText);
  if (startsWithLowerCase(nextText) && !isDialogue) return true;
  if (isHeading(nextGroup)) return false;

  const fullLength = Math.max(body.medianLineLength, nextBody.medianLineLength);
  // Lines of typed text are whole paragraphs, so only a group of several lines shows that they wrap.
  const isWrappedProse = body.openGroup.length > 1 && !isHeading(body.openGroup);
  if (!endsSentence(lastText)) return isWrappedProse || lastText.length >= fullLength * SHORT_LINE_RATIO;
  return !isDialogue && isWrappedProse && lastText.length >= fullLength * FULL_LINE_RATIO;
}
