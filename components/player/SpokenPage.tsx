import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { LoadingState } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import { usePage, useTextBlocks } from '@/hooks/use-library-data';
import { usePlayerState } from '@/hooks/use-listening';
import type { ReadableBook } from '@/lib/features/listening/readable-book';
import type { Sentence } from '@/lib/text/book-sentences';
import { getPageRange, getTextPosition } from '@/lib/text/book-text';
import { alignTextToBlocks, findTextBoxes } from '@/lib/text/word-alignment';
import { applyOpacity, DURATIONS_MS, PAGE_SHADOW, RADII, SPACING } from '@/lib/theme';
import type { Box } from '@/lib/vision/geometry/types';

const HIGHLIGHT_OPACITY = 0.24;

function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return { left: `${100 * x}%`, top: `${100 * y}%`, width: `${100 * width}%`, height: `${100 * height}%` };
}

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
  const { t } = useTranslation();
  const styles = useStyles();
  const { player, fileStore } = useServices();
  const pageIndex = usePlayerState(({ word }) =>
    word ? getTextPosition(sentence.paragraph, sentence.start + word.start).pageIndex : sentence.pageIndex,
  );
  const { data: page } = usePage(book.pages[pageIndex].id);
  const sentenceBoxes = useSentenceBoxes(book, pageIndex);
  const [area, setArea] = useState({ width: 0, height: 0 });

  function renderPage() {
    if (!page?.processedImagePath) return <LoadingState />;
    const scale = Math.min(area.width / page.width, area.height / page.height);
    return (
      <View style={[styles.page, { width: page.width * scale, height: page.height * scale }]}>
        <Image
          source={{ uri: fileStore.getUri(page.processedImagePath) }}
          accessibilityLabel={t('common.pageNumber', { number: pageIndex + 1 })}
          cachePolicy="memory"
          transition={DURATIONS_MS.stateChange}
          style={styles.image}
        />
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {sentenceBoxes.flatMap(({ sentence: pageSentence, boxes }, sentenceIndex) =>
            boxes.map((box, lineIndex) => (
              <Pressable
                key={`${sentenceIndex}:${lineIndex}`}
                testID={pageSentence === sentence ? 'active-sentence-box' : 'sentence-box'}
                tabIndex={-1}
                hitSlop={SPACING.xs}
                onPress={() => player.playSentence(pageSentence)}
                style={[styles.box, getBoxStyle(box), pageSentence === sentence && styles.activeBox]}
              />
            )),
          )}
        </View>
      </View>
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
  container: { flex: 1, padding: SPACING.md, backgroundColor: colors.card },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: {
    position: 'absolute',
    borderRadius: RADII.page,
    backgroundColor: colors.paper,
    boxShadow: PAGE_SHADOW,
  },
  image: { flex: 1, borderRadius: RADII.page },
  box: { position: 'absolute', borderRadius: 2 },
  activeBox: { backgroundColor: applyOpacity(colors.listeningFill, HIGHLIGHT_OPACITY) },
}));
