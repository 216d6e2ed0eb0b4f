import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import type { ReadableBook } from '@/lib/features/listening/readable-book';
import { MIN_TOUCH_TARGET, SPACING } from '@/lib/theme';

interface PageMarkerProps {
  book: ReadableBook;
  pageIndex: number;
  onPress?: (pageId: string) => void;
}

function getNoteKey({ pages, text }: ReadableBook, pageIndex: number) {
  if (pages[pageIndex].isPending) return 'listen.pageProcessing';
  if (pages[pageIndex].text === null) return 'listen.pageFailed';
  return text.hasBodyText(pageIndex) ? null : 'listen.pageWithoutText';
}

export function PageMarker({ book, pageIndex, onPress }: PageMarkerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = pageIndex + 1;
  const noteKey = getNoteKey(book, pageIndex);
  const content = (
    <>
      <View style={styles.rule} />
      <Text preset="caption" color="textSecondary" align="center" style={styles.label}>
        {t('common.pageNumber', { number })}
        {noteKey && ` · ${t(noteKey)}`}
      </Text>
      {onPress && <Icon name="file-eye-outline" size={15} color="primary" />}
      <View style={styles.rule} />
    </>
  );

  if (!onPress) return <View style={styles.marker}>{content}</View>;
  return (
    <Touchable
      label={t('listen.openPage', { number })}
      onPress={() => onPress(book.pages[pageIndex].id)}
      style={styles.marker}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  marker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_TARGET },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
