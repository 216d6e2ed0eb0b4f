import { useTranslation } from 'react-i18next';

import { SettingsRow, Spinner } from '@/components/ui';
import { useStorageUsage } from '@/hooks/use-storage-usage';
import { formatByteCount } from '@/lib/i18n/formatters';

export function StorageRow() {
  const { t } = useTranslation();
  const { data: usage, isError, isPending } = useStorageUsage();
  return (
    <SettingsRow
      icon="database-outline"
      tone="warning"
      label={t('settings.storageUsed')}
      description={usage && t('settings.storageFree', { size: formatByteCount(usage.freeByteCount) })}
      value={isError ? t('settings.storageUnknown') : usage && formatByteCount(usage.usedByteCount)}
      trailing={isPending && <Spinner />}
    />
  );
}
