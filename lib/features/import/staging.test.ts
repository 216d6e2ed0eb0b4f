import { createCanvas } from '@napi-rs/canvas';

import { createNumberedPages, createTestPdf } from '@/dev/fixtures/test-pdf';
import { createNodeAdapters } from '@/dev/node/adapters';
import { createPickedFile, describeImage, readFixture } from '@/dev/testing/import-fixture';
import { createTestDirectory } from '@/dev/testing/library-fixture';
import { describeError } from '@/lib/i18n/describe-error';

import { stageFile } from './staging';

const TWO_PAGE_PDF = createTestPdf({ pages: createNumberedPages(2) });

let services;
beforeAll(async () => (services = await createNodeAdapters(createTestDirectory())));
afterEach(() => services.fileStore.delete('temporary'));

async function stageImage(name, bytes) {
  const { path } = await stageFile(services, 'image', createPickedFile(name, bytes));
  return describeImage(await services.fileStore.read(path));
}

function addExifOrientation(jpeg, orientation) {
  const tiff = `4d4d002a00000008 0001 011200030000000100${orientation.toString(16).padStart(2, '0')}0000 00000000`;
  const segment = Buffer.from(`ffe1 0022 457869660000 ${tiff}`.replaceAll(' ', ''), 'hex');
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

it.each([
  'baseline.jpg',
  'progressive.jpg',
  'cmyk.jpg',
  'opaque.heic',
  'lossy.webp',
  'transparent.webp',
  'transparent.png',
  'gray-16-bit.png',
])('converts %s to black on white', async (name) => {
  expect(await stageImage(name, readFixture(`images/${name}`))).toEqual({
    width: 96,
    height: 64,
    darkQuarters: ['topLeft'],
  });
});

it.each([
  [1, 96, 'topLeft'],
  [2, 96, 'topRight'],
  [3, 96, 'bottomRight'],
  [4, 96, 'bottomLeft'],
  [5, 64, 'topLeft'],
  [6, 64, 'topRight'],
  [7, 64, 'bottomRight'],
  [8, 64, 'bottomLeft'],
])('applies EXIF orientation %i', async (orientation, width, darkQuarter) => {
  const jpeg = addExifOrientation(readFixture('images/baseline.jpg'), orientation);

  expect(await stageImage('photo.jpg', jpeg)).toMatchObject({ width, darkQuarters: [darkQuarter] });
});

it('scales a 48 MP photo down to 4096 px', async () => {
  const jpeg = await createCanvas(8000, 6000).encode('jpeg');

  expect(await stageImage('photo.jpg', jpeg)).toMatchObject({ width: 4096, height: 3072 });
});

it.each(['SCAN.JPG', 'Café n°1 #2 100%25.jpeg', '../photo', 'a transparent PNG.jpg'])(
  'reads an image named "%s" by its contents',
  async (name) => {
    expect(await stageImage(name, readFixture('images/transparent.png'))).toMatchObject({
      darkQuarters: ['topLeft'],
    });
  },
);

it('reports the page count and size of a PDF', async () => {
  const file = await stageFile(services, 'pdf', createPickedFile('Notes #1.PDF', TWO_PAGE_PDF));

  expect(file).toMatchObject({ name: 'Notes #1.PDF', pageCount: 2, byteCount: TWO_PAGE_PDF.length });
});

describe.each([
  [
    'a PDF with a user password',
    'pdf',
    createTestPdf({ pages: [{}], isProtected: true }),
    'This PDF is protected',
  ],
  ['a PDF with an owner password', 'pdf', readFixture('pdf/owner-password.pdf'), 'This PDF is protected'],
  [
    '501 pages',
    'pdf',
    createTestPdf({ pages: createNumberedPages(501) }),
    'This PDF has 501 pages. The limit is 500.',
  ],
  ['an empty PDF', 'pdf', new Uint8Array(), 'This file is empty'],
  ['a PDF without pages', 'pdf', createTestPdf({ pages: [] }), 'This file is damaged or is not a PDF'],
  [
    'a PDF without objects',
    'pdf',
    Buffer.from('%PDF-1.4\nstartxref\n0\n%%EOF'),
    'This file is damaged or is not a PDF',
  ],
  ['an image as a PDF', 'pdf', readFixture('images/baseline.jpg'), 'This file is damaged or is not a PDF'],
  ['an empty image', 'image', new Uint8Array(), 'This file is empty'],
  ['a PDF as an image', 'image', TWO_PAGE_PDF, 'This image is damaged or cannot be read'],
  [
    'a truncated JPEG',
    'image',
    readFixture('images/baseline.jpg').slice(0, 60),
    'This image is damaged or cannot be read',
  ],
])('%s', (_, kind, bytes, expectedMessage) => {
  const stage = () => stageFile(services, kind, createPickedFile('file', bytes)).catch(describeError);

  it(`is refused with "${expectedMessage}"`, async () => {
    expect(await stage()).toBe(expectedMessage);
  });

  it('leaves no file', async () => {
    await stage();

    expect(await services.fileStore.list('temporary')).toEqual([]);
  });
});

it('refuses a file when under 50 MB are free', async () => {
  const fileStore = { ...services.fileStore, getFreeByteCount: async () => 49_000_000 };

  const staging = stageFile({ ...services, fileStore }, 'pdf', createPickedFile('a.pdf', TWO_PAGE_PDF));

  await expect(staging).rejects.toMatchObject({ code: 'storageFull' });
});
