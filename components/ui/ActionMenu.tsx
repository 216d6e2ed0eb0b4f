import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useActionAfterClose } from './use-action-after-close';

export interface MenuAction {
  label: string;
  icon: IconName;
  /** Runs after the menu is gone, so it may navigate or open a dialog. */
  onPress: () => void;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  const { closeThenRun, runPendingAction } = useActionAfterClose(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onClosed={runPendingAction}>
      <View role="menu">
        {actions
          .filter((action) => !action.isHidden)
          .map(({ label, icon, onPress, isDestructive }) => (
            <Touchable
              key={label}
              role="menuitem"
              label={label}
              onPress={() => closeThenRun(onPress)}
              style={styles.row}
            >
              <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} />
              <Text preset="bodyMedium" color={isDestructive ? 'error' : 'text'} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  label: { flex: 1 },
});
