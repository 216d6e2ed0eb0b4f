import { Image, type ImageRef } from 'expo-image';

import { rotateSize } from '@/lib/vision/geometry/rotation';
import type { Box, QuarterTurns } from '@/lib/vision/geometry/types';

interface RotatedPhotoProps {
  photo: ImageRef;
  quarterTurns: QuarterTurns;
  /** Where the rotated photo lies in the parent view, in points. */
  frame: Box;
}

export function RotatedPhoto({ photo, quarterTurns, frame }: RotatedPhotoProps) {
  const { width, height } = rotateSize(frame, quarterTurns);
  const style = {
    position: 'absolute',
    left: frame.x + (frame.width - width) / 2,
    top: frame.y + (frame.height - height) / 2,
    width,
    height,
    transform: [{ rotate: `${90 * quarterTurns}deg` }],
    pointerEvents: 'none',
  } as const;
  return <Image aria-hidden source={photo} contentFit="fill" style={style} />;
}
