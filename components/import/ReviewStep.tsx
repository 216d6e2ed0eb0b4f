import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Banner, Button, DiscardDialog, Screen, showErrorToast } from '@/components/ui';
import { useServices } from '@/context/services';
import type { ImportDraftBinding } from '@/hooks/use-import-draft';
import { useImportOptions, type ImportDefaults } from '@/hooks/use-import-options';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import type { BookSummary } from '@/lib/features/books/book-queries';
import { validateTitle } from '@/lib/features/books/title';
import { countPages, type ImportBatch } from '@/lib/features/import/import-request';
import { MAX_IMPORT_PAGE_COUNT } from '@/lib/features/import/render-pdf';

import { FileList } from './FileList';
import { ImportNotices } from './ImportNotices';
import { ImportOptionsForm } from './ImportOptionsForm';

interface ReviewStepProps {
  header: ReactNode;
  draft: ImportDraftBinding;
  books: BookSummary[];
  defaults: ImportDefaults;
  onStarted: (batch: ImportBatch) => void;
}

export function ReviewStep({ header, draft, books, defaults, onStarted }: ReviewStepProps) {
  const { t } = useTranslation();
  const { importer } = useServices();
  const { files, uncheckedFiles } = draft;
  const options = useImportOptions(files, defaults);
  const { destination, splitsSpreads } = options;
  const startMutation = useMutation({
    mutationFn: () => importer.start({ files, destination, splitsSpreads }),
    onSuccess: onStarted,
    onError: showErrorToast,
  });
  const { dialogProps } = useLeaveGuard(true);

  const pageCount = countPages(files, splitsSpreads);
  const isChecking = uncheckedFiles.length > 0;
  const hasTooManyPages = pageCount > MAX_IMPORT_PAGE_COUNT;
  const isTitleInvalid = destination.type === 'newBook' && validateTitle(destination.title) !== null;

  function getButtonLabel(): string {
    if (startMutation.isPending) return t('import.review.starting');
    if (!isChecking) return t('import.review.start', { count: pageCount });
    return t('import.review.checkingProgress', {
      number: files.length + 1,
      total: files.length + uncheckedFiles.length,
    });
  }

  const footer = (
    <ActionBar>
      <Button
        isStretched
        icon="tray-arrow-down"
        label={getButtonLabel()}
        isBusy={isChecking || startMutation.isPending}
        disabled={hasTooManyPages || isTitleInvalid}
        onPress={startMutation.mutate}
      />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer} isScrollable>
      <ImportNotices draft={draft} />
      {hasTooManyPages && (
        <Banner
          kind="error"
          message={t('import.review.tooManyPages', { pageCount, limit: MAX_IMPORT_PAGE_COUNT })}
        />
      )}
      <FileList draft={draft} />
      {files.length > 0 && <ImportOptionsForm options={options} files={files} books={books} />}
      <DiscardDialog
        {...dialogProps}
        isOpen={dialogProps.isOpen && !startMutation.isPending}
        title={t('import.review.leaveTitle')}
        message={t('import.review.leaveMessage')}
      />
    </Screen>
  );
}
