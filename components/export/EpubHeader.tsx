import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui';

export function EpubHeader() {
  const { t } = useTranslation();
  return (
    <Header
      title={t('export.epub.title')}
      subtitle={t('export.epub.subtitle')}
      icon="book-arrow-right-outline"
    />
  );
}
