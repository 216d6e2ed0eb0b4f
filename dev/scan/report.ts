import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@/lib/database/schema';
import { getPage } from '@/lib/features/books/page-queries';
import type { Services } from '@/lib/features/services';
import { getEffectiveText } from '@/lib/text/effective-text';

import type { AddedSource } from './add-source';

function getBookGeometry([firstPage, secondPage]: Page[]) {
  if (firstPage?.side !== 'left') return { corners: firstPage?.corners ?? null, spine: null };
  const [left, right] = [firstPage.corners, secondPage.corners];
  return { corners: [left[0], right[1], right[2], left[3]], spine: [left[1], left[2]] };
}

async function reportPage({ fileStore }: Services, page: Page, outputDirectory: string) {
  let imagePath: string | null = null;
  if (page.processedImagePath) {
    imagePath = `pages/${String(page.index + 1).padStart(4, '0')}.jpg`;
    await writeFile(path.join(outputDirectory, imagePath), await fileStore.read(page.processedImagePath));
  }
  const { side, state, errorMessage, ocrConfidence: confidence } = page;
  return { side, state, errorMessage, imagePath, text: getEffectiveText(page), confidence };
}

/** Writes a source's page images to `outputDirectory`, and returns its entry for report.json. */
export async function reportSource(
  services: Services,
  { pageIds, ...source }: AddedSource,
  outputDirectory: string,
) {
  const pages = await services.database.read((queries) =>
    Promise.all(pageIds.map((id) => getPage(queries, id))),
  );
  const pageReports = [];
  for (const page of pages) pageReports.push(await reportPage(services, page, outputDirectory));
  return { ...source, ...getBookGeometry(pages), pages: pageReports };
}
