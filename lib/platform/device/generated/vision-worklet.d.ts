import type { createVisionEngine } from '@/lib/vision/engine';

/** A worklet that holds all of `lib/vision/engine.ts`. `scripts/build-vision-worklet.js` generates it. */
export function loadVisionModule(): { createVisionEngine: typeof createVisionEngine };
