import { Text, type TextProps } from '@/components/ui';
import type { Paragraph } from '@/lib/text/book-text';
import { TEXT_PRESETS } from '@/lib/theme';

interface ParagraphTextProps extends TextProps {
  paragraph: Paragraph;
  /** The size of body text. Headings scale with it. */
  fontSize: number;
}

export function ParagraphText({ paragraph, fontSize, ...props }: ParagraphTextProps) {
  const preset = paragraph.isHeading ? 'bookHeading' : 'book';
  const scale = fontSize / TEXT_PRESETS.book.fontSize;
  return (
    <Text
      {...props}
      role={paragraph.isHeading ? 'heading' : undefined}
      preset={preset}
      style={{
        fontSize: Math.round(TEXT_PRESETS[preset].fontSize * scale),
        lineHeight: Math.round(TEXT_PRESETS[preset].lineHeight * scale),
      }}
    />
  );
}
