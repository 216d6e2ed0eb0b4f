import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Slider, Text } from '@/components/ui';
import { useServices } from '@/context/services';
import { getPositionAtProgress, getProgress } from '@/lib/features/listening/navigation';
import type { ReadableBook } from '@/lib/features/listening/readable-book';
import type { Sentence } from '@/lib/text/book-sentences';
import { SPACING } from '@/lib/theme';

export function PositionSlider({ book, sentence }: { book: ReadableBook; sentence: Sentence }) {
  const { t } = useTranslation();
  const { player } = useServices();
  /** `startProgress` holds the slider's `value` still, so that the next sentence does not move a held thumb. */
  const [drag, setDrag] = useState<{ startProgress: number; progress: number } | null>(null);
  const progress = getProgress(book, sentence);
  const { pageIndex } = drag ? getPositionAtProgress(book, drag.progress) : sentence;
  const pageText = t('listen.pageOfCount', { number: pageIndex + 1, pageCount: book.pages.length });

  return (
    <View>
      <Slider
        label={t('listen.position')}
        aria-valuetext={pageText}
        tone="listening"
        value={drag?.startProgress ?? progress}
        onSlidingStart={() => setDrag({ startProgress: progress, progress })}
        onValueChange={(value) => setDrag((current) => current && { ...current, progress: value })}
        onSlidingComplete={(value) => {
          setDrag(null);
          player.seekToProgress(value);
        }}
      />
      <View style={styles.labels}>
        <Text preset="smallStrong">{pageText}</Text>
        <Text preset="small" color="textSecondary">
          {t('listen.percent', { percent: Math.floor(100 * (drag?.progress ?? progress)) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    pointerEvents: 'none',
  },
});
