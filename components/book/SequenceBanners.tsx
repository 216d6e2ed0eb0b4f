import { useTranslation } from 'react-i18next';

import { Banner, reportOutcome } from '@/components/ui';
import { useServices } from '@/context/services';
import { useSequenceWarnings } from '@/hooks/use-sequence-warnings';
import { dismissSequenceWarning } from '@/lib/features/books/book-changes';
import type { BookSummary } from '@/lib/features/books/book-queries';
import type { PageSummary } from '@/lib/features/books/page-queries';
import type { DuplicatePageWarning, MissingPagesWarning } from '@/lib/text/page-sequence';

import { openScanner } from './book-routes';

/** Further warnings appear as these are resolved, so the banners never push the pages off the screen. */
const MAX_BANNER_COUNT = 2;

interface SequenceBannersProps {
  book: BookSummary;
  pages: PageSummary[];
  onDeletePage: (page: PageSummary) => void;
}

export function SequenceBanners({ book, pages, onDeletePage }: SequenceBannersProps) {
  const { t } = useTranslation();
  const services = useServices();
  const warnings = useSequenceWarnings(book);

  function describeMissingPages({ firstNumber, lastNumber, insertIndex }: MissingPagesWarning) {
    const count = lastNumber - firstNumber + 1;
    return {
      message: t('book.missingPages', { count, first: firstNumber, last: lastNumber }),
      action: {
        label: t('book.scanMissing', { count }),
        onPress: () => openScanner(book.id, { insertIndex }),
      },
    };
  }

  function describeDuplicate({ pageId, pageIndex, originalPageIndex }: DuplicatePageWarning) {
    const page = pages.find(({ id }) => id === pageId);
    return {
      message: t('book.duplicatePage', { number: pageIndex + 1, originalNumber: originalPageIndex + 1 }),
      action: page && { label: t('book.remove'), onPress: () => onDeletePage(page) },
    };
  }

  return warnings
    .slice(0, MAX_BANNER_COUNT)
    .map((warning) => (
      <Banner
        key={warning.key}
        kind="warning"
        {...(warning.kind === 'missingPages' ? describeMissingPages(warning) : describeDuplicate(warning))}
        onDismiss={() => reportOutcome(dismissSequenceWarning(services, book.id, warning.key))}
      />
    ));
}
