import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookTextList } from '@/components/reflow/BookTextList';
import { useBookTextList } from '@/components/reflow/use-book-text-list';
import { Button } from '@/components/ui';
import { useServices } from '@/context/services';
import { useSettings } from '@/hooks/use-library-data';
import type { ReadableBook } from '@/lib/features/listening/readable-book';
import type { Sentence } from '@/lib/text/book-sentences';
import { MIN_TOUCH_TARGET, SPACING } from '@/lib/theme';

import { SpokenParagraph } from './SpokenParagraph';
import { useSentenceFollowing } from './use-sentence-following';

/** The book's text, which scrolls to keep the highlighted `sentence` in view. */
export function SpokenText({ book, sentence }: { book: ReadableBook; sentence: Sentence }) {
  const { t } = useTranslation();
  const { player } = useServices();
  const fontSize = useSettings().data?.readerFontSize;
  const controller = useBookTextList(book);
  const { isFollowing, resumeFollowing, listProps } = useSentenceFollowing(controller, sentence);
  const [initialPageIndex] = useState(sentence.paragraph.pageIndex);

  const playSentence = useCallback(
    (pressedSentence: Sentence) => {
      player.playSentence(pressedSentence);
      resumeFollowing();
    },
    [player, resumeFollowing],
  );

  return (
    <View style={styles.container}>
      {fontSize !== undefined && (
        <BookTextList
          {...listProps}
          book={book}
          controller={controller}
          initialScrollIndex={initialPageIndex}
          renderParagraph={(paragraph) => (
            <SpokenParagraph
              book={book}
              paragraph={paragraph}
              fontSize={fontSize}
              activeSentence={sentence.paragraph === paragraph ? sentence : null}
              onSentencePress={playSentence}
            />
          )}
        />
      )}
      {!isFollowing && (
        <Button
          label={t('listen.backToSentence')}
          icon="crosshairs-gps"
          variant="listening"
          isCompact
          onPress={resumeFollowing}
          style={styles.backButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backButton: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: MIN_TOUCH_TARGET / 2,
  },
});
