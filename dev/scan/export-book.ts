import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getBook } from '@/lib/features/books/book-queries';
import type { Exporter } from '@/lib/features/export/exporter';
import type { Services } from '@/lib/features/services';

type ExportRequest = Parameters<Exporter['startJob']>[0];

interface ExportOptions {
  bookId: string;
  quality: 'standard' | 'small';
  outputDirectory: string;
}

/** Writes book.pdf if the book has pages, and book.epub if it has text. */
export async function exportBook(
  services: Services,
  { bookId, quality, outputDirectory }: ExportOptions,
): Promise<void> {
  const { database, exporter, fileStore } = services;
  const { title, language } = await database.read((queries) => getBook(queries, bookId));
  const requests: ExportRequest[] = [
    { kind: 'pdf', bookId, options: { pageIds: null, quality, hasTextLayer: true, unreadyPages: 'omit' } },
    { kind: 'epub', bookId, options: { title, author: null, language, unreadyPages: 'omit' } },
  ];
  for (const request of requests) {
    const job = await exporter.waitForJob(await exporter.startJob(request));
    const fileName = `book.${request.kind}`;
    if (job?.outputPath)
      await writeFile(path.join(outputDirectory, fileName), await fileStore.read(job.outputPath));
    else console.error(`${fileName} was not written: ${job?.error}`);
  }
}
