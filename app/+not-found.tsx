import { useTranslation } from 'react-i18next';

import { MissingContentScreen } from '@/components/ui';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return <MissingContentScreen title={t('common.notFoundTitle')} message={t('common.notFoundMessage')} />;
}
