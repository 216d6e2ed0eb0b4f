import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text, Touchable } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import { CELL_PADDING, getCellOrigin, type GridLayout } from '@/lib/features/books/page-grid';
import type { PageSummary } from '@/lib/features/books/page-queries';
import { DURATIONS_MS, RADII } from '@/lib/theme';

import { PageThumbnail } from './PageThumbnail';

interface ReorderCellProps {
  page: PageSummary;
  /** Differs from `page.index` while a move is previewed. */
  index: number;
  layout: GridLayout;
  /** The cell then shows the empty slot where the page would land. */
  isDragged: boolean;
  onPress: (page: PageSummary) => void;
}

export const ReorderCell = memo(function ReorderCell({
  page,
  index,
  layout,
  isDragged,
  onPress,
}: ReorderCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { x, y } = getCellOrigin(layout, index);
  const duration = isDragged ? 0 : DURATIONS_MS.movement;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x, { duration }) }, { translateY: withTiming(y, { duration }) }],
  }));

  return (
    <Animated.View style={[styles.cell, { width: layout.cellWidth }, positionStyle]}>
      <Touchable label={t('book.moveTitle', { number: index + 1 })} onPress={() => onPress(page)}>
        <View style={isDragged && styles.hidden}>
          <PageThumbnail page={page} layout={layout} />
        </View>
      </Touchable>
      {isDragged && <View style={[styles.slot, { height: layout.thumbnailHeight }]} />}
      <Text
        aria-hidden
        preset="smallStrong"
        align="center"
        color={isDragged ? 'primary' : 'textSecondary'}
        style={styles.caption}
      >
        {index + 1}
      </Text>
    </Animated.View>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: { position: 'absolute', top: 0, left: 0, paddingHorizontal: CELL_PADDING },
  hidden: { opacity: 0 },
  slot: {
    position: 'absolute',
    left: CELL_PADDING,
    right: CELL_PADDING,
    borderRadius: RADII.page,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  caption: {
    paddingTop: 7,
  },
}));
