import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/context/theme';
import { SPACING } from '@/lib/theme';

interface ScreenProps {
  header?: ReactNode;
  /** Fixed at the bottom, above the keyboard: usually an `ActionBar`. */
  footer?: ReactNode;
  /** Puts `children` in a padded scroll view. Leave it off for a screen that has its own list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Keeps its content inside the safe area and above the keyboard. */
export function Screen({ header, footer, isScrollable = false, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={FOCUSED_FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Space between the keyboard and the focused field: an action bar, and the field's error. */
const FOCUSED_FIELD_CLEARANCE = 120;

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.lg },
}));
