import { useTranslation } from 'react-i18next';

import { BookCover, IconTile, RadioList, Section, Sheet, type RadioOption } from '@/components/ui';
import { useServices } from '@/context/services';
import type { DestinationChoice } from '@/hooks/use-import-options';
import type { BookSummary } from '@/lib/features/books/book-queries';

interface DestinationSheetProps {
  isOpen: boolean;
  onClose: () => void;
  books: BookSummary[];
  hasSeveralFiles: boolean;
  choice: DestinationChoice;
  onChange: (choice: DestinationChoice) => void;
}

export function DestinationSheet({
  books,
  hasSeveralFiles,
  choice,
  onChange,
  ...sheetProps
}: DestinationSheetProps) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const newBookOptions: RadioOption<'newBook' | 'bookPerFile'>[] = [
    { value: 'newBook', label: t('import.review.newBook'), leading: <IconTile icon="book-plus-outline" /> },
  ];
  if (hasSeveralFiles) {
    newBookOptions.push({
      value: 'bookPerFile',
      label: t('import.review.bookPerFile'),
      description: t('import.review.bookPerFileDetail'),
      leading: <IconTile icon="book-plus-multiple-outline" />,
    });
  }
  const bookOptions = books.map(({ id, title, pageCount, coverImagePath }) => ({
    value: id,
    label: title,
    description: t('common.pageCount', { count: pageCount }),
    leading: <BookCover width={36} uri={coverImagePath && fileStore.getUri(coverImagePath)} />,
  }));

  function selectDestination(newChoice: DestinationChoice): void {
    onChange(newChoice);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} title={t('import.review.destination')}>
      <RadioList
        label={t('import.review.destination')}
        options={newBookOptions}
        value={choice.type === 'existingBook' ? undefined : choice.type}
        onChange={(type) => selectDestination({ type })}
      />
      {books.length > 0 && (
        <Section title={t('import.review.existingBooks')}>
          <RadioList
            label={t('import.review.existingBooks')}
            options={bookOptions}
            value={choice.type === 'existingBook' ? choice.bookId : undefined}
            onChange={(bookId) => selectDestination({ type: 'existingBook', bookId })}
          />
        </Section>
      )}
    </Sheet>
  );
}
