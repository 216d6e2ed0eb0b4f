import spread1 from '@/dev/demo-book/spread-1.json';
import { loadSkia } from '@/dev/node/skia';
import { createDemoCamera, getHandheldView, type CameraView } from '@/dev/testing/handheld-frames';

import { getUprightQuarterTurns } from '../geometry/quad';
import type { Point } from '../geometry/types';
import { computeDistance, subtractPoints } from '../geometry/vector';
import { createImageRegistry } from '../images/image-registry';
import type { SkiaApi } from '../images/skia';
import { createLiveOperations } from './live-operations';
import { compareSignatures } from './signature';
import type { FrameAnalysis, LiveOptions } from './types';

const OPTIONS: LiveOptions = { mode: 'spread', preferredQuarterTurns: 0 };
/** In normalized coordinates. */
const PIXEL = 1 / 480;
const DESK_FRAME = {
  width: 480,
  height: 640,
  pixels: new Uint8Array(480 * 640 * 4).fill(255),
  timestampMs: 50,
};

let skia: SkiaApi;
let stillAnalysis: FrameAnalysis;
let camera: ReturnType<typeof createDemoCamera>;
let nextSpreadCamera: ReturnType<typeof createDemoCamera>;

beforeAll(async () => {
  skia = await loadSkia();
  camera = createDemoCamera(skia, 'spread-1');
  nextSpreadCamera = createDemoCamera(skia, 'spread-2');
  stillAnalysis = analyzeView({});
});

const createLive = () => createLiveOperations({ skia, images: createImageRegistry() });
const analyzeView = (view: CameraView, options = OPTIONS) =>
  createLive().analyzeFrame(camera.renderFrame(view), options);
const measureDistance = (first: FrameAnalysis, second: FrameAnalysis) =>
  compareSignatures(first.signature!, second.signature!);

function getLargestDistance(first: Point[], second: Point[]) {
  return Math.max(...first.map((point, index) => computeDistance(point, second[index])));
}

/** Returns, for each frame of a hand-held sequence, the offset of each corner from its true position. */
function trackCorners(framesPerSecond: number, frameCount: number) {
  const live = createLive();
  return Array.from({ length: frameCount }, (_, index) => {
    const timestampMs = (index * 1000) / framesPerSecond;
    const view = getHandheldView(timestampMs);
    const { corners } = live.analyzeFrame(camera.renderFrame(view, timestampMs), OPTIONS).detection!;
    return corners.map((corner, cornerIndex) =>
      subtractPoints(corner, camera.projectPoint(spread1.corners[cornerIndex], view)),
    );
  });
}

describe('tracking', () => {
  it.each([1, 30])('keeps the outline on the book at %i frames a second', (framesPerSecond) => {
    const errors = trackCorners(framesPerSecond, 7)
      .flat()
      .map(({ x, y }) => Math.hypot(x, y));

    expect(Math.max(...errors)).toBeLessThan(3 * PIXEL);
  });

  it('does not jitter, also when it searches again', () => {
    const offsets = trackCorners(4, 10);

    const jumps = offsets
      .slice(1)
      .map((frameOffsets, index) => getLargestDistance(frameOffsets, offsets[index]));
    expect(Math.max(...jumps)).toBeLessThan(1.2 * PIXEL);
  });

  it('finds the book again after a sudden move', () => {
    const live = createLive();
    live.analyzeFrame(camera.renderFrame({ zoom: 0.8, shift: { x: -0.1, y: 0 } }), OPTIONS);
    const view = { zoom: 0.9, shift: { x: 0.08, y: 0.03 }, rotationDegrees: 12 };

    const { detection } = live.analyzeFrame(camera.renderFrame(view, 50), OPTIONS);

    const expected = spread1.corners.map((corner) => camera.projectPoint(corner, view));
    expect(getLargestDistance(detection!.corners, expected)).toBeLessThan(3 * PIXEL);
  });

  it('reports no book as soon as it has left the frame', () => {
    const live = createLive();
    live.analyzeFrame(camera.renderFrame({ rotationDegrees: 90 }), OPTIONS);

    expect(live.analyzeFrame(DESK_FRAME, OPTIONS)).toMatchObject({
      detection: null,
      meshes: [],
      signature: null,
    });
  });

  it('gives the answer of a first frame after resetTracking', () => {
    const live = createLive();
    live.analyzeFrame(camera.renderFrame(getHandheldView(300)), OPTIONS);

    live.resetTracking();

    expect(live.analyzeFrame(camera.renderFrame(), OPTIONS)).toEqual(stillAnalysis);
  });

  it.each([
    { rotationDegrees: 0, preferredQuarterTurns: 2, expected: 2 },
    { rotationDegrees: 0, preferredQuarterTurns: 1, expected: 0 },
    { rotationDegrees: 270, preferredQuarterTurns: 1, expected: 1 },
    { rotationDegrees: 90, preferredQuarterTurns: 0, expected: 3 },
  ] as const)(
    'turns a book at $rotationDegrees° by $expected when $preferredQuarterTurns is preferred',
    ({ rotationDegrees, preferredQuarterTurns, expected }) => {
      const { detection } = analyzeView({ rotationDegrees }, { mode: 'spread', preferredQuarterTurns });

      expect(getUprightQuarterTurns(detection!.corners)).toBe(expected);
    },
  );
});

describe('meshes', () => {
  it('stay on their pages between two surface fits', () => {
    const live = createLive();
    live.analyzeFrame(camera.renderFrame(), OPTIONS);

    const { detection, meshes } = live.analyzeFrame(
      camera.renderFrame({ shift: { x: 0.03, y: 0 } }, 50),
      OPTIONS,
    );

    const meshCorners = meshes.flatMap(({ sourcePoints, columnCount }) =>
      [0, columnCount - 1, -1, -columnCount].map((index) => sourcePoints.at(index)!),
    );
    expect(
      getLargestDistance(
        detection!.pages.flatMap((page) => page.corners),
        meshCorners,
      ),
    ).toBeLessThan(6 * PIXEL);
  });
});

describe('the signature', () => {
  it('stays the same when the pose and the exposure change', () => {
    const moved = analyzeView({ shift: { x: 0.03, y: -0.02 }, rotationDegrees: 6, zoom: 0.9, exposure: 0.6 });

    expect(measureDistance(stillAnalysis, moved)).toBeLessThan(0.3);
  });

  it('stays the same when the preferred rotation changes', () => {
    expect(
      measureDistance(stillAnalysis, analyzeView({}, { mode: 'spread', preferredQuarterTurns: 2 })),
    ).toBeCloseTo(0);
  });

  it('shows no page turn when a hand rests on one page', () => {
    const coveredFrame = camera.renderFrame();
    for (let y = 180; y < coveredFrame.height; y++) {
      for (let x = 360; x < 500; x++)
        coveredFrame.pixels.set([176, 120, 92], (y * coveredFrame.width + x) * 4);
    }

    const covered = createLive().analyzeFrame(coveredFrame, OPTIONS);

    expect(measureDistance(stillAnalysis, covered)).toBeLessThan(0.5);
  });

  it('changes with a turn under the shadow of the phone', () => {
    const [before, after] = [camera, nextSpreadCamera].map(({ renderFrame }) => {
      const frame = renderFrame();
      const isShaded = (pixel: number) =>
        pixel > 200 * frame.width && Math.abs((pixel % frame.width) - 320) < 130;
      const pixels = frame.pixels.map((value, index) =>
        index % 4 < 3 && isShaded(index >> 2) ? value * 0.6 : value,
      );
      return createLive().analyzeFrame({ ...frame, pixels }, OPTIONS);
    });

    expect(measureDistance(before, after)).toBeGreaterThan(0.6);
  });

  it('changes with a turn to a similar spread', () => {
    const live = createLive();
    const before = live.analyzeFrame(camera.renderFrame(), OPTIONS);

    const after = live.analyzeFrame(nextSpreadCamera.renderFrame({}, 50), OPTIONS);

    expect(measureDistance(before, after)).toBeGreaterThan(0.6);
  });
});

describe('frame quality', () => {
  it('rates a focused frame in dim light as sharp', () => {
    expect(analyzeView({ exposure: 0.4 }).sharpness).toBeGreaterThan(0.8);
  });

  it('rates a frame with merged letters as blurred', () => {
    expect(analyzeView({ blurPixels: 1.5 }).sharpness).toBeLessThan(0.5);
  });

  it('halves the brightness with the exposure', () => {
    expect(analyzeView({ exposure: 0.5 }).brightness).toBeCloseTo(stillAnalysis.brightness / 2, 1);
  });
});
