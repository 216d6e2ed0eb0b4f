import type { CaptureState } from './capture-rules';

export type ScanHint =
  | 'pointAtBook'
  | 'pointAtPage'
  | 'moveCloser'
  | 'moreLight'
  | 'holdStill'
  | 'bookDetected'
  | 'pageDetected'
  | 'turnPage'
  | 'tapToRescan'
  | 'tapToCapture';

interface HintContext {
  isManual: boolean;
  isTakingPhoto: boolean;
}

/** Returns the one thing that the user should know or do next. */
export function selectHint(state: CaptureState, { isManual, isTakingPhoto }: HintContext): ScanHint {
  const { status } = state.detection;
  const { isDark, isSharp } = state.latestFrame;
  const detectedHint = state.mode === 'spread' ? 'bookDetected' : 'pageDetected';

  if (isTakingPhoto) return status === 'detected' ? detectedHint : 'holdStill';
  if (status === 'searching') {
    if (isDark) return 'moreLight';
    if (isManual) return 'tapToCapture';
    return state.mode === 'spread' ? 'pointAtBook' : 'pointAtPage';
  }
  if (status === 'tooFar') return 'moveCloser';

  const { exclusionReason } = state;
  if (exclusionReason) return exclusionReason === 'captured' ? 'turnPage' : 'tapToRescan';
  if (isDark && !isSharp) return 'moreLight';
  return status === 'detected' && isSharp ? detectedHint : 'holdStill';
}
