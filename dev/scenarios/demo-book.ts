import { Asset } from 'expo-asset';

import { insertBook } from '@/lib/features/books/book-changes';
import { addPages } from '@/lib/features/books/page-order';
import type { Services } from '@/lib/features/services';

import type { Scenario } from './scenario';

export const DEMO_BOOK_ID = 'demo';

const PHOTO_MODULES = {
  cover: require('../demo-book/cover.jpg'),
  'spread-1': require('../demo-book/spread-1.jpg'),
  'spread-2': require('../demo-book/spread-2.jpg'),
  'spread-3': require('../demo-book/spread-3.jpg'),
};

type DemoPhotoName = keyof typeof PHOTO_MODULES;

export const getDemoPhotoUri = (name: DemoPhotoName): string => Asset.fromModule(PHOTO_MODULES[name]).uri;

export function addDemoPhoto(services: Services, name: DemoPhotoName) {
  return addPages(services, {
    bookId: DEMO_BOOK_ID,
    sides: name === 'cover' ? ['single'] : ['left', 'right'],
    rawImageKind: 'camera',
    writeRawImage: (path) => services.fileStore.importFile(getDemoPhotoUri(name), path),
  });
}

/** Adds `/books/demo` as the scanner would. Its pages are still queued when it resolves. */
export async function addDemoBook(services: Services, photoNames: DemoPhotoName[]): Promise<void> {
  await services.database.write((queries) =>
    insertBook(queries, DEMO_BOOK_ID, { title: 'The Harbour Light', language: 'en', source: 'scan' }),
  );
  for (const name of photoNames) await addDemoPhoto(services, name);
}

/** Seeds `/books/demo`, and waits until its pages are processed. */
export const seedDemoBook = (photoNames: DemoPhotoName[]): Scenario => ({
  async seed(services) {
    await addDemoBook(services, photoNames);
    await services.pageQueue.waitUntilIdle();
  },
});
