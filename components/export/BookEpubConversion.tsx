import { useTranslation } from 'react-i18next';

import { MissingContentScreen, QueryFallback, Screen } from '@/components/ui';
import { useBook } from '@/hooks/use-library-data';

import { EpubConversion } from './EpubConversion';
import { EpubHeader } from './EpubHeader';

export function BookEpubConversion({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const bookQuery = useBook(bookId);
  const { data: book } = bookQuery;
  if (book) return <EpubConversion book={book} />;
  if (book === null) return <MissingContentScreen title={t('errors.bookNotFound')} />;
  return (
    <Screen header={<EpubHeader />}>
      <QueryFallback queries={[bookQuery]} />
    </Screen>
  );
}
