import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow, showErrorToast } from '@/components/ui';
import type { ImportDraftBinding } from '@/hooks/use-import-draft';
import { MAX_IMPORT_PAGE_COUNT } from '@/lib/features/import/render-pdf';

import { SourceCard } from './SourceCard';

export function SourceStep({ chooseFiles }: Pick<ImportDraftBinding, 'chooseFiles'>) {
  const { t } = useTranslation();
  return (
    <>
      <SourceCard
        icon="image-multiple-outline"
        title={t('import.source.photos')}
        label={t('import.source.choosePhotos')}
        detail={t('import.source.photosDetail')}
        onPress={() => chooseFiles('image').catch(showErrorToast)}
      />
      <SourceCard
        icon="file-document-outline"
        title={t('import.source.pdf')}
        label={t('import.source.choosePdf')}
        detail={t('import.source.pdfDetail', { limit: MAX_IMPORT_PAGE_COUNT })}
        onPress={() => chooseFiles('pdf').catch(showErrorToast)}
      />
      <SettingsGroup title={t('import.source.stepsTitle')}>
        <SettingsRow
          icon="auto-fix"
          label={t('import.source.clean')}
          description={t('import.source.cleanDetail')}
        />
        <SettingsRow
          icon="text-recognition"
          tone="listening"
          label={t('import.source.recognize')}
          description={t('import.source.recognizeDetail')}
        />
        <SettingsRow
          icon="shield-check-outline"
          tone="success"
          label={t('import.source.offline')}
          description={t('import.source.offlineDetail')}
        />
      </SettingsGroup>
    </>
  );
}
