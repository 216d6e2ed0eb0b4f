import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, showErrorToast, Text, Touchable } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import { isAutoCaptureActive } from '@/lib/features/scanning/scan-state';
import { updateSettings } from '@/lib/features/settings/settings';
import { SPACING } from '@/lib/theme';

import { Rotated } from './Rotated';
import { useScanSession, useScanState } from './scan-session-context';

interface ScannerHeaderProps {
  title: string;
  isTorchOn: boolean;
  onTorchChange(isTorchOn: boolean): void;
  onClose(): void;
}

function AutoCaptureSwitch() {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const session = useScanSession();
  const isActive = useScanState(isAutoCaptureActive);
  const color = isActive ? 'onFill' : 'textSecondary';

  function toggleAutoCapture() {
    session.setManual(false);
    session.setAutoCapture(!isActive);
    updateSettings(services, { autoCapture: !isActive }).catch(showErrorToast);
  }

  return (
    <Touchable
      role="switch"
      label={t('scanner.autoCapture')}
      aria-checked={isActive}
      onPress={toggleAutoCapture}
      style={styles.control}
    >
      <View style={[styles.pill, isActive && styles.activePill]}>
        <Rotated>
          <Icon name={isActive ? 'check-circle' : 'circle-outline'} size={16} color={color} />
        </Rotated>
        <Text preset="smallStrong" color={color} maxFontSizeMultiplier={1.3}>
          {t('scanner.auto')}
        </Text>
      </View>
    </Touchable>
  );
}

export function ScannerHeader({ title, isTorchOn, onTorchChange, onClose }: ScannerHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target } = useScanSession();
  const isCameraRunning = useScanState((state) => state.isCameraRunning);

  function getSubtitle() {
    if (target.kind === 'retake') return t('scanner.retakeTitle', { number: target.page.index + 1 });
    if (target.insertIndex === undefined) return null;
    return t('scanner.insertTitle', { number: target.insertIndex + 1 });
  }
  const subtitle = getSubtitle();

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      <View style={styles.titles}>
        <Text role="heading" preset="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text preset="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <AutoCaptureSwitch />
      <Touchable
        role="switch"
        label={t('scanner.torch')}
        aria-checked={isTorchOn}
        disabled={!isCameraRunning}
        onPress={() => onTorchChange(!isTorchOn)}
        style={styles.control}
      >
        <Rotated>
          <Icon name={isTorchOn ? 'flash' : 'flash-off'} color={isTorchOn ? 'warning' : 'text'} />
        </Rotated>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs },
  titles: { flex: 1 },
  control: { alignItems: 'center', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    borderRadius: 16,
    backgroundColor: colors.card,
  },
  activePill: { backgroundColor: colors.primaryFill },
}));
