import { loadSkia } from '@/dev/node/skia';
import { createDemoCamera } from '@/dev/testing/handheld-frames';

import { searchImage } from '../detection/image-search';
import { createImageFromPixels, type RgbaImage } from '../images/rendering';
import { trackBook, type TrackedBook } from './book-tracker';
import { readPyramid } from './pyramid';

const findNothing = () => [];

let pyramid: RgbaImage[];
let book: TrackedBook | null;

beforeAll(async () => {
  const skia = await loadSkia();
  const frame = createImageFromPixels(skia, createDemoCamera(skia, 'spread-1').renderFrame());
  pyramid = readPyramid(skia, frame);
  book = trackBook(null, pyramid, 0, () => searchImage(skia, frame, 'spread'));
});

it('does not search a frame that aligns with a recent keyframe', () => {
  const searchFrame = jest.fn(findNothing);

  trackBook(book, pyramid, 50, searchFrame);

  expect(searchFrame).not.toHaveBeenCalled();
});

it('keeps a tracked book when one periodic search finds nothing', () => {
  expect(trackBook(book, pyramid, 2000, findNothing)?.pages).toHaveLength(2);
});

it('drops a tracked book when two periodic searches in a row find nothing', () => {
  const keptBook = trackBook(book, pyramid, 2000, findNothing);

  expect(trackBook(keptBook, pyramid, 4000, findNothing)).toBeNull();
});
