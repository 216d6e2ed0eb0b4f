import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, ConfirmDialog, showErrorToast, Text } from '@/components/ui';
import { useServices } from '@/context/services';
import type { ImportFailure, UnfinishedImport } from '@/lib/features/import/import-status';
import { i18n } from '@/lib/i18n';
import { SPACING } from '@/lib/theme';

function describeFailure({ code, fileName, pageNumber }: ImportFailure): string {
  if (code === 'storageFull') return i18n.t('import.status.storageFull');
  if (pageNumber !== null) return i18n.t('import.status.pageUnreadable', { fileName, pageNumber });
  return i18n.t('import.status.fileFailed', { fileName });
}

interface StoppedImportBannerProps {
  unfinished: UnfinishedImport;
  addedPageCount: number;
  onDiscarded?: () => void;
}

/** Says how far an import got and why it stopped, and offers the ways to go on. */
export function StoppedImportBanner({ unfinished, addedPageCount, onDiscarded }: StoppedImportBannerProps) {
  const { t } = useTranslation();
  const { importer } = useServices();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { jobIds, remainingPageCount, failure } = unfinished;
  return (
    <Banner
      kind={failure ? 'error' : 'warning'}
      icon={failure ? undefined : 'pause-circle-outline'}
      message={t('import.status.stopped', {
        done: addedPageCount,
        total: addedPageCount + remainingPageCount,
      })}
    >
      {failure && <Text preset="smallStrong">{describeFailure(failure)}</Text>}
      <View style={styles.buttons}>
        <Button
          isCompact
          icon="play-outline"
          label={t('import.status.resume')}
          onPress={() => importer.resume(jobIds).catch(showErrorToast)}
        />
        {failure && failure.pageNumber !== null && (
          <Button
            isCompact
            variant="bordered"
            label={t('import.status.skipPage')}
            onPress={() => importer.skipFailedPages(jobIds).catch(showErrorToast)}
          />
        )}
        <Button
          isCompact
          variant="bordered"
          label={t('import.status.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        icon="tray-remove"
        isDestructive
        title={t('import.status.discardTitle', { count: remainingPageCount })}
        message={t('import.status.discardMessage')}
        confirmLabel={t('import.status.discardConfirm')}
        onConfirm={() => importer.discard(jobIds).then(onDiscarded, showErrorToast)}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
});
