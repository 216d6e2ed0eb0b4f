import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { Card, Text } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import { FONTS, PAGE_SHADOW, RADII, SPACING } from '@/lib/theme';

const TEXT_LINE_WIDTHS: DimensionValue[] = ['100%', '100%', '100%', '60%'];

/** Sketches the EPUB on an e-reader, with the title and author as they are typed. */
export function EpubPreview({ title, author }: { title: string; author: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card tone="primary" style={styles.card}>
      <View aria-hidden style={styles.page}>
        <Text preset="caption" align="center" numberOfLines={3} allowFontScaling={false} style={styles.title}>
          {title}
        </Text>
        <Text
          preset="caption"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.author}
        >
          {author}
        </Text>
        {TEXT_LINE_WIDTHS.map((width, index) => (
          <View key={index} style={[styles.textLine, { width }]} />
        ))}
      </View>
      <View style={styles.texts}>
        <Text preset="bodyStrong">{t('export.epub.previewTitle')}</Text>
        <Text preset="small">{t('export.epub.textOnly')}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  page: {
    width: 112,
    height: 150,
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.md,
    borderRadius: RADII.page,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: PAGE_SHADOW,
  },
  title: { fontFamily: FONTS.bookSemibold },
  author: { fontFamily: FONTS.book, marginBottom: SPACING.xs },
  textLine: { height: 3, borderRadius: 1.5, backgroundColor: colors.border },
  texts: { flex: 1, gap: SPACING.xs },
}));
