// Preview frames of the demo book, as a camera in a known pose would see it.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Point, Size } from '@/lib/vision/geometry/types';
import { renderBlurredImage } from '@/lib/vision/images/blur';
import {
  drawScaledImage,
  fitSize,
  getImageSize,
  renderImage,
  renderPixels,
} from '@/lib/vision/images/rendering';
import { withResources } from '@/lib/vision/images/resources';
import { FilterMode, MipmapMode, TileMode, type SkiaApi, type SkImage } from '@/lib/vision/images/skia';
import type { PreviewFrame } from '@/lib/vision/live/types';

const DEMO_BOOK_DIRECTORY = path.join(__dirname, '../demo-book');
const SOURCE_SIDE = 1280;
const FRAME_SIDE = 640;

export interface CameraView {
  /** The photo's offset, as a fraction of the frame's longer side. */
  shift?: Point;
  /** Clockwise. The frame turns with the photo by the nearest multiple of 90°. */
  rotationDegrees?: number;
  zoom?: number;
  /** From 0 to 1. */
  exposure?: number;
  blurPixels?: number;
}

/** A hand's drift and tremor, and the camera's changing exposure. */
export function getHandheldView(timestampMs: number): CameraView {
  const getWave = (periodMs: number) => Math.sin((2 * Math.PI * timestampMs) / periodMs);
  return {
    shift: {
      x: 0.014 * getWave(2100) + 0.003 * getWave(370),
      y: 0.011 * getWave(2700) + 0.003 * getWave(290),
    },
    rotationDegrees: 1.5 * getWave(3300),
    zoom: 1 + 0.02 * getWave(4700),
    exposure: 0.9 + 0.1 * getWave(1900),
  };
}

function decodeDemoPhoto(skia: SkiaApi, name: string): SkImage {
  return withResources((track) => {
    const data = track(skia.Data.fromBytes(readFileSync(path.join(DEMO_BOOK_DIRECTORY, `${name}.jpg`))));
    const photo = skia.Image.MakeImageFromEncoded(data);
    if (!photo) throw new Error(`Cannot decode the demo photo name=${name}`);
    const size = fitSize(getImageSize(track(photo)), SOURCE_SIDE);
    return renderImage(skia, size, (canvas) => drawScaledImage(skia, canvas, photo, size));
  });
}

/** Points a camera at the demo photo `name`, such as `spread-1`. */
export function createDemoCamera(skia: SkiaApi, name: string) {
  const photo = decodeDemoPhoto(skia, name);
  const uprightSize = fitSize(getImageSize(photo), FRAME_SIDE);

  function getTransform({ shift = { x: 0, y: 0 }, rotationDegrees = 0, zoom = 1 }: CameraView) {
    const isSideways = Math.round(rotationDegrees / 90) % 2 !== 0;
    const size: Size = isSideways ? { width: uprightSize.height, height: uprightSize.width } : uprightSize;
    const center = { x: size.width / 2 + shift.x * FRAME_SIDE, y: size.height / 2 + shift.y * FRAME_SIDE };
    return { size, center, rotationDegrees, scale: (zoom * FRAME_SIDE) / SOURCE_SIDE };
  }

  return {
    /** Returns where a normalized point of the photo appears in the frame of `view`. */
    projectPoint(point: Point, view: CameraView): Point {
      const { size, center, rotationDegrees, scale } = getTransform(view);
      const [cosine, sine] = [Math.cos, Math.sin].map(
        (getRatio) => scale * getRatio((rotationDegrees * Math.PI) / 180),
      );
      const [x, y] = [(point.x - 0.5) * photo.width(), (point.y - 0.5) * photo.height()];
      return {
        x: (center.x + x * cosine - y * sine) / size.width,
        y: (center.y + x * sine + y * cosine) / size.height,
      };
    },

    renderFrame(view: CameraView = {}, timestampMs = 0): PreviewFrame {
      const { size, center, rotationDegrees, scale } = getTransform(view);
      const { exposure = 1, blurPixels } = view;
      return withResources((track) => {
        const source = blurPixels ? track(renderBlurredImage(skia, photo, blurPixels / scale)) : photo;
        const paint = track(skia.Paint());
        paint.setShader(
          track(source.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None)),
        );
        const { pixels } = renderPixels(skia, size, (canvas) => {
          canvas.translate(center.x, center.y);
          canvas.rotate(rotationDegrees, 0, 0);
          canvas.scale(scale, scale);
          canvas.translate(-photo.width() / 2, -photo.height() / 2);
          canvas.drawPaint(paint);
          if (exposure < 1) canvas.drawColor(Float32Array.of(0, 0, 0, 1 - exposure));
        });

        return { ...size, pixels, timestampMs };
      });
    },
  };
}
