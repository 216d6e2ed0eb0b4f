import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { useLayoutSize } from '@/hooks/use-layout-size';
import type { PageSummary } from '@/lib/features/books/page-queries';
import { SPACING } from '@/lib/theme';

import { MatchHighlights } from './MatchHighlights';
import { PageImage } from './PageImage';

/** The shown page and one on each side are decoded. */
const WINDOW_SIZE = 3;
const MAX_ZOOM = 5;

interface PageGalleryProps {
  pages: PageSummary[];
  index: number;
  query?: string;
  onIndexChange?(index: number): void;
}

/** Swipe between pages, and pinch or double-tap to zoom. */
export function PageGallery({ pages, index, query, onIndexChange }: PageGalleryProps) {
  const [size, onLayout] = useLayoutSize();
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(index);

  useEffect(() => {
    if (galleryIndexRef.current !== index) galleryRef.current?.setIndex(index);
    galleryIndexRef.current = index;
  }, [index]);

  function reportSwipe(swipedIndex: number): void {
    if (swipedIndex === galleryIndexRef.current) return;
    galleryIndexRef.current = swipedIndex;
    onIndexChange?.(swipedIndex);
  }

  const bounds = size && { width: size.width - 2 * SPACING.lg, height: size.height - 2 * SPACING.lg };
  return (
    <View style={styles.container} onLayout={onLayout}>
      {bounds && (
        <Gallery
          ref={galleryRef}
          data={pages}
          keyExtractor={({ id }) => id}
          initialIndex={index}
          windowSize={WINDOW_SIZE}
          maxScale={MAX_ZOOM}
          tapOnEdgeToItem={false}
          onIndexChange={reportSwipe}
          renderItem={(page) => (
            <PageImage page={page} bounds={bounds} isZoomable>
              {!!query && <MatchHighlights pageId={page.id} query={query} />}
            </PageImage>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
