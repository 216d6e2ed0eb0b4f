import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia reads global.CanvasKit at import time, so the app's modules load after LoadSkiaWeb resolves.
void LoadSkiaWeb({ locateFile: (fileName: string) => `/vendor/canvaskit/${fileName}` }).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('./browser/start-app');
});
