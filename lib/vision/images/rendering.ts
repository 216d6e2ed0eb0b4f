import { AppError } from '../../errors';
import type { Size } from '../geometry/types';
import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  type SkCanvas,
  type SkiaApi,
  type SkImage,
} from './skia';

/** Row-major RGBA pixels without row padding. */
export interface RgbaImage extends Size {
  pixels: Uint8Array;
}

type DrawCallback = (canvas: SkCanvas) => void;

function getRgbaInfo({ width, height }: Size) {
  return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
}

function createSurface(skia: SkiaApi, { width, height }: Size) {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of width=${width}, height=${height}`);
  return surface;
}

/** Runs `draw` on a new CPU surface and returns the result. The caller disposes it. */
export function renderImage(skia: SkiaApi, size: Size, draw: DrawCallback): SkImage {
  const surface = createSurface(skia, size);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Runs `draw` on a new CPU surface and returns its pixels. */
export function renderPixels(skia: SkiaApi, size: Size, draw: DrawCallback): RgbaImage {
  const surface = createSurface(skia, size);
  try {
    const canvas = surface.getCanvas();
    draw(canvas);
    const pixels = canvas.readPixels(0, 0, getRgbaInfo(size));
    if (!pixels) throw new Error(`Cannot read a surface of width=${size.width}, height=${size.height}`);
    return { width: size.width, height: size.height, pixels: pixels as Uint8Array };
  } finally {
    surface.dispose();
  }
}

/** `pixels` must own its whole buffer: on the phone, Skia ignores a view's offset. */
export function createImageFromPixels(
  skia: SkiaApi,
  { width, height, pixels }: RgbaImage,
  alphaType = AlphaType.Premul,
): SkImage {
  const data = skia.Data.fromBytes(pixels);
  const image = skia.Image.MakeImage({ ...getRgbaInfo({ width, height }), alphaType }, data, width * 4);
  data.dispose();
  if (!image) throw new Error(`Cannot create an image of width=${width}, height=${height}`);
  return image;
}

/**
 * As `renderImage`, for a `draw` that covers every pixel. Skia copies from an image that is declared opaque
 * without blending. Declaring it costs a copy, so this does not suit a full-size photo.
 */
export function renderOpaqueImage(skia: SkiaApi, size: Size, draw: DrawCallback): SkImage {
  return createImageFromPixels(skia, renderPixels(skia, size, draw), AlphaType.Opaque);
}

/**
 * On a phone, the result decodes JPEG, PNG or WebP `bytes` when it is drawn, into a cache of 32 MB. That holds a
 * page, but a photo would be decoded again on each draw. The caller disposes it.
 */
export function createImageFromEncoded(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new AppError('imageUnreadable', `Cannot decode byteLength=${bytes.length}`);
  return image;
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function isOpaque(image: SkImage): boolean {
  return image.getImageInfo().alphaType === AlphaType.Opaque;
}

/** Scales `size` down, never up, so that its longer side is at most `maxSide`. */
export function fitSize({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/**
 * Draws all of `image` stretched to `size`. Mipmaps prevent aliasing below half of the original size.
 * By default it replaces the canvas's pixels, which saves reading them.
 */
export function drawScaledImage(
  skia: SkiaApi,
  canvas: SkCanvas,
  image: SkImage,
  size: Size,
  blendMode = BlendMode.Src,
): void {
  const needsMipmaps = size.width * 2 < image.width();
  const paint = skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(blendMode);
  canvas.save();
  canvas.scale(size.width / image.width(), size.height / image.height());
  // drawImageRect would ignore the mipmap mode.
  canvas.drawImageOptions(
    image,
    0,
    0,
    size.width === image.width() ? FilterMode.Nearest : FilterMode.Linear,
    needsMipmaps ? MipmapMode.Nearest : MipmapMode.None,
    paint,
  );
  canvas.restore();
  paint.dispose();
}

/** Returns the pixels of `image`, scaled down so that the longer side is at most `maxSide`. */
export function readScaledPixels(skia: SkiaApi, image: SkImage, maxSide: number): RgbaImage {
  const size = fitSize(getImageSize(image), maxSide);
  return renderPixels(skia, size, (canvas) => drawScaledImage(skia, canvas, image, size));
}

/** Encodes `image`, scaled down so that the longer side is at most `maxSide`. `quality` is from 0 to 1. */
export function encodeImage(
  skia: SkiaApi,
  image: SkImage,
  { format, quality, maxSide }: { format: 'jpeg' | 'png'; quality: number; maxSide: number },
): Size & { bytes: Uint8Array } {
  const size = fitSize(getImageSize(image), maxSide);
  const isScaled = size.width !== image.width() || size.height !== image.height();
  const source = isScaled
    ? renderImage(skia, size, (canvas) => drawScaledImage(skia, canvas, image, size))
    : image;
  try {
    const imageFormat = format === 'jpeg' ? ImageFormat.JPEG : ImageFormat.PNG;
    return { ...size, bytes: source.encodeToBytes(imageFormat, Math.round(quality * 100)) };
  } finally {
    if (isScaled) source.dispose();
  }
}
