import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';
import { getTint, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';

const TINT_OPACITY = { light: 0.11, dark: 0.17 };

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 36 }: IconTileProps) {
  const { scheme } = useTheme();
  const backgroundColor = getTint(tone, TINT_OPACITY[scheme]);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.27, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
