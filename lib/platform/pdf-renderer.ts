import type { Size } from '@/lib/vision/geometry/types';

export interface PdfRenderOptions {
  dpi: number;
  /** The limit in pixels for the longer side. A larger page is rendered at a lower resolution. */
  maxSide: number;
  /** The JPEG quality, from 0 to 1. */
  quality: number;
}

export interface PdfDocument {
  pageCount: number;
  /** Writes the page's CropBox, turned by its /Rotate and on white, to `outputPath` as a JPEG. */
  renderPage(pageIndex: number, outputPath: string, options: PdfRenderOptions): Promise<Size>;
  close(): Promise<void>;
}

/** Renders external PDFs. Paths are FileStore paths. Features use it through `inspectPdf` and `renderPdf`. */
export interface PdfRenderer {
  /** Rejects with `pdfProtected` when the file needs a password, and otherwise with `pdfUnreadable`. */
  open(pdfPath: string): Promise<PdfDocument>;
}
