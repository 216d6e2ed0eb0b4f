import { StyleSheet } from 'react-native';

import { RADII, type ColorName } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({ icon, color, iconSize = 24, style, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} style={[styles.button, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
});
