import { useTranslation } from 'react-i18next';

import { ConfirmDialog, reportOutcome } from '@/components/ui';
import { useServices } from '@/context/services';
import type { Book } from '@/lib/database/schema';
import { deleteBook } from '@/lib/features/books/book-changes';

interface DeleteBookDialogProps {
  book: Book;
  isOpen: boolean;
  onClose: () => void;
  /** Runs on confirmation, before the book is deleted. */
  onConfirm?: () => void;
}

export function DeleteBookDialog({ book, onConfirm, ...visibilityProps }: DeleteBookDialogProps) {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <ConfirmDialog
      {...visibilityProps}
      isDestructive
      icon="trash-can-outline"
      title={t('library.deleteTitle')}
      message={t('library.deleteMessage', { title: book.title, count: book.pageCount })}
      confirmLabel={t('library.delete')}
      onConfirm={() => {
        onConfirm?.();
        void reportOutcome(deleteBook(services, book.id), t('library.deleted'));
      }}
    />
  );
}
