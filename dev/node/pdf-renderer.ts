import path from 'node:path';

import { createCanvas, type Canvas } from '@napi-rs/canvas';

import type { FileStore } from '@/lib/platform/file-store';
import type { PdfRenderer } from '@/lib/platform/pdf-renderer';

import { createPdfjsRenderer } from '../shared/pdfjs-renderer';

// pdfjs-dist is an ES module that imports its worker dynamically. Node's loader can run it; Jest's cannot.
const requireWithNode = process
  .getBuiltinModule('node:module')
  .createRequire(require.resolve('pdfjs-dist/package.json'));

export function createNodePdfRenderer(fileStore: FileStore): PdfRenderer {
  return createPdfjsRenderer(fileStore, {
    loadPdfjs: async () => requireWithNode('./legacy/build/pdf.mjs'),
    packageLocation: `${path.dirname(require.resolve('pdfjs-dist/package.json'))}/`,
    // pdf.js supports @napi-rs/canvas, but its types name only the DOM's canvas.
    createCanvas: (width, height) => createCanvas(width, height) as unknown as HTMLCanvasElement,
    encodeJpeg: (canvas, quality) => (canvas as unknown as Canvas).encode('jpeg', Math.round(quality * 100)),
  });
}
