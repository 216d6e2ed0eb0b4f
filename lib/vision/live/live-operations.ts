import type { EngineContext } from '../engine-context';
import type { FrameAnalysis, LiveOptions, PreviewFrame } from './types';

export function createLiveOperations(_context: EngineContext) {
  return {
    /** Tracks the book from the previous frame, or searches for it when there is none. */
    analyzeFrame(_frame: PreviewFrame, _options: LiveOptions): FrameAnalysis {
      return { detection: null, meshes: [], brightness: 0, sharpness: 0, signature: null };
    },
    resetTracking(): void {},
  };
}
