import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { SPACING, type Tone } from '@/lib/theme';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { navigateBack } from './navigation';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the back button. */
  leading?: ReactNode;
  onBack?: () => void;
  /** One or two icon buttons. */
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  icon,
  tone,
  leading,
  onBack = navigateBack,
  actions,
}: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {leading ?? <IconButton icon="arrow-left" label={t('common.back')} onPress={() => onBack()} />}
      {icon && <IconTile icon={icon} tone={tone} size={32} />}
      <View style={styles.titles}>
        <Text role="heading" preset="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text preset="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 60,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { flex: 1, marginLeft: 6 },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
