import type { ImageRef } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RotatedPhoto } from '@/components/page/RotatedPhoto';
import { ErrorState, LoadingState, Text } from '@/components/ui';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { usePhoto } from '@/hooks/use-photo';
import { dragCorner, endCornerDrag, getViewCorners, startCornerDrag } from '@/lib/features/books/crop-draft';
import { SPACING } from '@/lib/theme';
import { centerInside, getBoundingBox } from '@/lib/vision/geometry/box';
import { rotateSize } from '@/lib/vision/geometry/rotation';
import type { Box, Point, Size } from '@/lib/vision/geometry/types';

import { CornerHandle } from './CornerHandle';
import { CropOutline } from './CropOutline';
import type { EditorProps } from './editor-props';
import { Magnifier } from './Magnifier';

/** Keeps the handles clear of the screen's edges and their back gestures. */
const PHOTO_INSET = 28;
const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** Centres the photo in `canvas`, with room for any of the normalized `corners` that lie outside it. */
function getPhotoFrame(photo: Size, corners: Point[], canvas: Size): Box {
  const bounds = getBoundingBox([{ x: 0, y: 0 }, { x: 1, y: 1 }, ...corners]);
  const boundsSize = { width: photo.width * bounds.width, height: photo.height * bounds.height };
  const area = centerInside(boundsSize, canvas, PHOTO_INSET);
  const width = area.width / bounds.width;
  const height = area.height / bounds.height;
  return { x: area.x - bounds.x * width, y: area.y - bounds.y * height, width, height };
}

function CornerCanvas({
  page,
  photo,
  size,
  draft,
  updateDraft,
}: EditorProps & { photo: ImageRef; size: Size }) {
  const { t } = useTranslation();
  const storedCorners = getViewCorners({ corners: page.corners, quarterTurns: draft.quarterTurns });
  const frame = getPhotoFrame(rotateSize(photo, draft.quarterTurns), storedCorners, size);
  const corners = getViewCorners(draft).map(({ x, y }) => ({
    x: frame.x + x * frame.width,
    y: frame.y + y * frame.height,
  }));
  return (
    <>
      <RotatedPhoto photo={photo} quarterTurns={draft.quarterTurns} frame={frame} />
      <CropOutline hasHandles frame={frame} corners={corners} />
      {CORNER_NAMES.map((name, index) => (
        <CornerHandle
          key={name}
          label={t(`viewer.cornerNames.${name}`)}
          center={corners[index]}
          onDragStart={() => updateDraft((current) => startCornerDrag(current, index))}
          onDrag={({ x, y }) =>
            updateDraft((current) => dragCorner(current, { x: x / frame.width, y: y / frame.height }))
          }
          onDragEnd={() => updateDraft(endCornerDrag)}
        />
      ))}
      {draft.drag && (
        <Magnifier
          photo={photo}
          quarterTurns={draft.quarterTurns}
          frame={frame}
          focus={corners[draft.drag.cornerIndex]}
          areaWidth={size.width}
        />
      )}
    </>
  );
}

export function CornerEditor(props: EditorProps) {
  const { t } = useTranslation();
  const [size, onLayout] = useLayoutSize();
  const { photo, error } = usePhoto(props.page.rawImagePath);
  if (error) return <ErrorState error={error} />;
  return (
    <>
      <View style={styles.canvas} onLayout={onLayout}>
        {photo && size ? <CornerCanvas {...props} photo={photo} size={size} /> : <LoadingState />}
      </View>
      <Text preset="small" color="textSecondary" align="center" style={styles.hint}>
        {t('viewer.cornersHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 }, hint: { paddingHorizontal: SPACING.lg } });
