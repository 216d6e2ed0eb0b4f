import { useTranslation } from 'react-i18next';

import { PromptSheet } from '@/components/ui';
import { isPageNumber } from '@/lib/features/books/page-status';

interface PageNumberSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  submitLabel: string;
  pageCount: number;
  onSubmit: (pageIndex: number) => Promise<unknown> | void;
}

export function PageNumberSheet({ pageCount, onSubmit, ...sheetProps }: PageNumberSheetProps) {
  const { t } = useTranslation();
  return (
    <PromptSheet
      {...sheetProps}
      inputMode="numeric"
      fieldLabel={t('book.pageNumberField')}
      hint={t('book.pageNumberRange', { pageCount })}
      validate={(text) =>
        isPageNumber(text, pageCount) ? undefined : t('book.pageNumberInvalid', { pageCount })
      }
      onSubmit={(text) => onSubmit(Number(text) - 1)}
    />
  );
}
