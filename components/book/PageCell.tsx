import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, reportOutcome, Spinner, Tag, Text, Touchable } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import { requeuePage } from '@/lib/features/books/page-changes';
import { CELL_PADDING, type GridLayout } from '@/lib/features/books/page-grid';
import type { PageSummary } from '@/lib/features/books/page-queries';
import { getPageStatus } from '@/lib/features/books/page-status';
import { MIN_TOUCH_TARGET, SPACING } from '@/lib/theme';

import { openPage } from './book-routes';
import { PageThumbnail } from './PageThumbnail';

export interface PageCellProps {
  bookId: string;
  page: PageSummary;
  layout: GridLayout;
  isMarked: boolean;
  onOpenOverlay: (name: 'menu', page: PageSummary) => void;
}

export const PageCell = memo(function PageCell({
  bookId,
  page,
  layout,
  isMarked,
  onOpenOverlay,
}: PageCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const status = getPageStatus(page);
  const number = page.index + 1;
  const openMenu = () => onOpenOverlay('menu', page);

  return (
    <View style={[styles.cell, { height: layout.cellHeight }]}>
      <Touchable
        label={
          status === 'ready'
            ? t('common.pageNumber', { number })
            : t('book.pageWithStatus', { number, status: t(`book.status.${status}`) })
        }
        onPress={() => openPage(bookId, page.id)}
        onLongPress={openMenu}
      >
        <PageThumbnail page={page} layout={layout} isMarked={isMarked}>
          {status === 'pending' && <Spinner color="onFill" />}
          {status === 'checkText' && (
            <View style={styles.badge}>
              <Tag tone="warning" icon="alert-outline" text={t('book.status.checkText')} />
            </View>
          )}
          {status === 'failed' && (
            <View style={[styles.badge, styles.badgeAboveButton]}>
              <Tag tone="error" icon="alert-circle-outline" text={t('book.status.failed')} />
            </View>
          )}
        </PageThumbnail>
      </Touchable>
      {status === 'failed' && (
        <Button
          isCompact
          variant="destructive"
          icon="refresh"
          label={t('book.retry')}
          accessibilityLabel={t('book.retryPage', { number })}
          onPress={() => reportOutcome(requeuePage(services, page.id))}
          style={styles.retryButton}
        />
      )}
      <View style={styles.caption}>
        <Text aria-hidden preset="smallStrong" color={isMarked ? 'primary' : 'textSecondary'}>
          {number}
        </Text>
        <IconButton
          icon="dots-horizontal"
          iconSize={20}
          color="textSecondary"
          label={t('book.pageOptions', { number })}
          onPress={openMenu}
          style={styles.menuButton}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: { paddingHorizontal: CELL_PADDING },
  badge: {
    position: 'absolute',
    bottom: 6,
    maxWidth: '96%',
    borderRadius: 6,
    backgroundColor: colors.screen,
  },
  badgeAboveButton: { bottom: MIN_TOUCH_TARGET + SPACING.lg },
  retryButton: { position: 'absolute', bottom: MIN_TOUCH_TARGET + SPACING.sm, alignSelf: 'center' },
  caption: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 7, paddingLeft: 2 },
  menuButton: { alignItems: 'flex-end', justifyContent: 'flex-start', marginTop: -7, paddingTop: 6 },
}));
