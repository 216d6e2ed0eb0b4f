import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLanguageName, Header, IconButton, Screen, useOverlay } from '@/components/ui';
import { useBookProgress } from '@/hooks/use-remaining-work';
import type { BookSummary } from '@/lib/features/books/book-queries';
import type { PageSummary } from '@/lib/features/books/page-queries';
import { findNextProblemIndex, hasProblem } from '@/lib/features/books/page-status';

import { BookOverlays, type BookOverlayName } from './BookOverlays';
import { BookOverview } from './BookOverview';
import { EmptyBook } from './EmptyBook';
import { PageGrid, scrollToPage } from './PageGrid';
import { PageOverlays, type PageOverlayName } from './PageOverlays';
import { ProblemBar } from './ProblemBar';
import { ReorderScreen } from './ReorderScreen';

export function BookDetail({ book, pages }: { book: BookSummary; pages: PageSummary[] }) {
  const { t } = useTranslation();
  const gridRef = useRef<FlashListRef<PageSummary>>(null);
  const bookOverlay = useOverlay<BookOverlayName>();
  const pageOverlay = useOverlay<PageOverlayName, PageSummary>();
  const [markedPageId, setMarkedPageId] = useState<string>();
  const [reorderStartIndex, setReorderStartIndex] = useState<number | null>(null);
  const { importState, remainingPageCount } = useBookProgress(book);
  const problemCount = pages.filter(hasProblem).length;

  function revealPage(index: number) {
    setMarkedPageId(pages[index].id);
    if (gridRef.current) scrollToPage(gridRef.current, index);
  }

  function revealNextProblem() {
    const markedIndex = pages.findIndex(({ id }) => id === markedPageId);
    revealPage(findNextProblemIndex(pages, markedIndex));
  }

  const startReordering = () => setReorderStartIndex(gridRef.current?.getFirstVisibleIndex() ?? 0);

  const progressText =
    remainingPageCount > 0
      ? t('library.pagesLeft', { count: remainingPageCount })
      : getLanguageName(book.language);

  return (
    <>
      <View aria-hidden={reorderStartIndex !== null} style={styles.fill}>
        <Screen
          header={
            <Header
              title={book.title}
              subtitle={`${t('common.pageCount', { count: pages.length })} · ${progressText}`}
              actions={
                <IconButton
                  icon="dots-vertical"
                  label={t('book.options')}
                  onPress={() => bookOverlay.open('menu')}
                />
              }
            />
          }
          footer={problemCount > 0 && <ProblemBar problemCount={problemCount} onNext={revealNextProblem} />}
        >
          {pages.length === 0 && importState === 'complete' ? (
            <EmptyBook bookId={book.id} />
          ) : (
            <PageGrid
              ref={gridRef}
              bookId={book.id}
              pages={pages}
              markedPageId={markedPageId}
              onOpenOverlay={pageOverlay.open}
              header={
                <BookOverview
                  book={book}
                  pages={pages}
                  isImporting={importState === 'running'}
                  onReorder={startReordering}
                  onDeletePage={(page) => pageOverlay.open('delete', page)}
                />
              }
            />
          )}
        </Screen>
      </View>
      {/* It covers the grid, which therefore keeps its scroll position. */}
      {reorderStartIndex !== null && (
        <ReorderScreen
          pages={pages}
          initialIndex={reorderStartIndex}
          onPressPage={(page) => pageOverlay.open('move', page)}
          onClose={() => setReorderStartIndex(null)}
        />
      )}
      <BookOverlays book={book} overlay={bookOverlay} onReorder={startReordering} onGoToPage={revealPage} />
      <PageOverlays book={book} overlay={pageOverlay} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
