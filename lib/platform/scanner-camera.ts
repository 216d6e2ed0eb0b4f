import type { ComponentType } from 'react';

import type { CaptureMode, QuarterTurns, Size } from '@/lib/vision/geometry/types';
import type { PreviewFrame } from '@/lib/vision/live/types';

/** The size in pixels of every preview frame. The viewfinder has the same 3:4 aspect. */
export const PREVIEW_FRAME_SIZE: Size = { width: 480, height: 640 };

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface ViewfinderProps {
  mode: CaptureMode;
  isTorchOn: boolean;
  /** From this call until the viewfinder unmounts, the camera delivers frames and photos. */
  onReady(): void;
  onError(error: Error): void;
}

export interface CameraPhoto {
  /** A temporary JPEG file for `FileStore.importFile`. */
  uri: string;
  /** The clockwise rotation from a preview frame to the photo after EXIF orientation. */
  quarterTurns: QuarterTurns;
}

/** The camera behind the Scanner screen. */
export interface ScannerCamera {
  /** Fills its parent. At most one may be mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Opens the system settings, where the user can grant the permission. */
  openSettings(): Promise<void>;
  /** Returns what the viewfinder shows now, or null when the camera has no new frame. */
  readFrame(): Promise<PreviewFrame | null>;
  takePhoto(): Promise<CameraPhoto>;
}
