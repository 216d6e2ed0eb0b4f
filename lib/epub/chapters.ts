const PAGES_PER_CHAPTER = 20;

export interface EpubParagraph {
  text: string;
  /** The zero-based index of the page on which the paragraph starts. */
  pageIndex: number;
  isHeading: boolean;
}

export interface Chapter {
  /** Page numbers, from 1. */
  firstPage: number;
  lastPage: number;
  paragraphs: EpubParagraph[];
}

/** A paragraph stays whole, in the chapter where it starts. Pages without text make no chapter. */
export function groupIntoChapters(paragraphs: EpubParagraph[], pageCount: number): Chapter[] {
  const chapters: Chapter[] = [];
  for (const paragraph of paragraphs) {
    const firstPage = paragraph.pageIndex - (paragraph.pageIndex % PAGES_PER_CHAPTER) + 1;
    if (chapters[chapters.length - 1]?.firstPage !== firstPage) {
      chapters.push({
        firstPage,
        lastPage: Math.min(pageCount, firstPage + PAGES_PER_CHAPTER - 1),
        paragraphs: [],
      });
    }
    chapters[chapters.length - 1].paragraphs.push(paragraph);
  }
  return chapters;
}
