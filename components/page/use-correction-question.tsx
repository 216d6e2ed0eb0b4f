import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, useOverlay } from '@/components/ui';
import type { CorrectionChoice } from '@/lib/features/books/page-changes';

type Reprocess = (choice: CorrectionChoice) => unknown;

/** Before a corrected page is read again, asks whether its correction stays. Render `dialog`. */
export function useCorrectionQuestion(hasCorrection: boolean): {
  askThenRun(action: Reprocess): void;
  dialog: ReactNode;
} {
  const { t } = useTranslation();
  const { subject, open, getProps } = useOverlay<'question', { action: Reprocess }>();
  return {
    askThenRun: (action) => (hasCorrection ? open('question', { action }) : action({})),
    dialog: (
      <ConfirmDialog
        {...getProps('question')}
        icon="pencil-outline"
        title={t('viewer.correctionTitle')}
        message={t('viewer.correctionMessage')}
        confirmLabel={t('viewer.keepCorrection')}
        onConfirm={() => subject?.action({})}
        alternative={{
          label: t('viewer.dropCorrection'),
          onPress: () => subject?.action({ dropsCorrection: true }),
        }}
      />
    ),
  };
}
