import { UNSPACED_CHARACTERS } from './characters';

const TOKEN_PATTERN = new RegExp(`[${UNSPACED_CHARACTERS}]|[^\\s${UNSPACED_CHARACTERS}]+`, 'g');

export interface WordToken {
  text: string;
  /** The token's offset in the tokenized text, in UTF-16 code units. */
  offset: number;
}

/** Splits `text` at whitespace. Each Chinese or Japanese character is a token of its own. */
export function tokenizeWords(text: string): WordToken[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({ text: match[0], offset: match.index }));
}

/** Returns whether whitespace separates two consecutive tokens of one text. */
export function hasSpaceBetween(token: WordToken, next: WordToken): boolean {
  return next.offset > token.offset + token.text.length;
}
