import { act, renderAsync, waitFor } from '@testing-library/react-native';
import { createRef, Suspense } from 'react';
import { Camera, getDefaultCameraDevice, usePhotoOutput } from 'react-native-vision-camera';

import { nativeCamera } from './nativeCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('../photos/nativePhotoFiles', () => ({
  createTemporaryPhotoPath: async () => '/cache/photos/tag.jpg',
}));

const saveImage = jest.fn();
const undisposedObjects = new Set();

function createNativeObject(members) {
  const nativeObject = { ...members, dispose: () => undisposedObjects.delete(nativeObject) };
  undisposedObjects.add(nativeObject);
  return nativeObject;
}

function createImage(width, height, origin = [0, 0]) {
  return createNativeObject({
    width,
    height,
    resizeAsync: async (newWidth, newHeight) => createImage(newWidth, newHeight),
    cropAsync: async (startX, startY, endX, endY) =>
      createImage(endX - startX, endY - startY, [startX, startY]),
    saveToFileAsync: async (path, format) => saveImage({ path, format, width, height, origin }),
  });
}

const getCameraProps = () => Camera.mock.lastCall[0];

async function renderView(device) {
  getDefaultCameraDevice.mockResolvedValue(device);
  usePhotoOutput.mockReturnValue({
    capturePhoto: async () =>
      createNativeObject({ toImageAsync: async () => createImage(3024, 4032) }),
  });
  const props = { ref: createRef(), onReady: jest.fn(), onUnavailable: jest.fn() };
  await renderAsync(
    <Suspense>
      <nativeCamera.View {...props} isActive isTorchOn />
    </Suspense>,
  );
  return props;
}

async function startCamera(device = { hasTorch: true }) {
  const props = await renderView(device);
  await waitFor(() => expect(Camera).toHaveBeenCalled());
  act(() => {
    getCameraProps().onLayout({ nativeEvent: { layout: { width: 400, height: 800 } } });
    getCameraProps().onStarted();
  });
  return props;
}

beforeEach(() => jest.clearAllMocks());

test('a capture is downscaled and cropped to the visible area', async () => {
  const { ref } = await startCamera();

  expect(await ref.current.capturePhoto()).toBe('file:///cache/photos/tag.jpg');
  expect(saveImage).toHaveBeenCalledWith({
    path: '/cache/photos/tag.jpg',
    format: 'jpg',
    width: 640,
    height: 1280,
    origin: [160, 0],
  });
});

test('native memory is released when the write fails', async () => {
  const { ref } = await startCamera();
  saveImage.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(ref.current.capturePhoto()).rejects.toThrow('ENOSPC');
  expect(undisposedObjects.size).toBe(0);
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, torchMode is %s', async (hasTorch, expectedMode) => {
  await startCamera({ hasTorch });

  expect(getCameraProps().torchMode).toBe(expectedMode);
});

test('a device without a back camera is unavailable', async () => {
  const { onUnavailable } = await renderView(undefined);

  await waitFor(() => expect(onUnavailable).toHaveBeenCalled());
});

test('an error after the session has started leaves the camera available', async () => {
  const { onUnavailable } = await startCamera();

  getCameraProps().onError(new Error('torch'));

  expect(onUnavailable).not.toHaveBeenCalled();
});
