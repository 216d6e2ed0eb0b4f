import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, LoadingState, Slider, Text } from '@/components/ui';
import { useServices } from '@/context/services';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useUntrimmedPreview } from '@/hooks/use-untrimmed-preview';
import { setMargin } from '@/lib/features/books/crop-draft';
import { getCropGeometry } from '@/lib/features/books/page-changes';
import type { PagePreview } from '@/lib/features/processing/page-preview';
import { SPACING } from '@/lib/theme';
import { centerInside } from '@/lib/vision/geometry/box';
import { MAX_MARGIN_CROP } from '@/lib/vision/geometry/quad';
import type { MarginCrop, Size } from '@/lib/vision/geometry/types';

import { CropOutline } from './CropOutline';
import type { EditorProps } from './editor-props';

const SIDES = ['top', 'bottom', 'left', 'right'] as const;

function TrimPreview({
  preview,
  size,
  marginCrop,
}: {
  preview: PagePreview;
  size: Size;
  marginCrop: MarginCrop;
}) {
  const { fileStore } = useServices();
  const frame = centerInside(preview, size, SPACING.lg);
  const { x, y, width, height } = frame;
  const [left, right] = [x + marginCrop.left * width, x + (1 - marginCrop.right) * width];
  const [top, bottom] = [y + marginCrop.top * height, y + (1 - marginCrop.bottom) * height];
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return (
    <>
      <Image
        testID="trim-preview"
        source={{ uri: fileStore.getUri(preview.path) }}
        cachePolicy="none"
        style={{ position: 'absolute', left: x, top: y, width, height }}
      />
      <CropOutline frame={frame} corners={corners} />
    </>
  );
}

export function MarginEditor({ page, draft, updateDraft }: EditorProps) {
  const { t } = useTranslation();
  const [size, onLayout] = useLayoutSize();
  const {
    data: preview,
    error,
    refetch,
  } = useUntrimmedPreview(page.rawImagePath, getCropGeometry(page, draft.corners));

  function renderPreview() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!preview || !size) return <LoadingState message={t('viewer.flattening')} />;
    return <TrimPreview preview={preview} size={size} marginCrop={draft.marginCrop} />;
  }

  return (
    <>
      <View style={styles.canvas} onLayout={onLayout}>
        {renderPreview()}
      </View>
      <View style={styles.sliders}>
        {SIDES.map((side) => {
          const percent = Math.round(100 * draft.marginCrop[side]);
          return (
            <View key={side} style={styles.slider}>
              <View style={styles.labels}>
                <Text preset="smallStrong">{t(`viewer.sides.${side}`)}</Text>
                <Text preset="small" color="textSecondary">
                  {t('viewer.percent', { percent })}
                </Text>
              </View>
              <Slider
                label={t('viewer.marginLabel', { side: t(`viewer.sides.${side}`) })}
                maximumValue={100 * MAX_MARGIN_CROP}
                step={1}
                value={percent}
                onValueChange={(value) => updateDraft((current) => setMargin(current, side, value / 100))}
              />
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  sliders: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  slider: { width: '50%', paddingHorizontal: SPACING.md },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -SPACING.xs },
});
