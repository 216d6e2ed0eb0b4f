import { readFileSync } from 'node:fs';

import spreadLabels from '@/dev/demo-book/spread-1.json';
import { createNodeInferenceRuntime } from '@/dev/node/inference-runtime';
import { loadSkia } from '@/dev/node/skia';
import { createNodeVisionRuntime } from '@/dev/node/vision-runtime';
import { createTextMarks, printPage } from '@/dev/testing/curved-page';
import { FULL_FRAME_QUAD, rotateQuad } from '@/lib/vision/geometry/quad';
import { computeDistance } from '@/lib/vision/geometry/vector';
import { drawScaledImage, renderImage } from '@/lib/vision/images/rendering';
import { ImageFormat } from '@/lib/vision/images/skia';

import { createPageProcessor } from './page-processor';
import { createTextRecognizer } from './text-recognizer';

const SPREAD_BYTES = new Uint8Array(readFileSync('dev/demo-book/spread-1.jpg'));
const SMALL_SIZE = { width: 1632, height: 1224 };
const NO_TEXT_DETECTOR = { detectOrientation: async () => null };

let skia;
let inference;
beforeAll(async () => {
  skia = await loadSkia();
  inference = createNodeInferenceRuntime();
});

/** Stores `bytes` as "photo.jpg". Without `orientationDetector`, the real one is used. */
function createFixture(bytes, { rawImageKind = 'camera', orientationDetector = undefined } = {}) {
  const files = new Map([['photo.jpg', bytes]]);
  const pageVision = createNodeVisionRuntime(skia);
  const run = jest.spyOn(pageVision, 'run');
  const adapters = { fileStore: { read: async (path) => files.get(path) }, pageVision, inference };
  const recognizer = createTextRecognizer(adapters);
  const processor = createPageProcessor(adapters, orientationDetector ?? recognizer);
  const getSource = (side) => ({ rawImagePath: 'photo.jpg', rawImageKind, side });
  return {
    processor,
    getSource,
    detectPage: (side) => processor.detectPage(getSource(side), 'en'),
    countCalls: (operationName) => run.mock.calls.filter(([name]) => name === operationName).length,
    recognize: (image) => files.set('page.jpg', image) && recognizer.recognize('page.jpg', 'en'),
  };
}

function encodeJpeg(image) {
  const bytes = image.encodeToBytes(ImageFormat.JPEG, 90);
  image.dispose();
  return bytes;
}

function renderRotatedSpread(quarterTurns) {
  const { width, height } = SMALL_SIZE;
  const size = quarterTurns % 2 ? { width: height, height: width } : SMALL_SIZE;
  const spread = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(SPREAD_BYTES));
  return encodeJpeg(
    renderImage(skia, size, (canvas) => {
      canvas.translate(size.width / 2, size.height / 2);
      canvas.rotate(90 * quarterTurns, 0, 0);
      canvas.translate(-width / 2, -height / 2);
      drawScaledImage(skia, canvas, spread, SMALL_SIZE);
    }),
  );
}

/** Inserts an APP1 segment with only the Orientation tag after the JPEG's start marker. */
function addExifOrientation(jpeg, orientation) {
  const segment = `ffe10022 457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  return new Uint8Array(
    Buffer.concat([jpeg.subarray(0, 2), Buffer.from(segment.replaceAll(' ', ''), 'hex'), jpeg.subarray(2)]),
  );
}

function rotatePoint({ x, y }, quarterTurns) {
  return quarterTurns === 0 ? { x, y } : rotatePoint({ x: 1 - y, y: x }, quarterTurns - 1);
}

async function measureCornerError({ detectPage }, quarterTurns) {
  const [left, right] = [await detectPage('left'), await detectPage('right')];
  const corners = [left.corners[0], right.corners[1], right.corners[2], left.corners[3]];
  return Math.max(
    ...corners.map((corner, index) =>
      computeDistance(corner, rotatePoint(spreadLabels.corners[index], quarterTurns)),
    ),
  );
}

describe('detectPage', () => {
  it.each([0, 1, 2, 3])(
    'finds the same upright pages in pixels rotated by %i quarter turns',
    async (turns) => {
      expect(await measureCornerError(createFixture(renderRotatedSpread(turns)), turns)).toBeLessThan(0.04);
    },
  );

  it.each([
    [6, 1],
    [3, 2],
    [8, 3],
  ])('finds the same upright pages with EXIF orientation %i', async (orientation, turns) => {
    const fixture = createFixture(addExifOrientation(renderRotatedSpread(0), orientation));

    expect(await measureCornerError(fixture, turns)).toBeLessThan(0.04);
  });

  it('asks the facing page when the first one is blank', async () => {
    const detectOrientation = jest.fn().mockResolvedValueOnce(null).mockResolvedValueOnce(2);
    const fixture = createFixture(renderRotatedSpread(2), { orientationDetector: { detectOrientation } });

    await fixture.detectPage('left');

    expect(detectOrientation).toHaveBeenCalledTimes(2);
  });

  it('decodes and searches a spread once for both pages', async () => {
    const { detectPage, countCalls } = createFixture(SPREAD_BYTES, {
      orientationDetector: { detectOrientation: async () => 0 },
    });

    await detectPage('left');
    await detectPage('right');

    expect([countCalls('decodeImage'), countCalls('detectBook')]).toEqual([1, 1]);
  });

  it('splits the whole frame in half when a photo shows no book', async () => {
    const { detectPage } = createFixture(encodeJpeg(printPage(skia, [], 'gray')), {
      orientationDetector: NO_TEXT_DETECTOR,
    });

    expect(await detectPage('right')).toEqual({
      corners: [
        { x: 0.5, y: 0 },
        { x: 1, y: 0 },
        { x: 1, y: 1 },
        { x: 0.5, y: 1 },
      ],
      edges: null,
      isFlat: false,
    });
  });

  it.each(['document', 'image'])('only turns a flat %s upright', async (rawImageKind) => {
    const scan = encodeJpeg(printPage(skia, createTextMarks(20), 'white'));
    const { detectPage } = createFixture(scan, {
      rawImageKind,
      orientationDetector: { detectOrientation: async () => 3 },
    });

    expect(await detectPage('single')).toEqual({
      corners: rotateQuad(FULL_FRAME_QUAD, 3),
      edges: null,
      isFlat: true,
    });
  });

  it('does not crop an imported picture to an object without text', async () => {
    const picture = encodeJpeg(
      printPage(skia, [{ x: 0.15, y: 0.15, width: 0.7, height: 0.7, color: '#d0d0d0' }], '#304030'),
    );
    const { detectPage } = createFixture(picture, {
      rawImageKind: 'image',
      orientationDetector: NO_TEXT_DETECTOR,
    });

    expect(await detectPage('single')).toEqual({ corners: FULL_FRAME_QUAD, edges: null, isFlat: true });
  });

  it('rejects a corrupt photo', async () => {
    await expect(createFixture(new Uint8Array(100)).detectPage('left')).rejects.toMatchObject({
      code: 'imageUnreadable',
    });
  });
});

describe('processPage', () => {
  it.each(spreadLabels.pages)(
    'keeps the first and last word of each line on the $side page',
    async ({ side, text }) => {
      const { processor, getSource, detectPage, recognize } = createFixture(SPREAD_BYTES);
      const splitWords = (line) => line.match(/[A-Za-z0-9]+/g) ?? [];

      const { image } = await processor.processPage(getSource(side), await detectPage(side), null, true);

      const recognizedWords = (await recognize(image)).blocks.flatMap((block) => splitWords(block.text));
      const outerWords = text
        .split('\n')
        .map(splitWords)
        .flatMap((words) => [words[0], words.at(-1)])
        .filter(Boolean);
      expect(outerWords.filter((word) => !recognizedWords.includes(word))).toEqual([]);
    },
  );
});

it('frees the decoded photo on releasePhoto', async () => {
  const { processor, detectPage, countCalls } = createFixture(encodeJpeg(printPage(skia, [])), {
    rawImageKind: 'document',
    orientationDetector: NO_TEXT_DETECTOR,
  });
  await detectPage('single');

  await processor.releasePhoto();

  expect(countCalls('releaseImage')).toBe(1);
});
