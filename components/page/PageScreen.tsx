import { useTranslation } from 'react-i18next';

import { Header, MissingContentScreen, QueryFallback, Screen } from '@/components/ui';
import { useBook, usePages } from '@/hooks/use-library-data';

import { PageViewer } from './PageViewer';

export type PageScreenParams = { bookId: string; pageId: string; query?: string };

export function PageScreen({ bookId, pageId, query = '' }: PageScreenParams) {
  const { t } = useTranslation();
  const bookQuery = useBook(bookId);
  const pagesQuery = usePages(bookId);
  const { data: book } = bookQuery;
  const { data: pages } = pagesQuery;

  if (book === null) return <MissingContentScreen title={t('errors.bookNotFound')} />;
  if (pages?.length === 0) return <MissingContentScreen title={t('errors.pageNotFound')} />;
  if (book && pages) return <PageViewer book={book} pages={pages} initialPageId={pageId} query={query} />;

  return (
    <Screen header={<Header title="" />}>
      <QueryFallback queries={[bookQuery, pagesQuery]} />
    </Screen>
  );
}
