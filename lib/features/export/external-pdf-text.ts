import { createPagePipeline, type CoreServices } from '@/lib/features/core-services';
import { renderPdf } from '@/lib/features/import/render-pdf';
import { joinBlockText } from '@/lib/ocr/types';
import { NO_MARGIN_CROP } from '@/lib/vision/geometry/quad';

import type { JobContext } from './types';

/** A page that is read this confidently is upright, which saves the orientation check. */
const MIN_UPRIGHT_CONFIDENCE = 0.8;

/** Replaces the rendered page at `imagePath` with an upright one. Returns false if it was upright already. */
async function rotatePageUpright(
  services: CoreServices,
  imagePath: string,
  language: string,
): Promise<boolean> {
  // The calls to one processor must not overlap, and the page queue may be using the app's.
  const { pageProcessor } = createPagePipeline(services);
  const source = { rawImagePath: imagePath, rawImageKind: 'document', side: 'single' } as const;
  try {
    const geometry = await pageProcessor.detectPage(source, language);
    const [topLeft] = geometry.corners;
    if (topLeft.x === 0 && topLeft.y === 0) return false;
    const { image } = await pageProcessor.processPage(source, geometry, NO_MARGIN_CROP, false);
    await services.fileStore.write(imagePath, image);
    return true;
  } finally {
    await pageProcessor.releasePhoto();
  }
}

async function recognizePage(services: CoreServices, imagePath: string, language: string): Promise<string> {
  const { blocks, confidence } = await services.textRecognizer.recognize(imagePath, language);
  const isReadable = blocks.length > 0 && confidence >= MIN_UPRIGHT_CONFIDENCE;
  if (isReadable || !(await rotatePageUpright(services, imagePath, language))) return joinBlockText(blocks);
  return joinBlockText((await services.textRecognizer.recognize(imagePath, language)).blocks);
}

/** Returns the text of each page. Rejects with the refusals of an import. */
export async function recognizeExternalPdf(
  services: CoreServices,
  pdfPath: string,
  language: string,
  { reportProgress }: JobContext,
): Promise<string[]> {
  const pageTexts: string[] = [];
  await renderPdf(services, pdfPath, {
    async onPage({ imagePath, pageIndex, pageCount }) {
      await reportProgress('recognizing', pageIndex, pageCount);
      pageTexts.push(await recognizePage(services, imagePath, language));
    },
  });
  return pageTexts;
}
