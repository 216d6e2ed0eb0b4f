import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import type { SkiaApi } from '@/lib/vision/images/skia';

/** Loads Skia's WebAssembly build. */
export async function loadSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb();
  // Each of the package's builds declares its own copy of the same types.
  return getSkiaExports().Skia as unknown as SkiaApi;
}
