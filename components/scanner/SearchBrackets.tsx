import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/context/theme';
import type { Box, Size } from '@/lib/vision/geometry/types';

import { FadingLayer } from './FadingLayer';
import { useScanState } from './scan-session-context';

const GUIDE_ASPECTS = { spread: 0.76, single: 1.414 };
/** The guide stays within these fractions of the viewfinder, clear of the hint. */
const GUIDE_EXTENT = { width: 0.88, height: 0.74 };
const ARM_LENGTH = 32;
const CORNER_RADIUS = 12;

function formatBracketsPath({ x, y, width, height }: Box): string {
  const formatBracket = (cornerX: number, cornerY: number, inwardX: number, inwardY: number) =>
    `M${cornerX} ${cornerY + inwardY * ARM_LENGTH}V${cornerY + inwardY * CORNER_RADIUS}` +
    `Q${cornerX} ${cornerY} ${cornerX + inwardX * CORNER_RADIUS} ${cornerY}H${cornerX + inwardX * ARM_LENGTH}`;
  return [
    formatBracket(x, y, 1, 1),
    formatBracket(x + width, y, -1, 1),
    formatBracket(x + width, y + height, -1, -1),
    formatBracket(x, y + height, 1, -1),
  ].join('');
}

/** Marks where the book should lie, until one is found. */
export function SearchBrackets({ size }: { size: Size }) {
  const { colors } = useTheme();
  const mode = useScanState((state) => state.rules.mode);
  const isSideways = useScanState((state) => state.rotation !== 0);
  const isVisible = useScanState(({ rules }) => ['searching', 'tooFar'].includes(rules.detection.status));
  const aspect = isSideways ? 1 / GUIDE_ASPECTS[mode] : GUIDE_ASPECTS[mode];
  const width = Math.min(size.width * GUIDE_EXTENT.width, (size.height * GUIDE_EXTENT.height) / aspect);
  const height = width * aspect;
  const box = { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
  const spinePath = isSideways
    ? `M${box.x} ${size.height / 2}h${width}`
    : `M${size.width / 2} ${box.y}v${height}`;

  return (
    <FadingLayer isVisible={isVisible}>
      <Svg {...size} fill="none" stroke={colors.onFill} strokeLinecap="round">
        <Path d={formatBracketsPath(box)} strokeWidth={3.5} />
        {mode === 'spread' && <Path d={spinePath} strokeWidth={1.5} strokeDasharray="2 8" opacity={0.6} />}
      </Svg>
    </FadingLayer>
  );
}
