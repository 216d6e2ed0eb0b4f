import { MAX_TITLE_LENGTH, validateTitle } from '@/lib/features/books/title';

import { i18n } from './index';

/** Returns the error to show beside a title field, or undefined when `title` is valid. */
export function describeTitleProblem(title: string): string | undefined {
  const problem = validateTitle(title);
  return problem ? i18n.t(`common.titleProblem.${problem}`, { limit: MAX_TITLE_LENGTH }) : undefined;
}
