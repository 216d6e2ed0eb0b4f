import type { FileStore } from '@/lib/platform/file-store';
import type { PdfRenderer } from '@/lib/platform/pdf-renderer';

import { createPdfjsRenderer, type Pdfjs } from '../common/pdfjs-renderer';

const PACKAGE_URL = '/vendor/pdfjs/';

/** The dev server serves pdf.js as it is published, because Metro cannot bundle its worker. */
async function loadPdfjs(): Promise<Pdfjs> {
  const moduleUrl = `${PACKAGE_URL}legacy/build/pdf.min.mjs`;
  const pdfjs: Pdfjs = await import(/* @metro-ignore */ moduleUrl);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PACKAGE_URL}legacy/build/pdf.worker.min.mjs`;
  return pdfjs;
}

async function encodeJpeg(canvas: HTMLCanvasElement, quality: number): Promise<Uint8Array> {
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
  if (!blob) throw new Error(`Cannot encode a canvas of width=${canvas.width}, height=${canvas.height}`);
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserPdfRenderer(fileStore: FileStore): PdfRenderer {
  return createPdfjsRenderer(fileStore, {
    loadPdfjs,
    packageLocation: PACKAGE_URL,
    createCanvas: (width, height) => Object.assign(document.createElement('canvas'), { width, height }),
    encodeJpeg,
  });
}
