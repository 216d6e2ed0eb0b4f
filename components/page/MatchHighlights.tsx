import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePage, useTextBlocks } from '@/hooks/use-library-data';
import { getEffectiveText } from '@/lib/text/effective-text';
import { findMatchRanges } from '@/lib/text/search-normalization';
import { alignTextToBlocks, findTextBoxes } from '@/lib/text/word-alignment';
import { applyOpacity, COLORS } from '@/lib/theme';

import { getBoxStyle } from './PageImage';

/** Marks each match of `query` on a `PageImage`. */
export function MatchHighlights({ pageId, query }: { pageId: string; query: string }) {
  const { data: page } = usePage(pageId);
  const { data: blocks } = useTextBlocks(pageId);
  const text = page ? getEffectiveText(page) : '';
  const boxes = useMemo(() => {
    const ranges = findMatchRanges(text, query);
    if (!blocks || ranges.length === 0) return [];
    const lines = alignTextToBlocks(text, blocks);
    return ranges.flatMap(({ start, end }) => findTextBoxes(lines, start, end));
  }, [text, query, blocks]);

  return boxes.map((box, index) => (
    <View key={index} testID="search-match" style={[styles.match, getBoxStyle(box)]} />
  ));
}

// Paper is white in both themes, and this amber shows on it.
const styles = StyleSheet.create({
  match: { borderRadius: 2, backgroundColor: applyOpacity(COLORS.dark.warning, 0.42) },
});
