import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getBoxStyle, PageImage } from '@/components/page/PageImage';
import { LoadingState } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import { usePage, useTextBlocks } from '@/hooks/use-library-data';
import { usePlayerState } from '@/hooks/use-listening';
import type { ReadableBook } from '@/lib/features/listening/readable-book';
import type { Sentence } from '@/lib/text/book-sentences';
import { getPageRange, getTextPosition } from '@/lib/text/book-text';
import { alignTextToBlocks, findTextBoxes } from '@/lib/text/word-alignment';
import { applyOpacity, SPACING } from '@/lib/theme';

const HIGHLIGHT_OPACITY = 0.24;

/** Returns each sentence of a page with its boxes on the page image, one for each printed line. */
function useSentenceBoxes(book: ReadableBook, pageIndex: number) {
  const { id, text } = book.pages[pageIndex];
  const { data: blocks } = useTextBlocks(id);
  return useMemo(() => {
    if (!blocks) return [];
    const lines = alignTextToBlocks(text ?? '', blocks);
    return book.sentences.getOnPage(pageIndex).map((sentence) => {
      const range = getPageRange(sentence.paragraph, sentence.start, sentence.end, pageIndex);
      return { sentence, boxes: range ? findTextBoxes(lines, range.start, range.end) : [] };
    });
  }, [book, pageIndex, text, blocks]);
}

/** The image of the page being spoken, with `sentence` highlighted. It turns when the spoken word does. */
export function SpokenPage({ book, sentence }: { book: ReadableBook; sentence: Sentence }) {
  const styles = useStyles();
  const { player } = useServices();
  const pageIndex = usePlayerState(({ word }) =>
    word ? getTextPosition(sentence.paragraph, sentence.start + word.start).pageIndex : sentence.pageIndex,
  );
  const { data: page } = usePage(book.pages[pageIndex].id);
  const sentenceBoxes = useSentenceBoxes(book, pageIndex);
  const [area, setArea] = useState({ width: 0, height: 0 });

  function renderPage() {
    if (!page) return <LoadingState />;
    return (
      <PageImage page={page} bounds={area}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {sentenceBoxes.flatMap(({ sentence: pageSentence, boxes }, sentenceIndex) =>
            boxes.map((box, lineIndex) => (
              <Pressable
                key={`${sentenceIndex}:${lineIndex}`}
                testID={pageSentence === sentence ? 'active-sentence-box' : 'sentence-box'}
                tabIndex={-1}
                hitSlop={SPACING.xs}
                onPress={() => player.playSentence(pageSentence)}
                style={[getBoxStyle(box), pageSentence === sentence && styles.activeBox]}
              />
            )),
          )}
        </View>
      </PageImage>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        {renderPage()}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, backgroundColor: colors.card },
  area: { position: 'absolute', inset: SPACING.md, alignItems: 'center', justifyContent: 'center' },
  activeBox: { borderRadius: 2, backgroundColor: applyOpacity(colors.listeningFill, HIGHLIGHT_OPACITY) },
}));
