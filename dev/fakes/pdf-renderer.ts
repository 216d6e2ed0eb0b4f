import type { FileStore } from '@/lib/platform/file-store';
import type { PdfRenderer } from '@/lib/platform/pdf-renderer';
import type { Size } from '@/lib/vision/geometry/types';

export interface FakePdfRendererOptions {
  pageCount: number;
  /** Encoded images, which the pages repeat in order. */
  fixtureImages: (Size & { bytes: Uint8Array })[];
  /** Runs before each page is written. It can wait or throw. */
  beforeRender?(pageIndex: number): Promise<void> | void;
}

/** Ignores the PDF's contents and writes fixture images. */
export function createFakePdfRenderer(
  fileStore: FileStore,
  { pageCount, fixtureImages, beforeRender }: FakePdfRendererOptions,
): PdfRenderer {
  return {
    open: async () => ({
      pageCount,
      async renderPage(pageIndex, outputPath) {
        await beforeRender?.(pageIndex);
        const { bytes, ...size } = fixtureImages[pageIndex % fixtureImages.length];
        await fileStore.write(outputPath, bytes);
        return size;
      },
      close: async () => undefined,
    }),
  };
}
