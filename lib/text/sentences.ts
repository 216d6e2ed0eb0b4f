import { CASED_LETTERS, CLOSING_MARKS, hasLetterOrDigit, startsWithLowerCase } from './characters';

/** `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Pausing repeats the whole sentence, so a longer one is split. It is far below any engine's input limit. */
export const MAX_SENTENCE_LENGTH = 400;

const SPACED_TERMINATOR = `(?:[.!?…\\u037e]+|[α-ωά-ώ];)(?:[${CLOSING_MARKS}]| »(?=\\s|$))*(?=\\s)`;
const UNSPACED_TERMINATOR = '(?:[。！？।॥]|[!?](?=[\\u3040-\\u9fff]))+[”’"」』）》]*';
const TERMINATOR = new RegExp(`${SPACED_TERMINATOR}|${UNSPACED_TERMINATOR}`, 'g');
const LAST_WORD = new RegExp(`[0-9.${CASED_LETTERS}]*$`);
const CONTEXT_LENGTH = 16;

/** Abbreviations that a name or a number follows, in lower case and without their last full stop. */
const ABBREVIATIONS = new Set(
  [
    'mr mrs ms dr prof st sr jr rev hon gen col capt lt sgt gov mt messrs vs cf e.g i.e viz',
    'mme mlle mm sra srta dra dott sig sig.ra dhr mevr hr fr bzw vgl ca z.b d.h u.a ul św doç',
    'г ул им св проф вул т.е напр κ',
  ].flatMap((line) => line.split(' ')),
);
/** Words that are abbreviations only before a number. */
const NUMBER_ABBREVIATIONS = new Set('no nos nr p pp vol fig ch chap art sec s bd abb с стр рис'.split(' '));
const GERMAN_ORDINAL = /(?:^|\s)(?:am|im|vom|zum|zur|der|die|das|dem|den|des) \d{1,2}$/i;
/** The particles that attach a Japanese quotation to its verb. */
const QUOTATIVE_PARTICLE = /^(?:と|って)/;
/** In order of preference. */
const CLAUSE_SEPARATORS = [['; ', ': ', '；', '：', '—'], [', ', '，', '、'], [' ']];

/** `before` is the text from the sentence's start to a full stop, and `after` is the text that follows it. */
function isAbbreviation(before: string, after: string): boolean {
  const context = before.slice(-CONTEXT_LENGTH);
  const word = LAST_WORD.exec(context)?.[0] ?? '';
  const lowerCaseWord = word.toLowerCase();
  if (ABBREVIATIONS.has(lowerCaseWord)) return true;
  if (NUMBER_ABBREVIATIONS.has(lowerCaseWord) && /^\d/.test(after)) return true;
  const isInitial = /^(?:\D\.)*\D$/.test(word) && word !== lowerCaseWord && word !== 'I';
  const isListNumber = /^[\d.]+$/.test(before);
  return isInitial || isListNumber || GERMAN_ORDINAL.test(context);
}

function isSentenceBoundary(before: string, terminator: string, after: string): boolean {
  if (/[。！？।॥]/.test(terminator)) return !(/[」』]$/.test(terminator) && QUOTATIVE_PARTICLE.test(after));
  if (startsWithLowerCase(after) || after.startsWith('.')) return false;
  return terminator !== '.' || !isAbbreviation(before, after);
}

/** Returns the length of the first part of `text`, which is longer than MAX_SENTENCE_LENGTH. */
function findClauseEnd(text: string): number {
  const head = text.slice(0, MAX_SENTENCE_LENGTH);
  for (const separators of CLAUSE_SEPARATORS) {
    const offset = Math.max(...separators.map((separator) => head.lastIndexOf(separator)));
    if (offset >= MAX_SENTENCE_LENGTH / 3) return offset + 1;
  }
  const endsInsideSurrogatePair = /[\ud800-\udbff]$/.test(head);
  return MAX_SENTENCE_LENGTH - (endsInsideSurrogatePair ? 1 : 0);
}

/** Returns the trimmed ranges of the sentences of a paragraph. Ornaments such as "* * *" are no sentences. */
export function splitSentences(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;

  function addRange(end: number) {
    const sentence = text.slice(start, end);
    if (hasLetterOrDigit(sentence)) {
      ranges.push({ start: end - sentence.trimStart().length, end: start + sentence.trimEnd().length });
    }
    start = end;
  }

  function addSentence(end: number) {
    while (end - start > MAX_SENTENCE_LENGTH) addRange(start + findClauseEnd(text.slice(start, end)));
    addRange(end);
  }

  for (const match of text.matchAll(TERMINATOR)) {
    const end = match.index + match[0].length;
    const before = text.slice(start, match.index).trimStart();
    const after = text.slice(end, end + CONTEXT_LENGTH).trimStart();
    if (isSentenceBoundary(before, match[0], after)) addSentence(end);
  }
  addSentence(text.length);
  return ranges;
}
