import { Skia, SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import { drawFlatPreview } from '@/lib/features/scanning/flat-preview';
import type { LiveView, ScanState } from '@/lib/features/scanning/scan-state';
import type { Size } from '@/lib/vision/geometry/types';

import { useScanState } from './scan-session-context';

interface FlatPreviewProps extends Size {
  /** Not the view itself: React's development build logs changed props, and would list every pixel. */
  selectLiveView(state: ScanState): LiveView | null;
}

/**
 * Shows the pages of a live view flattened, on the GPU. It records a picture instead of rendering a Skia
 * `<Canvas>`, whose recordings would hold each frame's image until garbage collection.
 */
export function FlatPreview({ selectLiveView, width, height }: FlatPreviewProps) {
  const liveView = useScanState(selectLiveView);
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
