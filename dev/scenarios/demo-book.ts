import { Asset } from 'expo-asset';

import { insertBook } from '@/lib/features/books/book-changes';
import { addPages } from '@/lib/features/books/page-order';
import type { Services } from '@/lib/features/services';

export const DEMO_BOOK_ID = 'demo';

const PHOTO_MODULES = {
  cover: require('../demo-book/cover.jpg'),
  'spread-1': require('../demo-book/spread-1.jpg'),
  'spread-2': require('../demo-book/spread-2.jpg'),
  'spread-3': require('../demo-book/spread-3.jpg'),
};

export type DemoPhotoName = keyof typeof PHOTO_MODULES;

export const getDemoPhotoUri = (name: DemoPhotoName): string => Asset.fromModule(PHOTO_MODULES[name]).uri;

interface DemoBookOptions {
  bookId: string;
  title?: string;
  photoNames?: DemoPhotoName[];
}

/** Adds the demo book as the scanner would, and waits until its pages are processed. */
export async function addDemoBook(services: Services, options: DemoBookOptions): Promise<void> {
  const {
    bookId,
    title = 'The Harbour Light',
    photoNames = ['cover', 'spread-1', 'spread-2', 'spread-3'],
  } = options;
  await services.database.write((queries) =>
    insertBook(queries, bookId, { title, language: 'en', source: 'scan' }),
  );
  for (const name of photoNames) {
    await addPages(services, {
      bookId,
      sides: name === 'cover' ? ['single'] : ['left', 'right'],
      rawImageKind: 'camera',
      writeRawImage: (path) => services.fileStore.importFile(getDemoPhotoUri(name), path),
    });
  }
  await services.pageQueue.waitUntilIdle();
}
