import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner, Button, EmptyState, showErrorToast } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { LOW_STORAGE_BYTE_COUNT } from '@/lib/features/storage/free-space';
import { formatByteCount } from '@/lib/i18n/formatters';
import { PREVIEW_FRAME_SIZE } from '@/lib/platform/scanner-camera';
import { RADII, SPACING } from '@/lib/theme';

import { LiveCamera } from './LiveCamera';
import { useScanSession, useScanState } from './scan-session-context';

const VIEWFINDER_ASPECT = PREVIEW_FRAME_SIZE.width / PREVIEW_FRAME_SIZE.height;

/** Shows the camera, or the reason why there is none and what to do about it. */
function CameraOrNotice({ isTorchOn }: { isTorchOn: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera } = useServices();
  const session = useScanSession();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isStorageFull = useScanState((state) => state.storageLevel === 'full');
  const [startError, setStartError] = useState<Error | null>(null);

  if (permission === 'undetermined') {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('scanner.permissionTitle')}
        message={t('scanner.permissionMessage')}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t('scanner.deniedTitle')}
        message={t('scanner.deniedMessage')}
      >
        <Button
          icon="cog-outline"
          label={t('scanner.openSettings')}
          onPress={() => camera.openSettings().catch(showErrorToast)}
        />
      </EmptyState>
    );
  }
  if (isStorageFull) {
    return (
      <EmptyState
        icon="database-alert-outline"
        tone="error"
        title={t('errors.storageFull')}
        message={t('scanner.storageFullMessage')}
      >
        <Button
          icon="refresh"
          label={t('scanner.checkAgain')}
          onPress={() => session.checkStorage().catch(showErrorToast)}
        />
      </EmptyState>
    );
  }
  if (startError) {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="error"
        title={t('scanner.startFailedTitle')}
        message={t('scanner.startFailedMessage')}
      >
        <Button icon="refresh" label={t('common.tryAgain')} onPress={() => setStartError(null)} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.viewfinder}>
      {permission === 'granted' && isFocused && <LiveCamera isTorchOn={isTorchOn} onError={setStartError} />}
    </View>
  );
}

function LowStorageBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStorageLow = useScanState((state) => state.storageLevel === 'low');
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isStorageLow || isDismissed) return null;
  return (
    <View style={styles.banner}>
      <Banner
        kind="warning"
        message={t('scanner.storageLow', { size: formatByteCount(LOW_STORAGE_BYTE_COUNT) })}
        onDismiss={() => setIsDismissed(true)}
      />
    </View>
  );
}

/** As wide as the screen. On a short screen it shrinks and keeps its aspect, so the picture is never cropped. */
export function CameraArea({ isTorchOn }: { isTorchOn: boolean }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.area, { height: width / VIEWFINDER_ASPECT }]}>
      <CameraOrNotice isTorchOn={isTorchOn} />
      <LowStorageBanner />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  area: { flexShrink: 1 },
  viewfinder: {
    height: '100%',
    aspectRatio: VIEWFINDER_ASPECT,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  banner: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    right: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.screen,
  },
}));
