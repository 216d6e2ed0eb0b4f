import { useTranslation } from 'react-i18next';

import { ErrorState, Header, LoadingState, MissingContentScreen, Screen } from '@/components/ui';
import { useBook, usePages } from '@/hooks/use-library-data';

import { PageViewer } from './PageViewer';

export type PageScreenParams = { bookId: string; pageId: string; query?: string };

export function PageScreen({ bookId, pageId, query = '' }: PageScreenParams) {
  const { t } = useTranslation();
  const { data: book, error: bookError } = useBook(bookId);
  const { data: pages, error: pagesError } = usePages(bookId);

  if (book === null) return <MissingContentScreen title={t('errors.bookNotFound')} />;
  if (pages?.length === 0) return <MissingContentScreen title={t('errors.pageNotFound')} />;
  if (book && pages) return <PageViewer book={book} pages={pages} initialPageId={pageId} query={query} />;

  const error = bookError ?? pagesError;
  return (
    <Screen header={<Header title="" />}>{error ? <ErrorState error={error} /> : <LoadingState />}</Screen>
  );
}
