import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BookCover, Card, ProgressBar, Text, Touchable } from '@/components/ui';
import { useServices } from '@/context/services';
import { useLatestListeningProgress, usePlayerState } from '@/hooks/use-listening';
import { isActive } from '@/lib/features/listening/player-state';
import { SPACING } from '@/lib/theme';

import { PlayButton } from './PlayButton';

/** The book that is playing or was listened to last. It renders nothing when there is none. */
export function ContinueListeningCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { player, fileStore } = useServices();
  const { data: progress } = useLatestListeningProgress();
  const isPlaying = usePlayerState((state) => state.bookId === progress?.book.id && isActive(state.status));
  if (!progress) return null;

  const { book, pageIndex } = progress;
  const page = t('listen.pageOfCount', { number: pageIndex + 1, pageCount: book.pageCount });
  const openListen = () => router.push(`/books/${book.id}/listen`);
  return (
    <Card tone="listening" style={[styles.card, style]}>
      <Touchable
        label={t('listen.continueBook', { title: book.title, page })}
        onPress={openListen}
        style={styles.book}
      >
        <BookCover width={48} uri={book.coverImagePath && fileStore.getUri(book.coverImagePath)} />
        <View style={styles.texts}>
          <Text preset="captionStrong" color="listening">
            {t(isPlaying ? 'listen.nowListening' : 'listen.continueListening')}
          </Text>
          <Text preset="bodyStrong" numberOfLines={1}>
            {book.title}
          </Text>
          <Text preset="caption" color="textSecondary" style={styles.page}>
            {page}
          </Text>
          <ProgressBar label={page} progress={pageIndex / book.pageCount} tone="listening" />
        </View>
      </Touchable>
      <PlayButton size={48} isPlaying={isPlaying} onPlay={openListen} onPause={player.pause} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  book: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  page: { marginBottom: 6 },
});
