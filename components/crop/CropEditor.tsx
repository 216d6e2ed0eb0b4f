import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCorrectionQuestion } from '@/components/page/use-correction-question';
import {
  ActionBar,
  Button,
  DiscardDialog,
  Header,
  navigateBack,
  reportOutcome,
  Screen,
  SegmentedControl,
} from '@/components/ui';
import { useServices } from '@/context/services';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import type { Page } from '@/lib/database/schema';
import { createCropDraft, rotateDraft, toManualCrop, type CropDraft } from '@/lib/features/books/crop-draft';
import { recropPage, resetPageCrop, type CorrectionChoice } from '@/lib/features/books/page-changes';
import { SPACING } from '@/lib/theme';

import { CornerEditor } from './CornerEditor';
import { MarginEditor } from './MarginEditor';

export function CropEditor({ page }: { page: Page }) {
  const { t } = useTranslation();
  const services = useServices();
  const [mode, setMode] = useState<'corners' | 'margins'>('corners');
  // Until the first change, the editor follows the stored page, which may still be being detected.
  const [changedDraft, setChangedDraft] = useState<CropDraft | null>(null);
  const draft = changedDraft ?? createCropDraft(page);
  const updateDraft = (update: (current: CropDraft) => CropDraft) =>
    setChangedDraft((current) => update(current ?? draft));
  const { askThenRun, dialog } = useCorrectionQuestion(page.correctedText !== null);
  const { bypassGuard, dialogProps } = useLeaveGuard(changedDraft !== null);

  function closeEditor() {
    bypassGuard();
    navigateBack();
  }

  const saveAndLeave = (save: (choice: CorrectionChoice) => Promise<void>) =>
    askThenRun(async (choice) => {
      if (await reportOutcome(save(choice))) closeEditor();
    });

  const header = (
    <Header
      title={t('viewer.cropTitle', { number: page.index + 1 })}
      actions={
        <Button
          isCompact
          variant="plain"
          icon="rotate-right"
          label={t('viewer.rotate')}
          onPress={() => updateDraft(rotateDraft)}
        />
      }
    />
  );
  const footer = (
    <ActionBar>
      <Button isCompact isStretched variant="bordered" label={t('common.cancel')} onPress={closeEditor} />
      <Button
        isCompact
        isStretched
        variant="bordered"
        label={t('viewer.reset')}
        accessibilityLabel={t('viewer.resetLabel')}
        onPress={() => saveAndLeave((choice) => resetPageCrop(services, page.id, choice))}
      />
      <Button
        isCompact
        isStretched
        label={t('viewer.apply')}
        onPress={() =>
          saveAndLeave((choice) => recropPage(services, page.id, { ...toManualCrop(draft), ...choice }))
        }
      />
    </ActionBar>
  );
  const Editor = mode === 'corners' ? CornerEditor : MarginEditor;

  return (
    <Screen header={header} footer={footer}>
      <Editor page={page} draft={draft} updateDraft={updateDraft} />
      <View style={styles.modes}>
        <SegmentedControl
          label={t('viewer.cropMode')}
          value={mode}
          onChange={setMode}
          options={[
            { value: 'corners', label: t('viewer.corners'), icon: 'vector-square' },
            { value: 'margins', label: t('viewer.margins'), icon: 'arrow-collapse-all' },
          ]}
        />
      </View>
      {dialog}
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({ modes: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
