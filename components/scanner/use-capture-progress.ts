import { useEffect, useRef } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useScanState } from './scan-session-context';

/** Runs from 0 to 1 over `durationMs` after each photo, and rests at 1. Reduced motion keeps it at 1. */
export function useCaptureProgress(durationMs: number): SharedValue<number> {
  const lastPhoto = useScanState((state) => state.lastPhoto);
  const progress = useSharedValue(1);
  const initialPhoto = useRef(lastPhoto);

  useEffect(() => {
    if (lastPhoto === initialPhoto.current) return;
    progress.set(0);
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear }));
  }, [lastPhoto, progress, durationMs]);

  return progress;
}
