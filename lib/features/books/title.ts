import { AppError } from '@/lib/errors';

export const MAX_TITLE_LENGTH = 120;

/** Returns what is wrong with `title`, or null. Length counts code points after trimming. */
export function validateTitle(title: string): 'empty' | 'tooLong' | null {
  const length = [...title.trim()].length;
  if (length === 0) return 'empty';
  return length > MAX_TITLE_LENGTH ? 'tooLong' : null;
}

/** Returns `title` trimmed, or throws `titleInvalid`. */
export function parseTitle(title: string): string {
  const problem = validateTitle(title);
  if (problem) {
    throw new AppError('titleInvalid', `title is ${problem}: length=${title.length}`, {
      limit: MAX_TITLE_LENGTH,
    });
  }
  return title.trim();
}
