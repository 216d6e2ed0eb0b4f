import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/ui';
import { useBook } from '@/hooks/use-library-data';
import { createSafeFileName } from '@/lib/features/export/file-name';
import type { ExportJobRecord } from '@/lib/features/export/types';
import { formatByteCount } from '@/lib/i18n/formatters';

import { SourceArtwork } from './SourceArtwork';

/** Shows the file that `job` has made or is making. */
export function JobFileCard({ job, trailing }: { job: ExportJobRecord; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { request, result, outputPath } = job;
  const { data: book } = useBook(job.bookId ?? '');
  const title = request.kind === 'epub' ? request.options.title : (book?.title ?? '');

  return (
    <CardRow
      title={outputPath?.split('/').pop() ?? createSafeFileName(title, job.kind)}
      subtitle={
        result
          ? t('export.job.summary', {
              pageCount: t('common.pageCount', { count: result.pageCount }),
              size: formatByteCount(result.byteCount),
            })
          : t(`export.job.creating.${job.kind}`)
      }
      leading={<SourceArtwork book={book} />}
      trailing={trailing}
    />
  );
}
