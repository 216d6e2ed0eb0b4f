import type { Size } from '@/lib/vision/geometry/types';

/** Renders external PDFs. Paths are FileStore paths. */
export interface PdfRenderer {
  getPageCount(pdfPath: string): Promise<number>;
  renderPage(pdfPath: string, pageIndex: number, outputPath: string): Promise<Size>;
}
