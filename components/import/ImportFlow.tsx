import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, QueryFallback, Screen } from '@/components/ui';
import { useImportDraft } from '@/hooks/use-import-draft';
import { useBooks, useSettings } from '@/hooks/use-library-data';
import type { ImportBatch } from '@/lib/features/import/import-request';

import { ImportNotices } from './ImportNotices';
import { ProgressStep } from './ProgressStep';
import { ReviewStep } from './ReviewStep';
import { SourceStep } from './SourceStep';

/** Choose files, review them, then follow the import. `bookId` preselects a book to add the pages to. */
export function ImportFlow({ bookId }: { bookId?: string }) {
  const { t } = useTranslation();
  const draft = useImportDraft();
  const [batch, setBatch] = useState<ImportBatch | null>(null);
  const settingsQuery = useSettings();
  const booksQuery = useBooks('updated');
  const books = booksQuery.data;
  const targetBook = books?.find(({ id }) => id === bookId);

  const header = (
    <Header
      icon="tray-arrow-down"
      title={t('import.title')}
      subtitle={targetBook ? t('import.subtitleForBook', { title: targetBook.title }) : t('import.subtitle')}
    />
  );

  if (!books || !settingsQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback queries={[booksQuery, settingsQuery]} />
      </Screen>
    );
  }

  if (batch) {
    const batchBooks = books.filter(({ id }) => batch.bookIds.includes(id));
    return <ProgressStep header={header} batch={batch} books={batchBooks} onRestart={() => setBatch(null)} />;
  }

  if (draft.files.length + draft.uncheckedFiles.length > 0) {
    return (
      <ReviewStep
        header={header}
        draft={draft}
        books={books}
        defaults={{ language: settingsQuery.data.ocrLanguage, bookId: targetBook?.id }}
        onStarted={(startedBatch) => {
          setBatch(startedBatch);
          void draft.clear();
        }}
      />
    );
  }

  return (
    <Screen header={header} isScrollable>
      <ImportNotices draft={draft} />
      <SourceStep chooseFiles={draft.chooseFiles} />
    </Screen>
  );
}
