import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/context/theme';
import type { Box } from '@/lib/vision/geometry/types';

const PLACEHOLDER_LINE_COUNT = 7;
const BADGE_INSET = 14;

export type PagePreviewStatus = 'empty' | 'stabilizing' | 'detected' | 'captured' | 'unused';

function formatPlaceholderLines({ width, height }: Box): string {
  return Array.from({ length: PLACEHOLDER_LINE_COUNT }, (_, index) => {
    const lineWidth = index === PLACEHOLDER_LINE_COUNT - 1 ? 0.36 : 0.64;
    return `M${0.18 * width} ${height * (0.2 + 0.1 * index)}h${lineWidth * width}`;
  }).join('');
}

/** Frames one page of the preview strip, or stands in for it. */
export const PreviewOverlay = memo(function PreviewOverlay({
  status,
  ...box
}: Box & { status: PagePreviewStatus }) {
  const { colors } = useTheme();
  const { x, y, width, height } = box;
  const frameStyles = {
    empty: { fill: colors.card, stroke: colors.border, strokeWidth: 1 },
    stabilizing: { fill: 'none', stroke: colors.primary, strokeWidth: 2 },
    detected: { fill: 'none', stroke: colors.success, strokeWidth: 2 },
    captured: { fill: 'none', stroke: colors.success, strokeWidth: 2 },
    unused: { fill: colors.screen, fillOpacity: 0.75, stroke: colors.border, strokeWidth: 2 },
  };

  return (
    <Svg width={width + 2} height={height + 2} style={[styles.overlay, { left: x - 1, top: y - 1 }]}>
      <G transform="translate(1 1)" strokeLinecap="round" strokeLinejoin="round">
        <Rect width={width} height={height} rx={3} {...frameStyles[status]} />
        {status === 'empty' && (
          <Path d={formatPlaceholderLines(box)} stroke={colors.border} strokeWidth={3} />
        )}
        {status === 'captured' && (
          <G transform={`translate(${width - BADGE_INSET} ${height - BADGE_INSET})`}>
            <Circle r={10} fill={colors.success} />
            <Path d="M-4.5 0l3 3.2l6-6.4" fill="none" stroke={colors.screen} strokeWidth={2.2} />
          </G>
        )}
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({ overlay: { position: 'absolute' } });
