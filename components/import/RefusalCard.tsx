import { useTranslation } from 'react-i18next';

import type { AppError, AppErrorCode } from '@/lib/errors';
import { describeError } from '@/lib/i18n/describe-error';

import { NoticeCard } from './NoticeCard';

function getRefusalAppearance(code: AppErrorCode) {
  switch (code) {
    case 'pdfProtected':
      return { icon: 'file-lock-outline', adviceKey: code } as const;
    case 'pageLimitExceeded':
      return { icon: 'file-document-multiple-outline', adviceKey: code } as const;
    case 'storageFull':
      return { icon: 'database-alert-outline', adviceKey: code } as const;
    default:
      return { icon: 'file-alert-outline', adviceKey: 'other' } as const;
  }
}

interface RefusalCardProps {
  error: AppError;
  fileNames?: string[];
  onDismiss: () => void;
}

/** Names the files that were refused for one reason, and says what to do about it. */
export function RefusalCard({ error, fileNames, onDismiss }: RefusalCardProps) {
  const { t } = useTranslation();
  const { icon, adviceKey } = getRefusalAppearance(error.code);
  return (
    <NoticeCard
      tone="error"
      icon={icon}
      title={describeError(error)}
      fileNames={fileNames}
      message={t(`import.refusal.${adviceKey}`)}
      onDismiss={onDismiss}
    />
  );
}
