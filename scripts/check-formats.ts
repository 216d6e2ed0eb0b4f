// Exports files with the app's own services, and checks them with qpdf, Poppler and EPUBCheck.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DEMO_PAGE_TEXTS } from '@/dev/demo-book/page-texts';
import { createTextBlocks } from '@/dev/fakes/page-pipeline';
import { LANGUAGE_SENTENCES } from '@/dev/fixtures/language-sentences';
import { addPrintedBook } from '@/dev/fixtures/printed-book';
import { createNodeAdapters } from '@/dev/node/adapters';
import { withTemporaryDirectory } from '@/dev/node/temporary-directory';
import { createBook } from '@/lib/features/books/book-changes';
import { saveCorrectedText } from '@/lib/features/books/page-changes';
import { addPages } from '@/lib/features/books/page-order';
import { listPages } from '@/lib/features/books/page-queries';
import type { ExportRequest } from '@/lib/features/export/types';
import { startServices, type Services } from '@/lib/features/services';

/** The default is where Debian's epubcheck package installs it. */
const EPUBCHECK_JAR = process.env.EPUBCHECK_JAR ?? '/usr/share/java/epubcheck.jar';
const DEMO_SPREAD_PATH = path.join(__dirname, '../dev/demo-book/spread-1.jpg');
const MARKUP_TEXT = 'Q&A <b> "quoted" ]]> (a\\b) 😀 𠮷';
/** As a fraction of the page's width or height. */
const MAX_POSITION_ERROR = 0.003;

interface Library {
  services: Services;
  directory: string;
}

/** Returns the tool's output. Fails on an error status, and on any warning. */
function runTool(command: string, toolArguments: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(command, toolArguments, { encoding: 'utf8' });
  assert(status === 0 && stderr === '', `${command} ${toolArguments.join(' ')}: ${error ?? stdout + stderr}`);
  return stdout;
}

async function exportFile(
  { services: { exporter }, directory }: Library,
  request: ExportRequest,
): Promise<string> {
  const job = await exporter.waitForJob(await exporter.startJob(request));
  assert(job?.outputPath, `The ${request.kind} job failed: ${job?.error}`);
  return path.join(directory, job.outputPath);
}

async function exportValidPdf(library: Library, bookId: string, hasTextLayer = true): Promise<string> {
  const options = { pageIds: null, quality: 'small', hasTextLayer, unreadyPages: 'wait' } as const;
  const pdfPath = await exportFile(library, { kind: 'pdf', bookId, options });
  runTool('qpdf', ['--check', pdfPath]);
  return pdfPath;
}

async function exportValidEpub(library: Library, bookId: string, title: string): Promise<void> {
  const options = { title, author: title, language: 'zh-Hans', unreadyPages: 'wait' } as const;
  const epubPath = await exportFile(library, { kind: 'epub', bookId, options });
  // A run is too short for Java's optimizing compiler to pay off.
  runTool('java', [
    '-XX:TieredStopAtLevel=1',
    '-jar',
    EPUBCHECK_JAR,
    '--failonwarnings',
    '--quiet',
    epubPath,
  ]);
}

function extractPageTexts(pdfPath: string): string[] {
  const pageTexts = runTool('pdftotext', ['-enc', 'UTF-8', pdfPath, '-']).split('\f').slice(0, -1);
  return pageTexts.map((text) => text.trim());
}

async function checkScannedSpread(library: Library): Promise<void> {
  const { services } = library;
  const bookId = await createBook(services, { title: 'The Harbour Light', language: 'en', source: 'scan' });
  await addPages(services, {
    bookId,
    sides: ['left', 'right'],
    rawImageKind: 'camera',
    writeRawImage: (rawImagePath) => services.fileStore.write(rawImagePath, readFileSync(DEMO_SPREAD_PATH)),
  });
  const pdfPath = await exportValidPdf(library, bookId);
  assert.match(extractPageTexts(pdfPath)[0], /came into the harbour/);
  // Only rendering loads the embedded font and decodes the image.
  runTool('pdftoppm', ['-r', '30', pdfPath, path.join(library.directory, 'rendered')]);
  await exportValidEpub(library, bookId, 'The Harbour Light');
}

async function checkAllLanguages(library: Library): Promise<void> {
  const pageTexts = [...Object.values(LANGUAGE_SENTENCES), MARKUP_TEXT];
  const bookId = await addPrintedBook(library.services, { pageTexts, title: MARKUP_TEXT });
  assert.deepEqual(extractPageTexts(await exportValidPdf(library, bookId)), pageTexts);
}

async function checkWordPositions(library: Library): Promise<void> {
  const pageText = [
    ...DEMO_PAGE_TEXTS[1].split('\n').slice(0, 12),
    ...Object.values(LANGUAGE_SENTENCES),
  ].join('\n');
  const pdfPath = await exportValidPdf(
    library,
    await addPrintedBook(library.services, { pageTexts: [pageText] }),
  );
  const html = runTool('pdftotext', ['-bbox', '-enc', 'UTF-8', pdfPath, '-']);
  const parseNumbers = (tag: string) => Array.from(tag.matchAll(/"([\d.]+)"/g), ([, value]) => Number(value));
  const [width, height] = parseNumbers(/<page [^>]+>/.exec(html)?.[0] ?? '');
  const foundBoxes = Array.from(html.matchAll(/<word [^>]+>/g), ([tag]) =>
    parseNumbers(tag).map((value, index) => value / (index % 2 ? height : width)),
  );
  for (const { box, words } of createTextBlocks(pageText)) {
    for (const word of words) {
      const expectedBox = [word.x, box.y, word.x + word.width, box.y + box.height];
      const isNear = (foundBox: number[]) =>
        foundBox.every((value, index) => Math.abs(value - expectedBox[index]) <= MAX_POSITION_ERROR);
      assert(foundBoxes.some(isNear), `Poppler has no word box on word=${word.text}`);
    }
  }
}

async function checkCorrections(library: Library): Promise<void> {
  const { services } = library;
  const corrections = [
    'The old ferry came slowly into the harbour.',
    'Typed on a page without recognized text.',
  ];
  const bookId = await addPrintedBook(services, { pageTexts: ['The ferry carne into the harhour.', ''] });
  for (const { id, index } of await services.database.read((queries) => listPages(queries, bookId))) {
    await saveCorrectedText(services, id, corrections[index]);
  }
  assert.deepEqual(extractPageTexts(await exportValidPdf(library, bookId)), corrections);
}

async function checkImageOnlyPdf(library: Library): Promise<void> {
  const bookId = await addPrintedBook(library.services, { pageTexts: ['The ferry'] });
  assert.deepEqual(extractPageTexts(await exportValidPdf(library, bookId, false)), ['']);
}

async function checkEpubWithMarkup(library: Library): Promise<void> {
  const title = `${MARKUP_TEXT}\u0000\u001b\uffff`;
  const pageTexts = [`${MARKUP_TEXT}\u001b\uffff`, ...Object.values(LANGUAGE_SENTENCES), ...DEMO_PAGE_TEXTS];
  await exportValidEpub(library, await addPrintedBook(library.services, { pageTexts }), title);
}

const CHECKS = [
  checkAllLanguages,
  checkWordPositions,
  checkCorrections,
  checkImageOnlyPdf,
  checkEpubWithMarkup,
  checkScannedSpread,
];

void withTemporaryDirectory(async (directory) => {
  const services = await startServices(await createNodeAdapters(directory));
  for (const check of CHECKS) {
    await check({ services, directory });
    console.log(`Passed: ${check.name}`);
  }
});
