import type { PageGeometry, Point } from '../geometry/types';
import type { CameraPose } from './camera';

/** A page's boundary, normalized (0 to 1) to its photo. */
export type PageOutline = Pick<PageGeometry, 'corners' | 'edges'>;

export type Segment = [Point, Point];

/** What the print shows of a page's shape, normalized (0 to 1) to the photo. */
export interface TextEvidence {
  /** Left-to-right polylines that are horizontal on the flat page. */
  lines: Point[][];
  /** Top-to-bottom segments that are vertical on the flat page. */
  margins: Segment[];
}

/** Converts between normalized photo coordinates and coordinates on the flat page. */
export interface PageMapping {
  mapToPage(photoPoint: Point): Point;
  mapToPhoto(pagePoint: Point): Point;
}

/** A mapping whose page coordinates run from 0 to 1 across the whole page. */
export interface FlatPage extends PageMapping {
  /** The page's measured height over its width. */
  aspect: number;
  /** Absent when the mapping is a plain perspective crop. */
  pose?: CameraPose;
}

export interface MeshResolution {
  columnCount: number;
  rowCount: number;
}

/** A row-major grid of vertices, evenly spaced on the flat page. */
export interface PageMesh extends MeshResolution {
  /** The flat page's measured height over its width. */
  aspect: number;
  /** Each vertex's position, normalized (0 to 1) to the photo. */
  sourcePoints: Point[];
}
