import { useTranslation } from 'react-i18next';

import type { ExportFlow } from '@/hooks/use-export-flow';
import { isJobActive } from '@/lib/features/export/job-rows';
import type { ExportJobRecord } from '@/lib/features/export/types';

import { JobFileCard } from './JobFileCard';
import { JobNotices } from './JobNotices';
import { JobOutcome } from './JobOutcome';
import { JobProgress } from './JobProgress';

function JobFailure({ job }: { job: ExportJobRecord }) {
  const { t } = useTranslation();
  const title = job.error ?? '';
  if (job.errorCode === 'noReadableText') {
    return (
      <JobOutcome icon="text-search" tone="warning" title={title} message={t('export.job.noTextHint')} />
    );
  }
  const hint = job.errorCode === 'storageFull' ? 'storageFullHint' : 'failedHint';
  return (
    <JobOutcome icon="alert-circle-outline" tone="error" title={title} message={t(`export.job.${hint}`)} />
  );
}

/** Shows the steps, the result or the failure of `job`. `JobActions` has the matching buttons. */
export function JobStatus({ flow, job }: { flow: ExportFlow; job: ExportJobRecord }) {
  const { t } = useTranslation();
  return (
    <>
      {job.state === 'done' && (
        <JobOutcome icon="check-bold" tone="success" title={t(`export.job.ready.${job.kind}`)} />
      )}
      {job.state === 'failed' ? <JobFailure job={job} /> : <JobFileCard job={job} />}
      {isJobActive(job) && <JobProgress job={job} />}
      <JobNotices flow={flow} job={job} />
    </>
  );
}
