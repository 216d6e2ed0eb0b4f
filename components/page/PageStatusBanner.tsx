import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, reportOutcome } from '@/components/ui';
import { useServices } from '@/context/services';
import { requeuePage } from '@/lib/features/books/page-changes';
import type { PageSummary } from '@/lib/features/books/page-queries';
import { getPageStatus } from '@/lib/features/books/page-status';
import { SPACING } from '@/lib/theme';

export function PageStatusBanner({ page, onReview }: { page: PageSummary; onReview?: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const status = getPageStatus(page);
  if (status === 'ready') return null;

  const retryAction = {
    label: t('book.retry'),
    onPress: () => reportOutcome(requeuePage(services, page.id)),
  };
  const reviewAction = onReview && { label: t('viewer.review'), onPress: onReview };
  return (
    <View style={styles.container}>
      {status === 'pending' && <Banner icon="progress-clock" message={t('viewer.processing')} />}
      {status === 'checkText' && (
        <Banner kind="warning" message={t('viewer.checkText')} action={reviewAction} />
      )}
      {status === 'failed' && (
        <Banner
          kind="error"
          message={page.errorMessage ?? t('errors.processingFailed')}
          action={retryAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md } });
