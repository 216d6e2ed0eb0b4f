import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ProgressBar } from '@/components/ui';
import { countPendingBookPages, type ReadableBook } from '@/lib/features/listening/readable-book';

/** Explains why a book has nothing to read yet. */
export function NoTextState({ book }: { book: ReadableBook }) {
  const { t } = useTranslation();
  const count = countPendingBookPages(book);

  if (count > 0) {
    const message = t('listen.processingMessage', { count });
    return (
      <EmptyState
        icon="text-recognition"
        tone="listening"
        title={t('listen.processingTitle')}
        message={message}
      >
        <ProgressBar label={message} progress={1 - count / book.pages.length} tone="listening" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="text-box-remove-outline"
      tone="listening"
      title={t('listen.noTextTitle')}
      message={t(book.pages.length > 0 ? 'listen.noTextMessage' : 'listen.noPagesMessage')}
    >
      <Button
        label={t('listen.openBook')}
        icon="view-grid-outline"
        variant="listening"
        onPress={() => router.dismissTo(`/books/${book.id}`)}
      />
    </EmptyState>
  );
}
