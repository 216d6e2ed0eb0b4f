import { CASED_LETTERS, hasUnspacedCharacter, isUpperCase, startsWithLowerCase } from './characters';
import type { TextPage } from './page-lines';

const MAX_WORD_LENGTH = 30;
const LINE_END_HYPHENS = '-\u2010\u00ad¬';
const LETTER = new RegExp(`[${CASED_LETTERS}]`);
const LEADING_LETTERS = new RegExp(`^[${CASED_LETTERS}]*`);

function getWordBefore(text: string, offset: number): string {
  let start = offset;
  while (start > 0 && LETTER.test(text[start - 1])) start--;
  return text.slice(start, offset);
}

function getWordAfter(text: string, offset: number): string {
  return LEADING_LETTERS.exec(text.slice(offset, offset + MAX_WORD_LENGTH))?.[0] ?? '';
}

/** Returns, in lower case, each pair of words that `pages` print with a hyphen inside a line. */
function collectCompounds(pages: TextPage[]): Set<string> {
  const compounds = new Set<string>();
  for (const page of pages) {
    const text = page.text ?? '';
    for (let offset = text.indexOf('-'); offset >= 0; offset = text.indexOf('-', offset + 1)) {
      if (text[offset + 1] === '\n') continue;
      compounds.add(`${getWordBefore(text, offset)}-${getWordAfter(text, offset + 1)}`.toLowerCase());
    }
  }
  return compounds;
}

/** Returns a function that gives `line` as it reads before `nextLine`: with a space, or without its hyphen. */
export function createLineJoiner(pages: TextPage[]): (line: string, nextLine: string) => string {
  let compounds: Set<string> | undefined;

  function keepsHyphen(wordStart: string, wordEnd: string): boolean {
    const isOneWord =
      startsWithLowerCase(wordEnd) || (wordStart.length > 1 && isUpperCase(wordStart + wordEnd));
    if (wordStart === '' || wordEnd === '' || !isOneWord) return true;
    compounds ??= collectCompounds(pages);
    return compounds.has(`${wordStart}-${wordEnd}`.toLowerCase());
  }

  return (line, nextLine) => {
    const lastIndex = line.length - 1;
    const lastCharacter = line[lastIndex];
    const isAttached = lastIndex > 0 && line[lastIndex - 1] !== ' ';
    if (isAttached && LINE_END_HYPHENS.includes(lastCharacter)) {
      const hyphen = keepsHyphen(getWordBefore(line, lastIndex), getWordAfter(nextLine, 0)) ? '-' : '';
      return line.slice(0, lastIndex) + hyphen;
    }
    const isUnspaced =
      (isAttached && lastCharacter === '—') || hasUnspacedCharacter(lastCharacter + nextLine[0]);
    return isUnspaced ? line : `${line} `;
  };
}
