// A page bent and photographed with known geometry. It shares no code with the fit that it tests.
import { getGridPoints, getTriangleIndices } from '@/lib/vision/dewarp/page-mesh';
import type { Box, PageGeometry, Point, Size } from '@/lib/vision/geometry/types';
import { renderImage } from '@/lib/vision/images/rendering';
import { withResources } from '@/lib/vision/images/resources';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  TileMode,
  VertexMode,
  type SkiaApi,
  type SkImage,
} from '@/lib/vision/images/skia';

export const PHOTO_SIZE: Size = { width: 1200, height: 900 };
const PRINT_SIZE: Size = { width: 500, height: 707 };
const FOCAL_LENGTH_PX = 0.72 * PHOTO_SIZE.width;
const PAGE_ASPECT = 1.414;
/** In page widths. */
const CAMERA_DISTANCE = 1.9;
const CURL_LENGTH = 0.2;
const MESH_RESOLUTION = { columnCount: 61, rowCount: 15 };

/** Angles are in radians. The page is a right-hand one that rises from its spine at `gutterAngle`. */
export interface Scene {
  gutterAngle: number;
  pitch: number;
  roll: number;
}

/** A rectangle of one colour, in page coordinates (0 to 1). */
export interface Mark extends Box {
  color?: string;
}

export const CURLED_SCENE: Scene = { gutterAngle: 0.8, pitch: 0.2, roll: 0.05 };

/** Returns where `pagePoint` (0 to 1) appears in the photo (0 to 1). */
export function projectPagePoint({ gutterAngle, pitch, roll }: Scene, pagePoint: Point): Point {
  const stepCount = 50;
  const step = pagePoint.x / stepCount;
  let x = -0.1;
  let z = 0;
  for (let index = 0.5; index < stepCount; index++) {
    const angle = gutterAngle * Math.exp((-index * step) / CURL_LENGTH);
    x += step * Math.cos(angle);
    z -= step * Math.sin(angle);
  }
  const y = (pagePoint.y - 0.5) * PAGE_ASPECT;
  const tiltedY = y * Math.cos(pitch) + z * Math.sin(pitch);
  const scale = FOCAL_LENGTH_PX / (CAMERA_DISTANCE + z * Math.cos(pitch) - y * Math.sin(pitch));
  return {
    x: 0.5 + ((x * Math.cos(roll) - tiltedY * Math.sin(roll)) * scale) / PHOTO_SIZE.width,
    y: 0.5 + ((x * Math.sin(roll) + tiltedY * Math.cos(roll)) * scale) / PHOTO_SIZE.height,
  };
}

export function getSceneGeometry(scene: Scene): PageGeometry {
  const traceEdge = (y: number) =>
    Array.from({ length: 21 }, (_, index) => projectPagePoint(scene, { x: index / 20, y }));
  const top = traceEdge(0);
  const bottom = traceEdge(1);
  return { corners: [top[0], top[20], bottom[20], bottom[0]], edges: { top, bottom }, isFlat: false };
}

/** Returns justified lines of letter-sized marks from x = 0.1 to 0.9, 0.03 apart from y = 0.12. */
export function createTextMarks(lineCount: number): Mark[] {
  const letterCount = 50;
  return Array.from({ length: lineCount * letterCount }, (_, index) => index)
    .filter((index) => index % letterCount === 0 || (index + 1) % letterCount === 0 || index % 7 !== 0)
    .map((index) => ({
      x: 0.1 + (0.792 * (index % letterCount)) / (letterCount - 1),
      y: 0.12 + 0.03 * Math.floor(index / letterCount),
      width: 0.008,
      height: 0.012,
    }));
}

/** Returns the flat page with `marks` on it. The caller disposes it. */
export function printPage(skia: SkiaApi, marks: Mark[], paperColor = '#e0d6c0', size = PRINT_SIZE): SkImage {
  return withResources((track) => {
    const paint = track(skia.Paint());
    return renderImage(skia, size, (canvas) => {
      canvas.clear(skia.Color(paperColor));
      canvas.scale(size.width, size.height);
      for (const { x, y, width, height, color = '#282828' } of marks) {
        paint.setColor(skia.Color(color));
        canvas.drawRect(skia.XYWHRect(x, y, width, height), paint);
      }
    });
  });
}

/** Returns a photo of `page` on a dark desk, and disposes `page`. The caller disposes the photo. */
export function photographPage(skia: SkiaApi, page: SkImage, scene: Scene): SkImage {
  return withResources((track) => {
    const pagePoints = getGridPoints(MESH_RESOLUTION);
    const positions = pagePoints.map((point) => projectPagePoint(scene, point));
    const texturePoints = pagePoints.map(({ x, y }) => ({
      x: x * PRINT_SIZE.width,
      y: y * PRINT_SIZE.height,
    }));
    const indices = getTriangleIndices(MESH_RESOLUTION);
    const vertices = track(
      skia.MakeVertices(VertexMode.Triangles, positions, texturePoints, undefined, indices),
    );
    const paint = track(skia.Paint());
    paint.setShader(
      track(
        track(page).makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None),
      ),
    );
    return renderImage(skia, PHOTO_SIZE, (canvas) => {
      canvas.clear(skia.Color('#403020'));
      canvas.scale(PHOTO_SIZE.width, PHOTO_SIZE.height);
      canvas.drawVertices(vertices, BlendMode.Src, paint);
    });
  });
}
