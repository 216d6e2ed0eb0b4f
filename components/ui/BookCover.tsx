import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { DURATIONS_MS, PAGE_SHADOW, RADII } from '@/lib/theme';

import { Icon } from './Icon';

const COVER_ASPECT_RATIO = 64 / 90;

interface BookCoverProps {
  /** From `fileStore.getUri`. Without one, the cover is plain cloth. */
  uri?: string | null;
  width?: number;
}

export function BookCover({ uri, width = 64 }: BookCoverProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cover, { width, height: width / COVER_ASPECT_RATIO }]}>
      <View style={styles.clip}>
        {uri ? (
          <Image
            source={{ uri }}
            recyclingKey={uri}
            cachePolicy="memory"
            contentFit="cover"
            transition={DURATIONS_MS.stateChange}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="book-open-page-variant-outline" size={width * 0.4} color="primary" />
        )}
        <View style={[styles.crease, { left: width * 0.06 }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { borderRadius: RADII.page, backgroundColor: colors.primarySoft, boxShadow: PAGE_SHADOW },
  clip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.page,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  crease: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    borderLeftWidth: 1,
    borderLeftColor: 'rgba(0, 0, 0, 0.14)',
    backgroundColor: 'rgba(255, 255, 255, 0.18)',
  },
}));
