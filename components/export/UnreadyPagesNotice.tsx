import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, SegmentedControl } from '@/components/ui';
import { useUnfinishedImport } from '@/hooks/use-import-status';
import type { PageSummary } from '@/lib/features/books/page-queries';
import { formatPageRange } from '@/lib/features/export/page-range';
import type { PageReadiness } from '@/lib/features/export/page-readiness';
import type { UnreadyPagePolicy } from '@/lib/features/export/types';
import { SPACING } from '@/lib/theme';

const POLICIES: UnreadyPagePolicy[] = ['wait', 'omit'];

interface UnreadyPagesNoticeProps {
  bookId: string;
  readiness: PageReadiness;
  policy: UnreadyPagePolicy;
  onPolicyChange: (policy: UnreadyPagePolicy) => void;
}

const describePages = (pages: PageSummary[]) => ({
  count: pages.length,
  pages: formatPageRange(pages.map(({ index }) => index)),
});

export function UnreadyPagesNotice({ bookId, readiness, policy, onPolicyChange }: UnreadyPagesNoticeProps) {
  const { t } = useTranslation();
  const { data: unfinishedImport } = useUnfinishedImport(bookId);
  const { pending, failed } = readiness;
  return (
    <>
      {unfinishedImport && (
        <Banner
          kind="warning"
          message={t('export.unready.notImported', { count: unfinishedImport.remainingPageCount })}
        />
      )}
      {pending.length > 0 && (
        <Banner icon="timer-sand" message={t('export.unready.pending', describePages(pending))}>
          <View style={styles.choice}>
            <SegmentedControl
              label={t('export.unready.label')}
              options={POLICIES.map((value) => ({ value, label: t(`export.unready.${value}`) }))}
              value={policy}
              onChange={onPolicyChange}
            />
          </View>
        </Banner>
      )}
      {failed.length > 0 && (
        <Banner kind="warning" message={t('export.unready.failed', describePages(failed))} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ choice: { marginTop: SPACING.xs } });
