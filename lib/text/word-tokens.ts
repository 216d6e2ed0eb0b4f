import { UNSPACED_CHARACTERS } from './characters';

const TOKEN_PATTERN = new RegExp(`[${UNSPACED_CHARACTERS}]|[^\\s${UNSPACED_CHARACTERS}]+`, 'g');

export interface WordToken {
  text: string;
  /** The token's offset in the tokenized text, in UTF-16 code units. */
  offset: number;
}

/** Splits `text` at whitespace. Each Chinese or Japanese character is a token of its own. */
export function tokenizeWords(text: string): WordToken[] {
  const tokens: WordToken[] = [];
  // `matchAll` copies the pattern on each call, which is slow in Hermes for a text of one word.
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    tokens.push({ text: match[0], offset: match.index });
  }
  return tokens;
}

/** Returns whether whitespace separates two consecutive tokens of one text. */
export function hasSpaceBetween(token: WordToken, next: WordToken): boolean {
  return next.offset > token.offset + token.text.length;
}
