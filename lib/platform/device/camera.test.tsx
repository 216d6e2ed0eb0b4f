import { render } from '@testing-library/react-native';
import ReactNative from 'react-native';

import { PreviewFrames } from '@/modules/preview-frames';

import { createDeviceCamera } from './camera';
import { convertPhotoToFramePixels } from './still-frames';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  class CameraView extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;
    render = () => null;
  }
  return { CameraView };
});
jest.mock('@/modules/preview-frames', () => ({ PreviewFrames: { readFrame: jest.fn() } }));
jest.mock('./still-frames', () => ({ convertPhotoToFramePixels: jest.fn() }));

const PREVIEW_PIXELS = Uint8Array.of(1);
const STILL_PIXELS = Uint8Array.of(2);

function mountCamera() {
  const camera = createDeviceCamera();
  const view = render(
    <camera.Viewfinder mode="spread" isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />,
  );
  return { camera, view };
}

beforeEach(() => {
  // The test renderer has no native views.
  jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValue(() => 42);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  PreviewFrames.readFrame.mockReset().mockResolvedValue(PREVIEW_PIXELS);
  convertPhotoToFramePixels.mockResolvedValue(STILL_PIXELS);
  mockTakePicture.mockReset().mockResolvedValue({ uri: 'file:///photo.jpg', width: 3000, height: 4000 });
});

it('reads frames from the mounted camera view', async () => {
  const { camera } = mountCamera();
  expect(await camera.readFrame()).toMatchObject({ width: 480, height: 640, pixels: PREVIEW_PIXELS });
  expect(PreviewFrames.readFrame).toHaveBeenCalledWith(42, 480, 640);
});

it('has no frame after the viewfinder unmounts', async () => {
  const { camera, view } = mountCamera();
  view.unmount();
  expect(await camera.readFrame()).toBeNull();
});

it('falls back to silent stills when the module rejects', async () => {
  const { camera } = mountCamera();
  PreviewFrames.readFrame.mockRejectedValue(new Error('PixelCopy failed'));
  await camera.readFrame();
  expect(await camera.readFrame()).toMatchObject({ pixels: STILL_PIXELS });
  expect(mockTakePicture).toHaveBeenCalledWith(expect.objectContaining({ shutterSound: false }));
});

it('falls back to stills when the module never has a frame', async () => {
  const { camera } = mountCamera();
  PreviewFrames.readFrame.mockResolvedValue(null);
  for (let index = 0; index < 100; index += 1) await camera.readFrame();
  expect(await camera.readFrame()).toMatchObject({ pixels: STILL_PIXELS });
});

it('starts no photo while another is being taken', async () => {
  const { camera } = mountCamera();
  mockTakePicture.mockReturnValue(new Promise(() => {}));
  void camera.takePhoto();
  void camera.takePhoto();
  await camera.readFrame();
  expect(mockTakePicture).toHaveBeenCalledTimes(1);
});

it('takes photos again after a view was unmounted during one', async () => {
  const { camera, view } = mountCamera();
  mockTakePicture.mockReturnValueOnce(new Promise(() => {}));
  void camera.takePhoto();
  view.unmount();
  render(<camera.Viewfinder mode="spread" isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);
  expect(await camera.takePhoto()).toMatchObject({ uri: 'file:///photo.jpg' });
});

it.each([
  [{ width: 4000, height: 3000, exif: { Orientation: 6 } }, 0],
  [{ width: 4000, height: 3000, exif: { Orientation: 1 } }, 3],
  [{ width: 4000, height: 3000, exif: { Orientation: 3 } }, 1],
  [{ width: 3000, height: 4000, exif: { Orientation: 1 } }, 0],
])('reports the photo %j as %i quarter turns from the preview', async (picture, quarterTurns) => {
  const { camera } = mountCamera();
  mockTakePicture.mockResolvedValue({ uri: 'file:///photo.jpg', ...picture });
  expect(await camera.takePhoto()).toEqual({ uri: 'file:///photo.jpg', quarterTurns });
});
