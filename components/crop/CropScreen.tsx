import { useTranslation } from 'react-i18next';

import { ErrorState, Header, LoadingState, MissingContentScreen, Screen } from '@/components/ui';
import { usePage } from '@/hooks/use-library-data';

import { CropEditor } from './CropEditor';

export function CropScreen({ pageId }: { pageId: string }) {
  const { t } = useTranslation();
  const { data: page, error } = usePage(pageId);

  if (page === null) return <MissingContentScreen title={t('errors.pageNotFound')} />;
  if (page) return <CropEditor page={page} />;
  return (
    <Screen header={<Header title={t('viewer.crop')} />}>
      {error ? <ErrorState error={error} /> : <LoadingState />}
    </Screen>
  );
}
