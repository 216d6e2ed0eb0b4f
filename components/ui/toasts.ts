import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from '@/lib/i18n/describe-error';

import type { StatusKind } from './status-appearances';

const VISIBLE_DURATIONS_MS: Record<StatusKind, number> = {
  info: 3500,
  success: 2500,
  warning: 5000,
  error: 5000,
};

export function showToast(message: string, kind: StatusKind = 'success'): void {
  Toast.show({ type: kind, text1: message, visibilityTime: VISIBLE_DURATIONS_MS[kind] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}

/** Shows a toast when `action` rejects, and `successMessage` when it resolves. Returns whether it resolved. */
export async function reportOutcome(action: Promise<unknown>, successMessage?: string): Promise<boolean> {
  try {
    await action;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  if (successMessage) showToast(successMessage);
  return true;
}
