import type { ImageRef } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, LoadingState } from '@/components/ui';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { usePage } from '@/hooks/use-library-data';
import { usePhoto } from '@/hooks/use-photo';
import type { Page } from '@/lib/database/schema';
import { getViewCorners } from '@/lib/features/books/crop-draft';
import { SPACING } from '@/lib/theme';
import { getBoundingBox, scaleToFit } from '@/lib/vision/geometry/box';
import { getUprightQuarterTurns } from '@/lib/vision/geometry/quad';
import { rotateSize } from '@/lib/vision/geometry/rotation';
import type { Size } from '@/lib/vision/geometry/types';

import { ComparisonSlider } from './ComparisonSlider';
import { PageImage } from './PageImage';
import { RotatedPhoto } from './RotatedPhoto';

/** The upright photo, scaled and centred so that the page in it covers `size`. */
function PagePhoto({ photo, page: { corners }, size }: { photo: ImageRef; page: Page; size: Size }) {
  const quarterTurns = getUprightQuarterTurns(corners);
  const box = getBoundingBox(getViewCorners({ corners, quarterTurns }));
  const photoSize = rotateSize(photo, quarterTurns);
  const scale = Math.max(
    size.width / (box.width * photoSize.width),
    size.height / (box.height * photoSize.height),
  );
  const [width, height] = [photoSize.width * scale, photoSize.height * scale];
  const x = size.width / 2 - (box.x + box.width / 2) * width;
  const y = size.height / 2 - (box.y + box.height / 2) * height;
  return <RotatedPhoto photo={photo} quarterTurns={quarterTurns} frame={{ x, y, width, height }} />;
}

function LoadedComparison({ page, bounds }: { page: Page; bounds: Size }) {
  const { t } = useTranslation();
  const { photo, error } = usePhoto(page.rawImagePath);
  if (!photo) return error ? <ErrorState error={error} /> : <LoadingState />;

  const size = scaleToFit(page, bounds);
  return (
    <PageImage page={page} bounds={bounds}>
      <ComparisonSlider width={size.width} beforeLabel={t('viewer.photo')} afterLabel={t('viewer.result')}>
        <PagePhoto photo={photo} page={page} size={size} />
      </ComparisonSlider>
    </PageImage>
  );
}

/** The photo against the finished page. */
export function PageComparison({ pageId }: { pageId: string }) {
  const [bounds, onLayout] = useLayoutSize();
  const { data: page } = usePage(pageId);
  return (
    <View style={styles.container} onLayout={onLayout}>
      <View style={styles.content}>{page && bounds && <LoadedComparison page={page} bounds={bounds} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, margin: SPACING.lg },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
