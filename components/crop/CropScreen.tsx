import { useTranslation } from 'react-i18next';

import { Header, MissingContentScreen, QueryFallback, Screen } from '@/components/ui';
import { usePage } from '@/hooks/use-library-data';

import { CropEditor } from './CropEditor';

export function CropScreen({ pageId }: { pageId: string }) {
  const { t } = useTranslation();
  const pageQuery = usePage(pageId);
  const { data: page } = pageQuery;

  if (page === null) return <MissingContentScreen title={t('errors.pageNotFound')} />;
  if (page) return <CropEditor page={page} />;
  return (
    <Screen header={<Header title={t('viewer.crop')} />}>
      <QueryFallback queries={[pageQuery]} />
    </Screen>
  );
}
