import { Skia, SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import { drawFlatPreview } from '@/lib/features/scanning/flat-preview';
import type { LiveView } from '@/lib/features/scanning/scan-state';
import type { Size } from '@/lib/vision/geometry/types';

/**
 * Shows the pages of `liveView` flattened, on the GPU. It records a picture instead of rendering a Skia
 * `<Canvas>`, whose recordings would hold each frame's image until garbage collection.
 */
export function FlatPreview({ liveView, width, height }: Size & { liveView: LiveView | null }) {
  const picture = useMemo(() => {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, width, height));
    if (liveView) drawFlatPreview(Skia, canvas, liveView, { width, height });
    const recordedPicture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recordedPicture;
  }, [liveView, width, height]);

  useEffect(() => () => picture.dispose(), [picture]);

  return <SkiaPictureView picture={picture} style={{ width, height }} />;
}
