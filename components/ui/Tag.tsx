import { StyleSheet, View } from 'react-native';

import { getTint, SPACING, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A small tinted label. It is not a control. */
export function Tag({ text, icon, tone = 'primary' }: { text: string; icon?: IconName; tone?: Tone }) {
  return (
    <View style={[styles.tag, { backgroundColor: getTint(tone, 0.13) }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text preset="captionStrong" color={tone} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 6,
  },
  text: { flexShrink: 1 },
});
