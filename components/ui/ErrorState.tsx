import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/i18n/describe-error';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('common.loadFailed')}
      message={describeError(error)}
    >
      {onRetry && <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />}
    </EmptyState>
  );
}
