import { Fragment } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { Text } from '@/components/ui';
import { useTheme } from '@/context/theme';
import { findMatchRanges } from '@/lib/text/search-normalization';
import { FONTS } from '@/lib/theme';

export const { pageText: PAGE_TEXT_STYLE } = StyleSheet.create({
  pageText: { fontFamily: FONTS.book, fontSize: 16, lineHeight: 25 },
});

/** Printed lines are wider than a phone, so only paragraph breaks are kept. Offsets do not change. */
function unwrapLines(text: string): string {
  return text.replace(/([^\n])\n(?!\n)/g, (_match, last: string) => last + (last === '-' ? '\u200b' : ' '));
}

/** A page's selectable text, with the matches of `query` highlighted. */
export function PageText({ text, query }: { text: string; query: string }) {
  const { colors } = useTheme();
  const ranges = findMatchRanges(text, query);
  const shownText = unwrapLines(text);
  return (
    <Text selectable style={PAGE_TEXT_STYLE}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {shownText.slice(ranges[index - 1]?.end ?? 0, start)}
          <NativeText style={{ backgroundColor: colors.highlight }}>{shownText.slice(start, end)}</NativeText>
        </Fragment>
      ))}
      {shownText.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
