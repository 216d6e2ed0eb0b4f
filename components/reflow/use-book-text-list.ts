import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type RefObject } from 'react';
import type { LayoutRectangle } from 'react-native';

import type { ReadableBook, ReadablePage } from '@/lib/features/listening/readable-book';
import type { Paragraph } from '@/lib/text/book-text';

/** A character of a paragraph. */
export interface TextAnchor {
  paragraph: Paragraph;
  textOffset: number;
}

/** Converts between the text of a `BookTextList` and its scroll offsets. */
export interface BookTextListController {
  listRef: RefObject<FlashListRef<ReadablePage> | null>;
  recordLayout(paragraph: Paragraph, layout: LayoutRectangle): void;
  /** Returns the distance of `anchor` below the top of its list item. It is 0 until the item has a layout. */
  getOffsetInItem(anchor: TextAnchor): number;
  /** Returns the first text that is visible. */
  findTopAnchor(): TextAnchor | null;
}

export function getParagraphKey({ pages }: ReadableBook, { pageIndex, charOffset }: Paragraph): string {
  return `${pages[pageIndex].id}:${charOffset}`;
}

/** Characters are taken as evenly spread over a paragraph's height, which is exact to about one line. */
export function useBookTextList(book: ReadableBook): BookTextListController {
  const listRef = useRef<FlashListRef<ReadablePage>>(null);
  const [layouts] = useState(() => new Map<string, LayoutRectangle>());

  return useMemo(() => {
    const getLayout = (paragraph: Paragraph) => layouts.get(getParagraphKey(book, paragraph));
    return {
      listRef,
      recordLayout: (paragraph, layout) => void layouts.set(getParagraphKey(book, paragraph), layout),

      getOffsetInItem({ paragraph, textOffset }) {
        const layout = getLayout(paragraph);
        return layout ? layout.y + (layout.height * textOffset) / paragraph.text.length : 0;
      },

      findTopAnchor() {
        const list = listRef.current;
        if (!list) return null;
        const scrollOffset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
        for (
          let pageIndex = Math.max(0, list.getFirstVisibleIndex());
          pageIndex < book.pages.length;
          pageIndex++
        ) {
          const offsetInItem = scrollOffset - (list.getLayout(pageIndex)?.y ?? Infinity);
          for (const paragraph of book.text.getParagraphs(pageIndex)) {
            const layout = getLayout(paragraph);
            const hiddenFraction = layout ? Math.max(0, offsetInItem - layout.y) / layout.height : 0;
            if (hiddenFraction < 1) {
              return { paragraph, textOffset: Math.floor(hiddenFraction * paragraph.text.length) };
            }
          }
        }
        return null;
      },
    };
  }, [book, layouts]);
}
