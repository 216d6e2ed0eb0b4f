import { createLineJoiner } from './line-joining';
import { memoizeByPage, type PageLine, type TextPage } from './page-lines';
import { continuesParagraph, groupPageLines, isHeading } from './paragraph-breaks';
import { createBodyLineReader } from './running-headers';

export interface TextPosition {
  /** An index into the book's pages. */
  pageIndex: number;
  /** An offset into that page's text, in UTF-16 code units. */
  charOffset: number;
}

/** Its position is that of its first character. */
export interface Paragraph extends TextPosition {
  text: string;
  isHeading: boolean;
  /** The printed lines, which can be on several pages. */
  lines: PageLine[];
  /** For each of `lines`, the offset in `text` where it starts. */
  lineOffsets: number[];
}

/** A book's pages as paragraphs. A page is analysed when it is first requested, from the pages near it. */
export interface BookText {
  pages: TextPage[];
  /** Returns the paragraphs that start on the page. */
  getParagraphs(pageIndex: number): Paragraph[];
  /** Returns whether the page has text besides its number and running header. */
  hasBodyText(pageIndex: number): boolean;
}

export function createBookText(pages: TextPage[]): BookText {
  const getBodyLines = createBodyLineReader(pages);
  const getBody = memoizeByPage((pageIndex) => groupPageLines(getBodyLines(pageIndex)));
  const joinLine = createLineJoiner(pages);
  const hasBodyText = (pageIndex: number) => getBodyLines(pageIndex).length > 0;

  /** Steps over blank and picture pages, but not over a page whose text is unknown. */
  function findAdjacentPage(pageIndex: number, step: 1 | -1): number | null {
    for (let index = pageIndex + step; pages[index] && pages[index].text !== null; index += step) {
      if (hasBodyText(index)) return index;
    }
    return null;
  }

  function collectLines(firstGroup: PageLine[]): PageLine[] {
    const lines = [...firstGroup];
    let group = firstGroup;
    for (;;) {
      const body = getBody(group[0].pageIndex);
      const nextIndex = group === body.openGroup ? findAdjacentPage(group[0].pageIndex, 1) : null;
      if (nextIndex === null || !continuesParagraph(body, getBody(nextIndex))) return lines;
      [group] = getBody(nextIndex).groups;
      lines.push(...group);
    }
  }

  function buildParagraph(firstGroup: PageLine[]): Paragraph {
    const lines = collectLines(firstGroup);
    const lineOffsets: number[] = [];
    let length = 0;
    const parts = lines.map(({ text }, index) => {
      const part = index + 1 < lines.length ? joinLine(text, lines[index + 1].text) : text;
      lineOffsets.push(length);
      length += part.length;
      return part;
    });
    const { pageIndex, charOffset } = lines[0];
    return { text: parts.join(''), isHeading: isHeading(lines), pageIndex, charOffset, lines, lineOffsets };
  }

  const getParagraphs = memoizeByPage((pageIndex) => {
    if (!hasBodyText(pageIndex)) return [];
    const body = getBody(pageIndex);
    const previousIndex = findAdjacentPage(pageIndex, -1);
    const isContinuation = previousIndex !== null && continuesParagraph(getBody(previousIndex), body);
    return body.groups.slice(isContinuation ? 1 : 0).map(buildParagraph);
  });

  return { pages, getParagraphs, hasBodyText };
}

/** Returns the position on a page of the character at `textOffset` in `paragraph.text`. */
export function getTextPosition(paragraph: Paragraph, textOffset: number): TextPosition {
  const lineIndex = paragraph.lineOffsets.findLastIndex((lineOffset) => lineOffset <= textOffset);
  const { pageIndex, charOffset } = paragraph.lines[lineIndex];
  return { pageIndex, charOffset: charOffset + textOffset - paragraph.lineOffsets[lineIndex] };
}

/** Returns the offsets in one page's text that `start` to `end` of `paragraph.text` cover, if they cover any. */
export function getPageRange(paragraph: Paragraph, start: number, end: number, pageIndex: number) {
  const pageLines = paragraph.lines.filter((line) => line.pageIndex === pageIndex);
  const first = getTextPosition(paragraph, start);
  const last = getTextPosition(paragraph, end - 1);
  if (pageLines.length === 0 || first.pageIndex > pageIndex || last.pageIndex < pageIndex) return null;
  const lastLine = pageLines[pageLines.length - 1];
  return {
    start: first.pageIndex === pageIndex ? first.charOffset : pageLines[0].charOffset,
    end: last.pageIndex === pageIndex ? last.charOffset + 1 : lastLine.charOffset + lastLine.text.length,
  };
}
