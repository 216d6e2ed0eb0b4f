import { useTranslation } from 'react-i18next';

import { ErrorState, LoadingState, MissingContentScreen, Screen } from '@/components/ui';
import { useBook } from '@/hooks/use-library-data';

import { EpubConversion } from './EpubConversion';
import { EpubHeader } from './EpubHeader';

export function BookEpubConversion({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const { data: book, error, refetch } = useBook(bookId);
  if (book) return <EpubConversion book={book} />;
  if (book === null) return <MissingContentScreen title={t('errors.bookNotFound')} />;
  return (
    <Screen header={<EpubHeader />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
