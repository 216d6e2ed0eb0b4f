export type AppErrorCode =
  | 'storageFull'
  | 'titleInvalid'
  | 'bookNotFound'
  | 'pageNotFound'
  | 'libraryTooNew'
  | 'captureFailed'
  | 'imageUnreadable'
  | 'cornersInvalid'
  | 'processingFailed'
  | 'processingInterrupted'
  | 'recognitionFailed'
  | 'fileEmpty'
  | 'pdfProtected'
  | 'pdfUnreadable'
  | 'pageLimitExceeded'
  | 'noReadableText'
  | 'pagesNotReady'
  | 'exportFailed'
  | 'exportInterrupted'
  | 'importFailed'
  | 'speechFailed'
  | 'unexpected';

/** Values that the user-facing message interpolates, such as `{ pageCount: 501, limit: 500 }`. */
export type AppErrorValues = Record<string, string | number>;

/** `message` is for developers. Users see the text that `describeError` derives from `code` and `values`. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly values: AppErrorValues;

  constructor(code: AppErrorCode, message: string, values: AppErrorValues = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

/** Returns `error` if it is an AppError, else an AppError with `fallbackCode` and the same message. */
export function toAppError(error: unknown, fallbackCode: AppErrorCode = 'unexpected'): AppError {
  if (error instanceof AppError) return error;
  return new AppError(fallbackCode, error instanceof Error ? error.message : String(error));
}
