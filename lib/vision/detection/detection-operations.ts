import type { EngineContext } from '../engine-context';
import type { BookDetection, CaptureMode } from '../geometry/types';
import type { ImageHandle } from '../images/image-registry';

export function createDetectionOperations(_context: EngineContext) {
  return {
    /** Text lines run horizontally in the returned pages, which may still be upside down. */
    detectBook(_photo: ImageHandle, _mode: CaptureMode): BookDetection | null {
      return null;
    },
  };
}
