import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReadableBook, ReadablePage } from '@/lib/features/listening/readable-book';
import type { Paragraph } from '@/lib/text/book-text';
import { SPACING } from '@/lib/theme';

import { PageMarker } from './PageMarker';
import { getParagraphKey, type BookTextListController } from './use-book-text-list';

type ScrollProps = Pick<
  FlashListProps<ReadablePage>,
  'initialScrollIndex' | 'onLoad' | 'onScroll' | 'onScrollBeginDrag'
>;

interface BookTextListProps extends ScrollProps {
  book: ReadableBook;
  controller: BookTextListController;
  renderParagraph: (paragraph: Paragraph) => ReactNode;
  onParagraphLayout?: (paragraph: Paragraph) => void;
  onMarkerPress?: (pageId: string) => void;
}

/** A book's text. Each item is a page's marker and the paragraphs that start on it, so only visible pages are analysed. */
export function BookTextList({
  book,
  controller: { listRef, recordLayout },
  renderParagraph,
  onParagraphLayout,
  onMarkerPress,
  ...scrollProps
}: BookTextListProps) {
  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      data={book.pages}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      renderItem={({ index: pageIndex }) => (
        <View style={styles.page}>
          <PageMarker book={book} pageIndex={pageIndex} onPress={onMarkerPress} />
          {book.text.getParagraphs(pageIndex).map((paragraph, paragraphIndex) => (
            <View
              key={getParagraphKey(book, paragraph)}
              style={paragraphIndex > 0 && (paragraph.isHeading ? styles.heading : styles.paragraph)}
              onLayout={({ nativeEvent }) => {
                recordLayout(paragraph, nativeEvent.layout);
                onParagraphLayout?.(paragraph);
              }}
            >
              {renderParagraph(paragraph)}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 2 * SPACING.xl },
  page: {
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
  },
  paragraph: { marginTop: SPACING.lg },
  heading: { marginTop: SPACING.xl },
});
