import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  title?: string;
  message?: string;
}

/** Asks before unsaved input is dropped. */
export function DiscardDialog({ title, message, ...props }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      icon="close-circle-outline"
      title={title ?? t('common.discardTitle')}
      message={message ?? t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
    />
  );
}
