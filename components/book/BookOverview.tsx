import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImportStatusBanner } from '@/components/import/ImportStatusBanner';
import { ActionCard, Banner, Button, ListHeading, ProgressBar, reportOutcome } from '@/components/ui';
import { useServices } from '@/context/services';
import type { BookSummary } from '@/lib/features/books/book-queries';
import { retryFailedPages } from '@/lib/features/books/page-changes';
import { CELL_PADDING } from '@/lib/features/books/page-grid';
import type { PageSummary } from '@/lib/features/books/page-queries';
import { SPACING } from '@/lib/theme';

import { openScanner } from './book-routes';
import { SequenceBanners } from './SequenceBanners';

interface BookOverviewProps {
  book: BookSummary;
  pages: PageSummary[];
  /** The import's banner then reports the progress. */
  isImporting: boolean;
  onReorder: () => void;
  onDeletePage: (page: PageSummary) => void;
}

/** Everything above the page grid: the main actions and the banners. */
export function BookOverview({ book, pages, isImporting, onReorder, onDeletePage }: BookOverviewProps) {
  const { t } = useTranslation();
  const services = useServices();
  const failedCount = pages.filter(({ state }) => state === 'failed').length;

  return (
    <View style={styles.overview}>
      <View style={styles.stack}>
        <View style={styles.actionCards}>
          <ActionCard
            icon="camera-plus-outline"
            label={t('book.addPages')}
            onPress={() => openScanner(book.id)}
          />
          <ActionCard
            icon="file-export-outline"
            tone="success"
            label={t('book.exportPdf')}
            onPress={() => router.push(`/books/${book.id}/export`)}
          />
          <ActionCard
            icon="headphones"
            tone="listening"
            label={t('book.listen')}
            onPress={() => router.push(`/books/${book.id}/listen`)}
          />
        </View>
        <ImportStatusBanner bookId={book.id} />
        {book.pendingPageCount > 0 && !isImporting && (
          <Banner icon="progress-clock" message={t('library.working', { count: book.pendingPageCount })}>
            <ProgressBar
              label={t('book.status.pending')}
              progress={1 - book.pendingPageCount / book.pageCount}
            />
          </Banner>
        )}
        {failedCount > 0 && (
          <Banner
            kind="error"
            message={t('book.failedPages', { count: failedCount })}
            action={{
              label: t(failedCount === 1 ? 'book.retry' : 'book.retryAll'),
              onPress: () => reportOutcome(retryFailedPages(services, book.id)),
            }}
          />
        )}
        {!isImporting && <SequenceBanners book={book} pages={pages} onDeletePage={onDeletePage} />}
      </View>
      <ListHeading title={t('book.pages')}>
        <Button
          isCompact
          variant="plain"
          icon="text-long"
          label={t('book.reflow')}
          onPress={() => router.push(`/books/${book.id}/reflow`)}
        />
        {pages.length > 1 && (
          <Button
            isCompact
            variant="plain"
            icon="swap-horizontal"
            label={t('book.reorder')}
            onPress={onReorder}
          />
        )}
      </ListHeading>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    gap: SPACING.sm,
    paddingHorizontal: CELL_PADDING,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  stack: { gap: 10 },
  actionCards: { flexDirection: 'row', gap: SPACING.md },
});
