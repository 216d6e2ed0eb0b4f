import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RefusalCard } from '@/components/import/RefusalCard';
import { Banner, Card, CardRow, IconTile, Screen, Section, Spinner, Text } from '@/components/ui';
import { useServices } from '@/context/services';
import type { ExportFlow } from '@/hooks/use-export-flow';
import { useBooks } from '@/hooks/use-library-data';
import { toAppError } from '@/lib/errors';
import { createBookDraft, pickPdfDraft, type EpubDraft } from '@/lib/features/export/epub-source';
import { MAX_IMPORT_PAGE_COUNT } from '@/lib/features/import/render-pdf';
import { describeError } from '@/lib/i18n/describe-error';
import { SPACING } from '@/lib/theme';

import { EpubHeader } from './EpubHeader';
import { PreviousJob } from './PreviousJob';
import { SourceArtwork } from './SourceArtwork';

interface EpubSourceScreenProps {
  flow: ExportFlow;
  onChoose: (draft: EpubDraft | null) => void;
}

export function EpubSourceScreen({ flow, onChoose }: EpubSourceScreenProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { data: books, error: booksError } = useBooks('updated');
  const picking = useMutation({
    mutationFn: () => pickPdfDraft(services),
    onSuccess: (draft) => onChoose(draft),
  });

  const listHeader = (
    <View style={styles.listHeader}>
      {picking.error && (
        <RefusalCard error={toAppError(picking.error, 'pdfUnreadable')} onDismiss={picking.reset} />
      )}
      {booksError && <Banner kind="error" message={describeError(booksError)} />}
      <PreviousJob flow={flow} />
      <CardRow
        tone="primary"
        title={t(picking.isPending ? 'export.epub.checkingPdf' : 'export.epub.choosePdf')}
        subtitle={t('export.epub.choosePdfHint', { limit: MAX_IMPORT_PAGE_COUNT })}
        leading={<IconTile icon="folder-open-outline" size={48} />}
        trailing={picking.isPending && <Spinner />}
        onPress={picking.isPending ? undefined : picking.mutate}
      />
      <Section title={t('export.epub.books')}>
        {books?.length === 0 && (
          <Card>
            <Text color="textSecondary">{t('export.epub.noBooks')}</Text>
          </Card>
        )}
      </Section>
    </View>
  );

  return (
    <Screen header={<EpubHeader />}>
      <FlashList
        data={books}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={listHeader}
        renderItem={({ item: book }) => (
          <View style={styles.row}>
            <CardRow
              title={book.title}
              subtitle={t('common.pageCount', { count: book.pageCount })}
              leading={<SourceArtwork book={book} />}
              onPress={() => onChoose(createBookDraft(book))}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg },
  listHeader: { gap: SPACING.xl },
  row: { paddingTop: SPACING.sm },
});
