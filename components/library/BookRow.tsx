import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookCover, CardRow, IconButton, ProgressBar, Text } from '@/components/ui';
import { useServices } from '@/context/services';
import { useBookProgress } from '@/hooks/use-remaining-work';
import type { BookSummary } from '@/lib/features/books/book-queries';
import { formatRecentDate } from '@/lib/i18n/formatters';
import { SPACING } from '@/lib/theme';

export function BookRow({ book, onOpenMenu }: { book: BookSummary; onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { importState, totalPageCount, remainingPageCount } = useBookProgress(book);
  const pagesLeftText = t('library.pagesLeft', { count: remainingPageCount });
  const details =
    importState === 'complete'
      ? { pages: t('common.pageCount', { count: book.pageCount }), status: formatRecentDate(book.updatedAt) }
      : {
          pages: t('library.partialPageCount', { pageCount: book.pageCount, totalPageCount }),
          status: t(`library.importState.${importState}`),
        };
  return (
    <CardRow
      title={book.title}
      subtitle={t('library.bookDetails', details)}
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
      {remainingPageCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar label={pagesLeftText} progress={1 - remainingPageCount / totalPageCount} />
          <Text preset="captionStrong" color="primary">
            {pagesLeftText}
          </Text>
        </View>
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6, marginTop: SPACING.sm } });
