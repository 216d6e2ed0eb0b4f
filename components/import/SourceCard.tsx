import { StyleSheet, View } from 'react-native';

import { IconTile, Text, Touchable, type IconName } from '@/components/ui';
import { useTheme } from '@/context/theme';
import { applyOpacity, RADII, SPACING } from '@/lib/theme';

const FILL_OPACITY = 0.06;
const BORDER_OPACITY = 0.4;

interface SourceCardProps {
  icon: IconName;
  title: string;
  label: string;
  detail: string;
  onPress: () => void;
}

export function SourceCard({ icon, title, label, detail, onPress }: SourceCardProps) {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: applyOpacity(colors.primary, FILL_OPACITY),
    borderColor: applyOpacity(colors.primary, BORDER_OPACITY),
  };
  return (
    <Touchable label={label} accessibilityHint={detail} onPress={onPress} style={[styles.card, colorStyle]}>
      <IconTile icon={icon} size={56} />
      <View style={styles.texts}>
        <Text preset="heading" align="center">
          {title}
        </Text>
        <Text preset="small" color="textSecondary" align="center">
          {detail}
        </Text>
      </View>
      <View style={[styles.action, { backgroundColor: colors.primaryFill }]}>
        <Text preset="smallStrong" color="onFill" align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  texts: { gap: 2 },
  action: { minWidth: 160, padding: SPACING.md, borderRadius: RADII.button },
});
