import { BookCover, IconTile } from '@/components/ui';
import { useServices } from '@/context/services';
import type { BookSummary } from '@/lib/features/books/book-queries';

const ARTWORK_WIDTH = 48;

/** Shows the cover of `book`, or a file icon for an external PDF. */
export function SourceArtwork({ book }: { book?: BookSummary | null }) {
  const { fileStore } = useServices();
  if (!book) return <IconTile icon="file-document-outline" size={ARTWORK_WIDTH} />;
  return (
    <BookCover uri={book.coverImagePath && fileStore.getUri(book.coverImagePath)} width={ARTWORK_WIDTH} />
  );
}
