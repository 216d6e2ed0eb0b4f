import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteBookDialog } from '@/components/library/DeleteBookDialog';
import { RenameBookSheet } from '@/components/library/RenameBookSheet';
import {
  ActionMenu,
  ConfirmDialog,
  getLanguageName,
  LanguagePicker,
  reportOutcome,
  type MenuAction,
  type OverlayState,
} from '@/components/ui';
import { useServices } from '@/context/services';
import type { Book } from '@/lib/database/schema';
import { changeBookLanguage } from '@/lib/features/books/book-changes';

import { openImport } from './book-routes';
import { PageNumberSheet } from './PageNumberSheet';

export type BookOverlayName = 'menu' | 'goToPage' | 'rename' | 'language' | 'rerunOcr' | 'delete';

interface BookOverlaysProps {
  book: Book;
  overlay: OverlayState<BookOverlayName>;
  onReorder: () => void;
  onGoToPage: (pageIndex: number) => void;
}

/** The book's menu, and the sheets and dialogs that it leads to. */
export function BookOverlays({
  book,
  overlay: { open, getProps },
  onReorder,
  onGoToPage,
}: BookOverlaysProps) {
  const { t } = useTranslation();
  const services = useServices();
  const [chosenLanguage, setChosenLanguage] = useState(book.language);
  const isEmpty = book.pageCount === 0;

  const applyLanguage = (language: string) => reportOutcome(changeBookLanguage(services, book.id, language));

  function confirmLanguage(language: string) {
    setChosenLanguage(language);
    open('rerunOcr');
  }

  function chooseLanguage(language: string) {
    if (isEmpty) void applyLanguage(language);
    else if (language !== book.language) confirmLanguage(language);
  }

  const actions: MenuAction[] = [
    {
      label: t('book.goToPage'),
      icon: 'pound',
      isHidden: book.pageCount < 2,
      onPress: () => open('goToPage'),
    },
    {
      label: t('book.reorderTitle'),
      icon: 'swap-horizontal',
      isHidden: book.pageCount < 2,
      onPress: onReorder,
    },
    { label: t('book.importPages'), icon: 'tray-arrow-down', onPress: () => openImport(book.id) },
    {
      label: t('book.convertToEpub'),
      icon: 'book-arrow-right-outline',
      isHidden: isEmpty,
      onPress: () => router.push({ pathname: '/convert-epub', params: { bookId: book.id } }),
    },
    { label: t('library.rename'), icon: 'pencil-outline', onPress: () => open('rename') },
    { label: t('book.changeLanguage'), icon: 'translate', onPress: () => open('language') },
    {
      label: t('book.rerunOcr'),
      icon: 'text-recognition',
      isHidden: isEmpty,
      onPress: () => confirmLanguage(book.language),
    },
    {
      label: t('library.deleteBook'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => open('delete'),
    },
  ];

  return (
    <>
      <ActionMenu {...getProps('menu')} title={book.title} actions={actions} />
      <PageNumberSheet
        {...getProps('goToPage')}
        title={t('book.goToPage')}
        submitLabel={t('book.go')}
        pageCount={book.pageCount}
        onSubmit={onGoToPage}
      />
      <RenameBookSheet {...getProps('rename')} book={book} />
      <LanguagePicker {...getProps('language')} value={book.language} onChange={chooseLanguage} />
      <ConfirmDialog
        {...getProps('rerunOcr')}
        icon="text-recognition"
        title={t('book.rerunTitle', { language: getLanguageName(chosenLanguage) })}
        message={t('book.rerunMessage')}
        confirmLabel={t('book.rerunOcr')}
        onConfirm={() => applyLanguage(chosenLanguage)}
      />
      <DeleteBookDialog {...getProps('delete')} book={book} onConfirm={() => router.dismissTo('/')} />
    </>
  );
}
