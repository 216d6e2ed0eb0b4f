import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import type { Page } from '@/lib/database/schema';
import { DURATIONS_MS, PAGE_SHADOW, RADII } from '@/lib/theme';
import { scaleToFit } from '@/lib/vision/geometry/box';
import type { Box, Size } from '@/lib/vision/geometry/types';

/** Positions a child of `PageImage` on the normalized `box`. */
export function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return {
    position: 'absolute',
    left: `${100 * x}%`,
    top: `${100 * y}%`,
    width: `${100 * width}%`,
    height: `${100 * height}%`,
  };
}

interface PageImageProps {
  page: Pick<Page, 'index' | 'rawImagePath' | 'processedImagePath' | 'width' | 'height'>;
  bounds: Size;
  /** Decodes the full resolution. */
  isZoomable?: boolean;
  /** Drawn over the processed page. */
  children?: ReactNode;
}

/** A whole page fitted into `bounds`, or its photo while there is no processed image. */
export function PageImage({ page, bounds, isZoomable = false, children }: PageImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileStore } = useServices();
  const isProcessed = page.processedImagePath !== null;
  return (
    <View style={isProcessed ? [styles.page, scaleToFit(page, bounds)] : bounds}>
      <Image
        source={{ uri: fileStore.getUri(page.processedImagePath ?? page.rawImagePath) }}
        accessibilityLabel={t('common.pageNumber', { number: page.index + 1 })}
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={!(isZoomable && isProcessed)}
        transition={DURATIONS_MS.stateChange}
        style={styles.image}
      />
      {isProcessed && children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { borderRadius: RADII.page, backgroundColor: colors.paper, boxShadow: PAGE_SHADOW },
  image: { flex: 1, borderRadius: RADII.page },
}));
