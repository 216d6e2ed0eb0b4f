import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DiscardDialog,
  RouteSheet,
  SettingsGroup,
  Spinner,
  SwitchRow,
} from '@/components/ui';
import { useExportFlow } from '@/hooks/use-export-flow';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useBook, usePages } from '@/hooks/use-library-data';
import { parsePageRange } from '@/lib/features/export/page-range';
import { groupByReadiness, hasExportablePage } from '@/lib/features/export/page-readiness';
import type { PdfQuality, UnreadyPagePolicy } from '@/lib/features/export/types';
import { describeError } from '@/lib/i18n/describe-error';

import { showJobEndToast } from './job-end-toast';
import { JobActions } from './JobActions';
import { JobStatus } from './JobStatus';
import { PageRangeField } from './PageRangeField';
import { PdfQualityField } from './PdfQualityField';
import { PreviousJob } from './PreviousJob';
import { SelectedPagesPreview } from './SelectedPagesPreview';
import { UnreadyPagesNotice } from './UnreadyPagesNotice';

export function PdfExportSheet({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const { data: book, error: bookError } = useBook(bookId);
  const { data: pages, error: pagesError } = usePages(bookId);
  const flow = useExportFlow({ kind: 'pdf', bookId, onEndAfterClose: showJobEndToast });
  const [rangeText, setRangeText] = useState('');
  const [quality, setQuality] = useState<PdfQuality>('standard');
  const [hasTextLayer, setHasTextLayer] = useState(true);
  const [policy, setPolicy] = useState<UnreadyPagePolicy>('wait');
  const header = { title: t('export.pdf.title'), subtitle: book?.title };
  const loadError = bookError ?? pagesError;
  const isFormShown = !loadError && Boolean(pages?.length) && !flow.currentJob;
  const { dialogProps } = useLeaveGuard(isFormShown && rangeText !== '');

  if (loadError || book === null) {
    return (
      <RouteSheet {...header}>
        <Banner kind="error" message={loadError ? describeError(loadError) : t('errors.bookNotFound')} />
      </RouteSheet>
    );
  }
  if (!pages?.length) {
    return (
      <RouteSheet {...header}>
        {pages ? <Banner message={t('export.pdf.noPages')} /> : <Spinner />}
      </RouteSheet>
    );
  }
  if (flow.currentJob) {
    return (
      <RouteSheet {...header} footer={<JobActions flow={flow} job={flow.currentJob} />}>
        <JobStatus flow={flow} job={flow.currentJob} />
      </RouteSheet>
    );
  }

  const range = parsePageRange(rangeText, pages.length);
  const selectedPages = range.isValid ? range.pageIndexes.map((index) => pages[index]) : [];
  const readiness = groupByReadiness(selectedPages);
  const startExport = () => {
    // Null means the whole book, with the pages that a running import has yet to add.
    const pageIds = rangeText.trim() === '' ? null : selectedPages.map(({ id }) => id);
    const unreadyPages = readiness.pending.length > 0 ? policy : 'omit';
    flow.start({ kind: 'pdf', bookId, options: { pageIds, quality, hasTextLayer, unreadyPages } });
  };

  return (
    <RouteSheet
      {...header}
      footer={
        <Button
          isStretched
          icon="file-export-outline"
          label={t('export.pdf.start')}
          disabled={!hasExportablePage(readiness, policy)}
          isBusy={flow.isStarting}
          onPress={startExport}
        />
      }
    >
      <PreviousJob flow={flow} />
      <PageRangeField text={rangeText} range={range} pageCount={pages.length} onChangeText={setRangeText} />
      <UnreadyPagesNotice bookId={bookId} readiness={readiness} policy={policy} onPolicyChange={setPolicy} />
      <SelectedPagesPreview pages={selectedPages} />
      <PdfQualityField value={quality} onChange={setQuality} />
      <SettingsGroup>
        <SwitchRow
          icon="text-search"
          label={t('export.pdf.textLayer')}
          description={t('export.pdf.textLayerHint')}
          value={hasTextLayer}
          onValueChange={setHasTextLayer}
        />
      </SettingsGroup>
      <DiscardDialog {...dialogProps} />
    </RouteSheet>
  );
}
