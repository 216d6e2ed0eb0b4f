import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Section, showErrorToast } from '@/components/ui';
import type { ImportDraftBinding } from '@/hooks/use-import-draft';
import { SPACING } from '@/lib/theme';

import { FileRow, UncheckedFileRow } from './FileRow';

/** A long list starts short, so that the options below it stay in reach. */
const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 25;

export function FileList({ draft }: { draft: ImportDraftBinding }) {
  const { t } = useTranslation();
  const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);
  const { files, uncheckedFiles } = draft;
  const fileCount = files.length + uncheckedFiles.length;
  const hiddenRowCount = fileCount - maxRowCount;
  return (
    <Section title={t('import.review.fileCount', { count: fileCount })}>
      {files.slice(0, maxRowCount).map((file, index) => (
        <FileRow
          key={file.path}
          file={file}
          index={index}
          fileCount={files.length}
          onMove={(offset) => draft.moveFile(file, offset)}
          onRemove={() => void draft.removeFile(file)}
        />
      ))}
      {uncheckedFiles.slice(0, Math.max(0, maxRowCount - files.length)).map(({ uri, name }) => (
        <UncheckedFileRow key={uri} name={name} />
      ))}
      {hiddenRowCount > 0 && (
        <Button
          variant="plain"
          icon="chevron-down"
          isCompact
          label={t('import.review.showMore', { count: Math.min(hiddenRowCount, ROW_COUNT_INCREMENT) })}
          onPress={() => setMaxRowCount(maxRowCount + ROW_COUNT_INCREMENT)}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant="soft"
          icon="image-plus-outline"
          isCompact
          isStretched
          label={t('import.review.addPhotos')}
          onPress={() => draft.chooseFiles('image').catch(showErrorToast)}
        />
        <Button
          variant="soft"
          icon="file-plus-outline"
          isCompact
          isStretched
          label={t('import.review.addPdf')}
          onPress={() => draft.chooseFiles('pdf').catch(showErrorToast)}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: SPACING.sm } });
