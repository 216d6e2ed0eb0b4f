import type { PlatformAdapters } from '@/lib/platform/platform';

import type { OrientationDetector, TextRecognizer } from './types';

export function createTextRecognizer(
  _adapters: Pick<PlatformAdapters, 'fileStore' | 'pageVision' | 'inference'>,
): TextRecognizer & OrientationDetector {
  return { recognize: async () => ({ blocks: [], confidence: 1 }), detectOrientation: async () => null };
}
