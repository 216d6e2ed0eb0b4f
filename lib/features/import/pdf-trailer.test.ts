import { createNumberedPages, createTestPdf } from '@/dev/fixtures/test-pdf';
import { createNodeFileStore } from '@/dev/node/file-store';
import { readFixture } from '@/dev/testing/import-fixture';
import { createTestDirectory } from '@/dev/testing/library-fixture';

import { isPdfEncrypted } from './pdf-trailer';

const fileStore = createNodeFileStore(createTestDirectory());
const toText = (bytes) => Buffer.from(bytes).toString('latin1');
const readPdfText = (name) => toText(readFixture(`pdf/${name}.pdf`));
const createPdfText = (options = {}) => toText(createTestPdf({ pages: createNumberedPages(1), ...options }));

async function checkPdf(text) {
  await fileStore.write('test.pdf', Buffer.from(text, 'latin1'));
  return isPdfEncrypted(fileStore, 'test.pdf');
}

/** Appends an incremental update with one stream object, as an annotation tool does. */
function appendUpdate(text, { trailerEntries = '', streamData = '' }) {
  const previousOffset = /(\d+)\s+%%EOF\s*$/.exec(text)[1];
  const object = `90 0 obj\n<< /Length ${streamData.length} >>\nstream\n${streamData}\nendstream\nendobj\n`;
  const table = `xref\n90 1\n${String(text.length).padStart(10, '0')} 00000 n \n`;
  const trailer = `trailer\n<< /Size 91 /Root 1 0 R /Prev ${previousOffset} ${trailerEntries} >>\n`;
  return `${text}${object}${table}${trailer}startxref\n${text.length + object.length}\n%%EOF\n`;
}

describe('finds encryption', () => {
  it.each([
    ['a cross-reference table', readPdfText('owner-password')],
    ['a linearized file', readPdfText('owner-password-linearized')],
    ['a cross-reference stream', readPdfText('owner-password-xref-stream')],
    ['a linearized file with cross-reference streams', readPdfText('owner-password-linearized-xref-stream')],
    [
      'an incremental update',
      appendUpdate(readPdfText('owner-password'), { trailerEntries: '/Encrypt 8 0 R' }),
    ],
    [
      'a table that spans several reads',
      createPdfText({ pages: createNumberedPages(2000), isProtected: true }),
    ],
    [
      'a file with data before its header',
      `Content-Type: application/pdf\r\n\r\n${readPdfText('owner-password-xref-stream')}`,
    ],
    ['a file with padding after its end', readPdfText('owner-password') + '\0'.repeat(4096)],
    [
      'a file with a wrong startxref offset',
      readPdfText('owner-password').replace(/startxref\n\d+/, 'startxref\n20'),
    ],
    [
      'a file whose line endings were converted',
      createPdfText({ isProtected: true }).replaceAll('\n', '\r\n'),
    ],
    ['a trailer with an escaped key', createPdfText({ trailerEntries: '/Encr#79pt 4 0 R' })],
    ['a trailer without spaces', createPdfText({ trailerEntries: '/ID[<01><02>]/Encrypt<</V 1>>' })],
    [
      'a trailer with delimiters in a string',
      createPdfText({ trailerEntries: '/ID [(>>\\)(%)) (])] /Encrypt 4 0 R' }),
    ],
  ])('in %s', async (_, text) => {
    expect(await checkPdf(text)).toBe(true);
  });
});

describe('finds no encryption', () => {
  it.each([
    ['a cross-reference table', createPdfText()],
    ['a linearized file', readPdfText('linearized')],
    ['a cross-reference stream', readPdfText('xref-stream')],
    ['a page that prints a trailer', createPdfText({ pages: [{ lines: ['trailer << /Encrypt 4 0 R >>'] }] })],
    ['an encrypted attachment', appendUpdate(createPdfText(), { streamData: readPdfText('owner-password') })],
    ['a string in the trailer', createPdfText({ trailerEntries: '/Note (/Encrypt 4 0 R)' })],
    ['a comment in the trailer', createPdfText({ trailerEntries: '% /Encrypt 4 0 R\n' })],
    ['a nested dictionary', createPdfText({ trailerEntries: '/Info << /Encrypt true >>' })],
    ['a name value', createPdfText({ trailerEntries: '/Topic /Encrypt' })],
    ['a longer key', createPdfText({ trailerEntries: '/EncryptMetadata false' })],
    ['a null entry', createPdfText({ trailerEntries: '/Encrypt null' })],
  ])('in %s', async (_, text) => {
    expect(await checkPdf(text)).toBe(false);
  });
});

it.each([
  ['a web page', '<!doctype html><title>Not found</title>'],
  ['a truncated file', createPdfText().slice(0, 400)],
  ['a truncated linearized file', readPdfText('linearized').slice(0, 1100)],
  ['a truncated update', appendUpdate(createPdfText(), { streamData: 'x'.repeat(500) }).slice(0, -300)],
])('rejects %s with pdfUnreadable', async (_, text) => {
  await expect(checkPdf(text)).rejects.toMatchObject({ code: 'pdfUnreadable' });
});
