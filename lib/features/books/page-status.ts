import { MIN_TRUSTED_CONFIDENCE } from '@/lib/ocr/types';

import type { PageSummary } from './page-queries';

export type PageStatus = 'ready' | 'pending' | 'checkText' | 'failed';

type StatusSource = Pick<PageSummary, 'state' | 'ocrConfidence' | 'hasCorrection'>;

export function getPageStatus(page: StatusSource): PageStatus {
  if (page.state === 'failed') return 'failed';
  if (page.state !== 'ready') return 'pending';
  // A correction means that the user has checked the text.
  const isTrusted = page.hasCorrection || (page.ocrConfidence ?? 1) >= MIN_TRUSTED_CONFIDENCE;
  return isTrusted ? 'ready' : 'checkText';
}

/** Returns whether the page failed or its text should be checked. */
export function hasProblem(page: StatusSource): boolean {
  const status = getPageStatus(page);
  return status === 'failed' || status === 'checkText';
}

/** Returns the first problem after `currentIndex`, wrapping around at the end, or -1 when there is none. */
export function findNextProblemIndex(pages: StatusSource[], currentIndex: number): number {
  const laterIndex = pages.findIndex((page, index) => index > currentIndex && hasProblem(page));
  return laterIndex === -1 ? pages.findIndex(hasProblem) : laterIndex;
}

/** Returns whether `text` is a whole number from 1 to `pageCount`. */
export function isPageNumber(text: string, pageCount: number): boolean {
  return /^\s*\d+\s*$/.test(text) && Number(text) >= 1 && Number(text) <= pageCount;
}
