import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getLanguageName,
  LanguagePicker,
  SettingsGroup,
  SettingsRow,
  SwitchRow,
  TextField,
} from '@/components/ui';
import type { ImportOptions } from '@/hooks/use-import-options';
import type { BookSummary } from '@/lib/features/books/book-queries';
import { describeTitleProblem } from '@/lib/i18n/describe-title-problem';
import type { StagedFile } from '@/lib/features/import/staging';

import { DestinationSheet } from './DestinationSheet';

interface ImportOptionsFormProps {
  options: ImportOptions;
  files: StagedFile[];
  books: BookSummary[];
}

export function ImportOptionsForm({ options, files, books }: ImportOptionsFormProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'destination' | 'language' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { choice } = options;
  const existingBook =
    choice.type === 'existingBook' ? books.find(({ id }) => id === choice.bookId) : undefined;
  const newBookLabel = t(
    choice.type === 'bookPerFile' ? 'import.review.bookPerFile' : 'import.review.newBook',
  );

  return (
    <>
      {choice.type === 'newBook' && (
        <TextField
          label={t('import.review.bookTitle')}
          value={options.title}
          onChangeText={options.setTitle}
          returnKeyType="done"
          error={describeTitleProblem(options.title)}
        />
      )}
      <SettingsGroup>
        <SettingsRow
          icon="book-arrow-down-outline"
          label={t('import.review.destination')}
          value={existingBook?.title ?? newBookLabel}
          onPress={() => setOpenSheet('destination')}
        />
        <SettingsRow
          icon="translate"
          label={t('common.language')}
          description={existingBook && t('import.review.bookLanguage')}
          value={getLanguageName(existingBook?.language ?? options.language)}
          onPress={existingBook ? undefined : () => setOpenSheet('language')}
        />
        {files.some(({ kind }) => kind === 'image') && (
          <SwitchRow
            icon="book-open-outline"
            label={t('import.review.splitsSpreads')}
            description={t('import.review.splitsSpreadsDetail')}
            value={options.splitsSpreads}
            onValueChange={options.setSplitsSpreads}
          />
        )}
      </SettingsGroup>
      <DestinationSheet
        isOpen={openSheet === 'destination'}
        onClose={closeSheet}
        books={books}
        hasSeveralFiles={files.length > 1}
        choice={choice}
        onChange={options.setChoice}
      />
      <LanguagePicker
        isOpen={openSheet === 'language'}
        onClose={closeSheet}
        value={options.language}
        onChange={options.setLanguage}
      />
    </>
  );
}
