import type { ImageRef } from 'expo-image';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { RotatedPhoto } from '@/components/page/RotatedPhoto';
import { createStylesHook, useTheme } from '@/context/theme';
import { SPACING } from '@/lib/theme';
import { clamp } from '@/lib/vision/geometry/statistics';
import type { Box, Point, QuarterTurns } from '@/lib/vision/geometry/types';

const DIAMETER = 120;
const RADIUS = DIAMETER / 2;
const ZOOM = 3;
/** From the corner to the magnifier's centre, so that the finger does not cover it. */
const FINGER_CLEARANCE = 104;
const CROSSHAIR_RADIUS = 12;

interface MagnifierProps {
  photo: ImageRef;
  quarterTurns: QuarterTurns;
  /** The photo's position in the parent view. */
  frame: Box;
  focus: Point;
  areaWidth: number;
}

/** Above the finger, or beside it near the top of the view. */
function getMagnifierCenter(focus: Point, areaWidth: number): Point {
  const minOffset = RADIUS + SPACING.xs;
  const y = focus.y - FINGER_CLEARANCE;
  if (y >= minOffset) return { x: clamp(focus.x, minOffset, areaWidth - minOffset), y };
  return { x: focus.x + (focus.x < areaWidth / 2 ? FINGER_CLEARANCE : -FINGER_CLEARANCE), y: minOffset };
}

export function Magnifier({ photo, quarterTurns, frame, focus, areaWidth }: MagnifierProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const center = getMagnifierCenter(focus, areaWidth);
  const zoomedFrame = {
    x: RADIUS - (focus.x - frame.x) * ZOOM,
    y: RADIUS - (focus.y - frame.y) * ZOOM,
    width: frame.width * ZOOM,
    height: frame.height * ZOOM,
  };
  const start = RADIUS - CROSSHAIR_RADIUS;
  return (
    <View testID="magnifier" style={[styles.lens, { left: center.x - RADIUS, top: center.y - RADIUS }]}>
      <RotatedPhoto photo={photo} quarterTurns={quarterTurns} frame={zoomedFrame} />
      <Svg width={DIAMETER} height={DIAMETER} style={styles.marks}>
        <Path
          d={`M${start} ${RADIUS}h${2 * CROSSHAIR_RADIUS}M${RADIUS} ${start}v${2 * CROSSHAIR_RADIUS}`}
          stroke={colors.primaryFill}
          strokeWidth={2}
        />
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS - 1.5} fill="none" stroke={colors.onFill} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  lens: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.screen,
    pointerEvents: 'none',
  },
  marks: { position: 'absolute' },
}));
