import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { ImportDraftBinding } from '@/hooks/use-import-draft';
import { describeError } from '@/lib/i18n/describe-error';

import { RefusalCard } from './RefusalCard';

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
          <RefusalCard
            key={reason}
            error={files[0].error}
            fileNames={files.map(({ name }) => name)}
            onDismiss={() => draft.dismissRefusals(files)}
          />
        );
      })}
    </>
  );
}
