import { useTranslation } from 'react-i18next';

import { ErrorState, Header, LoadingState, MissingContentScreen, Screen } from '@/components/ui';
import { useBook, usePages } from '@/hooks/use-library-data';

import { BookDetail } from './BookDetail';

export function BookScreen({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const bookQuery = useBook(bookId);
  const pagesQuery = usePages(bookId);

  if (bookQuery.data === null) return <MissingContentScreen title={t('errors.bookNotFound')} />;
  if (bookQuery.data && pagesQuery.data) return <BookDetail book={bookQuery.data} pages={pagesQuery.data} />;

  const error = bookQuery.error ?? pagesQuery.error;
  const refetchQueries = () => Promise.all([bookQuery.refetch(), pagesQuery.refetch()]);
  return (
    <Screen header={<Header title={bookQuery.data?.title ?? ''} />}>
      {error ? <ErrorState error={error} onRetry={refetchQueries} /> : <LoadingState />}
    </Screen>
  );
}
