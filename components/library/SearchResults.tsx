import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, ErrorState, ListHeading, LoadingState } from '@/components/ui';
import { useLibrarySearch } from '@/hooks/use-library-search';
import type { BookSummary } from '@/lib/features/books/book-queries';
import type { BookHits } from '@/lib/features/search/search-library';
import { buildSearchRows, countResults, type SearchRow } from '@/lib/features/search/search-rows';
import { SPACING } from '@/lib/theme';

import { BookHitRow } from './BookHitRow';
import { PageHitRow } from './PageHitRow';

interface SearchResultsProps {
  query: string;
  books: BookSummary[];
}

export function SearchResults({ query, books }: SearchResultsProps) {
  const { t } = useTranslation();
  const { data: result, error, refetch } = useLibrarySearch(query);

  if (error) return <ErrorState title={t('library.searchFailed')} error={error} onRetry={refetch} />;
  if (!result) return <LoadingState />;
  if (result.bookHits.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title={t('library.noResultsTitle')}
        message={t('library.noResultsMessage', { query: result.query })}
      />
    );
  }
  return <HitList {...result} books={books} />;
}

function HitList({ query, bookHits, books }: SearchResultsProps & { bookHits: BookHits[] }) {
  const { t } = useTranslation();
  const [expandedBookIds, setExpandedBookIds] = useState<string[]>([]);
  const rows = useMemo(
    () => buildSearchRows(bookHits, books, expandedBookIds),
    [bookHits, books, expandedBookIds],
  );

  function renderRow({ item: row }: { item: SearchRow }) {
    switch (row.kind) {
      case 'book':
        return <BookHitRow book={row.book} hitCount={row.hitCount} query={query} />;
      case 'page':
        return <PageHitRow book={row.book} hit={row.hit} query={query} />;
      case 'more':
        return (
          <Button
            isCompact
            variant="plain"
            icon="chevron-down"
            label={t('library.showMoreHits', { count: row.hiddenHitCount })}
            onPress={() => setExpandedBookIds([...expandedBookIds, row.book.id])}
          />
        );
    }
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={
        <ListHeading title={t('library.resultCount', { count: countResults(bookHits) })} />
      }
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { marginBottom: -SPACING.md },
});
