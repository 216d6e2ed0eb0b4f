import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openScanner } from '@/components/book/book-routes';
import { PageOverlays, type PageOverlayName } from '@/components/book/PageOverlays';
import { Header, IconButton, Screen, useOverlay } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import type { Book } from '@/lib/database/schema';
import type { PageSummary } from '@/lib/features/books/page-queries';

import { PageComparison } from './PageComparison';
import { PageGallery } from './PageGallery';
import { PageStatusBanner } from './PageStatusBanner';
import { PageTextEditor } from './PageTextEditor';
import { PageTextPanel } from './PageTextPanel';
import { PageToolbar } from './PageToolbar';
import { useCurrentPage } from './use-current-page';

type ViewerMode = 'image' | 'text' | 'compare';

interface PageViewerProps {
  book: Book;
  pages: PageSummary[];
  initialPageId: string;
  /** Its matches are highlighted. */
  query: string;
}

export function PageViewer({ book, pages, initialPageId, query }: PageViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { page, showPageAt } = useCurrentPage(pages, initialPageId);
  const [mode, setMode] = useState<ViewerMode>('image');
  const [textToEdit, setTextToEdit] = useState<string | null>(null);
  const overlay = useOverlay<PageOverlayName, PageSummary>();

  if (textToEdit !== null) {
    return <PageTextEditor page={page} initialText={textToEdit} onClose={() => setTextToEdit(null)} />;
  }

  const toggleMode = (toggledMode: ViewerMode) => setMode(mode === toggledMode ? 'image' : toggledMode);
  const canCompare = page.processedImagePath !== null;
  const header = (
    <Header
      title={t('viewer.title', { number: page.index + 1, pageCount: pages.length })}
      subtitle={book.title}
      actions={
        <>
          <IconButton
            icon="chevron-left"
            label={t('viewer.previousPage')}
            disabled={page.index === 0}
            onPress={() => showPageAt(page.index - 1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('viewer.nextPage')}
            disabled={page.index === pages.length - 1}
            onPress={() => showPageAt(page.index + 1)}
          />
        </>
      }
    />
  );
  const toolbar = (
    <PageToolbar
      tools={[
        {
          label: t('viewer.text'),
          icon: 'text-box-outline',
          isActive: mode === 'text',
          onPress: () => toggleMode('text'),
        },
        {
          label: t('viewer.crop'),
          icon: 'crop',
          onPress: () =>
            router.push({ pathname: '/books/[bookId]/crop', params: { bookId: book.id, pageId: page.id } }),
        },
        {
          label: t('viewer.compare'),
          icon: 'compare',
          isActive: mode === 'compare',
          disabled: !canCompare,
          onPress: () => toggleMode('compare'),
        },
        {
          label: t('viewer.retake'),
          icon: 'camera-retake-outline',
          onPress: () =>
            page.hasCorrection
              ? overlay.open('retake', page)
              : openScanner(book.id, { retakePageId: page.id }),
        },
        { label: t('viewer.more'), icon: 'dots-horizontal', onPress: () => overlay.open('menu', page) },
      ]}
    />
  );

  return (
    <Screen header={header} footer={toolbar}>
      <View style={styles.stage}>
        <PageStatusBanner page={page} onReview={mode === 'text' ? undefined : () => setMode('text')} />
        {mode === 'compare' && canCompare ? (
          <PageComparison key={page.id} pageId={page.id} />
        ) : (
          <PageGallery pages={pages} index={page.index} query={query} onIndexChange={showPageAt} />
        )}
      </View>
      {mode === 'text' && (
        <PageTextPanel key={page.id} pageId={page.id} query={query} onEdit={setTextToEdit} />
      )}
      <PageOverlays book={book} overlay={overlay} />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({ stage: { flex: 1, backgroundColor: colors.card } }));
