import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTitleFromFileName } from '@/lib/features/import/file-title';
import type { ImportDestination } from '@/lib/features/import/import-request';
import type { StagedFile } from '@/lib/features/import/staging';
import { formatDate } from '@/lib/i18n/formatters';

/** Where the pages go, without the title and language that a new book also needs. */
export type DestinationChoice =
  { type: 'newBook' | 'bookPerFile' } | { type: 'existingBook'; bookId: string };

export interface ImportDefaults {
  language: string;
  /** The book that the user came from. */
  bookId?: string;
}

function getDefaultChoice(files: StagedFile[], bookId?: string): DestinationChoice {
  if (bookId) return { type: 'existingBook', bookId };
  return { type: files.every(({ kind }) => kind === 'pdf') ? 'bookPerFile' : 'newBook' };
}

/** The review form's values. Each follows the chosen files until the user sets it. */
export function useImportOptions(files: StagedFile[], defaults: ImportDefaults) {
  const { t } = useTranslation();
  const [userChoice, setChoice] = useState<DestinationChoice | null>(null);
  const [userTitle, setTitle] = useState<string | null>(null);
  const [language, setLanguage] = useState(defaults.language);
  const [splitsSpreads, setSplitsSpreads] = useState(false);

  const preferredChoice = userChoice ?? getDefaultChoice(files, defaults.bookId);
  // One file in a book of its own is a new book, whose title can be edited.
  const isSingleBook = preferredChoice.type === 'bookPerFile' && files.length <= 1;
  const choice: DestinationChoice = isSingleBook ? { type: 'newBook' } : preferredChoice;

  const namingFile = files.length === 1 ? files[0] : files.find(({ kind }) => kind === 'pdf');
  const defaultTitle = namingFile
    ? getTitleFromFileName(namingFile.name, t('import.untitled'))
    : t('import.review.photosTitle', { date: formatDate(new Date()) });
  const title = userTitle ?? defaultTitle;

  const destination: ImportDestination =
    choice.type === 'existingBook' ? choice : { type: choice.type, title, language };
  return {
    choice,
    setChoice,
    title,
    setTitle,
    language,
    setLanguage,
    splitsSpreads,
    setSplitsSpreads,
    destination,
  };
}

export type ImportOptions = ReturnType<typeof useImportOptions>;
