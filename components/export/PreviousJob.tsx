import { useTranslation } from 'react-i18next';

import { Banner, IconButton, Section } from '@/components/ui';
import type { ExportFlow } from '@/hooks/use-export-flow';
import { canRetry } from '@/lib/features/export/job-rows';

import { JobFileCard } from './JobFileCard';
import { JobNotices } from './JobNotices';

/** Offers the result of the last job for sharing, or its failure for a retry, above a form. */
export function PreviousJob({ flow }: { flow: ExportFlow }) {
  const { t } = useTranslation();
  const job = flow.previousJob;
  return (
    <>
      {job?.state === 'done' && (
        <Section title={t('export.job.previous')}>
          <JobFileCard
            job={job}
            trailing={
              <IconButton
                icon="share-variant-outline"
                color="primary"
                label={t('export.job.share')}
                onPress={() => flow.share(job.id)}
              />
            }
          />
        </Section>
      )}
      {job?.error && canRetry(job) ? (
        <Banner
          kind="error"
          message={job.error}
          action={{ label: t('export.job.retry'), onPress: () => flow.retry(job.id) }}
          onDismiss={() => flow.discard(job.id)}
        />
      ) : null}
      <JobNotices flow={flow} job={job} />
    </>
  );
}
