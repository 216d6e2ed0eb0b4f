// Runs the app's own services on files, without a screen. docs/development.md describes the options and the report.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createBook } from '@/lib/features/books/book-changes';
import { startServices } from '@/lib/features/services';

import { createNodeAdapters } from '../node/adapters';
import { withTemporaryDirectory } from '../node/temporary-directory';
import { addSource, SCAN_MODES } from './add-source';
import { exportBook } from './export-book';
import { createPhotoDecoder } from './photo-decoder';
import { reportSource } from './report';

const USAGE =
  'npm run scan -- --output DIRECTORY [--mode spread|single|import] [--language en] [--quality standard|small] FILE...';
const BOOK_TITLE = 'Scanned book';

function parseChoice<Choice extends string>(
  option: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (!choice) throw new Error(`--${option}=${value} is not one of ${choices.join(', ')}`);
  return choice;
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string' },
      mode: { type: 'string', default: 'spread' },
      language: { type: 'string', default: 'en' },
      quality: { type: 'string', default: 'standard' },
    },
  });
  if (!values.output || positionals.length === 0) throw new Error(`Usage: ${USAGE}`);
  return {
    outputDirectory: values.output,
    mode: parseChoice('mode', values.mode, SCAN_MODES),
    language: values.language,
    quality: parseChoice('quality', values.quality, ['standard', 'small']),
    sourcePaths: positionals,
  };
}

async function scanFiles(documentDirectory: string): Promise<void> {
  const { outputDirectory, mode, language, quality, sourcePaths } = parseOptions();
  await mkdir(path.join(outputDirectory, 'pages'), { recursive: true });
  const adapters = await createNodeAdapters(documentDirectory);
  const photoDecoder = createPhotoDecoder(adapters.pageVision);
  const services = await startServices({ ...adapters, pageVision: photoDecoder.pageVision });
  const bookId = await createBook(services, { title: BOOK_TITLE, language, source: 'scan' });

  const sources = [];
  for (const sourcePath of sourcePaths) {
    const addedSource = await addSource({ ...services, photoDecoder }, { bookId, mode, sourcePath });
    await services.pageQueue.waitUntilIdle();
    sources.push(await reportSource(services, addedSource, outputDirectory));
  }
  await exportBook(services, { bookId, quality, outputDirectory });
  await writeFile(path.join(outputDirectory, 'report.json'), `${JSON.stringify({ sources }, null, 2)}\n`);
}

withTemporaryDirectory(scanFiles).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
