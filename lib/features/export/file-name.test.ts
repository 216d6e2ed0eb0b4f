import fc from 'fast-check';

import { createSafeFileName } from './file-name';

it.each([
  ['The Harbour Light', 'The Harbour Light.pdf'],
  ['Война и мир 😀', 'Война и мир 😀.pdf'],
  ['Book 10/01/2027: notes?', 'Book 10 01 2027 notes.pdf'],
  ['../../settings', 'settings.pdf'],
  ['100% #1', '100 1.pdf'],
  ['line\nbreak\u0000', 'line break.pdf'],
  ['...', 'Book.pdf'],
  ['con', '_con.pdf'],
])('names the file of %j %j', (title, fileName) => {
  expect(createSafeFileName(title, 'pdf')).toBe(fileName);
});

it('gives any title one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (title) => {
      const fileName = createSafeFileName(title, 'epub');

      expect(fileName).toMatch(/^[^./\\][^/\\]*\.epub$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
