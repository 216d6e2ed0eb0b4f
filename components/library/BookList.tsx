import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContinueListeningCard } from '@/components/player/ContinueListeningCard';
import { ActionMenu, Banner, useOverlay } from '@/components/ui';
import { useRemainingPageCount } from '@/hooks/use-remaining-work';
import type { Settings } from '@/lib/database/schema';
import type { BookSummary } from '@/lib/features/books/book-queries';
import { SPACING } from '@/lib/theme';

import { BookRow } from './BookRow';
import { DeleteBookDialog } from './DeleteBookDialog';
import { RenameBookSheet } from './RenameBookSheet';
import { SortBar } from './SortBar';

export function BookList({ books, sort }: { books: BookSummary[]; sort: Settings['librarySort'] }) {
  const { t } = useTranslation();
  const { subject: selectedBook, open, getProps } = useOverlay<'menu' | 'rename' | 'delete', BookSummary>();
  const remainingPageCount = useRemainingPageCount();

  return (
    <>
      <FlashList
        data={books}
        keyExtractor={(book) => book.id}
        renderItem={({ item: book }) => (
          <View style={styles.row}>
            <BookRow book={book} onOpenMenu={() => open('menu', book)} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {remainingPageCount > 0 && (
              <Banner icon="progress-clock" message={t('library.working', { count: remainingPageCount })} />
            )}
            <ContinueListeningCard />
            <SortBar bookCount={books.length} sort={sort} />
          </View>
        }
        // FlashList would otherwise follow the top row when a new book or sort order displaces it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {selectedBook && (
        <>
          <ActionMenu
            {...getProps('menu')}
            title={selectedBook.title}
            subtitle={t('common.pageCount', { count: selectedBook.pageCount })}
            actions={[
              {
                label: t('library.rename'),
                icon: 'pencil-outline',
                onPress: () => open('rename', selectedBook),
              },
              {
                label: t('library.deleteBook'),
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: () => open('delete', selectedBook),
              },
            ]}
          />
          <RenameBookSheet {...getProps('rename')} book={selectedBook} />
          <DeleteBookDialog {...getProps('delete')} book={selectedBook} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.sm, paddingTop: SPACING.xs },
  row: { paddingBottom: 10 },
});
