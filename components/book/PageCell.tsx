import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, reportOutcome, Spinner, Tag, Text, Touchable } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import { requeuePage } from '@/lib/features/books/page-changes';
import { CELL_PADDING, type GridLayout } from '@/lib/features/books/page-grid';
import type { PageSummary } from '@/lib/features/books/page-queries';
import { getPageStatus, type PageStatus } from '@/lib/features/books/page-status';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/lib/theme';

import { openPage } from './book-routes';
import { PageThumbnail } from './PageThumbnail';

export interface PageCellProps {
  bookId: string;
  page: PageSummary;
  layout: GridLayout;
  isMarked: boolean;
  onOpenOverlay: (name: 'menu', page: PageSummary) => void;
}

function StatusBadge({ status }: { status: PageStatus }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (status === 'ready') return null;
  if (status === 'checkText') {
    return (
      <View style={styles.tag}>
        <Tag tone="warning" icon="alert-outline" text={t('book.status.checkText')} />
      </View>
    );
  }
  return (
    <View style={styles.disc}>
      {status === 'pending' ? <Spinner /> : <Icon name="alert-circle-outline" color="error" />}
    </View>
  );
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
          <StatusBadge status={status} />
        </PageThumbnail>
      </Touchable>
      {status === 'failed' && (
        <Touchable
          label={t('book.retryPage', { number })}
          onPress={() => reportOutcome(requeuePage(services, page.id))}
          style={styles.retryTarget}
        >
          <View style={styles.retryPill}>
            <Icon name="refresh" size={14} color="onFill" />
            <Text preset="captionStrong" color="onFill">
              {t('book.retry')}
            </Text>
          </View>
        </Touchable>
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
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.screen,
  },
  tag: {
    position: 'absolute',
    bottom: SPACING.sm,
    maxWidth: '96%',
    borderRadius: 6,
    backgroundColor: colors.screen,
  },
  retryTarget: {
    position: 'absolute',
    left: CELL_PADDING,
    right: CELL_PADDING,
    bottom: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  retryPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.chip,
    backgroundColor: colors.errorFill,
  },
  caption: { alignItems: 'center', height: MIN_TOUCH_TARGET, paddingTop: 7 },
  menuButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    paddingTop: 6,
  },
}));
