import { useTranslation } from 'react-i18next';

import { PromptSheet } from '@/components/ui';
import { useServices } from '@/context/services';
import type { Book } from '@/lib/database/schema';
import { renameBook } from '@/lib/features/books/book-changes';
import { describeTitleProblem } from '@/lib/i18n/describe-title-problem';

interface RenameBookSheetProps {
  book: Book;
  isOpen: boolean;
  onClose: () => void;
}

export function RenameBookSheet({ book, ...visibilityProps }: RenameBookSheetProps) {
  const { t } = useTranslation();
  const services = useServices();

  return (
    <PromptSheet
      {...visibilityProps}
      title={t('library.renameTitle')}
      fieldLabel={t('library.titleField')}
      initialValue={book.title}
      submitLabel={t('common.save')}
      validate={describeTitleProblem}
      onSubmit={(title) => renameBook(services, book.id, title)}
    />
  );
}
