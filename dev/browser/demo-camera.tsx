import { type ChangeEvent, useEffect } from 'react';

import { PREVIEW_FRAME_SIZE, type ScannerCamera, type ViewfinderProps } from '@/lib/platform/scanner-camera';
import type { CaptureMode } from '@/lib/vision/geometry/types';

import { type DemoView, drawDemoView } from './demo-rendering';
import { createScene, type DemoScene, loadDemoScenes } from './demo-scenes';

const EXPOSURE_DURATION_MS = 350;
const PAGE_TURN_DELAY_MS = 1400;
const PAGE_TURN_DURATION_MS = 800;
/** The viewfinder's resolution over that of a frame. */
const VIEWFINDER_SCALE = Math.min(1.5, window.devicePixelRatio);

export interface DemoCameraOptions {
  /** Shows the book as a phone that is held sideways sees it. */
  isSideways?: boolean;
  /** When false, the camera stays on the empty desk. */
  findsBook?: boolean;
  /** When false, the book stays on its first spread. */
  turnsPages?: boolean;
  /** Shows a file input whose photos replace the demo book. */
  showsPhotoPicker?: boolean;
}

function getContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2D context');
  return context;
}

/** A hand-held camera over the demo book. The page turns after each photo, up to the last spread. */
export function createDemoCamera(options: DemoCameraOptions = {}): ScannerCamera {
  const { isSideways = false, findsBook = true, turnsPages = true, showsPhotoPicker = false } = options;
  const frameCanvas = Object.assign(document.createElement('canvas'), PREVIEW_FRAME_SIZE);
  let viewfinderCanvas: HTMLCanvasElement | null = null;
  let scenesPromise: Promise<Record<CaptureMode, DemoScene[]>> | null = null;
  let currentMode: CaptureMode = 'spread';
  let sceneIndexes = { spread: 0, single: 0 };
  let pointedAtMs: number | null = null;
  let pageTurnStartMs: number | null = null;

  const getScenes = async () => (await (scenesPromise ??= loadDemoScenes()))[currentMode];

  function pointAtBook(mode: CaptureMode) {
    currentMode = mode;
    pointedAtMs = null;
    pageTurnStartMs = null;
  }

  function setViewfinderCanvas(canvas: HTMLCanvasElement | null) {
    viewfinderCanvas = canvas;
    sceneIndexes = { spread: 0, single: 0 };
  }

  function pickPhotos(event: ChangeEvent<HTMLInputElement>) {
    const photos = Array.from(event.target.files ?? []);
    if (photos.length === 0) return;
    scenesPromise = Promise.all(photos.map((photo) => createScene(photo))).then((scenes) => ({
      spread: scenes,
      single: scenes,
    }));
    sceneIndexes = { spread: 0, single: 0 };
    pointAtBook(currentMode);
  }

  /** Completes a page turn that has ended, and returns what the camera sees at `nowMs`. */
  function advanceView(scenes: DemoScene[], nowMs: number): DemoView {
    pointedAtMs ??= nowMs;
    const progress = (nowMs - (pageTurnStartMs ?? nowMs)) / PAGE_TURN_DURATION_MS;
    if (progress >= 1) {
      sceneIndexes[currentMode] += 1;
      pageTurnStartMs = null;
    }
    const index = sceneIndexes[currentMode];
    const isTurning = progress > 0 && progress < 1;
    return {
      scene: scenes[isTurning ? index + 1 : index],
      pageTurn: isTurning ? { previousScene: scenes[index], progress } : null,
      elapsedMs: findsBook ? nowMs - pointedAtMs : 0,
      isSideways,
    };
  }

  function Viewfinder({ mode, isTorchOn, onReady, onError }: ViewfinderProps) {
    useEffect(() => pointAtBook(mode), [mode]);
    useEffect(() => {
      getScenes().then(() => viewfinderCanvas && onReady(), onError);
    }, [onReady, onError]);

    return (
      <>
        <canvas
          ref={setViewfinderCanvas}
          width={PREVIEW_FRAME_SIZE.width * VIEWFINDER_SCALE}
          height={PREVIEW_FRAME_SIZE.height * VIEWFINDER_SCALE}
          style={{ width: '100%', height: '100%', filter: isTorchOn ? 'brightness(1.15)' : undefined }}
        />
        {showsPhotoPicker && (
          <input
            type="file"
            accept="image/jpeg"
            multiple
            aria-label="Photos for the demo camera"
            onChange={pickPhotos}
            style={{ position: 'absolute', left: 12, bottom: 12, color: 'white' }}
          />
        )}
      </>
    );
  }

  return {
    Viewfinder,
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    openSettings: async () => {},

    async readFrame() {
      const scenes = await getScenes();
      if (!viewfinderCanvas) return null;
      const timestampMs = performance.now();
      drawDemoView(getContext(viewfinderCanvas), advanceView(scenes, timestampMs));
      const { width, height } = PREVIEW_FRAME_SIZE;
      const context = getContext(frameCanvas);
      context.drawImage(viewfinderCanvas, 0, 0, width, height);
      const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
      return { width, height, pixels, timestampMs };
    },

    async takePhoto() {
      const scenes = await getScenes();
      const { scene } = advanceView(scenes, performance.now());
      await new Promise((resolve) => setTimeout(resolve, EXPOSURE_DURATION_MS));
      if (turnsPages && scene !== scenes[scenes.length - 1]) {
        pageTurnStartMs ??= performance.now() + PAGE_TURN_DELAY_MS;
      }
      // The photo is the scene's original file, which a sideways frame shows turned clockwise.
      return { uri: URL.createObjectURL(scene.photo), quarterTurns: isSideways ? 3 : 0 };
    },
  };
}
