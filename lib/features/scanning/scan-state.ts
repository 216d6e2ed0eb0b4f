import { getUprightQuarterTurns } from '@/lib/vision/geometry/quad';
import type { BookDetection, CaptureMode } from '@/lib/vision/geometry/types';
import type { FrameAnalysis, PreviewFrame, PreviewMesh } from '@/lib/vision/live/types';

import type { StorageLevel } from '../storage/free-space';
import { type CaptureState, createCaptureState, isShutterEnabled, reduceCaptureState } from './capture-rules';

/** The latest frame in which the book was found. */
export interface LiveView {
  frame: PreviewFrame;
  detection: BookDetection;
  meshes: PreviewMesh[];
}

/** The clockwise angle in degrees at which hints, icons and previews line up with a sideways book. */
export type InterfaceRotation = 0 | 90 | -90;

export interface ScanState {
  rules: CaptureState;
  liveView: LiveView | null;
  rotation: InterfaceRotation;
  isCameraRunning: boolean;
  /** The user's setting. Manual capture overrides it. */
  isAutoCaptureOn: boolean;
  isManual: boolean;
  isTakingPhoto: boolean;
  storageLevel: StorageLevel;
  /** A new object for each photo, with what the preview showed when it was requested. */
  lastPhoto: { liveView: LiveView | null } | null;
  /** The page ids of each saved capture, oldest first. */
  captures: string[][];
}

const ROTATIONS_BY_QUARTER_TURNS: InterfaceRotation[] = [0, -90, 0, 90];

export function createScanState(mode: CaptureMode): ScanState {
  return {
    rules: createCaptureState(mode),
    liveView: null,
    rotation: 0,
    isCameraRunning: false,
    isAutoCaptureOn: false,
    isManual: false,
    isTakingPhoto: false,
    storageLevel: 'sufficient',
    lastPhoto: null,
    captures: [],
  };
}

export function applyAnalysis(state: ScanState, frame: PreviewFrame, analysis: FrameAnalysis): ScanState {
  const { detection, meshes } = analysis;
  const { timestampMs } = frame;
  const rules = reduceCaptureState(state.rules, { type: 'frameAnalyzed', analysis, timestampMs });
  if (!detection) {
    return { ...state, rules, liveView: rules.detection.status === 'searching' ? null : state.liveView };
  }
  const rotation =
    rules.detection.status === 'detected'
      ? ROTATIONS_BY_QUARTER_TURNS[getUprightQuarterTurns(detection.corners)]
      : state.rotation;
  return { ...state, rules, rotation, liveView: { frame, detection, meshes } };
}

export function isCameraAvailable({ isCameraRunning, storageLevel }: ScanState): boolean {
  return isCameraRunning && storageLevel !== 'full';
}

export function canPressShutter(state: ScanState): boolean {
  return isCameraAvailable(state) && isShutterEnabled(state.rules, state.isManual);
}

export function isAutoCaptureActive({ isAutoCaptureOn, isManual }: ScanState): boolean {
  return isAutoCaptureOn && !isManual;
}

export function countAddedPages({ captures }: ScanState): number {
  return captures.reduce((pageCount, pageIds) => pageCount + pageIds.length, 0);
}
