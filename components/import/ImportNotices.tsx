import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, IconButton, IconTile, Text } from '@/components/ui';
import type { ImportDraftBinding } from '@/hooks/use-import-draft';
import type { AppErrorCode } from '@/lib/errors';
import type { RefusedFile } from '@/lib/features/import/import-draft';
import { describeError } from '@/lib/i18n/describe-error';
import { SPACING } from '@/lib/theme';

function getRefusalAppearance(code: AppErrorCode) {
  switch (code) {
    case 'pdfProtected':
      return { icon: 'file-lock-outline', adviceKey: code } as const;
    case 'pageLimitExceeded':
      return { icon: 'file-document-multiple-outline', adviceKey: code } as const;
    case 'storageFull':
      return { icon: 'database-alert-outline', adviceKey: code } as const;
    default:
      return { icon: 'file-alert-outline', adviceKey: 'other' } as const;
  }
}

interface RefusalCardProps {
  refusedFiles: RefusedFile[];
  onDismiss: () => void;
}

/** Names the files that were refused for one reason, and says what to do about it. */
function RefusalCard({ refusedFiles, onDismiss }: RefusalCardProps) {
  const { t } = useTranslation();
  const { error } = refusedFiles[0];
  const { icon, adviceKey } = getRefusalAppearance(error.code);
  return (
    <Card role="alert" tone="error" style={styles.card}>
      <IconTile icon={icon} tone="error" size={40} />
      <View style={styles.texts}>
        <Text preset="bodyStrong">{describeError(error)}</Text>
        <Text preset="smallStrong" color="error" numberOfLines={6}>
          {refusedFiles.map(({ name }) => name).join(', ')}
        </Text>
        <Text preset="small" color="textSecondary">
          {t(`import.refusal.${adviceKey}`)}
        </Text>
      </View>
      <IconButton
        icon="close"
        iconSize={18}
        color="textSecondary"
        label={t('common.dismiss')}
        onPress={onDismiss}
        style={styles.dismiss}
      />
    </Card>
  );
}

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
          <RefusalCard key={reason} refusedFiles={files} onDismiss={() => draft.dismissRefusals(files)} />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  dismiss: { margin: -SPACING.md },
});
