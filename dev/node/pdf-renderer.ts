import path from 'node:path';

import type { Canvas } from '@napi-rs/canvas';

import type { FileStore } from '@/lib/platform/file-store';
import type { PdfRenderer } from '@/lib/platform/pdf-renderer';

import { createPdfjsRenderer } from '../common/pdfjs-renderer';
import { loadCanvas, loadPdfjs } from './lazy-packages';

export function createNodePdfRenderer(fileStore: FileStore): PdfRenderer {
  return createPdfjsRenderer(fileStore, {
    loadPdfjs: async () => loadPdfjs(),
    packageLocation: `${path.dirname(require.resolve('pdfjs-dist/package.json'))}/`,
    // pdf.js supports @napi-rs/canvas, but its types name only the DOM's canvas.
    createCanvas: (width, height) => loadCanvas().createCanvas(width, height) as unknown as HTMLCanvasElement,
    encodeJpeg: (canvas, quality) => (canvas as unknown as Canvas).encode('jpeg', Math.round(quality * 100)),
  });
}
