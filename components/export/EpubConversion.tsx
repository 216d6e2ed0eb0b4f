import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar, Screen } from '@/components/ui';
import { useServices } from '@/context/services';
import { useExportFlow } from '@/hooks/use-export-flow';
import type { BookSummary } from '@/lib/features/books/book-queries';
import { createBookDraft } from '@/lib/features/export/epub-source';
import { discardFiles } from '@/lib/features/storage/file-cleanup';
import { SPACING } from '@/lib/theme';

import { EpubDetailsScreen } from './EpubDetailsScreen';
import { EpubHeader } from './EpubHeader';
import { EpubSourceScreen } from './EpubSourceScreen';
import { showJobEndToast } from './job-end-toast';
import { JobActions } from './JobActions';
import { JobStatus } from './JobStatus';

/** Leads from the source through the details to the job. With a `book`, the source is already chosen. */
export function EpubConversion({ book }: { book?: BookSummary }) {
  const { fileStore } = useServices();
  const flow = useExportFlow({ kind: 'epub', bookId: book?.id, onEndAfterClose: showJobEndToast });
  const [draft, setDraft] = useState(book ? createBookDraft(book) : null);
  const pickedPdfPath = draft?.source.type === 'pdf' ? draft.source.sourcePath : null;
  const job = flow.currentJob;

  // The job has taken the picked PDF over, so after the job the user starts from the source again.
  if (job && pickedPdfPath) setDraft(null);

  useEffect(() => {
    if (pickedPdfPath) return () => void discardFiles(fileStore, [pickedPdfPath]);
  }, [fileStore, pickedPdfPath]);

  if (job) {
    const footer = (
      <ActionBar>
        <JobActions flow={flow} job={job} />
      </ActionBar>
    );
    return (
      <Screen isScrollable header={<EpubHeader />} footer={footer}>
        <View style={styles.status}>
          <JobStatus flow={flow} job={job} />
        </View>
      </Screen>
    );
  }
  if (!draft) return <EpubSourceScreen flow={flow} onChoose={setDraft} />;
  return (
    <EpubDetailsScreen
      flow={flow}
      draft={draft}
      onChange={setDraft}
      onChangeSource={book ? undefined : () => setDraft(null)}
    />
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg } });
