import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { ImportDraftBinding } from '@/hooks/use-import-draft';
import type { AppErrorCode } from '@/lib/errors';
import type { RefusedFile } from '@/lib/features/import/import-draft';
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
  refusedFiles: RefusedFile[];
  onDismiss: () => void;
}

/** Names the files that were refused for one reason, and says what to do about it. */
function RefusalCard({ refusedFiles, onDismiss }: RefusalCardProps) {
  const { t } = useTranslation();
  const { error } = refusedFiles[0];
  const { icon, adviceKey } = getRefusalAppearance(error.code);
  return (
    <NoticeCard
      tone="error"
      icon={icon}
      title={describeError(error)}
      fileNames={refusedFiles.map(({ name }) => name)}
      message={t(`import.refusal.${adviceKey}`)}
      onDismiss={onDismiss}
    />
  );
}

/** The storage warning and the files that the latest pick left out. */
export function ImportNotices({ draft }: { draft: ImportDraftBinding }) {
  const { t } = useTranslation();
  const { refusedFiles, storageLevel } = draft;
  const reasons = [...new Set(refusedFiles.map(({ error }) => describeError(error)))];
  const isStorageRefusalShown = refusedFiles.some(({ error }) => error.code === 'storageFull');
  return (
    <>
      {storageLevel === 'low' && <Banner kind="warning" message={t('import.storageLow')} />}
      {storageLevel === 'full' && !isStorageRefusalShown && (
        <Banner kind="error" message={t('import.storageFull')} />
      )}
      {reasons.map((reason) => {
        const files = refusedFiles.filter(({ error }) => describeError(error) === reason);
        return (
          <RefusalCard key={reason} refusedFiles={files} onDismiss={() => draft.dismissRefusals(files)} />
        );
      })}
    </>
  );
}
