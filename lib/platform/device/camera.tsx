import { Mutex } from 'async-mutex';
import { Camera, CameraView } from 'expo-camera';
import { findNodeHandle, Linking, Platform, StyleSheet } from 'react-native';

import { AppError } from '@/lib/errors';
import { PREVIEW_FRAME_SIZE, type ScannerCamera, type ViewfinderProps } from '@/lib/platform/scanner-camera';
import { PreviewFrames } from '@/modules/preview-frames';

import { takeCameraPhoto } from './camera-photo';
import { convertPhotoToFramePixels } from './still-frames';

/** Android picks the closest size at or below this. iOS accepts only presets, and its default is 12 MP. */
const PICTURE_SIZE = Platform.select({ android: '4096x3072' });

/** After this many consecutive reads without a frame, the preview counts as unreadable. */
const MAX_EMPTY_READ_COUNT = 90;

interface MountedCamera {
  view: CameraView;
  viewTag: number | null;
  emptyReadCount: number;
  usesStills: boolean;
  /** iOS rejects overlapping captures. Each view has its own: on Android, an unmounted one never settles. */
  captureMutex: Mutex;
}

/** expo-camera, with frames from `modules/preview-frames`, or from downscaled stills where that fails. */
export function createDeviceCamera(): ScannerCamera {
  let mountedCamera: MountedCamera | null = null;

  function setCameraView(view: CameraView | null) {
    mountedCamera = view && {
      view,
      viewTag: findNodeHandle(view),
      emptyReadCount: 0,
      usesStills: false,
      captureMutex: new Mutex(),
    };
  }

  function Viewfinder({ isTorchOn, onReady, onError }: ViewfinderProps) {
    return (
      <CameraView
        ref={setCameraView}
        style={StyleSheet.absoluteFill}
        facing="back"
        ratio="4:3"
        pictureSize={PICTURE_SIZE}
        animateShutter={false}
        enableTorch={isTorchOn}
        onCameraReady={onReady}
        onMountError={({ message }) => onError(new Error(message))}
      />
    );
  }

  async function takePhoto() {
    if (!mountedCamera) throw new AppError('captureFailed', 'The viewfinder is not mounted');
    const { view, captureMutex } = mountedCamera;
    return captureMutex.runExclusive(() => takeCameraPhoto(view));
  }

  async function readPreviewPixels(camera: MountedCamera): Promise<Uint8Array | null> {
    try {
      if (camera.viewTag === null) throw new Error('The camera view has no native tag');
      const { width, height } = PREVIEW_FRAME_SIZE;
      const pixels = await PreviewFrames.readFrame(camera.viewTag, width, height);
      camera.emptyReadCount = pixels ? 0 : camera.emptyReadCount + 1;
      if (camera.emptyReadCount > MAX_EMPTY_READ_COUNT) {
        throw new Error(`No frame in emptyReadCount=${camera.emptyReadCount} reads`);
      }
      return pixels;
    } catch (error) {
      console.warn('Cannot read the preview; falling back to stills', error);
      camera.usesStills = true;
      return null;
    }
  }

  return {
    Viewfinder,
    getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
    openSettings: () => Linking.openSettings(),
    takePhoto,

    async readFrame() {
      if (!mountedCamera) return null;
      const timestampMs = performance.now();
      const pixels = mountedCamera.usesStills
        ? await convertPhotoToFramePixels(await takePhoto())
        : await readPreviewPixels(mountedCamera);
      return pixels && { ...PREVIEW_FRAME_SIZE, pixels, timestampMs };
    },
  };
}
