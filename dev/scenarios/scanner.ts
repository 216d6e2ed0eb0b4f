import { updateSettings } from '@/lib/features/settings/settings';
import type { CameraPermission } from '@/lib/platform/scanner-camera';

import { createDemoCamera, type DemoCameraOptions } from '../browser/demo-camera';
import { createScriptedCamera } from '../fakes/scripted-camera';
import type { Scenario, Scenarios } from './scenario';

const overrideDemoCamera = (options: DemoCameraOptions): Scenario => ({
  overrideAdapters: () => ({ camera: createDemoCamera(options) }),
});

export const scannerScenarios: Scenarios = {
  'auto-capture-off': { seed: (services) => updateSettings(services, { autoCapture: false }) },
  'camera-empty-desk': overrideDemoCamera({ findsBook: false }),
  'camera-one-spread': overrideDemoCamera({ turnsPages: false }),
  'camera-sideways': overrideDemoCamera({ isSideways: true }),
  /** Adds a file input to the viewfinder, for scanning your own photos. */
  'camera-photos': overrideDemoCamera({ showsPhotoPicker: true }),
  'camera-failed': {
    overrideAdapters: () => ({ camera: createScriptedCamera({ startError: new Error('Camera in use') }) }),
  },
  'capture-failed': {
    overrideAdapters: ({ camera }) => ({
      camera: { ...camera, takePhoto: () => Promise.reject(new Error('Image capture failed')) },
    }),
  },
  'permission-asking': {
    overrideAdapters: ({ camera }) => ({
      camera: {
        ...camera,
        getPermission: async () => 'undetermined',
        requestPermission: () => new Promise(() => {}),
      },
    }),
  },
  /** Open settings grants the permission, which the app notices when its tab is shown again. */
  'permission-denied': {
    overrideAdapters({ camera }) {
      let permission: CameraPermission = 'denied';
      const getPermission = async () => permission;
      const openSettings = async () => {
        permission = 'granted';
      };
      return { camera: { ...camera, getPermission, requestPermission: getPermission, openSettings } };
    },
  },
};
