import type { MarginCrop, Size } from '../geometry/types';
import type { Mask } from './masks';

/** What enhancement and the trim need to know about a flat page. */
export interface PageAnalysis {
  gridSize: Size;
  /** The luminance that blank paper has in each cell, from 0 to 255. */
  paperLuminance: Float32Array;
  /** The cells that keep their tones. */
  pictures: Mask;
  /** The cells to paint white. */
  erasures: Mask;
  /** The cells with print, outside the pictures. */
  print: Mask;
  marginCrop: MarginCrop;
}
