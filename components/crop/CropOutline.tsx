import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/context/theme';
import type { Box, Point } from '@/lib/vision/geometry/types';

const SCRIM_OPACITY = 0.55;
const HANDLE_RADIUS = 12;

interface CropOutlineProps {
  /** The picture's position in the parent view. Both props are in points. */
  frame: Box;
  corners: Point[];
  hasHandles?: boolean;
}

/** Fills its parent, and dims the picture outside `corners`. */
export function CropOutline({
  frame: { x, y, width, height },
  corners,
  hasHandles = false,
}: CropOutlineProps) {
  const { colors } = useTheme();
  const outline = `M${corners.map((corner) => `${corner.x} ${corner.y}`).join('L')}Z`;
  return (
    <Svg width="100%" height="100%" style={styles.overlay}>
      <Path
        d={`M${x} ${y}h${width}v${height}h${-width}Z${outline}`}
        fillRule="evenodd"
        fill="black"
        fillOpacity={SCRIM_OPACITY}
      />
      <Path d={outline} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
      {hasHandles &&
        corners.map((corner, index) => (
          <Circle
            key={index}
            cx={corner.x}
            cy={corner.y}
            r={HANDLE_RADIUS}
            fill={colors.primaryFill}
            fillOpacity={0.55}
            stroke={colors.onFill}
            strokeWidth={2.5}
          />
        ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', pointerEvents: 'none' } });
