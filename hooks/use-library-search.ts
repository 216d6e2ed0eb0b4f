import { readExcerpt, searchLibrary } from '@/lib/features/search/search-library';

import { useDatabaseQuery } from './use-database-query';

/** The result names its own `query`, because the previous result stays on screen while the user types. */
export const useLibrarySearch = (query: string) =>
  useDatabaseQuery({
    key: ['search', query],
    tables: ['books', 'pages'],
    read: async (queries) => ({ query, bookHits: await searchLibrary(queries, query) }),
    keepsPreviousData: true,
  });

export const useExcerpt = (pageId: string, query: string) =>
  useDatabaseQuery({
    key: ['excerpt', pageId, query],
    tables: ['pages'],
    read: (queries) => readExcerpt(queries, pageId, query),
  });
