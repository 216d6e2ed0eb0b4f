import { createStylesHook } from '@/context/theme';
import { RADII, SPACING, type Tone } from '@/lib/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionCardProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

/** Shares the width of a row equally with its siblings. */
export function ActionCard({ label, icon, tone, disabled, onPress }: ActionCardProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} disabled={disabled} onPress={() => onPress()} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={48} />
      <Text preset="smallStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
