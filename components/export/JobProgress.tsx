import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ProcessingSteps, Text, type ProcessingStep } from '@/components/ui';
import { useServices } from '@/context/services';
import { getJobFraction, listJobSteps } from '@/lib/features/export/job-steps';
import type { ExportJobRecord } from '@/lib/features/export/types';

export function JobProgress({ job }: { job: ExportJobRecord }) {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const progress = useStore(exporter.store, (state) =>
    state.progress?.jobId === job.id ? state.progress : null,
  );
  const isBehindOtherJob = useStore(exporter.store, (state) => (state.progress?.jobId ?? job.id) !== job.id);
  const steps = listJobSteps(job.request);
  const runningIndex = progress ? steps.indexOf(progress.step) : -1;

  const rows = steps.map((step, index): ProcessingStep => {
    const label = t(`export.steps.${step}`);
    if (!progress || index !== runningIndex)
      return { label, status: index < runningIndex ? 'done' : 'pending' };
    const { completedCount, totalCount } = progress;
    const detail = step === 'saving' ? undefined : t('export.job.stepCount', { completedCount, totalCount });
    return { label, status: 'running', detail };
  });

  return (
    <>
      <ProcessingSteps
        label={t(`export.job.creating.${job.kind}`)}
        progress={progress ? getJobFraction(steps, progress) : 0}
        steps={rows}
      />
      <Text preset="small" color="textSecondary" align="center">
        {t(isBehindOtherJob ? 'export.job.queued' : 'export.job.continues')}
      </Text>
    </>
  );
}
