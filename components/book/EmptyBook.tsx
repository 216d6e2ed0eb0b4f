import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';

import { openImport, openScanner } from './book-routes';

export function EmptyBook({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={t('book.emptyTitle')}
      message={t('book.emptyMessage')}
    >
      <Button icon="camera-outline" label={t('book.addPages')} onPress={() => openScanner(bookId)} />
      <Button
        variant="bordered"
        icon="tray-arrow-down"
        label={t('book.importPages')}
        onPress={() => openImport(bookId)}
      />
    </EmptyState>
  );
}
