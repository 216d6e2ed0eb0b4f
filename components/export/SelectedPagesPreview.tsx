import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Spinner, Text } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import type { PageSummary } from '@/lib/features/books/page-queries';
import { RADII, SPACING } from '@/lib/theme';

const SLOT_COUNT = 5;
const PAGE_ASPECT_RATIO = 1 / 1.414;

function PageContent({ page }: { page: PageSummary }) {
  const { fileStore } = useServices();
  if (page.state === 'failed') return <Icon name="alert-circle-outline" color="error" />;
  if (page.state !== 'ready' || !page.thumbnailPath) return <Spinner />;
  return (
    <Image
      source={{ uri: fileStore.getUri(page.thumbnailPath) }}
      cachePolicy="memory"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Shows the first of `pages`. Unused slots stay, so the sheet keeps its height while the user types a range. */
export function SelectedPagesPreview({ pages }: { pages: PageSummary[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const visibleCount = pages.length > SLOT_COUNT ? SLOT_COUNT - 1 : pages.length;

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: SLOT_COUNT }, (_, slotIndex) => {
        const page = slotIndex < visibleCount ? pages[slotIndex] : null;
        return (
          <View key={slotIndex} style={styles.slot}>
            <View style={[styles.page, slotIndex >= pages.length && styles.unusedPage]}>
              {page && <PageContent page={page} />}
              {!page && slotIndex < pages.length && (
                <Text preset="bodyStrong" color="textSecondary">
                  {t('export.pdf.morePages', { morePageCount: pages.length - visibleCount })}
                </Text>
              )}
            </View>
            <Text preset="caption" color="textSecondary" align="center">
              {page ? page.index + 1 : ' '}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  slot: { flex: 1, gap: SPACING.xs },
  page: {
    aspectRatio: PAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.page,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  unusedPage: { borderStyle: 'dashed', backgroundColor: 'transparent' },
}));
