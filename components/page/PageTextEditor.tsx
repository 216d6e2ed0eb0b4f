import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Button, Header, reportOutcome, Screen } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import { useTextDraft } from '@/hooks/use-text-draft';
import { saveCorrectedText } from '@/lib/features/books/page-changes';
import type { PageSummary } from '@/lib/features/books/page-queries';
import { SPACING } from '@/lib/theme';

import { PageGallery } from './PageGallery';
import { PAGE_TEXT_STYLE } from './PageText';

interface PageTextEditorProps {
  page: PageSummary;
  initialText: string;
  onClose(): void;
}

/** The page stays in view above the field, to correct against. */
export function PageTextEditor({ page, initialText, onClose }: PageTextEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const { text, setText, flush } = useTextDraft(initialText, (draftText) =>
    reportOutcome(saveCorrectedText(services, page.id, draftText)),
  );

  async function saveAndClose(): Promise<void> {
    if (await flush()) onClose();
  }

  // The system's back button and swipe close the editor, not the viewer beneath it.
  usePreventRemove(true, saveAndClose);

  const header = (
    <Header
      title={t('viewer.editTitle', { number: page.index + 1 })}
      subtitle={t('viewer.editHint')}
      onBack={saveAndClose}
      actions={<Button isCompact label={t('common.done')} onPress={saveAndClose} style={styles.doneButton} />}
    />
  );
  return (
    <Screen header={header}>
      <View style={styles.stage}>
        <PageGallery pages={[page]} index={0} />
      </View>
      <TextInput
        multiline
        autoFocus
        aria-label={t('viewer.pageText')}
        autoCorrect={false}
        autoCapitalize="none"
        textAlignVertical="top"
        value={text}
        onChangeText={setText}
        style={[PAGE_TEXT_STYLE, styles.field]}
      />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  doneButton: { marginRight: 10, paddingHorizontal: SPACING.lg },
  stage: { flex: 2, backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  field: { flex: 3, padding: SPACING.lg, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
}));
