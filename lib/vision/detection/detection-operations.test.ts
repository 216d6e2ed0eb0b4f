import fc from 'fast-check';

import cover from '@/dev/demo-book/cover.json';
import spread1 from '@/dev/demo-book/spread-1.json';
import { loadSkia } from '@/dev/node/skia';
import {
  DEFAULT_SCENE,
  getScenePoint,
  PAPER_COLOR,
  renderBookScene,
  renderShader,
  type BookScene,
} from '@/dev/testing/book-scene';
import { createDemoCamera } from '@/dev/testing/handheld-frames';

import { isConvexQuad, rotateQuad } from '../geometry/quad';
import type { BookDetection, CaptureMode, Point, Quad } from '../geometry/types';
import { computeDistance } from '../geometry/vector';
import { createImageRegistry } from '../images/image-registry';
import { createImageFromPixels, type RgbaImage } from '../images/rendering';
import type { SkiaApi } from '../images/skia';
import { createDetectionOperations } from './detection-operations';
import { getSignedDistance } from './ruling';

/** In normalized coordinates: about 4 pixels of the analysed frame. */
const TOLERANCE = 0.008;

let skia: SkiaApi;
let spreadCamera: ReturnType<typeof createDemoCamera>;

beforeAll(async () => {
  skia = await loadSkia();
  spreadCamera = createDemoCamera(skia, 'spread-1');
});

function detectBook(image: RgbaImage, mode: CaptureMode = 'spread') {
  const images = createImageRegistry();
  const photo = images.add(createImageFromPixels(skia, image));
  const detection = createDetectionOperations({ skia, images }).detectBook(photo, mode);
  images.release(photo);
  return detection;
}

function getLargestError(actual: Point[] | undefined, expected: Point[]) {
  return actual
    ? Math.max(...expected.map((point, index) => computeDistance(point, actual[index])))
    : Infinity;
}

function getSpine(detection: BookDetection | null) {
  return detection?.pages[0].corners.slice(1, 3);
}

/** Returns the largest error among the outer corners and the spine's distance from its true line. */
function measureSceneError(changes: Partial<BookScene>) {
  const scene = { ...DEFAULT_SCENE, ...changes };
  const detection = detectBook(renderBookScene(scene));
  const spine = [0, 1].map((y) => getScenePoint(scene, { x: 0.5, y }));
  const [top, bottom] = spine;
  const spineErrors = (getSpine(detection) ?? []).map((end) =>
    Math.abs(getSignedDistance({ top, bottom }, end)),
  );
  return Math.max(getLargestError(detection?.corners, scene.corners), ...spineErrors);
}

describe('the demo book', () => {
  it('finds the corners of a spread', () => {
    const detection = detectBook(spreadCamera.renderFrame());

    expect(getLargestError(detection?.corners, spread1.corners)).toBeLessThan(TOLERANCE);
  });

  it('splits a spread at its spine', () => {
    const detection = detectBook(spreadCamera.renderFrame());

    expect(getLargestError(getSpine(detection), spread1.spine)).toBeLessThan(TOLERANCE);
  });

  it('finds a cover that is darker than the desk', () => {
    const detection = detectBook(createDemoCamera(skia, 'cover').renderFrame(), 'single');

    expect(getLargestError(detection?.corners, cover.corners)).toBeLessThan(TOLERANCE);
  });

  it.each([
    { rotationDegrees: 25, quarterTurns: 0 },
    { rotationDegrees: 90, quarterTurns: 0 },
    { rotationDegrees: 180, quarterTurns: 2 },
    { rotationDegrees: 270, quarterTurns: 2 },
  ] as const)(
    'orders the corners along the text of a spread turned by $rotationDegrees°',
    ({ rotationDegrees, quarterTurns }) => {
      const view = { rotationDegrees, zoom: 0.85 };
      const corners = spread1.corners.map((corner) => spreadCamera.projectPoint(corner, view)) as Quad;

      const detection = detectBook(spreadCamera.renderFrame(view));

      expect(getLargestError(detection?.corners, rotateQuad(corners, quarterTurns))).toBeLessThan(TOLERANCE);
    },
  );

  it('finds the spine of a spread that the frame cuts', () => {
    const view = { shift: { x: 0.12, y: 0 }, zoom: 1.2 };
    const spine = spread1.spine.map((point) => spreadCamera.projectPoint(point, view));

    expect(getLargestError(getSpine(detectBook(spreadCamera.renderFrame(view))), spine)).toBeLessThan(
      TOLERANCE,
    );
  });

  it("ends a page at the frame's border, not at a line of text, where the frame cuts it", () => {
    const detection = detectBook(spreadCamera.renderFrame({ shift: { x: 0, y: -0.2 } }));

    const topEdge = detection?.pages.flatMap((page) => page.edges.top) ?? [{ x: 0, y: 1 }];
    expect(Math.max(...topEdge.map(({ y }) => Math.abs(y)))).toBeLessThan(TOLERANCE);
  });

  it('leaves the facing page out of a single page', () => {
    const view = { shift: { x: -0.33, y: 0 }, zoom: 1.15 };
    const [, topRight, bottomRight] = spread1.corners;
    const rightPage = [spread1.spine[0], topRight, bottomRight, spread1.spine[1]];

    const detection = detectBook(spreadCamera.renderFrame(view), 'single');

    const expected = rightPage.map((point) => spreadCamera.projectPoint(point, view));
    expect(getLargestError(detection?.corners, expected)).toBeLessThan(TOLERANCE);
  });
});

describe('a generated spread', () => {
  it.each<[string, Partial<BookScene>]>([
    ["on a desk of the paper's colour", { deskColor: PAPER_COLOR }],
    ['with a thick page stack', { stackWidth: 0.12 }],
    ['held by a finger', { hasFinger: true }],
    ['with blank pages', { pages: ['blank', 'blank'] }],
    ['with a dark picture beside the gutter', { pages: ['picture', 'text'] }],
    ['with two columns a page', { pages: ['twoColumns', 'twoColumns'] }],
  ])('is found %s', (_, changes) => {
    expect(measureSceneError(changes)).toBeLessThan(TOLERANCE);
  });

  it('has edges that follow a strong curve', () => {
    const scene = { ...DEFAULT_SCENE, bulge: 0.07 };
    const trueEdge = Array.from({ length: 500 }, (_, index) =>
      getScenePoint(scene, { x: index / 998, y: 0 }),
    );

    const edge = detectBook(renderBookScene(scene))?.pages[0].edges.top ?? [{ x: 0, y: 0 }];

    const errors = edge.map((point) =>
      Math.min(...trueEdge.map((truePoint) => computeDistance(point, truePoint))),
    );
    expect(Math.max(...errors)).toBeLessThan(TOLERANCE);
  });

  it('is found for any pose, curve and desk colour', () => {
    const getFraction = (min: number, max: number) =>
      fc.integer({ min, max }).map((thousandths) => thousandths / 1000);
    const moveCorner = ({ x, y }: Point) =>
      fc
        .record({ x: getFraction(-50, 50), y: getFraction(-40, 40) })
        .map((shift) => ({ x: x + shift.x, y: y + shift.y }));
    const channel = fc.integer({ min: 0, max: 190 });
    const [a, b, c, d] = DEFAULT_SCENE.corners.map(moveCorner);
    const scene = fc.record({
      corners: fc.tuple(a, b, c, d),
      bulge: getFraction(0, 50),
      deskColor: fc.tuple(channel, channel, channel),
    });

    fc.assert(
      fc.property(scene, (changes) => measureSceneError(changes) < 1.5 * TOLERANCE),
      { seed: 3, numRuns: 8, endOnFailure: true },
    );
  });
});

describe('a frame without a book', () => {
  const isInside = ({ x, y }: Point) => Math.abs(x - 0.5) < 0.4 && Math.abs(y - 0.5) < 0.3;
  const isKeyGap = ({ x, y }: Point) => (x * 20) % 1 < 0.2 || (y * 15) % 1 < 0.2;

  it.each<[string, (point: Point) => number]>([
    ['a plain desk', ({ x }) => 0.6 + 0.2 * x],
    ['darkness', () => 0],
    ['wood grain', ({ x, y }) => 0.5 + 0.05 * Math.sin(400 * y + 3 * Math.sin(5 * x))],
    ['a dark screen', (point) => (isInside(point) ? 0.1 : 0.9)],
    ['a pale mat', (point) => (isInside(point) ? 0.9 : 0.3)],
    ['a keyboard', (point) => (isInside(point) ? (isKeyGap(point) ? 0.05 : 0.3) : 0.9)],
  ])('gives null for %s', (_, getIllumination) => {
    expect(detectBook(renderShader((point) => [PAPER_COLOR, getIllumination(point)]))).toBeNull();
  });

  it('gives null or convex pages for any size and content', () => {
    const side = fc.integer({ min: 1, max: 40 });
    const image = fc.tuple(side, side).chain(([width, height]) =>
      fc.uint8Array({ minLength: width * height * 4, maxLength: width * height * 4 }).map((bytes) => ({
        width,
        height,
        pixels: bytes.map((byte, index) => (index % 4 === 3 ? 255 : byte)),
      })),
    );

    fc.assert(
      fc.property(image, fc.constantFrom<CaptureMode>('spread', 'single'), (photo, mode) =>
        (detectBook(photo, mode)?.pages ?? []).every((page) => isConvexQuad(page.corners)),
      ),
      { seed: 3, numRuns: 8, endOnFailure: true },
    );
  });
});
