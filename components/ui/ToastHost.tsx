import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStylesHook, ThemeProvider } from '@/context/theme';
import { RADII, SPACING } from '@/lib/theme';

import { Icon } from './Icon';
import { STATUS_APPEARANCES, type StatusKind } from './status-appearances';
import { Text } from './Text';

/** Keeps a toast below the header, whose buttons stay usable. */
const HEADER_CLEARANCE = 68;

function ToastCard({ kind, message }: { kind: StatusKind; message?: string }) {
  const styles = useStyles();
  const { icon, tone } = STATUS_APPEARANCES[kind];
  if (!message) return null;
  return (
    <View style={styles.toast}>
      <Icon name={icon} size={20} color={tone} />
      <Text preset="bodyMedium" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1 }) => <ToastCard kind="info" message={text1} />,
  success: ({ text1 }) => <ToastCard kind="success" message={text1} />,
  warning: ({ text1 }) => <ToastCard kind="warning" message={text1} />,
  error: ({ text1 }) => <ToastCard kind="error" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // A light toast would be lost among the light cards.
  const toast = (
    <ThemeProvider scheme="dark">
      <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />
    </ThemeProvider>
  );
  // iOS presents modals above the root view.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
  }
  return toast;
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 6px 20px rgba(2, 6, 23, 0.2)',
  },
  message: { flexShrink: 1 },
}));
