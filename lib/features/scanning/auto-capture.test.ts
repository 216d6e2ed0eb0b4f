import { loadSkia } from '@/dev/node/skia';
import { createNodeVisionRuntime } from '@/dev/node/vision-runtime';
import { createDemoCamera } from '@/dev/testing/handheld-frames';
import { createImageFromPixels, renderPixels } from '@/lib/vision/images/rendering';

import { createCaptureState, reduceCaptureState, shouldAutoCapture } from './capture-rules';

const FRAME_INTERVAL_MS = 250;
/** The camera shakes through these views in a cycle, so each is rendered only once. */
const SHAKE_VIEWS = [
  { shift: { x: 0.005, y: 0 }, rotationDegrees: 0.4 },
  { shift: { x: -0.003, y: 0.005 }, rotationDegrees: 0 },
  { shift: { x: -0.004, y: -0.004 }, rotationDegrees: -0.4 },
];

let skia;
let spreads;

beforeAll(async () => {
  skia = await loadSkia();
  spreads = ['spread-2', 'spread-3'].map((name) => {
    const camera = createDemoCamera(skia, name);
    return SHAKE_VIEWS.map((view) => camera.renderFrame(view));
  });
});

/** `position` runs from 0 at the book's right side to 1 at its left side. */
function drawHand(frame, position) {
  return renderPixels(skia, frame, (canvas) => {
    const paint = skia.Paint();
    paint.setColor(skia.Color('#C68863'));
    canvas.drawImage(createImageFromPixels(skia, frame), 0, 0);
    canvas.drawOval(skia.XYWHRect(430 - 400 * position, 110, 190, 520), paint);
  });
}

const crossBook = (progress) => progress;

/** Runs the real frame analysis and the capture rules. Returns the name of the step of each capture. */
async function replay(steps) {
  const liveVision = createNodeVisionRuntime(skia);
  const capturedSteps = [];
  let state = createCaptureState('spread');
  let timestampMs = 0;
  for (const { name, spread, durationMs, getHandPosition } of steps) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      timestampMs += FRAME_INTERVAL_MS;
      const view = spread[(timestampMs / FRAME_INTERVAL_MS) % spread.length];
      const image = getHandPosition ? drawHand(view, getHandPosition(elapsedMs / durationMs)) : view;
      const frame = { ...image, timestampMs };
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
    { name: 'hand on the first spread', spread: spreads[0], durationMs: 1000, getHandPosition: crossBook },
    { name: 'hand on the second spread', spread: spreads[1], durationMs: 1600, getHandPosition: crossBook },
    { name: 'second spread', spread: spreads[1], durationMs: 3000 },
  ]);
  expect(capturedSteps).toEqual(['first spread', 'second spread']);
});

it('does not capture a spread again after a hand has smoothed it', async () => {
  const capturedSteps = await replay([
    { name: 'before', spread: spreads[0], durationMs: 2000 },
    { name: 'hand', spread: spreads[0], durationMs: 3000, getHandPosition: crossBook },
    { name: 'after', spread: spreads[0], durationMs: 2000 },
  ]);
  expect(capturedSteps).toEqual(['before']);
});

it.each([0.15, 0.5])(
  'does not capture a spread again while a hand rests at position %d',
  async (position) => {
    const capturedSteps = await replay([
      { name: 'before', spread: spreads[0], durationMs: 1500 },
      { name: 'hand', spread: spreads[0], durationMs: 2000, getHandPosition: () => position },
    ]);
    expect(capturedSteps).toEqual(['before']);
  },
);
