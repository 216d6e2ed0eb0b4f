import { AppError } from '../errors';
import { cropFlatPage, dewarpPage } from './dewarp/dewarp-page';
import { fitFlatPage } from './dewarp/flat-page';
import { drawFlatPage, readFlatPage, reducePhoto, type PageViewport } from './dewarp/mesh-rendering';
import { buildPageMesh, FULL_MESH_RESOLUTION } from './dewarp/page-mesh';
import {
  choosePageSize,
  getSizeForAspect,
  MAX_PAGE_SIDE,
  measureQuad,
  snapToPdfSize,
} from './dewarp/page-size';
import type { PageMesh, PageOutline } from './dewarp/types';
import { renderEnhancedPage } from './enhancement/enhanced-rendering';
import { analyzeFlatPage, analyzePhotographedPage, getAnalysisSize } from './enhancement/page-analysis';
import { WHOLE_PAGE } from './geometry/box';
import { computeQuadArea, isConvexQuad, MAX_MARGIN_CROP } from './geometry/quad';
import { clamp } from './geometry/statistics';
import type { Box, MarginCrop, PageGeometry, Point, Quad, Size } from './geometry/types';
import { fitSize, getImageSize, renderImage, renderOpaqueImage, type RgbaImage } from './images/rendering';
import { withResources } from './images/resources';
import type { SkiaApi, SkImage } from './images/skia';

/** The smallest page, as a fraction of its photo. */
const MIN_PAGE_AREA = 0.002;
/** The page's length in pixels in the reduced photo that tracing and analysis read. With fewer, thin rules alias. */
const REDUCED_PAGE_SIDE = 720;
/** The page's length in pixels at the scale of `renderPageRegion`: enough to recognize its text. */
const READABLE_PAGE_SIDE = 1600;

export interface FlattenedPage {
  mesh: PageMesh;
  /** The size in pixels of the untrimmed page. */
  size: Size;
  textLines: Point[][];
  /** A small untrimmed image of the flat page in the photo's colours. */
  colorPreview: RgbaImage;
}

export interface ExtractionOptions {
  /** Null selects the automatic trim. */
  marginCrop: MarginCrop | null;
  enhance: boolean;
}

export interface ExtractedPage extends Pick<FlattenedPage, 'colorPreview'> {
  /** The caller disposes it. */
  image: SkImage;
  marginCrop: MarginCrop;
}

function validateCorners(corners: Quad): void {
  if (isConvexQuad(corners) && computeQuadArea(corners) >= MIN_PAGE_AREA) return;
  throw new AppError(
    'cornersInvalid',
    `corners=${JSON.stringify(corners)} must be convex, clockwise and cover MIN_PAGE_AREA=${MIN_PAGE_AREA}`,
  );
}

/** Models the page at `geometry`. A flat page is only cropped, and keeps its aspect and resolution. */
export function flattenPage(skia: SkiaApi, photo: SkImage, geometry: PageGeometry): FlattenedPage {
  const { corners, isFlat } = geometry;
  validateCorners(corners);
  const quadSize = measureQuad(corners, getImageSize(photo));
  return withResources((track) => {
    const reducedPhoto = track(reducePhoto(skia, photo, geometry, REDUCED_PAGE_SIDE));
    const page = isFlat
      ? cropFlatPage(skia, reducedPhoto, corners)
      : dewarpPage(skia, reducedPhoto, geometry);
    const size = isFlat
      ? getSizeForAspect(
          quadSize.height / quadSize.width,
          Math.min(MAX_PAGE_SIDE, Math.max(quadSize.width, quadSize.height)),
        )
      : choosePageSize(quadSize, page.aspect, page.linePitch);
    const mesh = buildPageMesh(page, FULL_MESH_RESOLUTION);
    const previewViewport = { size: getAnalysisSize(size.height / size.width), region: WHOLE_PAGE };
    return {
      mesh,
      size,
      textLines: page.textLines,
      colorPreview: readFlatPage(skia, reducedPhoto, mesh, previewViewport),
    };
  });
}

/** The region is aligned to whole pixels, so that a flat scan is copied without resampling. */
function getTrimmedViewport({ width, height }: Size, marginCrop: MarginCrop): PageViewport {
  const toPixels = (crop: number, length: number) => Math.floor(clamp(crop, 0, MAX_MARGIN_CROP) * length);
  const left = toPixels(marginCrop.left, width);
  const top = toPixels(marginCrop.top, height);
  const size = {
    width: width - left - toPixels(marginCrop.right, width),
    height: height - top - toPixels(marginCrop.bottom, height),
  };
  return {
    size,
    region: { x: left / width, y: top / height, width: size.width / width, height: size.height / height },
  };
}

/** Draws `viewport` of the flat page in the photo's colours, on white. The caller disposes the result. */
function renderColorPage(skia: SkiaApi, photo: SkImage, mesh: PageMesh, viewport: PageViewport): SkImage {
  return renderImage(skia, viewport.size, (canvas) => {
    canvas.clear(skia.Color('white'));
    drawFlatPage(skia, canvas, photo, mesh, viewport);
  });
}

/** Dewarps, analyzes, trims and enhances the page at `geometry`. */
export function extractPage(
  skia: SkiaApi,
  photo: SkImage,
  geometry: PageGeometry,
  options: ExtractionOptions,
): ExtractedPage {
  const { mesh, size, textLines, colorPreview } = flattenPage(skia, photo, geometry);
  const analysis = geometry.isFlat
    ? analyzeFlatPage(colorPreview, textLines)
    : analyzePhotographedPage(colorPreview, textLines);
  const marginCrop = options.marginCrop ?? analysis.marginCrop;
  const trimmed = getTrimmedViewport(size, marginCrop);
  const viewport = geometry.isFlat ? trimmed : { ...trimmed, size: snapToPdfSize(trimmed.size) };
  const image = options.enhance
    ? renderEnhancedPage(skia, { photo, mesh, analysis }, viewport)
    : renderColorPage(skia, photo, mesh, viewport);
  return { image, colorPreview, marginCrop };
}

/** Returns the untrimmed page in colour, at most `maxSide` pixels long. The caller disposes it. */
export function renderPagePreview(
  skia: SkiaApi,
  photo: SkImage,
  geometry: PageGeometry,
  maxSide: number,
): SkImage {
  const { mesh, size } = flattenPage(skia, photo, geometry);
  return withResources((track) => {
    const reducedPhoto = track(reducePhoto(skia, photo, geometry, maxSide));
    return renderColorPage(skia, reducedPhoto, mesh, { size: fitSize(size, maxSide), region: WHOLE_PAGE });
  });
}

/** Flattens `region` (0 to 1) of a page by its outline alone. The caller disposes the result. */
export function renderPageRegion(skia: SkiaApi, photo: SkImage, outline: PageOutline, region: Box): SkImage {
  validateCorners(outline.corners);
  const photoSize = getImageSize(photo);
  const page = fitFlatPage(outline, photoSize);
  const { width, height } = fitSize(
    choosePageSize(measureQuad(outline.corners, photoSize), page.aspect, null),
    READABLE_PAGE_SIDE,
  );
  const mesh = buildPageMesh(page, FULL_MESH_RESOLUTION);
  const size = { width: Math.ceil(width * region.width), height: Math.ceil(height * region.height) };
  return renderOpaqueImage(skia, size, (canvas) => {
    canvas.clear(skia.Color('white'));
    drawFlatPage(skia, canvas, photo, mesh, { size, region });
  });
}
