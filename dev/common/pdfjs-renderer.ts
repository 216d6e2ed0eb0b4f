import type { PDFPageProxy } from 'pdfjs-dist';

import { AppError } from '@/lib/errors';
import type { FileStore } from '@/lib/platform/file-store';
import type { PdfRenderer, PdfRenderOptions } from '@/lib/platform/pdf-renderer';

const POINTS_PER_INCH = 72;

export type Pdfjs = typeof import('pdfjs-dist');

/** What differs between a browser and Node. */
export interface PdfjsHost {
  loadPdfjs(): Promise<Pdfjs>;
  /** The URL or directory of the pdfjs-dist package, with a trailing slash. */
  packageLocation: string;
  createCanvas(width: number, height: number): HTMLCanvasElement;
  /** `quality` is from 0 to 1. */
  encodeJpeg(canvas: HTMLCanvasElement, quality: number): Promise<Uint8Array>;
}

async function renderToJpeg(
  host: PdfjsHost,
  page: PDFPageProxy,
  { dpi, maxSide, quality }: PdfRenderOptions,
) {
  const pageSize = page.getViewport({ scale: 1 });
  const scale = Math.min(dpi / POINTS_PER_INCH, maxSide / Math.max(pageSize.width, pageSize.height));
  const viewport = page.getViewport({ scale });
  const width = Math.max(1, Math.round(viewport.width));
  const height = Math.max(1, Math.round(viewport.height));
  const canvas = host.createCanvas(width, height);
  try {
    // The display intent waits for animation frames, which a hidden tab never gets.
    await page.render({ canvas, viewport, background: 'white', intent: 'print' }).promise;
    return { width, height, bytes: await host.encodeJpeg(canvas, quality) };
  } finally {
    page.cleanup();
    // Shrinking the canvas frees its bitmap without waiting for garbage collection.
    canvas.width = 1;
    canvas.height = 1;
  }
}

export function createPdfjsRenderer(fileStore: FileStore, host: PdfjsHost): PdfRenderer {
  return {
    async open(pdfPath) {
      const pdfjs = await host.loadPdfjs();
      const loadingTask = pdfjs.getDocument({
        data: await fileStore.read(pdfPath),
        cMapUrl: `${host.packageLocation}cmaps/`,
        iccUrl: `${host.packageLocation}iccs/`,
        standardFontDataUrl: `${host.packageLocation}standard_fonts/`,
        wasmUrl: `${host.packageLocation}wasm/`,
        verbosity: pdfjs.VerbosityLevel.ERRORS,
      });
      const pdf = await loadingTask.promise.catch(async (error: Error) => {
        await loadingTask.destroy();
        throw new AppError(
          error.name === 'PasswordException' ? 'pdfProtected' : 'pdfUnreadable',
          error.message,
        );
      });
      return {
        pageCount: pdf.numPages,
        async renderPage(pageIndex, outputPath, options) {
          const { bytes, ...size } = await renderToJpeg(host, await pdf.getPage(pageIndex + 1), options);
          await fileStore.write(outputPath, bytes);
          return size;
        },
        close: () => loadingTask.destroy(),
      };
    },
  };
}
