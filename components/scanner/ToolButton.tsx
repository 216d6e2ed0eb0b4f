import { Icon, type IconName, Text, Touchable, type TouchableProps } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import { RADII } from '@/lib/theme';

import { Rotated } from './Rotated';
import { useScanState } from './scan-session-context';

export const TOOL_BUTTON_WIDTH = 76;
/** A rotated caption runs along the button's height, which is smaller, and wraps to this width. */
const ROTATED_CONTENT_WIDTH = 48;

interface ToolButtonProps extends Omit<TouchableProps, 'children' | 'style' | 'aria-checked'> {
  icon: IconName;
  caption: string;
  /** Leave it out for a button that is not a switch or a radio button. */
  isChecked?: boolean;
}

export function ToolButton({ icon, caption, isChecked, ...props }: ToolButtonProps) {
  const styles = useStyles();
  const isRotated = useScanState((state) => state.rotation !== 0);
  const color = isChecked ? 'primary' : 'text';
  return (
    <Touchable {...props} aria-checked={isChecked} style={[styles.button, isChecked && styles.checked]}>
      <Rotated style={[styles.content, isRotated && styles.rotatedContent]}>
        <Icon name={icon} color={color} />
        <Text preset="caption" color={color} align="center" maxFontSizeMultiplier={1.15}>
          {caption}
        </Text>
      </Rotated>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { flex: 1, width: TOOL_BUTTON_WIDTH, justifyContent: 'center', borderRadius: RADII.card },
  checked: { backgroundColor: colors.primarySoft },
  content: { alignItems: 'center', gap: 2 },
  rotatedContent: { width: ROTATED_CONTENT_WIDTH, alignSelf: 'center' },
}));
