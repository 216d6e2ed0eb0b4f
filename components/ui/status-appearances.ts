import type { Tone } from '@/lib/theme';

import type { IconName } from './Icon';

export type StatusKind = 'info' | 'success' | 'warning' | 'error';

export const STATUS_APPEARANCES: Record<StatusKind, { tone: Tone; icon: IconName }> = {
  info: { tone: 'primary', icon: 'information-outline' },
  success: { tone: 'success', icon: 'check-circle-outline' },
  warning: { tone: 'warning', icon: 'alert-outline' },
  error: { tone: 'error', icon: 'alert-circle-outline' },
};
