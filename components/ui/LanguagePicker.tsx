import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, OCR_LANGUAGES, resolveOcrLanguage, type OcrLanguage } from '@/lib/ocr/languages';

import { RadioList } from './RadioList';
import { Sheet } from './Sheet';
import { useActionAfterClose } from './use-action-after-close';

const LANGUAGE_OPTIONS = OCR_LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

/** Returns the name, in its own language, of the OCR language for `languageTag`. */
export function getLanguageName(languageTag: string): string {
  return LANGUAGE_NAMES[resolveOcrLanguage(languageTag)];
}

interface LanguagePickerProps {
  isOpen: boolean;
  onClose: () => void;
  subtitle?: string;
  /** A BCP-47 tag. */
  value: string;
  /** Runs after the picker has closed itself. */
  onChange: (language: OcrLanguage) => void;
}

export function LanguagePicker({ value, onChange, ...sheetProps }: LanguagePickerProps) {
  const { t } = useTranslation();
  const { closeThenRun, runPendingAction } = useActionAfterClose(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} title={t('common.language')} onClosed={runPendingAction}>
      <RadioList
        label={t('common.language')}
        options={LANGUAGE_OPTIONS}
        value={resolveOcrLanguage(value)}
        onChange={(language) => closeThenRun(() => onChange(language))}
      />
    </Sheet>
  );
}
