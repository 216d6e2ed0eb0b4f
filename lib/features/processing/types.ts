import type { RecognitionResult } from '@/lib/ocr/types';
import type { MarginCrop, PageGeometry, PageSide, QuarterTurns, Size } from '@/lib/vision/geometry/types';
import type { ImageHandle } from '@/lib/vision/images/image-registry';

/**
 * - `camera`: a scanner photo. Without a detection, the whole frame is dewarped.
 * - `image`: an imported image. It is flattened only if a page is detected in it.
 * - `document`: a rendered PDF page. It is only turned upright.
 */
export type RawImageKind = 'camera' | 'image' | 'document';

export interface PageSource {
  rawImagePath: string;
  rawImageKind: RawImageKind;
  side: PageSide;
}

export interface ProcessedPage extends Size {
  /** JPEG bytes of the finished page. */
  image: Uint8Array;
  /** A small JPEG of the finished page, for the page grid. */
  thumbnail: Uint8Array;
  /** A small JPEG of the flattened page in the photo's colours, for the book's cover. */
  colorThumbnail: Uint8Array;
  /** The trim that was applied. */
  marginCrop: MarginCrop;
}

/** Calls must not overlap: a processor keeps its last photo decoded, so a spread is decoded once. */
export interface PageProcessor {
  /** Finds the page in its photo and turns it upright. `language` serves the orientation check. */
  detectPage(source: PageSource, language: string): Promise<PageGeometry>;
  /** Dewarps, enhances and trims. A null `marginCrop` selects the automatic trim. */
  processPage(
    source: PageSource,
    geometry: PageGeometry,
    marginCrop: MarginCrop | null,
    enhance: boolean,
  ): Promise<ProcessedPage>;
  /** Frees the decoded photo. */
  releasePhoto(): Promise<void>;
}

export interface TextRecognizer {
  recognize(imagePath: string, language: string): Promise<RecognitionResult>;
}

export interface OrientationDetector {
  /**
   * Returns the rotation among `candidates` that makes the roughly flat page in `image` upright,
   * or null when it has too little text to tell. `image` belongs to the `pageVision` runtime.
   */
  detectOrientation(
    image: ImageHandle,
    language: string,
    candidates: QuarterTurns[],
  ): Promise<QuarterTurns | null>;
}
