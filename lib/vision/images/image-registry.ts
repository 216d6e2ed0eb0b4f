import type { Size } from '../geometry/types';
import type { SkImage } from './skia';

/** Refers to a decoded image inside one vision engine. Its owner must pass it to `releaseImage`. */
export interface ImageHandle extends Size {
  id: number;
}

/** Keeps decoded images inside the engine, so that pixels never cross a thread boundary. */
export interface ImageRegistry {
  add(image: SkImage): ImageHandle;
  get(handle: ImageHandle): SkImage;
  release(handle: ImageHandle): void;
}

export function createImageRegistry(): ImageRegistry {
  const images = new Map<number, SkImage>();
  let nextId = 1;
  return {
    add(image) {
      const id = nextId++;
      images.set(id, image);
      return { id, width: image.width(), height: image.height() };
    },
    get({ id }) {
      const image = images.get(id);
      if (!image) throw new Error(`Image handle id=${id} is unknown or already released`);
      return image;
    },
    release({ id }) {
      images.get(id)?.dispose();
      images.delete(id);
    },
  };
}
