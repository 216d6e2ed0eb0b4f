import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Banner,
  Button,
  ProcessingSteps,
  QueryFallback,
  Screen,
  SettingsGroup,
  SettingsRow,
  showErrorToast,
  Text,
  type ProcessingStep,
} from '@/components/ui';
import { useServices } from '@/context/services';
import { useImportProgress } from '@/hooks/use-import-status';
import type { BookSummary } from '@/lib/features/books/book-queries';
import type { ImportBatch } from '@/lib/features/import/import-request';
import type { ImportProgress } from '@/lib/features/import/import-status';

import { BatchSummaryCard } from './BatchSummaryCard';
import { StoppedImportNotice } from './StoppedImportNotice';

/** Pages pass through the steps one after another, so two steps run at once. */
function ImportSteps({ progress, total }: { progress: ImportProgress; total: number }) {
  const { t } = useTranslation();
  const createStep = (label: string, done: number, hasStarted: boolean): ProcessingStep => {
    const unfinishedStatus = hasStarted ? 'running' : 'pending';
    return {
      label,
      status: done >= total ? 'done' : unfinishedStatus,
      detail: t('import.progress.fraction', { done, total }),
    };
  };
  const { addedPageCount, finishedPageCount } = progress;
  return (
    <ProcessingSteps
      label={t('import.progress.label')}
      progress={finishedPageCount / total}
      steps={[
        { label: t('import.progress.check'), status: 'done' },
        createStep(t('import.progress.add'), addedPageCount, true),
        createStep(t('import.progress.recognize'), finishedPageCount, addedPageCount > 0),
      ]}
    />
  );
}

interface ProgressStepProps {
  header: ReactNode;
  batch: ImportBatch;
  books: BookSummary[];
  /** Returns to choosing files. */
  onRestart: () => void;
}

export function ProgressStep({ header, batch, books, onRestart }: ProgressStepProps) {
  const { t } = useTranslation();
  const { importer } = useServices();
  const progressQuery = useImportProgress(batch);
  const { data: progress } = progressQuery;
  if (!progress) {
    return (
      <Screen header={header}>
        <QueryFallback queries={[progressQuery]} />
      </Screen>
    );
  }

  const { unfinished, finishedPageCount, failedPageCount } = progress;
  const stoppedImport = unfinished?.isRunning === false ? unfinished : null;
  const isDone = finishedPageCount >= batch.pageCount;
  const activeStatus = stoppedImport ? 'stopped' : 'running';
  const status = isDone ? 'done' : activeStatus;
  const bookId = batch.bookIds.length === 1 ? batch.bookIds[0] : null;
  const detail = {
    running: t('import.progress.finished', { finished: finishedPageCount, count: batch.pageCount }),
    stopped: t('import.progress.remaining', { count: batch.pageCount - progress.addedPageCount }),
    done: t('common.pageCount', { count: books.reduce((total, book) => total + book.pageCount, 0) }),
  }[status];

  const footer = (
    <ActionBar>
      {unfinished?.isRunning && (
        <Button
          isStretched
          variant="bordered"
          label={t('common.cancel')}
          onPress={() => importer.stop(batch.jobIds).catch(showErrorToast)}
        />
      )}
      <Button
        isStretched
        icon={bookId ? 'book-open-page-variant-outline' : 'bookshelf'}
        label={t(bookId ? 'import.progress.openBook' : 'common.goToLibrary')}
        onPress={() => router.dismissTo(bookId ? `/books/${bookId}` : '/')}
      />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer} isScrollable>
      <BatchSummaryCard status={status} books={books} detail={detail} />
      {stoppedImport && (
        <StoppedImportNotice
          unfinished={stoppedImport}
          addedPageCount={progress.addedPageCount}
          onDiscarded={onRestart}
        />
      )}
      {failedPageCount > 0 && (
        <Banner kind="warning" message={t('import.progress.failedPages', { count: failedPageCount })} />
      )}
      {status === 'running' && (
        <>
          <ImportSteps progress={progress} total={batch.pageCount} />
          <Text preset="small" color="textSecondary" align="center">
            {t('import.progress.background')}
          </Text>
        </>
      )}
      {isDone && (
        <SettingsGroup>
          {bookId && (
            <SettingsRow
              icon="text-long"
              label={t('import.progress.reflow')}
              description={t('import.progress.reflowDetail')}
              onPress={() => router.push(`/books/${bookId}/reflow`)}
            />
          )}
          <SettingsRow
            icon="plus"
            label={t('import.progress.importMore')}
            description={t('import.progress.importMoreDetail')}
            onPress={onRestart}
          />
        </SettingsGroup>
      )}
    </Screen>
  );
}
