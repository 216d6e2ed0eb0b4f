import type { VisionRuntime } from '@/lib/platform/vision-runtime';
import { WHOLE_PAGE } from '@/lib/vision/geometry/box';
import { FULL_FRAME_QUAD, getUprightQuarterTurns, rotateQuad } from '@/lib/vision/geometry/quad';
import type { Box, CaptureMode, PageGeometry, Quad, QuarterTurns } from '@/lib/vision/geometry/types';
import { interpolatePoints } from '@/lib/vision/geometry/vector';
import type { ImageHandle } from '@/lib/vision/images/image-registry';

import type { OrientationDetector, RawImageKind } from './types';

/** A page that covers more of an imported image than this has no background around it: it is a flat scan. */
const MAX_PHOTOGRAPHED_COVERAGE = 0.96;
/** The orientation check reads a few words in the middle of each page, and more only while it cannot tell. */
const ORIENTATION_REGIONS: Box[] = [
  { x: 0.28, y: 0.42, width: 0.44, height: 0.16 },
  { x: 0.1, y: 0.35, width: 0.8, height: 0.3 },
  WHOLE_PAGE,
];

export interface LocationRequest {
  photo: ImageHandle;
  rawImageKind: RawImageKind;
  mode: CaptureMode;
  language: string;
}

function splitQuad([topLeft, topRight, bottomRight, bottomLeft]: Quad): Quad[] {
  const spineTop = interpolatePoints(topLeft, topRight, 0.5);
  const spineBottom = interpolatePoints(bottomLeft, bottomRight, 0.5);
  return [
    [topLeft, spineTop, spineBottom, bottomLeft],
    [spineTop, topRight, bottomRight, spineBottom],
  ];
}

/** Turns the book by 180°, which also swaps its left and right page. */
function turnUpsideDown(pages: PageGeometry[]): PageGeometry[] {
  return pages
    .map(({ corners, edges, isFlat }) => ({
      corners: rotateQuad(corners, 2),
      edges: edges && { top: [...edges.bottom].reverse(), bottom: [...edges.top].reverse() },
      isFlat,
    }))
    .reverse();
}

/** Returns a function that finds the upright pages of a photo, in reading order. */
export function createPageLocator(vision: VisionRuntime, orientationDetector: OrientationDetector) {
  let lastLegibleQuarterTurns: QuarterTurns = 0;

  async function detectPages({ photo, rawImageKind, mode }: LocationRequest): Promise<PageGeometry[] | null> {
    const isImported = rawImageKind === 'image';
    if (rawImageKind === 'document' || (isImported && (await vision.run('hasWhiteBorder', photo))))
      return null;
    const book = await vision.run('detectBook', photo, mode);
    if (!book || (isImported && book.coverage > MAX_PHOTOGRAPHED_COVERAGE)) return null;
    return book.pages.map(({ corners, edges }) => ({ corners, edges, isFlat: false }));
  }

  async function locateInWholeFrame({
    photo,
    rawImageKind,
    mode,
    language,
  }: LocationRequest): Promise<PageGeometry[]> {
    const quarterTurns = await orientationDetector.detectOrientation(photo, language, [0, 1, 2, 3]);
    const frame = rotateQuad(FULL_FRAME_QUAD, quarterTurns ?? 0);
    const quads = mode === 'spread' ? splitQuad(frame) : [frame];
    return quads.map((corners) => ({ corners, edges: null, isFlat: rawImageKind !== 'camera' }));
  }

  /** Returns 0 or 2, or null when no page has enough text to tell. */
  async function readQuarterTurns({ photo, language }: LocationRequest, pages: PageGeometry[]) {
    for (const region of ORIENTATION_REGIONS) {
      for (const page of pages) {
        const image = await vision.run('renderPageRegion', photo, page, region);
        try {
          const quarterTurns = await orientationDetector.detectOrientation(image, language, [0, 2]);
          if (quarterTurns !== null) return quarterTurns;
        } finally {
          await vision.run('releaseImage', image);
        }
      }
    }
    return null;
  }

  return async function locatePages(request: LocationRequest): Promise<PageGeometry[]> {
    const pages = await detectPages(request);
    if (!pages) return locateInWholeFrame(request);
    const quarterTurns = await readQuarterTurns(request, pages);
    // Without text, what was detected in an import may be any object in a picture, which must not be cropped.
    if (quarterTurns === null && request.rawImageKind === 'image') return locateInWholeFrame(request);
    if (quarterTurns === null) {
      // A sideways book without text most likely lies the same way as in the last photo that had some.
      const detectedTurns = getUprightQuarterTurns(pages[0].corners);
      const isOpposite = detectedTurns % 2 === 1 && (detectedTurns + 2) % 4 === lastLegibleQuarterTurns;
      return isOpposite ? turnUpsideDown(pages) : pages;
    }
    const uprightPages = quarterTurns === 2 ? turnUpsideDown(pages) : pages;
    lastLegibleQuarterTurns = getUprightQuarterTurns(uprightPages[0].corners);
    return uprightPages;
  };
}
