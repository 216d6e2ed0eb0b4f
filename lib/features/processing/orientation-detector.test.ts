import { loadImage } from '@napi-rs/canvas';

import { getSampleImagePath } from '@/dev/testing/ocr-samples/samples';
import { createPrintedPage } from '@/dev/testing/printed-page';
import { createRecognizerFixture } from '@/dev/testing/recognizer-fixture';

let fixture;
beforeAll(async () => {
  fixture = await createRecognizerFixture();
});

/** Returns a page that `quarterTurns` clockwise rotations make upright. */
async function createRotatedSample(language, quarterTurns) {
  const sample = await loadImage(getSampleImagePath(language));
  const page = createPrintedPage({ width: sample.width, height: sample.width });
  page.context.translate(sample.width / 2, sample.width / 2);
  page.context.rotate((-quarterTurns * Math.PI) / 2);
  page.context.drawImage(sample, -sample.width / 2, -sample.height / 2);
  return page.encodePng();
}

it.each([0, 1, 2, 3])('finds a rotation of %d quarter turns', async (quarterTurns) => {
  expect(await fixture.detectOrientation(await createRotatedSample('en', quarterTurns))).toBe(quarterTurns);
});

it.each(['ru', 'el', 'hi', 'ko', 'ja', 'zh-Hans'])('finds an upside-down page in %s', async (language) => {
  expect(await fixture.detectOrientation(await createRotatedSample(language, 2), language)).toBe(2);
});

it.each([
  ['de', 'en'],
  ['en', 'ru'],
  ['uk', 'en'],
  ['zh-Hans', 'en'],
])('finds the rotation of a page in %s when the book is set to %s', async (pageLanguage, language) => {
  expect(await fixture.detectOrientation(await createRotatedSample(pageLanguage, 3), language)).toBe(3);
});

it('returns null for a blank page', async () => {
  expect(await fixture.detectOrientation(createPrintedPage().encodePng())).toBeNull();
});

it('returns null when the text fits none of the candidates', async () => {
  expect(await fixture.detectOrientation(await createRotatedSample('en', 1), 'en', [0, 2])).toBeNull();
});
