import { Fragment, memo } from 'react';
import { Text as InlineText } from 'react-native';

import { ParagraphText } from '@/components/reflow/ParagraphText';
import { createStylesHook } from '@/context/theme';
import { usePlayerState } from '@/hooks/use-listening';
import type { ReadableBook } from '@/lib/features/listening/readable-book';
import type { Sentence } from '@/lib/text/book-sentences';
import type { Paragraph } from '@/lib/text/book-text';
import { applyOpacity } from '@/lib/theme';

const SENTENCE_TINT_OPACITY = 0.24;

function ActiveSentenceText({ text }: { text: string }) {
  const styles = useStyles();
  const word = usePlayerState((state) => state.word) ?? { start: 0, end: 0 };
  return (
    <InlineText testID="active-sentence" style={styles.sentence}>
      {text.slice(0, word.start)}
      <InlineText style={styles.word}>{text.slice(word.start, word.end)}</InlineText>
      {text.slice(word.end)}
    </InlineText>
  );
}

interface SpokenParagraphProps {
  book: ReadableBook;
  paragraph: Paragraph;
  fontSize: number;
  activeSentence: Sentence | null;
  onSentencePress: (sentence: Sentence) => void;
}

export const SpokenParagraph = memo(function SpokenParagraph({
  book,
  paragraph,
  fontSize,
  activeSentence,
  onSentencePress,
}: SpokenParagraphProps) {
  const sentences = book.sentences.getInParagraph(paragraph);
  return (
    <ParagraphText paragraph={paragraph} fontSize={fontSize}>
      {sentences.map((sentence, index) => (
        <Fragment key={sentence.start}>
          {paragraph.text.slice(sentences[index - 1]?.end ?? 0, sentence.start)}
          <InlineText suppressHighlighting onPress={() => onSentencePress(sentence)}>
            {sentence === activeSentence ? <ActiveSentenceText text={sentence.text} /> : sentence.text}
          </InlineText>
        </Fragment>
      ))}
      {paragraph.text.slice(sentences.at(-1)?.end ?? 0)}
    </ParagraphText>
  );
});

const useStyles = createStylesHook((colors) => ({
  sentence: { backgroundColor: applyOpacity(colors.listening, SENTENCE_TINT_OPACITY) },
  word: { backgroundColor: colors.listeningFill, color: colors.onFill },
}));
