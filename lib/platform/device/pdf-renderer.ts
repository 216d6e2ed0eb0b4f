import { AppError, toAppError } from '@/lib/errors';
import type { FileStore } from '@/lib/platform/file-store';
import type { PdfRenderer } from '@/lib/platform/pdf-renderer';
import PdfRendererModule from '@/modules/pdf-renderer';

function throwOpenError(error: unknown): never {
  const isProtected = error instanceof Error && 'code' in error && error.code === 'ERR_PDF_PROTECTED';
  throw isProtected ? new AppError('pdfProtected', error.message) : toAppError(error, 'pdfUnreadable');
}

export function createDevicePdfRenderer(fileStore: FileStore): PdfRenderer {
  return {
    async open(pdfPath) {
      const sourceUri = fileStore.getUri(pdfPath);
      return {
        pageCount: await PdfRendererModule.getPageCount(sourceUri).catch(throwOpenError),
        renderPage: (pageIndex, outputPath, { dpi, maxSide, quality }) =>
          PdfRendererModule.renderPage(
            sourceUri,
            pageIndex,
            fileStore.getUri(outputPath),
            dpi,
            maxSide,
            quality,
          ),
        // The native module keeps nothing open between calls.
        close: async () => undefined,
      };
    },
  };
}
