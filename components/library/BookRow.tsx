import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookCover, CardRow, IconButton, ProgressBar, Text } from '@/components/ui';
import { useServices } from '@/context/services';
import type { BookSummary } from '@/lib/features/books/book-queries';
import { formatRecentDate } from '@/lib/i18n/formatters';
import { SPACING } from '@/lib/theme';

export function BookRow({ book, onOpenMenu }: { book: BookSummary; onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const pagesLeftText = t('library.pagesLeft', { count: book.pendingPageCount });
  return (
    <CardRow
      title={book.title}
      subtitle={t('library.bookDetails', {
        pages: t('common.pageCount', { count: book.pageCount }),
        date: formatRecentDate(book.updatedAt),
      })}
      leading={<BookCover uri={book.coverImagePath && fileStore.getUri(book.coverImagePath)} />}
      trailing={
        <IconButton
          icon="dots-vertical"
          iconSize={22}
          color="textSecondary"
          label={t('library.bookOptions', { title: book.title })}
          onPress={onOpenMenu}
        />
      }
      onPress={() => router.push(`/books/${book.id}`)}
      onLongPress={onOpenMenu}
    >
      {book.pendingPageCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar label={pagesLeftText} progress={1 - book.pendingPageCount / book.pageCount} />
          <Text preset="captionStrong" color="primary">
            {pagesLeftText}
          </Text>
        </View>
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6, marginTop: SPACING.sm } });
