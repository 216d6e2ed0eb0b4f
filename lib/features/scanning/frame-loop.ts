import type { PlatformAdapters } from '@/lib/platform/platform';
import type { FrameAnalysis, LiveOptions, PreviewFrame } from '@/lib/vision/live/types';

/** Cameras deliver at most 30 frames a second. */
const MIN_FRAME_INTERVAL_MS = 33;
const RETRY_DELAY_MS = 200;
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

interface FrameLoopCallbacks {
  getOptions(): LiveOptions;
  onFrame(frame: PreviewFrame, analysis: FrameAnalysis): void;
  /** Called once, when the loop gives up. */
  onError(error: unknown): void;
}

const sleep = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));

/**
 * Reads and analyses frames until the returned function is called. It reads a frame only when the
 * previous analysis has finished, so frames are dropped, never queued.
 */
export function startFrameLoop(
  { camera, liveVision }: Pick<PlatformAdapters, 'camera' | 'liveVision'>,
  { getOptions, onFrame, onError }: FrameLoopCallbacks,
): () => void {
  let isRunning = true;
  let trackedMode: LiveOptions['mode'] | null = null;

  async function processFrame() {
    const options = getOptions();
    if (options.mode !== trackedMode) {
      await liveVision.run('resetTracking');
      trackedMode = options.mode;
    }
    const frame = await camera.readFrame();
    if (!frame || !isRunning) return;
    const analysis = await liveVision.run('analyzeFrame', frame, options);
    if (isRunning && getOptions().mode === options.mode) onFrame(frame, analysis);
  }

  async function runLoop() {
    let failureCount = 0;
    while (isRunning) {
      const startedAtMs = performance.now();
      try {
        await processFrame();
        failureCount = 0;
        await sleep(Math.max(0, MIN_FRAME_INTERVAL_MS - (performance.now() - startedAtMs)));
      } catch (error) {
        failureCount += 1;
        if (failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  runLoop().catch((error) => isRunning && onError(error));
  return () => {
    isRunning = false;
  };
}
