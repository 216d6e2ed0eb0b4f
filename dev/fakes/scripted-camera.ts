import { useEffect } from 'react';

import type {
  CameraPermission,
  CameraPhoto,
  ScannerCamera,
  ViewfinderProps,
} from '@/lib/platform/scanner-camera';
import type { PreviewFrame } from '@/lib/vision/live/types';

export interface CameraScript {
  permission?: CameraPermission;
  /** Each `readFrame` returns the next one, and null after the last. */
  frames?: PreviewFrame[];
  /** Each `takePhoto` returns the next photo, or rejects with the next error. */
  photos?: (CameraPhoto | Error)[];
  /** Reported by the viewfinder instead of `onReady`. */
  startError?: Error;
}

/** A camera that replays `script`, for Node and tests. */
export function createScriptedCamera(script: CameraScript = {}): ScannerCamera {
  const { permission = 'granted', frames = [], photos = [], startError } = script;
  let frameIndex = 0;
  let photoIndex = 0;

  function Viewfinder({ onReady, onError }: ViewfinderProps) {
    useEffect(() => (startError ? onError(startError) : onReady()), [onReady, onError]);
    return null;
  }

  return {
    Viewfinder,
    getPermission: async () => permission,
    requestPermission: async () => permission,
    openSettings: async () => {},
    readFrame: async () => frames[frameIndex++] ?? null,

    async takePhoto() {
      const photo = photos[photoIndex] ?? new Error(`The script has no photo at index=${photoIndex}`);
      photoIndex += 1;
      if (photo instanceof Error) throw photo;
      return photo;
    },
  };
}
