import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import { SPACING } from '@/lib/theme';

interface Tool {
  label: string;
  icon: IconName;
  onPress(): void;
  /** Set only for a tool that toggles. */
  isActive?: boolean;
  disabled?: boolean;
}

export function PageToolbar({ tools }: { tools: Tool[] }) {
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {tools.map(({ label, icon, onPress, isActive, disabled }) => (
        <Touchable
          key={label}
          label={label}
          aria-expanded={isActive}
          disabled={disabled}
          onPress={onPress}
          style={styles.tool}
        >
          <View style={[styles.iconBackground, isActive && styles.activeIconBackground]}>
            <Icon name={icon} color={isActive ? 'primary' : 'text'} />
          </View>
          <Text
            preset={isActive ? 'captionStrong' : 'caption'}
            color={isActive ? 'primary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: { flexDirection: 'row', padding: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
  tool: { flex: 1, alignItems: 'center', gap: 2 },
  iconBackground: { paddingHorizontal: SPACING.lg, paddingVertical: 5, borderRadius: 16, overflow: 'hidden' },
  activeIconBackground: { backgroundColor: colors.primarySoft },
}));
