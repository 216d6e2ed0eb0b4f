import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, Chip, ConfirmDialog, reportOutcome, Text, useOverlay } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import { usePage } from '@/hooks/use-library-data';
import { requeuePage, saveCorrectedText } from '@/lib/features/books/page-changes';
import { getEffectiveText } from '@/lib/text/effective-text';
import { MIN_TOUCH_TARGET, SPACING } from '@/lib/theme';

import { PageText } from './PageText';
import { useCorrectionQuestion } from './use-correction-question';

interface PageTextPanelProps {
  pageId: string;
  query: string;
  onEdit(text: string): void;
}

export function PageTextPanel({ pageId, query, onEdit }: PageTextPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const { data: page } = usePage(pageId);
  const hasCorrection = typeof page?.correctedText === 'string';
  const { askThenRun, dialog } = useCorrectionQuestion(hasCorrection);
  const overlay = useOverlay<'revert'>();
  if (!page) return <View style={styles.panel} />;

  const text = getEffectiveText(page);
  const isPending = page.state === 'captured' || page.state === 'processing';
  // An edit made before the first recognition would hide the recognized text.
  const isAwaitingText = isPending && page.ocrText === null && !hasCorrection;
  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Text preset="overline" color="textSecondary" numberOfLines={1} style={styles.fill}>
          {t(hasCorrection ? 'viewer.correctedText' : 'viewer.recognizedText')}
        </Text>
        {hasCorrection && (
          <Button
            isCompact
            variant="plain"
            icon="undo"
            label={t('viewer.revert')}
            onPress={() => overlay.open('revert')}
          />
        )}
      </View>
      <ScrollView style={styles.fill} contentContainerStyle={styles.content}>
        {text.trim() === '' ? (
          <Text color="textSecondary">{t(isAwaitingText ? 'viewer.textPending' : 'viewer.noText')}</Text>
        ) : (
          <PageText text={text} query={query} />
        )}
      </ScrollView>
      <View style={styles.actions}>
        <Chip
          icon="pencil-outline"
          label={t('viewer.edit')}
          disabled={isAwaitingText}
          onPress={() => onEdit(text)}
          style={styles.action}
        />
        <Chip
          icon="content-copy"
          label={t('viewer.copy')}
          disabled={text === ''}
          onPress={() => reportOutcome(setStringAsync(text), t('viewer.copied'))}
          style={styles.action}
        />
        <Chip
          icon="text-recognition"
          label={t('viewer.rerunOcr')}
          disabled={isPending}
          onPress={() => askThenRun((choice) => reportOutcome(requeuePage(services, pageId, choice)))}
          style={styles.action}
        />
      </View>
      {dialog}
      <ConfirmDialog
        {...overlay.getProps('revert')}
        isDestructive
        icon="undo"
        title={t('viewer.revertTitle')}
        message={t('viewer.revertMessage')}
        confirmLabel={t('viewer.revert')}
        onConfirm={() => reportOutcome(saveCorrectedText(services, pageId, null))}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { flex: 1.15, borderTopWidth: 1, borderTopColor: colors.border },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  fill: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: { flexGrow: 1 },
}));
