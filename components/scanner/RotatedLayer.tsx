import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Size } from '@/lib/vision/geometry/types';

import { useScanState } from './scan-session-context';

interface RotatedLayerProps {
  /** The size of the parent, which the layer covers. */
  size: Size;
  /** Receives the layer's size as a reader of the book sees it. */
  children(uprightSize: Size): ReactNode;
}

/** Lays its content out for a reader who sees a sideways book upright. */
export function RotatedLayer({ size, children }: RotatedLayerProps) {
  const rotation = useScanState((state) => state.rotation);
  const { width, height } = rotation === 0 ? size : { width: size.height, height: size.width };
  return (
    <View
      style={{
        position: 'absolute',
        left: (size.width - width) / 2,
        top: (size.height - height) / 2,
        width,
        height,
        transform: [{ rotate: `${rotation}deg` }],
        pointerEvents: 'none',
      }}
    >
      {children({ width, height })}
    </View>
  );
}
