import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import { type ScanHint, selectHint } from '@/lib/features/scanning/hints';
import { applyOpacity, type ColorName, SPACING } from '@/lib/theme';

import { useScanState } from './scan-session-context';

/** A screen reader announces only hints that last, so that it does not talk over itself. */
const ANNOUNCEMENT_DELAY_MS = 400;

const HINT_ICONS: Record<ScanHint, { name: IconName; color: ColorName }> = {
  pointAtBook: { name: 'book-open-outline', color: 'text' },
  pointAtPage: { name: 'file-document-outline', color: 'text' },
  moveCloser: { name: 'arrow-expand-all', color: 'text' },
  moreLight: { name: 'lightbulb-on-outline', color: 'warning' },
  holdStill: { name: 'image-filter-center-focus', color: 'primary' },
  bookDetected: { name: 'check-circle', color: 'success' },
  pageDetected: { name: 'check-circle', color: 'success' },
  turnPage: { name: 'book-open-page-variant-outline', color: 'success' },
  tapToRescan: { name: 'gesture-tap', color: 'text' },
  tapToCapture: { name: 'gesture-tap', color: 'text' },
};

export function HintPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const hint = useScanState((state) => selectHint(state.rules, state));
  const message = t(`scanner.hints.${hint}`);

  useEffect(() => {
    const timeout = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <View testID="scan-hint" style={styles.pill}>
      <Icon size={18} {...HINT_ICONS[hint]} />
      <Text preset="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '94%',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: 20,
    backgroundColor: applyOpacity(colors.screen, 0.86),
  },
  message: { flexShrink: 1 },
}));
