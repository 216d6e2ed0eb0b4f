import type { ExportJob } from '@/lib/database/schema';
import type { AppErrorCode } from '@/lib/errors';

export type ExportKind = ExportJob['kind'];
export type PdfQuality = 'standard' | 'small';

/** Whether a job first waits for pages that are being processed. Pages that are then not ready are reported. */
export type UnreadyPagePolicy = 'wait' | 'omit';

export interface PdfOptions {
  /** Null selects all pages. */
  pageIds: string[] | null;
  quality: PdfQuality;
  hasTextLayer: boolean;
  unreadyPages: UnreadyPagePolicy;
}

export interface EpubOptions {
  title: string;
  author: string | null;
  /** A BCP-47 tag. An external PDF is also recognized in this language. */
  language: string;
  unreadyPages: UnreadyPagePolicy;
}

export type ExportRequest =
  | { kind: 'pdf'; bookId: string; options: PdfOptions }
  | { kind: 'epub'; bookId: string; options: EpubOptions }
  /** The job takes over the PDF at the FileStore path `sourcePath`. */
  | { kind: 'epub'; bookId: null; sourcePath: string; options: EpubOptions };

export interface ExportSummary {
  pageCount: number;
  /** The selected pages that were not ready, and are missing from the file. */
  omittedPageIndexes: number[];
}

/** The `options` column of a job. */
export interface JobDetails {
  request: ExportRequest;
  /** Is set when the job is done. */
  result?: ExportSummary & { byteCount: number };
  /** Is set when the job has failed. */
  errorCode?: AppErrorCode;
}

export type ExportJobRecord = Omit<ExportJob, 'options'> & JobDetails;

export type ExportStep = 'waiting' | 'addingPages' | 'recognizing' | 'findingParagraphs' | 'saving';

export interface StepProgress {
  step: ExportStep;
  completedCount: number;
  totalCount: number;
}

export interface JobContext {
  /** A directory for intermediate files, which is deleted when the job ends. */
  scratchDirectory: string;
  /** Where the job writes its file. It gets its final name only once it is complete. */
  partialPath: string;
  /**
   * Publishes progress. Rejects when the job was cancelled or its book was deleted. It asks the database for
   * that, so the interface gets a turn without a timer, which would stop in Android's background.
   */
  reportProgress(step: ExportStep, completedCount: number, totalCount: number): Promise<void>;
}

export interface WrittenFile extends ExportSummary {
  title: string;
}
