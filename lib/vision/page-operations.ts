import { fitFlatPage } from './dewarp/flat-page';
import { reducePhoto, WHOLE_PAGE } from './dewarp/mesh-rendering';
import { buildPageMesh, FULL_MESH_RESOLUTION } from './dewarp/page-mesh';
import { choosePageSize, measureQuad } from './dewarp/page-size';
import type { PageOutline } from './dewarp/types';
import type { EngineContext } from './engine-context';
import type { PageGeometry } from './geometry/types';
import type { ImageHandle } from './images/image-registry';
import {
  createImageFromPixels,
  encodeImage,
  fitSize,
  getImageSize,
  readScaledPixels,
  renderImage,
} from './images/rendering';
import { withResources } from './images/resources';
import type { SkImage } from './images/skia';
import { extractPage, flattenPage, renderColorPage, type ExtractionOptions } from './page-extraction';

const PAGE_JPEG_QUALITY = 0.9;
const PREVIEW_JPEG_QUALITY = 0.8;
const THUMBNAIL_SIDE = 480;
/** The longer side in pixels of a whole page at the scale of the orientation check. */
const ORIENTATION_PAGE_SIDE = 1600;
const BORDER_IMAGE_SIDE = 64;
/** Scanned paper is at least this bright in every channel; a photographed white desk is not. */
const MIN_SCANNED_PAPER_LEVEL = 240;
const MIN_WHITE_BORDER_FRACTION = 0.7;

export function createPageOperations({ skia, images }: EngineContext) {
  const encodePreview = (image: SkImage, maxSide: number) =>
    encodeImage(skia, image, { format: 'jpeg', quality: PREVIEW_JPEG_QUALITY, maxSide });

  return {
    /** Returns the finished page at `geometry` and its two thumbnails as JPEG bytes. */
    extractPage: (photo: ImageHandle, geometry: PageGeometry, options: ExtractionOptions) =>
      withResources((track) => {
        const { image, colorPreview, marginCrop } = extractPage(skia, images.get(photo), geometry, options);
        track(image);
        const colorPixels = track(createImageFromPixels(skia, colorPreview));
        const colorImage = renderImage(skia, getImageSize(colorPixels), (canvas) => {
          canvas.clear(skia.Color('white'));
          canvas.drawImage(colorPixels, 0, 0);
        });
        track(colorImage);
        return {
          ...getImageSize(image),
          image: encodeImage(skia, image, { format: 'jpeg', quality: PAGE_JPEG_QUALITY, maxSide: Infinity })
            .bytes,
          thumbnail: encodePreview(image, THUMBNAIL_SIDE).bytes,
          colorThumbnail: encodePreview(colorImage, THUMBNAIL_SIDE).bytes,
          marginCrop,
        };
      }),

    /** Returns a colour JPEG of the flattened, untrimmed page: the area that a `MarginCrop` refers to. */
    renderPagePreview: (photo: ImageHandle, geometry: PageGeometry, maxSide: number) =>
      withResources((track) => {
        const { mesh, size } = flattenPage(skia, images.get(photo), geometry);
        const viewport = { size: fitSize(size, maxSide), region: WHOLE_PAGE };
        const reducedPhoto = track(reducePhoto(skia, images.get(photo), geometry.corners, maxSide));
        return encodePreview(track(renderColorPage(skia, reducedPhoto, mesh, viewport)), maxSide);
      }),

    /** Flattens the middle `heightFraction` of a page by its outline alone. The caller releases the result. */
    renderPageBand(photo: ImageHandle, outline: PageOutline, heightFraction: number): ImageHandle {
      const page = fitFlatPage(outline, photo);
      const pageSize = choosePageSize(measureQuad(outline.corners, photo), page.aspect);
      const { width, height } = fitSize(pageSize, ORIENTATION_PAGE_SIDE);
      const viewport = {
        size: { width, height: Math.ceil(height * heightFraction) },
        region: { x: 0, y: (1 - heightFraction) / 2, width: 1, height: heightFraction },
      };
      return images.add(
        renderColorPage(skia, images.get(photo), buildPageMesh(page, FULL_MESH_RESOLUTION), viewport),
      );
    },

    /** Returns whether `image` ends in white paper, as a scan or a screenshot of a document does. */
    hasWhiteBorder(image: ImageHandle): boolean {
      const { width, height, pixels } = readScaledPixels(skia, images.get(image), BORDER_IMAGE_SIDE);
      const borderLevels: number[] = [];
      for (let y = 0; y < height; y++) {
        const step = y === 0 || y === height - 1 ? 1 : Math.max(1, width - 1);
        for (let x = 0; x < width; x += step) {
          const offset = (y * width + x) * 4;
          borderLevels.push(Math.min(pixels[offset], pixels[offset + 1], pixels[offset + 2]));
        }
      }
      const whiteCount = borderLevels.filter((level) => level >= MIN_SCANNED_PAPER_LEVEL).length;
      return whiteCount >= MIN_WHITE_BORDER_FRACTION * borderLevels.length;
    },
  };
}
