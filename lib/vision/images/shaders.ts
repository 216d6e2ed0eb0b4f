import { MipmapMode, TileMode, type FilterMode, type SkImage, type SkMatrix, type SkShader } from './skia';

/** Returns `image` as a shader that repeats its border pixels outside it. The caller disposes the shader. */
export function createImageShader(image: SkImage, filterMode: FilterMode, localMatrix?: SkMatrix): SkShader {
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filterMode, MipmapMode.None, localMatrix);
}
