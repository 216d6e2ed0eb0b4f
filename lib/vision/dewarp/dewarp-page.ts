import { WHOLE_PAGE } from '../geometry/box';
import { computeQuantile } from '../geometry/statistics';
import type { Point, Quad } from '../geometry/types';
import { getImageSize } from '../images/rendering';
import type { SkiaApi, SkImage } from '../images/skia';
import { createPlainCrop, fitFlatPage } from './flat-page';
import { estimateLinePitch, readProfiles } from './line-profiles';
import { getLinePolyline, traceLines } from './line-tracing';
import { readFlatPage } from './mesh-rendering';
import { buildPageMesh } from './page-mesh';
import { measureSlopes } from './residual-field';
import { findTextMargins } from './text-margins';
import type { FlatPage, PageOutline, Segment, TextEvidence } from './types';

/** Resolves up to about 100 lines a page. */
const TRACING_SIZE = { width: 384, height: 640 };
const TRACING_MESH_RESOLUTION = { columnCount: 25, rowCount: 9 };
const MAX_TRACING_PASS_COUNT = 3;
/** With less text than about three full lines, the outline alone determines the surface. */
const MIN_TEXT_SEGMENT_COUNT = 40;
/** Tracing loses steep parts of lines, so it is repeated while the steepest segments exceed this slope. */
const MAX_CONVERGED_SLOPE = 0.1;
const STEEPEST_SEGMENT_QUANTILE = 0.95;

export interface DewarpedPage extends FlatPage {
  /** The centres of the text lines, in page coordinates (0 to 1). Empty on a page with hardly any. */
  textLines: Point[][];
  /** The distance between those lines as a fraction of the page's height, or null without them. */
  linePitch: number | null;
}

interface TracedText extends TextEvidence {
  /** The absolute slopes of the lines' segments. */
  slopes: number[];
  /** As a fraction of the page's height. */
  linePitch: number;
}

/** Traces the text on a small rendering of `page`. */
function measureText(skia: SkiaApi, photo: SkImage, page: FlatPage): TracedText {
  const mesh = buildPageMesh(page, TRACING_MESH_RESOLUTION);
  const image = readFlatPage(skia, photo, mesh, { size: TRACING_SIZE, region: WHOLE_PAGE });
  const profiles = readProfiles(image);
  const linePitch = estimateLinePitch(profiles);
  const tracedLines = traceLines(profiles, linePitch);
  const polylines = tracedLines.map(getLinePolyline);
  const mapToPhoto = ({ x, y }: Point) => page.mapToPhoto({ x: x / image.width, y: y / image.height });
  return {
    lines: polylines.map((polyline) => polyline.map(mapToPhoto)),
    margins: findTextMargins(image, tracedLines, linePitch).map(([top, bottom]): Segment => [
      mapToPhoto(top),
      mapToPhoto(bottom),
    ]),
    slopes: measureSlopes(polylines).map(({ slope }) => Math.abs(slope)),
    linePitch: linePitch / image.height,
  };
}

function attachText(page: FlatPage, text: TracedText | null): DewarpedPage {
  return {
    ...page,
    textLines: text?.lines.map((line) => line.map(page.mapToPage)) ?? [],
    linePitch: text?.linePitch ?? null,
  };
}

/** Flattens the page by its outline, then refines the surface with the text that this first result shows. */
export function dewarpPage(skia: SkiaApi, photo: SkImage, outline: PageOutline): DewarpedPage {
  const photoSize = getImageSize(photo);
  let page = fitFlatPage(outline, photoSize);
  let fittedText: TracedText | null = null;
  for (let pass = 0; pass < MAX_TRACING_PASS_COUNT; pass++) {
    const text = measureText(skia, photo, page);
    if (text.slopes.length < MIN_TEXT_SEGMENT_COUNT) break;
    fittedText = text;
    page = fitFlatPage(outline, photoSize, { text });
    if (computeQuantile(text.slopes, STEEPEST_SEGMENT_QUANTILE) <= MAX_CONVERGED_SLOPE) break;
  }
  return attachText(page, fittedText);
}

/** Crops a page that is already flat. Its text is traced only for the enhancement. */
export function cropFlatPage(skia: SkiaApi, photo: SkImage, corners: Quad): DewarpedPage {
  const page = createPlainCrop(corners, getImageSize(photo));
  const text = measureText(skia, photo, page);
  return attachText(page, text.slopes.length >= MIN_TEXT_SEGMENT_COUNT ? text : null);
}
