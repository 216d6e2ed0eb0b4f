import type { PageMesh } from '../dewarp/types';
import type { BookDetection, CaptureMode, PageSide, QuarterTurns } from '../geometry/types';
import type { RgbaImage } from '../images/rendering';

/** A small camera frame as the viewfinder shows it: opaque RGBA, row-major, without row padding. */
export interface PreviewFrame extends RgbaImage {
  timestampMs: number;
}

export interface LiveOptions {
  mode: CaptureMode;
  /** The rotation that made the last captured page upright. It decides between upright and upside down. */
  preferredQuarterTurns: QuarterTurns;
}

/** A page's mesh, whose `sourcePoints` are normalized (0 to 1) to the frame. */
export interface PreviewMesh extends PageMesh {
  side: PageSide;
}

export interface FrameAnalysis {
  detection: BookDetection | null;
  /** One mesh for each detected page. */
  meshes: PreviewMesh[];
  /** The mean luminance of the book, or of the frame when there is none, from 0 to 1. */
  brightness: number;
  /** From 0 (blurred) to 1 (sharp). Under 0.5, a photo would be too blurred to read. */
  sharpness: number;
  /** Describes what is printed on the pages, for `compareSignatures`. Null without a detection. */
  signature: Float32Array | null;
}
