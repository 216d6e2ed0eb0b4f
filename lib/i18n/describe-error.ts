import { toAppError } from '@/lib/errors';

import { i18n } from '.';

/** Returns the text that users see for `error`. */
export function describeError(error: unknown): string {
  const { code, values } = toAppError(error);
  return i18n.t(`errors.${code}`, { replace: values });
}
