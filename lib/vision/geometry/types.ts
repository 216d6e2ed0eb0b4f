export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle with a top-left origin. */
export interface Box extends Point, Size {}

/**
 * The top-left, top-right, bottom-right and bottom-left corners of the content when it is read upright.
 * The order therefore records rotation: the quad of an upside-down page starts at the photo's bottom right.
 */
export type Quad = [Point, Point, Point, Point];

/** A count of clockwise 90° rotations. */
export type QuarterTurns = 0 | 1 | 2 | 3;

/** The fraction of the flattened page to remove from each side, from 0 to 0.3. */
export interface MarginCrop {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type PageSide = 'left' | 'right' | 'single';

/** Whether a photo shows two facing pages or one page. */
export type CaptureMode = 'spread' | 'single';

/** A page's curved top and bottom edges, each a polyline from its left corner to its right corner. */
export interface PageEdges {
  top: Point[];
  bottom: Point[];
}

/** Where a page lies in its photo. Coordinates are normalized to the photo after EXIF orientation. */
export interface PageGeometry {
  /** From 0 to 1, or slightly beyond where a side leaves the photo at an angle: clamping would cut text. */
  corners: Quad;
  /** Null when the user set `corners` or no page was detected. */
  edges: PageEdges | null;
  /** True for rendered PDF pages and flat scans, which are never dewarped. */
  isFlat: boolean;
}

/** A page that the detector found. */
export interface DetectedPage {
  side: PageSide;
  corners: Quad;
  edges: PageEdges;
}

export interface BookDetection {
  /** The left and the right page of a spread, or the one single page. */
  pages: DetectedPage[];
  /** The outer corners of all `pages`. */
  corners: Quad;
  /** The fraction of the frame that `corners` covers, from 0 to 1. */
  coverage: number;
}
