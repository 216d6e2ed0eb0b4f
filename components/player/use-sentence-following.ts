import { useCallback, useEffect, useRef, useState } from 'react';

import type { BookTextListController } from '@/components/reflow/use-book-text-list';
import type { Sentence } from '@/lib/text/book-sentences';
import type { Paragraph } from '@/lib/text/book-text';

/** The share of the list's height above the current sentence. */
const SENTENCE_POSITION = 1 / 3;
/** Scroll events this soon after an automatic scroll belong to it. */
const AUTO_SCROLL_DURATION_MS = 900;
/** A later scroll event this far from the sentence, in points, is the user's, as from a wheel or a screen reader. */
const MANUAL_SCROLL_DISTANCE = 80;

/** Keeps `sentence` in view until the user scrolls away. */
export function useSentenceFollowing(
  { listRef, getOffsetInItem }: BookTextListController,
  sentence: Sentence,
) {
  const [isFollowing, setIsFollowing] = useState(true);
  const [isLoaded, setIsLoaded] = useState(false);
  const autoScrollTimeMs = useRef(0);

  const getScrollTarget = useCallback(() => {
    const { paragraph, start } = sentence;
    const listHeight = listRef.current?.getWindowSize().height ?? 0;
    const viewOffset = getOffsetInItem({ paragraph, textOffset: start }) - listHeight * SENTENCE_POSITION;
    return { index: paragraph.pageIndex, viewOffset };
  }, [listRef, getOffsetInItem, sentence]);

  const followSentence = useCallback(() => {
    if (!isFollowing || !isLoaded) return;
    autoScrollTimeMs.current = Date.now();
    void listRef.current?.scrollToIndex({ ...getScrollTarget(), animated: true });
  }, [isFollowing, isLoaded, listRef, getScrollTarget]);

  useEffect(followSentence, [followSentence]);

  function detectManualScroll() {
    const list = listRef.current;
    if (!list || !isLoaded || Date.now() - autoScrollTimeMs.current < AUTO_SCROLL_DURATION_MS) return;
    const { index, viewOffset } = getScrollTarget();
    const targetOffset = Math.max(0, (list.getLayout(index)?.y ?? 0) + viewOffset);
    if (Math.abs(list.getAbsoluteLastScrollOffset() - targetOffset) > MANUAL_SCROLL_DISTANCE)
      setIsFollowing(false);
  }

  return {
    isFollowing,
    resumeFollowing: useCallback(() => setIsFollowing(true), []),
    listProps: {
      onLoad: () => setIsLoaded(true),
      onScroll: detectManualScroll,
      onScrollBeginDrag: () => setIsFollowing(false),
      onParagraphLayout: (paragraph: Paragraph) => paragraph === sentence.paragraph && followSentence(),
    },
  };
}
