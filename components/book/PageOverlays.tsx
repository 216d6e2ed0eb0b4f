import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  ConfirmDialog,
  reportOutcome,
  showToast,
  type MenuAction,
  type OverlayState,
} from '@/components/ui';
import { useServices } from '@/context/services';
import type { Book } from '@/lib/database/schema';
import { setCoverPage } from '@/lib/features/books/book-changes';
import { requeuePage } from '@/lib/features/books/page-changes';
import { deletePages, movePage } from '@/lib/features/books/page-order';
import type { PageSummary } from '@/lib/features/books/page-queries';

import { openScanner } from './book-routes';
import { PageNumberSheet } from './PageNumberSheet';

export type PageOverlayName = 'menu' | 'move' | 'retake' | 'delete';

interface PageOverlaysProps {
  book: Book;
  overlay: OverlayState<PageOverlayName, PageSummary>;
}

/** One page's menu, and the sheets and dialogs that it leads to. */
export function PageOverlays({ book, overlay: { subject: page, open, getProps } }: PageOverlaysProps) {
  const { t } = useTranslation();
  const services = useServices();
  if (!page) return null;

  const number = page.index + 1;
  const startRetake = () => openScanner(book.id, { retakePageId: page.id });
  const actions: MenuAction[] = [
    {
      label: t('book.retry'),
      icon: 'refresh',
      isHidden: page.state !== 'failed',
      onPress: () => reportOutcome(requeuePage(services, page.id)),
    },
    {
      label: t('book.retake'),
      icon: 'camera-retake-outline',
      onPress: page.hasCorrection ? () => open('retake', page) : startRetake,
    },
    {
      label: t('book.insertAfter'),
      icon: 'file-plus-outline',
      onPress: () => openScanner(book.id, { insertIndex: page.index + 1 }),
    },
    {
      label: t('book.moveToPage'),
      icon: 'swap-horizontal',
      isHidden: book.pageCount < 2,
      onPress: () => open('move', page),
    },
    {
      label: t('book.useAsCover'),
      icon: 'book-outline',
      isHidden: page.thumbnailPath === null,
      onPress: () => reportOutcome(setCoverPage(services, page.id), t('book.coverChanged')),
    },
    {
      label: t('book.deletePage'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => open('delete', page),
    },
  ];

  return (
    <>
      <ActionMenu
        {...getProps('menu')}
        title={t('common.pageNumber', { number })}
        subtitle={page.errorMessage ?? undefined}
        actions={actions}
      />
      <PageNumberSheet
        {...getProps('move')}
        title={t('book.moveTitle', { number })}
        submitLabel={t('book.move')}
        pageCount={book.pageCount}
        onSubmit={async (targetIndex) => {
          await movePage(services, page.id, targetIndex);
          showToast(t('book.moved', { number: targetIndex + 1 }));
        }}
      />
      <ConfirmDialog
        {...getProps('retake')}
        icon="camera-retake-outline"
        title={t('book.retakeTitle')}
        message={t('book.retakeMessage')}
        confirmLabel={t('book.retake')}
        onConfirm={startRetake}
      />
      <ConfirmDialog
        {...getProps('delete')}
        isDestructive
        icon="trash-can-outline"
        title={t('book.deletePageTitle', { number })}
        message={t('book.deletePageMessage')}
        confirmLabel={t('library.delete')}
        onConfirm={() => reportOutcome(deletePages(services, [page.id]), t('book.pageDeleted'))}
      />
    </>
  );
}
