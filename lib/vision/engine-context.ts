import type { ImageRegistry } from './images/image-registry';
import type { SkiaApi } from './images/skia';

export interface EngineContext {
  skia: SkiaApi;
  images: ImageRegistry;
}
