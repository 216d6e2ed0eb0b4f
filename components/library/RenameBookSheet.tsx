import { useTranslation } from 'react-i18next';

import { PromptSheet } from '@/components/ui';
import { useServices } from '@/context/services';
import type { Book } from '@/lib/database/schema';
import { renameBook } from '@/lib/features/books/book-changes';
import { MAX_TITLE_LENGTH, validateTitle } from '@/lib/features/books/title';

interface RenameBookSheetProps {
  book: Book;
  isOpen: boolean;
  onClose: () => void;
}

export function RenameBookSheet({ book, ...visibilityProps }: RenameBookSheetProps) {
  const { t } = useTranslation();
  const services = useServices();

  function describeTitleProblem(title: string) {
    const problem = validateTitle(title);
    return problem ? t(`library.titleProblem.${problem}`, { limit: MAX_TITLE_LENGTH }) : undefined;
  }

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
