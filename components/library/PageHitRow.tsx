import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openPage } from '@/components/book/book-routes';
import { Tag, Touchable } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import { useExcerpt } from '@/hooks/use-library-search';
import type { Book } from '@/lib/database/schema';
import type { PageHit } from '@/lib/features/search/search-library';
import { RADII, SPACING, TEXT_PRESETS } from '@/lib/theme';

import { HighlightedText } from './HighlightedText';

export function PageHitRow({ book, hit, query }: { book: Book; hit: PageHit; query: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: excerpt } = useExcerpt(hit.pageId, query);
  const number = hit.pageIndex + 1;
  return (
    <Touchable
      label={t('library.pageHit', { title: book.title, number })}
      accessibilityHint={excerpt && excerpt.before + excerpt.match + excerpt.after}
      onPress={() => openPage(book.id, hit.pageId, query)}
      style={styles.row}
    >
      <View style={styles.excerpt}>{excerpt && <HighlightedText preset="small" excerpt={excerpt} />}</View>
      <Tag text={t('common.pageNumber', { number })} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The row keeps its height while the excerpt loads.
  excerpt: { flex: 1, justifyContent: 'center', minHeight: 2 * TEXT_PRESETS.small.lineHeight },
}));
