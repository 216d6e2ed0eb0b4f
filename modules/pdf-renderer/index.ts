import { requireNativeModule } from 'expo';

/** Both functions reject with the code `ERR_PDF_PROTECTED` for a file that needs a password. */
interface PdfRendererModule {
  getPageCount(sourceUri: string): Promise<number>;
  renderPage(
    sourceUri: string,
    pageIndex: number,
    outputUri: string,
    dpi: number,
    maxSide: number,
    quality: number,
  ): Promise<{ width: number; height: number }>;
}

export default requireNativeModule<PdfRendererModule>('PdfRenderer');
