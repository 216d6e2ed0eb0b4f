import { DEMO_PAGE_TEXTS } from './page-texts';

const WRAP_COLUMN = 62;
const LINES_PER_PAGE = 36;

function wrapParagraph(paragraph: string): string[] {
  const lines = paragraph.match(new RegExp(`\\S.{0,${WRAP_COLUMN - 1}}(?= |$)`, 'g')) ?? [];
  return lines.map((line, index) => (index === 0 ? `\n${line}` : line));
}

/** Returns the texts of `pageCount` pages of about 2,000 characters, which repeat the demo story. */
export function createLongBookTexts(pageCount: number, hasHeaders = true): string[] {
  const lines = DEMO_PAGE_TEXTS.join('\n')
    .replace(/^.*(HARBOUR LIGHT|The New Keeper).*\n\n/gm, '')
    .split('\n\n')
    .flatMap((paragraph) => wrapParagraph(paragraph.replace(/-\n/g, '').replace(/\n/g, ' ')));
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const pageLines = Array.from(
      { length: LINES_PER_PAGE },
      (__, lineIndex) => lines[(pageIndex * LINES_PER_PAGE + lineIndex) % lines.length],
    );
    // Each page hyphenates one word.
    const body = pageLines
      .join('\n')
      .trim()
      .replace(/([a-z]{2})([a-z]{3})\n(?=[a-z])/, '$1-\n$2 ');
    const number = pageIndex + 2;
    const header = number % 2 === 0 ? `${number} ELINOR MARSH` : `THE HARBOUR LIGHT ${number}`;
    return hasHeaders ? `${header}\n\n${body}` : body;
  });
}
