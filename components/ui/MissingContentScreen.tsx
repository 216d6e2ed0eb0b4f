import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Stands in for a screen whose route, book or page does not exist. */
export function MissingContentScreen({ title, message }: { title: string; message?: string }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="book-search-outline" title={title} message={message}>
        <Button label={t('common.goToLibrary')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
