import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { DEMO_PAGE_TEXTS } from '@/dev/demo-book/page-texts';
import { createFakeFilePicker } from '@/dev/fakes/file-picker';
import { readEpub } from '@/dev/fixtures/read-epub';
import { readPdf } from '@/dev/fixtures/read-pdf';
import { createNumberedPages, createTestPdf } from '@/dev/fixtures/test-pdf';
import { createExportFixture } from '@/dev/testing/export-fixture';
import { createTestDirectory } from '@/dev/testing/library-fixture';
import { listBooks } from '@/lib/features/books/book-queries';
import { saveCorrectedText } from '@/lib/features/books/page-changes';
import { listPages } from '@/lib/features/books/page-queries';

import { createEpubRequest, pickPdfDraft } from './epub-source';

describe('a book', () => {
  async function createBookFixture(pageTexts) {
    const fixture = await createExportFixture({ pageTexts });
    const draft = {
      source: { type: 'book', bookId: fixture.bookId },
      title: 'Harbour',
      author: 'Elinor Marsh',
      language: 'en',
    };
    const startEpub = () => fixture.exporter.startJob(createEpubRequest(draft, 'omit'));
    return {
      ...fixture,
      startEpub,
      convert: async () => readEpub(await fixture.readOutput(await startEpub())),
    };
  }

  it('joins a word and its paragraph across pages', async () => {
    const { convert } = await createBookFixture([
      'The answer from the keeper was nega-',
      'tive, as she had feared it would be.',
    ]);

    expect((await convert()).paragraphs).toEqual([
      'The answer from the keeper was negative, as she had feared it would be.',
    ]);
  });

  it('leaves out running headers', async () => {
    const { convert } = await createBookFixture(DEMO_PAGE_TEXTS);

    expect((await convert()).chapters[0]).not.toContain('HARBOUR LIGHT');
  });

  it('uses corrected text', async () => {
    const { services, bookId, convert } = await createBookFixture(['It came into the harhour.']);
    const [page] = await services.database.read((queries) => listPages(queries, bookId));
    await saveCorrectedText(services, page.id, 'It came into the harbour.');

    expect((await convert()).paragraphs).toEqual(['It came into the harbour.']);
  });

  it('names chapters by their pages', async () => {
    const { convert } = await createBookFixture(
      Array.from({ length: 21 }, (_, index) => DEMO_PAGE_TEXTS[index % 6]),
    );

    expect((await convert()).chapterTitles).toEqual(['Pages 1–20', 'Page 21']);
  });

  it('keeps the author for its PDFs', async () => {
    const { convert, startPdf, readOutput } = await createBookFixture(['It came into the harbour.']);

    await convert();

    expect((await readPdf(await readOutput(await startPdf()))).info.Author).toBe('Elinor Marsh');
  });

  it('fails when its pages are blank', async () => {
    const { exporter, startEpub } = await createBookFixture(['', '']);

    expect(await exporter.waitForJob(await startEpub())).toMatchObject({
      state: 'failed',
      error: 'No readable text found',
    });
  });
});

describe('an external PDF', () => {
  const LINES = [
    'The ferry came into the harbour at ten past six, and the',
    'keeper walked down to the water to meet the only passenger.',
  ];

  async function createPdfFixture(pdfOptions = { pages: [{}] }, { usesRealPipeline = false } = {}) {
    const pdfPath = path.join(createTestDirectory(), 'picked.pdf');
    writeFileSync(pdfPath, createTestPdf(pdfOptions));
    const filePicker = createFakeFilePicker({
      pdf: { uri: pathToFileURL(pdfPath).href, name: 'Letters.pdf' },
    });
    const fixture = await createExportFixture({ adapters: { filePicker }, usesRealPipeline });
    const { services, exporter } = fixture;
    const convert = async () =>
      exporter.waitForJob(await exporter.startJob(createEpubRequest(await pickPdfDraft(services), 'omit')));
    return { ...fixture, convert };
  }

  it.each([
    ['upright', undefined],
    ['sideways', '/MediaBox [0 0 595 842] /Rotate 90'],
  ])('is read by the real recognizer when it is %s', async (_orientation, entries) => {
    const pages = [{ lines: [...LINES, ...LINES, ...LINES], entries }];
    const { convert, readOutput } = await createPdfFixture({ pages }, { usesRealPipeline: true });

    const { paragraphs } = await readEpub(await readOutput((await convert()).id));

    expect(paragraphs.join(' ')).toContain('and the keeper walked down');
  });

  it('leaves only the EPUB, and no book', async () => {
    const { services, bookId, convert, listExportFiles } = await createPdfFixture();

    const job = await convert();

    expect(await listExportFiles()).toEqual([`exports/${job.id}/Letters.epub`]);
    expect(await services.database.read((queries) => listBooks(queries, 'title'))).toMatchObject([
      { id: bookId },
    ]);
  });

  it('leaves no file when it has no text', async () => {
    const { services, convert, listExportFiles } = await createPdfFixture();
    services.textRecognizer.text = '';

    expect(await convert()).toMatchObject({ errorCode: 'noReadableText' });
    expect(await listExportFiles()).toEqual([]);
  });

  it('can be retried after recognition failed', async () => {
    const { services, exporter, convert } = await createPdfFixture();
    services.textRecognizer.error = new Error('Out of memory');
    const { id } = await convert();
    services.textRecognizer.error = null;

    await exporter.retryJob(id);

    expect(await exporter.waitForJob(id)).toMatchObject({ state: 'done' });
  });

  it('can be retried after the disk filled up during rendering', async () => {
    const { services, exporter, convert } = await createPdfFixture();
    const getFreeByteCount = jest.spyOn(services.fileStore, 'getFreeByteCount');
    jest.spyOn(services.fileStore, 'write').mockImplementationOnce(async () => {
      getFreeByteCount.mockResolvedValueOnce(0);
      throw new Error('ENOSPC');
    });
    const { id } = await convert();

    await exporter.retryJob(id);

    expect(await exporter.waitForJob(id)).toMatchObject({ state: 'done' });
  });

  it('can be retried after its finished state could not be stored', async () => {
    const { services, exporter, convert } = await createPdfFixture();
    const { move } = services.fileStore;
    jest.spyOn(services.fileStore, 'move').mockImplementation((sourcePath, targetPath) => {
      const isFirstOutput = targetPath.endsWith('.epub') && !jest.isMockFunction(services.database.write);
      if (isFirstOutput)
        jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('disk I/O error'));
      return move(sourcePath, targetPath);
    });
    const { id } = await convert();

    await exporter.retryJob(id);

    expect(await exporter.waitForJob(id)).toMatchObject({ state: 'done' });
  });

  it.each([
    ['pdfProtected', { pages: [{}], isProtected: true }],
    ['pageLimitExceeded', { pages: createNumberedPages(501) }],
  ])('is refused with %s, and leaves no file', async (code, pdfOptions) => {
    const { services, listExportFiles } = await createPdfFixture(pdfOptions);

    await expect(pickPdfDraft(services)).rejects.toMatchObject({ code });
    expect(await listExportFiles()).toEqual([]);
  });
});
