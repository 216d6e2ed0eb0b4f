import { readFileSync } from 'node:fs';

import { loadSkia } from '@/dev/node/skia';
import { createNodeVisionRuntime } from '@/dev/node/vision-runtime';
import { drawScaledImage, renderImage, renderPixels } from '@/lib/vision/images/rendering';
import { FilterMode, MipmapMode } from '@/lib/vision/images/skia';

import { createCaptureState, reduceCaptureState, shouldAutoCapture } from './capture-rules';

const FRAME_SIZE = { width: 640, height: 480 };
const FRAME_INTERVAL_MS = 250;
const SHAKE_PIXELS = 3;
const SHAKE_DEGREES = 0.4;

let skia;
let spreads;

beforeAll(async () => {
  skia = await loadSkia();
  spreads = ['spread-2', 'spread-3'].map((name) => {
    const bytes = readFileSync(`dev/demo-book/${name}.jpg`);
    const photo = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
    return renderImage(skia, FRAME_SIZE, (canvas) => drawScaledImage(skia, canvas, photo, FRAME_SIZE));
  });
});

/** `handProgress` runs from 0 to 1 while a hand crosses the book from right to left. */
function renderFrame(spread, timestampMs, handProgress) {
  const image = renderPixels(skia, FRAME_SIZE, (canvas) => {
    const paint = skia.Paint();
    canvas.drawImage(spread, 0, 0);
    canvas.translate(SHAKE_PIXELS * Math.sin(timestampMs / 170), SHAKE_PIXELS * Math.cos(timestampMs / 290));
    canvas.rotate(SHAKE_DEGREES * Math.sin(timestampMs / 410), FRAME_SIZE.width / 2, FRAME_SIZE.height / 2);
    canvas.drawImageOptions(spread, 0, 0, FilterMode.Linear, MipmapMode.None);
    paint.setColor(skia.Color('#C68863'));
    if (handProgress !== null) canvas.drawOval(skia.XYWHRect(430 - 400 * handProgress, 110, 190, 520), paint);
  });
  return { ...image, timestampMs };
}

/** Runs the real frame analysis and the capture rules. Returns the name of the step of each capture. */
async function replay(steps) {
  const liveVision = createNodeVisionRuntime(skia);
  const capturedSteps = [];
  let state = createCaptureState('spread');
  let timestampMs = 0;
  for (const { name, spread, durationMs, showsHand } of steps) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      timestampMs += FRAME_INTERVAL_MS;
      const frame = renderFrame(spread, timestampMs, showsHand ? elapsedMs / durationMs : null);
      const analysis = await liveVision.run('analyzeFrame', frame, {
        mode: 'spread',
        preferredQuarterTurns: 0,
      });
      state = reduceCaptureState(state, { type: 'frameAnalyzed', analysis, timestampMs });
      if (!shouldAutoCapture(state)) continue;
      state = reduceCaptureState(state, { type: 'captureStarted', trigger: 'auto', timestampMs });
      capturedSteps.push(name);
    }
  }
  return capturedSteps;
}

it('captures a spread held for 10 s once, and a similar spread once the hand has left', async () => {
  const capturedSteps = await replay([
    { name: 'first spread', spread: spreads[0], durationMs: 10_000 },
    { name: 'hand on the first spread', spread: spreads[0], durationMs: 1000, showsHand: true },
    { name: 'hand on the second spread', spread: spreads[1], durationMs: 1600, showsHand: true },
    { name: 'second spread', spread: spreads[1], durationMs: 3000 },
  ]);
  expect(capturedSteps).toEqual(['first spread', 'second spread']);
});

it('does not capture a spread again after a hand has smoothed it', async () => {
  const capturedSteps = await replay([
    { name: 'before', spread: spreads[0], durationMs: 2000 },
    { name: 'hand', spread: spreads[0], durationMs: 3000, showsHand: true },
    { name: 'after', spread: spreads[0], durationMs: 2000 },
  ]);
  expect(capturedSteps).toEqual(['before']);
});
