import type { Point, Size } from '../geometry/types';

/** The camera's orientation relative to the spine, in radians, and its focal length in long sides of the photo. */
export interface CameraPose {
  pitch: number;
  roll: number;
  focalLength: number;
}

/**
 * A viewing ray (x, y, z) in a frame whose y axis is parallel to the spine, as `a = x / z` and `b = y / z`.
 * All points of one vertical line of the page share `a`.
 */
export interface Ray {
  a: number;
  b: number;
}

export interface Camera {
  /** `foreshortening` is the ratio of a small slope in the photo to the same slope in (a, b). */
  castRay(photoPoint: Point): Ray & { foreshortening: number };
  projectRay(a: number, b: number): Point;
}

/** Creates a pinhole camera with its principal point at the photo's centre. Photo points are normalized. */
export function createCamera({ pitch, roll, focalLength }: CameraPose, photoSize: Size): Camera {
  const focalLengthPx = focalLength * Math.max(photoSize.width, photoSize.height);
  const scaleX = photoSize.width / focalLengthPx;
  const scaleY = photoSize.height / focalLengthPx;
  const cosPitch = Math.cos(pitch);
  const sinPitch = Math.sin(pitch);
  const cosRoll = Math.cos(roll);
  const sinRoll = Math.sin(roll);
  return {
    castRay(photoPoint) {
      const u = (photoPoint.x - 0.5) * scaleX;
      const v = (photoPoint.y - 0.5) * scaleY;
      const rolledV = cosRoll * v - sinRoll * u;
      const z = sinPitch * rolledV + cosPitch;
      return {
        a: (cosRoll * u + sinRoll * v) / z,
        b: (cosPitch * rolledV - sinPitch) / z,
        foreshortening: z,
      };
    },
    projectRay(a, b) {
      const depth = cosPitch - sinPitch * b;
      const rolledU = a / depth;
      const rolledV = (cosPitch * b + sinPitch) / depth;
      return {
        x: (cosRoll * rolledU - sinRoll * rolledV) / scaleX + 0.5,
        y: (sinRoll * rolledU + cosRoll * rolledV) / scaleY + 0.5,
      };
    },
  };
}
