import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, showErrorToast } from '@/components/ui';
import { useServices } from '@/context/services';
import type { ImportFailure, UnfinishedImport } from '@/lib/features/import/import-status';
import { i18n } from '@/lib/i18n';
import { SPACING } from '@/lib/theme';

import { NoticeCard } from './NoticeCard';

function describeFailure({ code, fileName, pageNumber }: ImportFailure): string {
  if (code === 'storageFull') return i18n.t('import.status.storageFull');
  if (pageNumber !== null) return i18n.t('import.status.pageUnreadable', { fileName, pageNumber });
  return i18n.t('import.status.fileFailed', { fileName });
}

interface StoppedImportNoticeProps {
  unfinished: UnfinishedImport;
  addedPageCount: number;
  onDiscarded?: () => void;
}

/** Says how far an import got and why it stopped, and offers the ways to go on. */
export function StoppedImportNotice({ unfinished, addedPageCount, onDiscarded }: StoppedImportNoticeProps) {
  const { t } = useTranslation();
  const { importer } = useServices();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { jobIds, remainingPageCount, failure } = unfinished;
  const canSkipPage = failure !== null && failure.pageNumber !== null;
  return (
    <NoticeCard
      tone={failure ? 'error' : 'warning'}
      icon={failure ? 'alert-circle-outline' : 'pause-circle-outline'}
      title={t('import.status.stopped', { done: addedPageCount, total: addedPageCount + remainingPageCount })}
      message={failure ? describeFailure(failure) : t('import.status.cancelled')}
    >
      <View style={styles.buttons}>
        {canSkipPage && (
          <Button
            isCompact
            style={styles.button}
            label={t('import.status.skipPage')}
            onPress={() => importer.skipFailedPages(jobIds).catch(showErrorToast)}
          />
        )}
        <Button
          isCompact
          style={styles.button}
          variant={canSkipPage ? 'bordered' : 'filled'}
          label={t(canSkipPage ? 'common.tryAgain' : 'import.status.resume')}
          onPress={() => importer.resume(jobIds).catch(showErrorToast)}
        />
        <Button
          isCompact
          style={styles.button}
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
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
