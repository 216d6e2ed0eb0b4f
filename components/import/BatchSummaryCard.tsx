import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookCover, Card, Icon, Text } from '@/components/ui';
import { useServices } from '@/context/services';
import type { BookSummary } from '@/lib/features/books/book-queries';
import { SPACING } from '@/lib/theme';

const MAX_COVER_COUNT = 3;

const APPEARANCES = {
  running: { tone: 'primary', icon: 'tray-arrow-down' },
  stopped: { tone: 'textSecondary', icon: 'pause-circle-outline' },
  done: { tone: 'success', icon: 'check-circle' },
} as const;

interface BatchSummaryCardProps {
  status: keyof typeof APPEARANCES;
  books: BookSummary[];
  detail: string;
}

export function BatchSummaryCard({ status, books, detail }: BatchSummaryCardProps) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { tone, icon } = APPEARANCES[status];
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon} size={18} color={tone} />
        <Text role="heading" aria-live="polite" preset="smallStrong" color={tone}>
          {t(`import.progress.${status}`)}
        </Text>
      </View>
      <View style={styles.row}>
        {books.slice(0, MAX_COVER_COUNT).map(({ id, coverImagePath }) => (
          <BookCover
            key={id}
            width={books.length > 1 ? 80 : 112}
            uri={coverImagePath && fileStore.getUri(coverImagePath)}
          />
        ))}
      </View>
      <View style={styles.texts}>
        <Text preset="title" align="center" numberOfLines={2}>
          {books.length === 1 ? books[0].title : t('import.progress.bookCount', { count: books.length })}
        </Text>
        <Text color="textSecondary" align="center">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.lg, paddingVertical: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { alignSelf: 'stretch', gap: 2 },
});
