import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTint, MIN_TOUCH_TARGET, RADII, SPACING } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { STATUS_APPEARANCES, type StatusKind } from './status-appearances';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FILL_OPACITY = 0.09;
const BORDER_OPACITY = 0.28;

interface BannerProps {
  kind?: StatusKind;
  message: string;
  /** Replaces the icon of `kind`. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Shown below the message, such as a progress bar. */
  children?: ReactNode;
}

export function Banner({ kind = 'info', message, icon, action, onDismiss, children }: BannerProps) {
  const { t } = useTranslation();
  const { tone, icon: defaultIcon } = STATUS_APPEARANCES[kind];
  const colorStyle = {
    backgroundColor: getTint(tone, FILL_OPACITY),
    borderColor: getTint(tone, BORDER_OPACITY),
  };
  return (
    <View role={kind === 'error' ? 'alert' : 'status'} style={[styles.banner, colorStyle]}>
      <Icon name={icon ?? defaultIcon} size={18} color={tone} />
      <View style={styles.content}>
        <Text preset="small">{message}</Text>
        {children}
      </View>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text preset="smallStrong" color={tone} align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          iconSize={18}
          color="textSecondary"
          label={t('common.dismiss')}
          onPress={() => onDismiss()}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 6, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', maxWidth: '40%' },
  dismiss: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
