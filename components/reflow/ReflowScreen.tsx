import { useTranslation } from 'react-i18next';

import { ErrorState, Header, LoadingState, MissingContentScreen, Screen } from '@/components/ui';
import { useSettings } from '@/hooks/use-library-data';
import { useReadableBook } from '@/hooks/use-listening';

import { NoTextState } from './NoTextState';
import { ReflowReader } from './ReflowReader';

export function ReflowScreen({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const { data: book, error, refetch } = useReadableBook(bookId);
  const { data: settings } = useSettings();
  if (book === null) return <MissingContentScreen title={t('errors.bookNotFound')} />;

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!book || !settings) return <LoadingState />;
    if (!book.sentences.findFirstFrom(0)) return <NoTextState book={book} />;
    return <ReflowReader book={book} fontSize={settings.readerFontSize} />;
  }

  const header = (
    <Header
      title={book?.title ?? t('listen.reflowTitle')}
      subtitle={book && `${t('listen.reflowTitle')} · ${t('common.pageCount', { count: book.pages.length })}`}
      icon="text-long"
    />
  );
  return <Screen header={header}>{renderContent()}</Screen>;
}
