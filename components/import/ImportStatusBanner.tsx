import { useTranslation } from 'react-i18next';

import { Banner, navigateBack, ProgressBar, showErrorToast } from '@/components/ui';
import { useServices } from '@/context/services';
import { useUnfinishedImport } from '@/hooks/use-import-status';
import { useBook } from '@/hooks/use-library-data';

import { StoppedImportNotice } from './StoppedImportNotice';

/** Shows that a book is still missing imported pages. It renders nothing for a complete book. */
export function ImportStatusBanner({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const { importer } = useServices();
  const unfinished = useUnfinishedImport(bookId).data;
  const book = useBook(bookId).data;
  if (!unfinished || !book) return null;

  if (!unfinished.isRunning) {
    const isDeletedOnDiscard = book.pageCount === 0 && book.source === 'import';
    return (
      <StoppedImportNotice
        unfinished={unfinished}
        addedPageCount={book.pageCount}
        onDiscarded={isDeletedOnDiscard ? navigateBack : undefined}
      />
    );
  }

  const total = book.pageCount + unfinished.remainingPageCount;
  return (
    <Banner
      icon="tray-arrow-down"
      message={t('import.status.running', { done: book.pageCount, total })}
      action={{
        label: t('common.cancel'),
        onPress: () => importer.stop(unfinished.jobIds).catch(showErrorToast),
      }}
    >
      <ProgressBar label={t('import.progress.label')} progress={book.pageCount / total} />
    </Banner>
  );
}
