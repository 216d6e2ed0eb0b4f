import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { type AppError, toAppError } from '@/lib/errors';
import type { PlatformAdapters } from '@/lib/platform/platform';
import type { CameraPhoto } from '@/lib/platform/scanner-camera';
import type { CaptureMode } from '@/lib/vision/geometry/types';
import type { FrameAnalysis, PreviewFrame } from '@/lib/vision/live/types';

import type { LibraryServices } from '../core-services';
import { getStorageLevel, requireFreeSpace } from '../storage/free-space';
import {
  type CaptureEvent,
  type CaptureTrigger,
  reduceCaptureState,
  shouldAcceptTap,
  shouldAutoCapture,
} from './capture-rules';
import { startFrameLoop } from './frame-loop';
import { createOrientationTracker } from './orientation-tracker';
import {
  applyAnalysis,
  countAddedPages,
  createScanState,
  isAutoCaptureActive,
  isCameraAvailable,
} from './scan-state';
import { deleteCapture, saveCapture, type ScanTarget } from './scan-target';

type ScanServices = LibraryServices & Pick<PlatformAdapters, 'camera' | 'liveVision'>;

interface ScanListeners {
  onCaptureError(error: AppError): void;
  /** The session has switched to manual capture, which needs no analysis. */
  onAnalysisError(error: unknown): void;
}

export type ScanSession = ReturnType<typeof createScanSession>;

/** Connects the camera, the frame analysis and the capture rules for one visit to the Scanner. */
export function createScanSession(services: ScanServices, target: ScanTarget, listeners: ScanListeners) {
  const { camera, database, fileStore } = services;
  const isSinglePageRetake = target.kind === 'retake' && target.page.side === 'single';
  const store = createStore(() => createScanState(isSinglePageRetake ? 'single' : 'spread'));
  const { getState, setState } = store;
  const orientationTracker = createOrientationTracker(database);
  // Saves and undos run in the order of their requests, while the camera takes the next photo.
  const changeMutex = new Mutex();

  function dispatch(event: CaptureEvent) {
    setState(({ rules }) => ({ rules: reduceCaptureState(rules, event) }));
  }

  function canCapture() {
    const state = getState();
    const isRetakeDone = target.kind === 'retake' && (state.captures.length > 0 || changeMutex.isLocked());
    return isCameraAvailable(state) && !state.isTakingPhoto && !isRetakeDone;
  }

  async function checkStorage() {
    setState({ storageLevel: await getStorageLevel(fileStore) });
  }

  async function takePhoto(): Promise<CameraPhoto> {
    const { liveView } = getState();
    setState({ isTakingPhoto: true });
    try {
      setState({ storageLevel: await requireFreeSpace(fileStore) });
      const photo = await camera.takePhoto();
      setState({ lastPhoto: { liveView } });
      return photo;
    } finally {
      setState({ isTakingPhoto: false });
    }
  }

  async function savePhoto(photo: CameraPhoto, mode: CaptureMode) {
    const addedPageCount = countAddedPages(getState());
    const pageIds = await saveCapture(services, target, { photoUri: photo.uri, mode, addedPageCount });
    orientationTracker.watchPage(pageIds[0], photo.quarterTurns);
    setState(({ captures }) => ({ captures: [...captures, pageIds] }));
  }

  async function capture(trigger: CaptureTrigger, timestampMs: number) {
    const { mode } = getState().rules;
    dispatch({ type: 'captureStarted', trigger, timestampMs });
    const photoPromise = takePhoto();
    const savePromise = changeMutex.runExclusive(async () => savePhoto(await photoPromise, mode));
    try {
      await Promise.all([photoPromise, savePromise]);
    } catch (error) {
      const appError = toAppError(error, 'captureFailed');
      dispatch({ type: 'captureFailed' });
      if (appError.code === 'storageFull') setState({ storageLevel: 'full' });
      listeners.onCaptureError(appError);
    }
  }

  function handleFrame(frame: PreviewFrame, analysis: FrameAnalysis) {
    setState((state) => applyAnalysis(state, frame, analysis));
    const state = getState();
    if (isAutoCaptureActive(state) && canCapture() && shouldAutoCapture(state.rules)) {
      void capture('auto', performance.now());
    }
  }

  function clearLiveView() {
    dispatch({ type: 'framesStopped' });
    setState({ liveView: null });
  }

  return {
    store,
    target,
    checkStorage,

    /** Analyses frames and allows captures until the returned function is called. */
    start(): () => void {
      setState({ isCameraRunning: true });
      const unsubscribe = orientationTracker.subscribe();
      const stopFrameLoop = startFrameLoop(services, {
        getOptions: () => ({
          mode: getState().rules.mode,
          preferredQuarterTurns: orientationTracker.getQuarterTurns(),
        }),
        onFrame: handleFrame,
        onError(error) {
          clearLiveView();
          setState({ isManual: true });
          listeners.onAnalysisError(error);
        },
      });
      return () => {
        stopFrameLoop();
        unsubscribe();
        clearLiveView();
        setState({ isCameraRunning: false });
      };
    },

    /** Resolves once the capture is saved, has failed or was ignored. */
    async pressShutter(): Promise<void> {
      const { rules, isManual } = getState();
      const timestampMs = performance.now();
      if (canCapture() && shouldAcceptTap(rules, isManual, timestampMs)) await capture('tap', timestampMs);
    },

    undoLastCapture(): Promise<void> {
      return changeMutex.runExclusive(async () => {
        const pageIds = getState().captures.at(-1);
        if (!pageIds || target.kind !== 'add') return;
        await deleteCapture(services, target, pageIds);
        dispatch({ type: 'captureUndone' });
        setState(({ captures }) => ({ captures: captures.slice(0, -1) }));
      });
    },

    setMode(mode: CaptureMode) {
      if (mode === getState().rules.mode) return;
      dispatch({ type: 'modeChanged', mode });
      setState({ liveView: null });
    },

    setManual: (isManual: boolean) => setState({ isManual }),
    setAutoCapture: (isAutoCaptureOn: boolean) => setState({ isAutoCaptureOn }),

    /** Turns auto-capture off, and resolves when every photo that was requested is saved. */
    finish(): Promise<void> {
      setState({ isAutoCaptureOn: false });
      return changeMutex.waitForUnlock();
    },
  };
}
