import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Queries } from '@/lib/database/database';
import { books, pages } from '@/lib/database/schema';
import { getEffectiveText } from '@/lib/text/effective-text';
import { findMatchRanges, normalizeForSearch } from '@/lib/text/search-normalization';

const EXCERPT_LENGTH_BEFORE_MATCH = 32;
const EXCERPT_LENGTH_AFTER_MATCH = 120;

export interface PageHit {
  pageId: string;
  pageIndex: number;
}

export interface BookHits {
  bookId: string;
  matchesTitle: boolean;
  /** Every matching page, in book order. */
  pageHits: PageHit[];
}

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

/** GLOB scans long text faster than `instr`. Its wildcards are bracketed, so `substring` stays literal. */
function containsText(column: SQLiteColumn, substring: string): SQL {
  return sql`${column} GLOB ${`*${substring.replace(/[*?[]/g, '[$&]')}*`}`;
}

/** Returns the books whose title or page text contains `query`: title matches first, then the most recent. */
export async function searchLibrary(queries: Queries, query: string): Promise<BookHits[]> {
  const normalizedQuery = normalizeForSearch(query);
  if (normalizedQuery === '') return [];

  const pageRows = await queries
    .select({
      bookId: pages.bookId,
      hits: sql<string>`json_group_array(json_object('pageId', ${pages.id}, 'pageIndex', ${pages.index}))`,
    })
    .from(pages)
    .where(containsText(pages.searchText, normalizedQuery))
    .groupBy(pages.bookId);
  const hitsByBookId = new Map(pageRows.map(({ bookId, hits }) => [bookId, JSON.parse(hits) as PageHit[]]));

  const matchesTitle = containsText(books.searchTitle, normalizedQuery);
  const bookRows = await queries
    .select({ bookId: books.id, matchesTitle: matchesTitle.mapWith(Boolean) })
    .from(books)
    .where(sql`${matchesTitle} OR ${inArray(books.id, [...hitsByBookId.keys()])}`)
    .orderBy(desc(matchesTitle), desc(books.updatedAt));
  return bookRows.map((book) => ({
    ...book,
    pageHits: (hitsByBookId.get(book.bookId) ?? []).sort((a, b) => a.pageIndex - b.pageIndex),
  }));
}

const joinLines = (text: string) => text.replace(/(\S)-\n\s*/g, '$1').replace(/\s+/g, ' ');

/** Returns the text around a page's first match. Hit lists load it only for the rows on screen. */
export async function readExcerpt(queries: Queries, pageId: string, query: string): Promise<Excerpt> {
  const page = await queries
    .select({ ocrText: pages.ocrText, correctedText: pages.correctedText })
    .from(pages)
    .where(eq(pages.id, pageId))
    .get();
  const text = page ? getEffectiveText(page) : '';
  const [{ start, end } = { start: 0, end: 0 }] = findMatchRanges(text, query);
  const before = joinLines(text.slice(Math.max(0, start - EXCERPT_LENGTH_BEFORE_MATCH), start));
  return {
    before: start > EXCERPT_LENGTH_BEFORE_MATCH ? `…${before.replace(/^\S* /, '')}` : before,
    match: joinLines(text.slice(start, end)),
    after: joinLines(text.slice(end, end + EXCERPT_LENGTH_AFTER_MATCH)),
  };
}
