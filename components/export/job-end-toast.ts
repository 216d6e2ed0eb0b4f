import { showToast } from '@/components/ui';
import type { ExportJobRecord } from '@/lib/features/export/types';
import { i18n } from '@/lib/i18n';

export function showJobEndToast({ kind, error }: ExportJobRecord): void {
  if (error) showToast(error, 'error');
  else showToast(i18n.t(`export.job.ready.${kind}`));
}
