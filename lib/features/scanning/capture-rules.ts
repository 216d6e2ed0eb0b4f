import type { CaptureMode } from '@/lib/vision/geometry/types';
import { compareSignatures, PAGE_TURN_DISTANCE } from '@/lib/vision/live/signature';
import type { FrameAnalysis } from '@/lib/vision/live/types';

import { type PageContent, updatePageContent } from './content-stillness';
import { type DetectionState, SEARCHING, updateDetectionState } from './steadiness';

const MIN_CAPTURE_INTERVAL_MS = 1500;
const MIN_SHARPNESS = 0.5;
const MIN_BRIGHTNESS = 0.15;

export type CaptureTrigger = 'tap' | 'auto';

/** `unconfirmed` pages may or may not be in the book: after Undo, or after a tap on an undetected book. */
type ExclusionReason = 'captured' | 'unconfirmed';

/**
 * The pages that auto-capture must not take. A `signature` of null stands for pages that the analysis
 * did not see: the next pages that hold still are assumed to be those.
 */
interface ExcludedPages {
  signature: Float32Array | null;
  reason: ExclusionReason;
}

export interface CaptureState {
  mode: CaptureMode;
  detection: DetectionState;
  content: PageContent | null;
  latestFrame: { timestampMs: number; showsBook: boolean; isSharp: boolean; isDark: boolean };
  /** By mode, because signatures of one page and of two are not comparable. */
  excludedPages: Partial<Record<CaptureMode, ExcludedPages>>;
  /** Why auto-capture skips the pages in view, or null if it may take them. */
  exclusionReason: ExclusionReason | null;
  lastCapture: { trigger: CaptureTrigger; timestampMs: number } | null;
}

export type CaptureEvent =
  | { type: 'frameAnalyzed'; analysis: FrameAnalysis; timestampMs: number }
  | { type: 'framesStopped' }
  | { type: 'modeChanged'; mode: CaptureMode }
  | { type: 'captureStarted'; trigger: CaptureTrigger; timestampMs: number }
  | { type: 'captureFailed' }
  | { type: 'captureUndone' };

const NO_BOOK_IN_VIEW = {
  detection: SEARCHING,
  content: null,
  latestFrame: { timestampMs: 0, showsBook: false, isSharp: false, isDark: false },
} satisfies Partial<CaptureState>;

export function createCaptureState(mode: CaptureMode): CaptureState {
  return { ...NO_BOOK_IN_VIEW, mode, excludedPages: {}, exclusionReason: null, lastCapture: null };
}

function setExcludedPages(state: CaptureState, pages: ExcludedPages | undefined): CaptureState {
  return { ...state, excludedPages: { ...state.excludedPages, [state.mode]: pages } };
}

function getSignatureInView({ content }: CaptureState): Float32Array | null {
  return content?.signature ?? null;
}

/** Returns whether the latest frame shows a detected, sharp book on which nothing moves. */
function isReadyForPhoto({ detection, content, latestFrame }: CaptureState): boolean {
  return (
    detection.status === 'detected' &&
    latestFrame.showsBook &&
    latestFrame.isSharp &&
    content?.isStill === true
  );
}

function applyFrame(state: CaptureState, analysis: FrameAnalysis, timestampMs: number): CaptureState {
  const { signature, sharpness, brightness } = analysis;
  const detection = updateDetectionState(state.detection, analysis.detection, timestampMs);
  const previousContent = detection.status === 'searching' ? null : state.content;
  const content = signature ? updatePageContent(previousContent, signature, timestampMs) : previousContent;
  const latestFrame = {
    timestampMs,
    showsBook: signature !== null,
    isSharp: sharpness >= MIN_SHARPNESS,
    isDark: brightness < MIN_BRIGHTNESS,
  };
  const nextState = { ...state, detection, content, latestFrame };

  const excludedPages = state.excludedPages[state.mode];
  return excludedPages?.signature === null && isReadyForPhoto(nextState)
    ? setExcludedPages(nextState, { ...excludedPages, signature })
    : nextState;
}

function applyEvent(state: CaptureState, event: CaptureEvent): CaptureState {
  switch (event.type) {
    case 'frameAnalyzed':
      return applyFrame(state, event.analysis, event.timestampMs);
    case 'framesStopped':
      return { ...state, ...NO_BOOK_IN_VIEW };
    case 'modeChanged':
      return { ...state, ...NO_BOOK_IN_VIEW, mode: event.mode };
    case 'captureStarted': {
      const signature = getSignatureInView(state);
      return setExcludedPages(
        { ...state, lastCapture: { trigger: event.trigger, timestampMs: event.timestampMs } },
        { signature, reason: signature ? 'captured' : 'unconfirmed' },
      );
    }
    case 'captureFailed':
      return setExcludedPages(state, undefined);
    case 'captureUndone':
      return setExcludedPages(state, { signature: getSignatureInView(state), reason: 'unconfirmed' });
  }
}

function computeExclusionReason(state: CaptureState): ExclusionReason | null {
  const excludedPages = state.excludedPages[state.mode];
  if (!excludedPages) return null;
  const signature = getSignatureInView(state);
  const isPageTurned =
    excludedPages.signature !== null &&
    signature !== null &&
    compareSignatures(excludedPages.signature, signature) > PAGE_TURN_DISTANCE;
  return isPageTurned ? null : excludedPages.reason;
}

export function reduceCaptureState(state: CaptureState, event: CaptureEvent): CaptureState {
  const nextState = applyEvent(state, event);
  return { ...nextState, exclusionReason: computeExclusionReason(nextState) };
}

/** Returns whether auto-capture fires on the latest frame. */
export function shouldAutoCapture(state: CaptureState): boolean {
  const { lastCapture, latestFrame } = state;
  const isTooSoon =
    lastCapture !== null && latestFrame.timestampMs - lastCapture.timestampMs < MIN_CAPTURE_INTERVAL_MS;
  return !isTooSoon && isReadyForPhoto(state) && state.exclusionReason === null;
}

export function isShutterEnabled(state: CaptureState, isManual: boolean): boolean {
  return isManual || state.detection.status === 'detected';
}

/** A tap just after an auto-capture was meant for the same pages, and is ignored. */
export function shouldAcceptTap(state: CaptureState, isManual: boolean, timestampMs: number): boolean {
  const { lastCapture } = state;
  const followsAutoCapture =
    lastCapture?.trigger === 'auto' && timestampMs - lastCapture.timestampMs < MIN_CAPTURE_INTERVAL_MS;
  return isShutterEnabled(state, isManual) && !followsAutoCapture;
}
