import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createBook } from '@/lib/features/books/book-changes';
import { addPages } from '@/lib/features/books/page-order';
import { findPage, listPages } from '@/lib/features/books/page-queries';
import { createPagePipeline } from '@/lib/features/core-services';
import { startServices } from '@/lib/features/services';

import { createFakePageProcessor, createFakeTextRecognizer } from '../fakes/page-pipeline';
import { createNodeAdapters } from '../node/adapters';

const directories = [];
afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true, force: true })));

/** Returns an empty directory that is deleted after the test file. */
export function createTestDirectory() {
  directories.push(mkdtempSync(path.join(os.tmpdir(), 'flatleaf-test-')));
  return directories.at(-1);
}

/** Returns a promise with the function that resolves it, to hold a fake until the test lets it go on. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Resolves once `predicate` holds. */
export async function waitUntil(predicate) {
  while (!(await predicate())) await new Promise((resolve) => setTimeout(resolve, 1));
}

/** Starts the app's services in Node. The page pipeline is fake unless `usesRealPipeline` is set. */
export async function startTestServices({
  directory = createTestDirectory(),
  adapters = {},
  usesRealPipeline = false,
} = {}) {
  const allAdapters = { ...(await createNodeAdapters(directory)), ...adapters };
  const fakePipeline = {
    pageProcessor: createFakePageProcessor(allAdapters.fileStore),
    textRecognizer: createFakeTextRecognizer(),
  };
  return startServices(allAdapters, usesRealPipeline ? createPagePipeline(allAdapters) : fakePipeline);
}

/** Starts the services with one book of `spreadCount` ready spreads. */
export async function createLibraryFixture({ spreadCount = 0, ...options } = {}) {
  const directory = options.directory ?? createTestDirectory();
  const services = await startTestServices({ ...options, directory });
  const bookId = await createBook(services, { title: 'The Harbour Light', language: 'en', source: 'scan' });
  const addSpread = (newPages = {}) =>
    addPages(services, {
      bookId,
      sides: ['left', 'right'],
      rawImageKind: 'camera',
      writeRawImage: (rawImagePath) => services.fileStore.write(rawImagePath, new Uint8Array([1, 2, 3])),
      ...newPages,
    });
  const pageIds = [];
  for (let index = 0; index < spreadCount; index++) pageIds.push(...(await addSpread()));
  await services.pageQueue.waitUntilIdle();
  return {
    services,
    directory,
    bookId,
    pageIds,
    addSpread,
    readPage: (pageId) => services.database.read((queries) => findPage(queries, pageId)),
    readPages: () => services.database.read((queries) => listPages(queries, bookId)),
  };
}
