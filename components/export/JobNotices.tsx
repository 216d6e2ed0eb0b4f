import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { ExportFlow } from '@/hooks/use-export-flow';
import { formatPageRange } from '@/lib/features/export/page-range';
import type { ExportJobRecord } from '@/lib/features/export/types';
import { describeError } from '@/lib/i18n/describe-error';

export function JobNotices({ flow, job }: { flow: ExportFlow; job: ExportJobRecord | null }) {
  const { t } = useTranslation();
  const omittedIndexes = job?.result?.omittedPageIndexes ?? [];
  return (
    <>
      {omittedIndexes.length > 0 && (
        <Banner
          kind="warning"
          message={t('export.job.omitted', {
            count: omittedIndexes.length,
            pages: formatPageRange(omittedIndexes),
          })}
        />
      )}
      {job?.state === 'done' && flow.isSharingUnavailable && (
        <Banner message={t('export.job.sharingUnavailable')} />
      )}
      {flow.actionError ? <Banner kind="error" message={describeError(flow.actionError)} /> : null}
    </>
  );
}
