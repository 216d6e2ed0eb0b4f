import { useTranslation } from 'react-i18next';

import { Header, MissingContentScreen, QueryFallback, Screen } from '@/components/ui';
import { useBook, usePages } from '@/hooks/use-library-data';

import { BookDetail } from './BookDetail';

export function BookScreen({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const bookQuery = useBook(bookId);
  const pagesQuery = usePages(bookId);

  if (bookQuery.data === null) return <MissingContentScreen title={t('errors.bookNotFound')} />;
  if (bookQuery.data && pagesQuery.data) return <BookDetail book={bookQuery.data} pages={pagesQuery.data} />;

  return (
    <Screen header={<Header title={bookQuery.data?.title ?? ''} />}>
      <QueryFallback queries={[bookQuery, pagesQuery]} />
    </Screen>
  );
}
