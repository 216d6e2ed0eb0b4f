import { Text, type TextProps } from '@/components/ui';
import { useTheme } from '@/context/theme';
import type { Excerpt } from '@/lib/features/search/search-library';

export function HighlightedText({ excerpt, preset, ...props }: TextProps & { excerpt: Excerpt }) {
  const { colors } = useTheme();
  return (
    <Text {...props} preset={preset} numberOfLines={2}>
      {excerpt.before}
      <Text preset={preset} style={{ backgroundColor: colors.highlight }}>
        {excerpt.match}
      </Text>
      {excerpt.after}
    </Text>
  );
}
