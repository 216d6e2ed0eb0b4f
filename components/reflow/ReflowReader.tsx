import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, IconButton, showErrorToast } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import type { ReadableBook } from '@/lib/features/listening/readable-book';
import { updateSettings } from '@/lib/features/settings/settings';
import { getTextPosition, type Paragraph } from '@/lib/text/book-text';
import { RADII } from '@/lib/theme';

import { BookTextList } from './BookTextList';
import { ParagraphText } from './ParagraphText';
import { useBookTextList, type TextAnchor } from './use-book-text-list';

const MIN_FONT_SIZE = 14;
const MAX_FONT_SIZE = 30;
const FONT_SIZE_STEP = 2;

export function ReflowReader({ book, fontSize }: { book: ReadableBook; fontSize: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const controller = useBookTextList(book);
  /** The text that stays at the top while the font size changes. */
  const resizeAnchor = useRef<TextAnchor | null>(null);

  function changeFontSize(step: number) {
    resizeAnchor.current = controller.findTopAnchor();
    updateSettings(services, { readerFontSize: fontSize + step }).catch(showErrorToast);
  }

  function restoreAnchor(paragraph: Paragraph) {
    const anchor = resizeAnchor.current;
    if (anchor?.paragraph !== paragraph) return;
    resizeAnchor.current = null;
    const list = controller.listRef.current;
    if (!list || list.getAbsoluteLastScrollOffset() <= 0) return;
    void list.scrollToIndex({ index: paragraph.pageIndex, viewOffset: controller.getOffsetInItem(anchor) });
  }

  function listenFromTop() {
    const anchor = controller.findTopAnchor();
    const position = anchor
      ? getTextPosition(anchor.paragraph, anchor.textOffset)
      : book.sentences.findLast();
    if (!position) return;
    const pageId = book.pages[position.pageIndex].id;
    router.push(`/books/${book.id}/listen?pageId=${pageId}&charOffset=${position.charOffset}`);
  }

  return (
    <>
      <BookTextList
        book={book}
        controller={controller}
        onParagraphLayout={restoreAnchor}
        onMarkerPress={(pageId) => router.push(`/books/${book.id}/page?pageId=${pageId}`)}
        renderParagraph={(paragraph) => (
          <ParagraphText selectable paragraph={paragraph} fontSize={fontSize}>
            {paragraph.text}
          </ParagraphText>
        )}
      />
      <ActionBar>
        <View role="group" aria-label={t('listen.textSize')} style={styles.sizeButtons}>
          <IconButton
            icon="format-font-size-decrease"
            label={t('listen.smallerText')}
            disabled={fontSize <= MIN_FONT_SIZE}
            onPress={() => changeFontSize(-FONT_SIZE_STEP)}
          />
          <View style={styles.divider} />
          <IconButton
            icon="format-font-size-increase"
            label={t('listen.largerText')}
            disabled={fontSize >= MAX_FONT_SIZE}
            onPress={() => changeFontSize(FONT_SIZE_STEP)}
          />
        </View>
        <Button
          label={t('listen.listenFromHere')}
          icon="headphones"
          variant="listening"
          isStretched
          onPress={listenFromTop}
        />
      </ActionBar>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  sizeButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  divider: { width: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));
