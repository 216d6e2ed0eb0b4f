import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/services';
import type { CameraPermission } from '@/lib/platform/scanner-camera';

import { useIsAppActive } from './use-is-app-active';

/** Asks for the permission once, and reads it again on each return to the app. Null until it is known. */
export function useCameraPermission(): CameraPermission | null {
  const { camera } = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!isAppActive) return;
    async function updatePermission() {
      const currentPermission = await camera.getPermission();
      setPermission(currentPermission);
      if (currentPermission === 'granted' || hasAsked.current) return;
      hasAsked.current = true;
      setPermission(await camera.requestPermission());
    }
    updatePermission().catch((error) => {
      console.warn('Cannot read the camera permission', error);
      setPermission('denied');
    });
  }, [camera, isAppActive]);

  return permission;
}
