// Pure code imports Skia's types and enums from here: the package's root module loads React Native.
import type { Skia } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

export type { SkCanvas, SkColor, SkImage, SkMatrix, SkShader, SkVertices } from '@shopify/react-native-skia';
export {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia/lib/module/skia/types';
