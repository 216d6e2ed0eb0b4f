import { useTranslation } from 'react-i18next';

import { Header, MissingContentScreen, QueryFallback, Screen } from '@/components/ui';
import { useSettings } from '@/hooks/use-library-data';
import { useReadableBook } from '@/hooks/use-listening';

import { NoTextState } from './NoTextState';
import { ReflowReader } from './ReflowReader';

export function ReflowScreen({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const bookQuery = useReadableBook(bookId);
  const settingsQuery = useSettings();
  const { data: book } = bookQuery;
  const { data: settings } = settingsQuery;
  if (book === null) return <MissingContentScreen title={t('errors.bookNotFound')} />;

  function renderContent() {
    if (!book || !settings) return <QueryFallback queries={[bookQuery, settingsQuery]} />;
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
