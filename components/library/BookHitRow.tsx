import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookCover, Icon, Text, Touchable } from '@/components/ui';
import { useServices } from '@/context/services';
import type { BookSummary } from '@/lib/features/books/book-queries';
import { findMatchRanges } from '@/lib/text/search-normalization';
import { SPACING } from '@/lib/theme';

import { HighlightedText } from './HighlightedText';

export function BookHitRow({
  book,
  hitCount,
  query,
}: {
  book: BookSummary;
  hitCount: number;
  query: string;
}) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { title } = book;
  const [{ start, end } = { start: 0, end: 0 }] = findMatchRanges(title, query);
  const details = hitCount > 0 ? t('library.matchingPages', { count: hitCount }) : t('library.titleMatch');
  return (
    <Touchable
      label={`${title}, ${details}`}
      onPress={() => router.push(`/books/${book.id}`)}
      style={styles.row}
    >
      <BookCover width={36} uri={book.coverImagePath && fileStore.getUri(book.coverImagePath)} />
      <View style={styles.texts}>
        <HighlightedText
          preset="bodyStrong"
          excerpt={{ before: title.slice(0, start), match: title.slice(start, end), after: title.slice(end) }}
        />
        <Text preset="small" color="textSecondary">
          {details}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
