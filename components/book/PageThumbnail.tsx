import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import type { GridLayout } from '@/lib/features/books/page-grid';
import type { PageSummary } from '@/lib/features/books/page-queries';
import { applyOpacity, DURATIONS_MS, PAGE_SHADOW, RADII } from '@/lib/theme';
import { scaleToFit } from '@/lib/vision/geometry/box';

const PAPER_COLOR = '#FFFFFF';

/** The part of the raw photo to show until the page has a thumbnail. */
const PHOTO_POSITIONS = { left: 'left', right: 'right', single: 'center' } as const;

/** Trimming shortens the first and last page of a chapter, so a facing page is shown on a full sheet of paper. */
function getSheetSize(page: PageSummary, layout: GridLayout) {
  const bounds = { width: layout.thumbnailWidth, height: layout.thumbnailHeight };
  return page.width === 0 || page.side !== 'single' ? bounds : scaleToFit(page, bounds);
}

interface PageThumbnailProps {
  page: PageSummary;
  layout: GridLayout;
  isMarked?: boolean;
  /** Drawn over the centre of the page. */
  children?: ReactNode;
}

/** The whole page, fitted to the bottom of the layout's thumbnail box. It is dimmed until it is ready. */
export function PageThumbnail({ page, layout, isMarked = false, children }: PageThumbnailProps) {
  const styles = useStyles();
  const { fileStore } = useServices();
  return (
    <View style={[styles.box, { height: layout.thumbnailHeight }]}>
      <View style={[styles.page, getSheetSize(page, layout), isMarked && styles.markedPage]}>
        <Image
          source={{ uri: fileStore.getUri(page.thumbnailPath ?? page.rawImagePath) }}
          recyclingKey={page.id}
          cachePolicy="memory"
          contentFit={page.thumbnailPath ? 'contain' : 'cover'}
          contentPosition={page.thumbnailPath ? 'center' : PHOTO_POSITIONS[page.side]}
          transition={DURATIONS_MS.stateChange}
          style={styles.image}
        />
        <View style={[styles.overlay, page.state !== 'ready' && styles.dimmedOverlay]}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: { alignItems: 'center', justifyContent: 'flex-end' },
  page: { borderRadius: RADII.page, backgroundColor: PAPER_COLOR, boxShadow: PAGE_SHADOW },
  markedPage: { outlineStyle: 'solid', outlineWidth: 3, outlineOffset: 1, outlineColor: colors.primary },
  image: { flex: 1, borderRadius: RADII.page },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.page,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: applyOpacity(colors.textSecondary, 0.35),
  },
  dimmedOverlay: { backgroundColor: colors.scrim },
}));
