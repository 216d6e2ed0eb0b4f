import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutPreviewPages } from '@/lib/features/scanning/flat-preview';
import type { ScanState } from '@/lib/features/scanning/scan-state';
import type { CaptureMode, PageSide, Size } from '@/lib/vision/geometry/types';

import { FlatPreview } from './FlatPreview';
import { type PagePreviewStatus, PreviewOverlay } from './PreviewOverlay';
import { useScanSession, useScanState } from './scan-session-context';

const PLACEHOLDER_PAGES: Record<CaptureMode, { side: PageSide; aspect: number }[]> = {
  spread: [
    { side: 'left', aspect: Math.SQRT2 },
    { side: 'right', aspect: Math.SQRT2 },
  ],
  single: [{ side: 'single', aspect: Math.SQRT2 }],
};

const selectLiveView = (state: ScanState) => state.liveView;

function selectPreviewStatus({ liveView, rules, isTakingPhoto }: ScanState): PagePreviewStatus {
  if (!liveView?.meshes.length) return 'empty';
  if (rules.detection.status !== 'detected') return 'stabilizing';
  return !isTakingPhoto && rules.exclusionReason === 'captured' ? 'captured' : 'detected';
}

/** The pages in the current frame, flattened. It is the only component that renders on every frame. */
export function PreviewStrip(size: Size) {
  const { t } = useTranslation();
  const { target } = useScanSession();
  const liveView = useScanState(selectLiveView);
  const mode = useScanState((state) => state.rules.mode);
  const status = useScanState(selectPreviewStatus);
  const pages = liveView?.meshes.length ? liveView.meshes : PLACEHOLDER_PAGES[mode];
  const isUnused = (side: PageSide) =>
    status !== 'empty' && target.kind === 'retake' && side !== 'single' && side !== target.page.side;

  return (
    <View
      accessible
      role="img"
      aria-label={t(status === 'empty' ? 'scanner.previewEmpty' : 'scanner.preview')}
    >
      <FlatPreview selectLiveView={selectLiveView} {...size} />
      {layoutPreviewPages(pages, size).map((box, index) => (
        <PreviewOverlay key={index} {...box} status={isUnused(pages[index].side) ? 'unused' : status} />
      ))}
    </View>
  );
}
