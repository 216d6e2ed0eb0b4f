import { useTranslation } from 'react-i18next';

import { Button, navigateBack } from '@/components/ui';
import type { ExportFlow } from '@/hooks/use-export-flow';
import { canRetry, isJobActive } from '@/lib/features/export/job-rows';
import type { ExportJobRecord } from '@/lib/features/export/types';

/** The footer buttons for `job`. Discarding the job brings the form back. */
export function JobActions({ flow, job }: { flow: ExportFlow; job: ExportJobRecord }) {
  const { t } = useTranslation();
  const discard = () => flow.discard(job.id);

  if (isJobActive(job)) {
    return <Button isStretched variant="bordered" label={t('common.cancel')} onPress={discard} />;
  }
  if (job.state === 'failed') {
    return (
      <>
        <Button
          isStretched
          variant={canRetry(job) ? 'bordered' : 'filled'}
          label={t('export.job.goBack')}
          onPress={discard}
        />
        {canRetry(job) && (
          <Button
            isStretched
            icon="refresh"
            label={t('export.job.retry')}
            onPress={() => flow.retry(job.id)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Button isStretched variant="bordered" label={t('common.done')} onPress={navigateBack} />
      {!flow.isSharingUnavailable && (
        <Button
          isStretched
          icon="share-variant-outline"
          label={t('export.job.share')}
          onPress={() => flow.share(job.id)}
        />
      )}
    </>
  );
}
