import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecognizedWord } from '@/lib/ocr/types';
import type { MarginCrop, PageEdges, Quad } from '@/lib/vision/geometry/types';

const boolean = () => integer({ mode: 'boolean' });
const timestamp = () => integer({ mode: 'timestamp_ms' });

export const books = sqliteTable('books', {
  id: text().primaryKey(),
  title: text().notNull(),
  /** `title` after `normalizeForSearch`. */
  searchTitle: text().notNull(),
  author: text(),
  language: text().notNull(),
  /** Null when the first page is the cover. */
  coverPageId: text(),
  pageCount: integer().notNull().default(0),
  source: text({ enum: ['scan', 'import'] }).notNull(),
  /** Keys of the page sequence warnings that the user dismissed. */
  dismissedWarningKeys: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  createdAt: timestamp().notNull(),
  updatedAt: timestamp().notNull(),
});

const referenceBook = () => text().references(() => books.id, { onDelete: 'cascade' });

export const pages = sqliteTable(
  'pages',
  {
    id: text().primaryKey(),
    bookId: referenceBook().notNull(),
    index: integer().notNull(),
    side: text({ enum: ['left', 'right', 'single'] }).notNull(),
    state: text({ enum: ['captured', 'processing', 'ready', 'failed'] }).notNull(),
    /** The first step that the queue still has to run. It runs the later steps too. */
    nextStep: text({ enum: ['detect', 'process', 'recognize'] }).notNull(),
    /** Increases on each request for new work, so the queue can discard an outdated result. */
    revision: integer().notNull().default(0),
    /** How often the queue started this revision. */
    attemptCount: integer().notNull().default(0),
    /** The queue takes the lowest value first. */
    queueOrder: integer().notNull(),
    errorMessage: text(),
    rawImagePath: text().notNull(),
    rawImageKind: text({ enum: ['camera', 'image', 'document'] }).notNull(),
    processedImagePath: text(),
    thumbnailPath: text(),
    colorThumbnailPath: text(),
    corners: text({ mode: 'json' }).$type<Quad>().notNull(),
    edges: text({ mode: 'json' }).$type<PageEdges>(),
    isFlat: boolean().notNull().default(false),
    marginCrop: text({ mode: 'json' }).$type<MarginCrop>().notNull(),
    isMarginCropManual: boolean().notNull().default(false),
    /** The processed image's size in pixels; 0 until there is one. */
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    ocrConfidence: real(),
    /** The effective text after `normalizeForSearch`. */
    searchText: text().notNull().default(''),
    ocrText: text(),
    correctedText: text(),
  },
  (table) => [
    index('pages_by_book').on(table.bookId, table.index),
    index('pages_by_state').on(table.state, table.queueOrder),
    index('pages_by_book_state').on(table.bookId, table.state),
    index('pages_by_raw_image').on(table.rawImagePath),
  ],
);

export const textBlocks = sqliteTable(
  'text_blocks',
  {
    id: text().primaryKey(),
    pageId: text()
      .notNull()
      .references(() => pages.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    text: text().notNull(),
    boxX: real().notNull(),
    boxY: real().notNull(),
    boxW: real().notNull(),
    boxH: real().notNull(),
    words: text({ mode: 'json' }).$type<RecognizedWord[]>().notNull(),
    startsParagraph: boolean().notNull(),
  },
  (table) => [index('text_blocks_by_page').on(table.pageId, table.order)],
);

export const listenPositions = sqliteTable('listen_positions', {
  bookId: referenceBook().primaryKey(),
  pageId: text()
    .notNull()
    .references(() => pages.id, { onDelete: 'cascade' }),
  /** An offset into the page's effective text, in UTF-16 code units. */
  charOffset: integer().notNull(),
  /** The sentence at the position, which locates it again after the page's text changes. */
  sentenceText: text().notNull().default(''),
  /** The sentence was the book's last, and was spoken to its end. */
  isFinished: boolean().notNull().default(false),
  rate: real().notNull(),
  voiceId: text(),
  updatedAt: timestamp().notNull(),
});

export const exportJobs = sqliteTable('export_jobs', {
  id: text().primaryKey(),
  bookId: referenceBook(),
  kind: text({ enum: ['pdf', 'epub'] }).notNull(),
  sourcePath: text(),
  /** What the user chose, so that a failed job can be retried. `lib/features/export` defines the shape. */
  options: text({ mode: 'json' }).notNull(),
  state: text({ enum: ['queued', 'running', 'done', 'failed'] }).notNull(),
  outputPath: text(),
  error: text(),
  createdAt: timestamp().notNull(),
});

/** One chosen file that is not yet wholly imported. The row is deleted with the file's last page. */
export const importJobs = sqliteTable('import_jobs', {
  id: text().primaryKey(),
  bookId: referenceBook().notNull(),
  /** Jobs run in ascending order. */
  order: integer().notNull(),
  kind: text({ enum: ['pdf', 'image'] }).notNull(),
  fileName: text().notNull(),
  sourcePath: text().notNull(),
  splitsSpreads: boolean().notNull(),
  totalPageCount: integer().notNull(),
  importedPageCount: integer().notNull().default(0),
  /** How often the next page was started, so that a page that crashes the renderer cannot loop. */
  attemptCount: integer().notNull().default(0),
  state: text({ enum: ['queued', 'stopped', 'failed'] }).notNull(),
  error: text(),
});

export const settings = sqliteTable('settings', {
  /** Always 1: the table has one row. */
  id: integer().primaryKey(),
  ocrLanguage: text().notNull(),
  ttsVoiceId: text(),
  ttsRate: real().notNull().default(1),
  enhance: boolean().notNull().default(true),
  autoCapture: boolean().notNull().default(true),
  librarySort: text({ enum: ['updated', 'title'] })
    .notNull()
    .default('updated'),
  readerFontSize: integer().notNull().default(18),
});

export type Book = typeof books.$inferSelect;
export type Page = typeof pages.$inferSelect;
export type TextBlock = typeof textBlocks.$inferSelect;
export type ListenPosition = typeof listenPositions.$inferSelect;
export type ExportJob = typeof exportJobs.$inferSelect;
export type ImportJob = typeof importJobs.$inferSelect;
export type Settings = typeof settings.$inferSelect;
