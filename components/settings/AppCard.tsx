import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import appConfig from '@/app.json';
import { AppMark, Text } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import { applyOpacity, RADII, SPACING } from '@/lib/theme';

export function AppCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.markFrame}>
        <AppMark size={52} />
      </View>
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text preset="title" color="onFill">
            {t('common.appName')}
          </Text>
          <Text preset="caption" color="onFill">
            {t('settings.version', { version: appConfig.expo.version })}
          </Text>
        </View>
        <Text preset="small" color="onFill">
          {t('settings.promise')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryFill,
  },
  markFrame: { borderRadius: 14, borderWidth: 1, borderColor: applyOpacity(colors.onFill, 0.35) },
  texts: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
}));
