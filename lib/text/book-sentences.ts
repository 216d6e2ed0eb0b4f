import { type BookText, getPageRange, getTextPosition, type Paragraph, type TextPosition } from './book-text';
import { memoizeByPage } from './page-lines';
import { splitSentences, type TextRange } from './sentences';

/** Its position is that of its first character. `start` and `end` are offsets into `paragraph.text`. */
export interface Sentence extends TextPosition, TextRange {
  text: string;
  paragraph: Paragraph;
}

/** A book's sentences in reading order. Each is created once, on demand, so it can be compared by identity. */
export interface BookSentences {
  getInParagraph(paragraph: Paragraph): Sentence[];
  /** Returns the sentences that are printed on the page, wholly or in part. */
  getOnPage(pageIndex: number): Sentence[];
  /** Returns the first sentence that starts on the page or after it. */
  findFirstFrom(pageIndex: number): Sentence | null;
  findAdjacent(sentence: Sentence, step: 1 | -1): Sentence | null;
  findLast(): Sentence | null;
  /**
   * Returns the sentence at `position`, or the first after a page on which none starts. With `expectedText`, the
   * page may have been edited: the nearest sentence with that text wins, else the nearest sentence start.
   */
  findAt(position: TextPosition, expectedText?: string): Sentence | null;
}

function createSentences(paragraph: Paragraph): Sentence[] {
  return splitSentences(paragraph.text).map((range) => ({
    ...range,
    ...getTextPosition(paragraph, range.start),
    text: paragraph.text.slice(range.start, range.end),
    paragraph,
  }));
}

export function createBookSentences(bookText: BookText): BookSentences {
  const pageCount = bookText.pages.length;
  /** The sentences of the paragraphs that start on a page. */
  const getBatch = memoizeByPage((pageIndex) => bookText.getParagraphs(pageIndex).flatMap(createSentences));

  /** Returns the first batch that is not empty, searching from `pageIndex` by `step`. */
  function findBatch(pageIndex: number, step: 1 | -1): Sentence[] {
    for (let index = pageIndex; index >= 0 && index < pageCount; index += step) {
      if (getBatch(index).length > 0) return getBatch(index);
    }
    return [];
  }

  const getOnPage = memoizeByPage((pageIndex) =>
    [...findBatch(pageIndex - 1, -1), ...getBatch(pageIndex)].filter(({ paragraph, start, end }) =>
      getPageRange(paragraph, start, end, pageIndex),
    ),
  );

  function findFirstFrom(pageIndex: number): Sentence | null {
    const continuation = findBatch(pageIndex - 1, -1).find((sentence) => sentence.pageIndex >= pageIndex);
    return continuation ?? findBatch(pageIndex, 1).at(0) ?? null;
  }

  return {
    getOnPage,
    findFirstFrom,

    getInParagraph: (paragraph) =>
      getBatch(paragraph.pageIndex).filter((sentence) => sentence.paragraph === paragraph),

    findAdjacent(sentence, step) {
      const batch = getBatch(sentence.paragraph.pageIndex);
      return (
        batch[batch.indexOf(sentence) + step] ??
        findBatch(sentence.paragraph.pageIndex + step, step).at(step === 1 ? 0 : -1) ??
        null
      );
    },

    findLast: () => findBatch(pageCount - 1, -1).at(-1) ?? null,

    findAt({ pageIndex, charOffset }, expectedText) {
      const getDistance = (sentence: Sentence) => Math.abs(sentence.charOffset - charOffset);
      const nearestFirst = getOnPage(pageIndex)
        .filter((sentence) => sentence.pageIndex === pageIndex)
        .sort((first, second) => getDistance(first) - getDistance(second));
      const match = nearestFirst.find((sentence) =>
        expectedText ? sentence.text === expectedText : sentence.charOffset <= charOffset,
      );
      return match ?? nearestFirst.at(0) ?? findFirstFrom(pageIndex);
    },
  };
}
