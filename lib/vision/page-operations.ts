import type { PageOutline } from './dewarp/types';
import type { EngineContext } from './engine-context';
import { hasWhiteBorder } from './flat-scan';
import type { Box, PageGeometry } from './geometry/types';
import { compositeOnWhite } from './images/compositing';
import type { ImageHandle } from './images/image-registry';
import { encodeImage, getImageSize } from './images/rendering';
import { withResources } from './images/resources';
import type { SkImage } from './images/skia';
import { extractPage, renderPageRegion, renderPagePreview, type ExtractionOptions } from './page-extraction';

const PAGE_JPEG_QUALITY = 0.9;
const PREVIEW_JPEG_QUALITY = 0.8;
const THUMBNAIL_SIDE = 480;

export function createPageOperations({ skia, images }: EngineContext) {
  const encodeJpeg = (image: SkImage, quality: number, maxSide: number) =>
    encodeImage(skia, image, { format: 'jpeg', quality, maxSide });

  return {
    /** Returns the finished page at `geometry` and its two thumbnails as JPEG bytes. */
    extractPage: (photo: ImageHandle, geometry: PageGeometry, options: ExtractionOptions) =>
      withResources((track) => {
        const { image, colorPreview, marginCrop } = extractPage(skia, images.get(photo), geometry, options);
        track(image);
        const colorImage = track(compositeOnWhite(skia, colorPreview));
        return {
          ...getImageSize(image),
          image: encodeJpeg(image, PAGE_JPEG_QUALITY, Infinity).bytes,
          thumbnail: encodeJpeg(image, PREVIEW_JPEG_QUALITY, THUMBNAIL_SIDE).bytes,
          colorThumbnail: encodeJpeg(colorImage, PREVIEW_JPEG_QUALITY, Infinity).bytes,
          marginCrop,
        };
      }),

    /** Returns a colour JPEG of the flattened, untrimmed page: the area that a `MarginCrop` refers to. */
    renderPagePreview: (photo: ImageHandle, geometry: PageGeometry, maxSide: number) =>
      withResources((track) => {
        const image = track(renderPagePreview(skia, images.get(photo), geometry, maxSide));
        return encodeJpeg(image, PREVIEW_JPEG_QUALITY, maxSide);
      }),

    /** The caller releases the result. */
    renderPageRegion: (photo: ImageHandle, outline: PageOutline, region: Box): ImageHandle =>
      images.add(renderPageRegion(skia, images.get(photo), outline, region)),

    hasWhiteBorder: (image: ImageHandle): boolean => hasWhiteBorder(skia, images.get(image)),
  };
}
