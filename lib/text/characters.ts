// Explicit ranges cover the scripts of the OCR languages, and are faster in Hermes than Unicode property escapes.

/** The body of a character class: Latin, Greek and Cyrillic letters, with combining marks. */
export const CASED_LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏ\\u0300-\\u036f\\u0386-\\u04ff\\u1e00-\\u1fff';

/** The body of a character class: the letters of all supported scripts. */
export const LETTERS = `${CASED_LETTERS}\\u0900-\\u0963\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af`;

/** The body of a character class: Han, kana and their full-width punctuation. */
export const UNSPACED_CHARACTERS = '\\u3001-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff00-\\uffef';

/** The body of a character class: quotation marks and brackets that can follow a sentence's last punctuation. */
export const CLOSING_MARKS = '"\'”’“‘»«)\\]」』）》';

const LETTER_OR_DIGIT = new RegExp(`[0-9०-९${LETTERS}]`);
const FIRST_WORD_CHARACTER = new RegExp(`^[^0-9${LETTERS}]{0,4}([${CASED_LETTERS}])`);
const SENTENCE_END = new RegExp(`[.!?…。！？।॥\\u037e] ?[${CLOSING_MARKS}]*$`);
const LOWER_CASE_PAIR = /[a-zß-ÿά-ώа-џ]{2}/;
const UPPER_CASE_PAIR = /[A-ZÀ-ÞΆ-ΫЀ-Я]{2}/;
const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED_CHARACTERS}]`);
const SENTENCE_END_LENGTH = 5;

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}

/** Returns whether the first letter of `text`, after any opening punctuation, is lower case. */
export function startsWithLowerCase(text: string): boolean {
  const letter = FIRST_WORD_CHARACTER.exec(text.slice(0, 5))?.[1];
  return letter !== undefined && letter !== letter.toUpperCase();
}

/** Returns whether `text` is set in capitals. Single lower-case letters are OCR errors, as in "LlGHT". */
export function isUpperCase(text: string): boolean {
  return !LOWER_CASE_PAIR.test(text) && UPPER_CASE_PAIR.test(text);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-SENTENCE_END_LENGTH));
}

/** Returns whether `text` has a character of Chinese or Japanese, which put no spaces between words. */
export function hasUnspacedCharacter(text: string): boolean {
  return UNSPACED_CHARACTER.test(text);
}
