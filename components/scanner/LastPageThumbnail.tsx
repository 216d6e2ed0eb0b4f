import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Spinner, Text } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { countAddedPages } from '@/lib/features/scanning/scan-state';
import { findPageAtIndex, type ScanTarget } from '@/lib/features/scanning/scan-target';
import { applyOpacity, DURATIONS_MS, RADII } from '@/lib/theme';

import { Rotated } from './Rotated';
import { useScanSession, useScanState } from './scan-session-context';

/** Returns the index of the page that a retake replaces, or of the one that the next capture follows. */
function getShownPageIndex(target: ScanTarget, pageCount: number, addedPageCount: number): number {
  if (target.kind === 'retake') return target.page.index;
  return Math.min(pageCount, (target.insertIndex ?? pageCount) + addedPageCount) - 1;
}

/** The last page, with a spinner until it is ready, and the book's page count. */
export function LastPageThumbnail({ pageCount }: { pageCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileStore } = useServices();
  const { target } = useScanSession();
  const index = getShownPageIndex(target, pageCount, useScanState(countAddedPages));
  const { data: page } = useDatabaseQuery({
    key: ['pageAtIndex', target.bookId, index],
    tables: ['pages'],
    read: (queries) => findPageAtIndex(queries, target.bookId, index),
    keepsPreviousData: true,
  });
  const isLoading = index >= 0 && page?.index !== index;
  const isPending = isLoading || page?.state === 'captured' || page?.state === 'processing';
  const label = t(isPending ? 'scanner.counterProcessing' : 'common.pageCount', { count: pageCount });

  return (
    <View accessible role="img" aria-label={label}>
      <Rotated>
        <View style={styles.page}>
          {index < 0 && <Icon name="file-outline" size={20} color="textSecondary" />}
          {page && (
            <Image
              source={fileStore.getUri(page.thumbnailPath ?? page.rawImagePath)}
              contentFit="cover"
              transition={DURATIONS_MS.stateChange}
              style={StyleSheet.absoluteFill}
            />
          )}
          {isPending && (
            <View style={styles.scrim}>
              <Spinner color="onFill" />
            </View>
          )}
          {page?.state === 'failed' && (
            <View style={styles.scrim}>
              <Icon name="alert-circle-outline" color="error" />
            </View>
          )}
        </View>
        <View style={[styles.counter, pageCount === 0 && styles.emptyCounter]}>
          <Text preset="captionStrong" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {pageCount}
          </Text>
        </View>
      </Rotated>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: {
    width: 44,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.page,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(colors.screen, 0.45),
  },
  counter: {
    position: 'absolute',
    top: -9,
    right: -12,
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.screen,
    backgroundColor: colors.primaryFill,
  },
  emptyCounter: { backgroundColor: colors.border },
}));
