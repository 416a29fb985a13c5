import { render } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { nativeMedia } from '.';

const mockDeleted: string[] = [];
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: function (uri) {
    return { exists: true, delete: () => mockDeleted.push(uri) };
  },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-camera', () => ({
  CameraView({ ref, onCameraReady }) {
    const { useEffect, useImperativeHandle } = jest.requireActual('react');
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: 'file:///cache/a.jpg', width: 4 }),
    }));
    useEffect(() => void onCameraReady());
    return null;
  },
}));

const { camera, gallery, pictures } = nativeMedia();

test('the viewfinder hands over a shutter once the camera runs', async () => {
  const onReady = jest.fn();
  render(<camera.Viewfinder torch={false} onReady={onReady} onFailure={jest.fn()} />);
  expect(await onReady.mock.calls[0][0]()).toEqual({ uri: 'file:///cache/a.jpg' });
});

test('the gallery tells a cancel from a refusal, and asks for no more than there is room for', async () => {
  const launch = jest.mocked(launchImageLibraryAsync);
  launch.mockResolvedValueOnce({ canceled: true, assets: null });
  launch.mockRejectedValueOnce(new Error('java.lang.SecurityException'));
  expect([await gallery.pick(3), await gallery.pick(1)]).toEqual([[], 'denied']);
  expect(launch.mock.calls).toMatchObject([
    [{ selectionLimit: 3, exif: true }],
    [{ allowsMultipleSelection: false }],
  ]);
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce({ code: 'ERR', message: '' });
  expect(await gallery.pickedWhileDead()).toEqual([]);
});

test('a picture is resized from its upright size, and every bitmap is freed', async () => {
  const release = jest.fn();
  const image = {
    width: 3000,
    height: 4000,
    release,
    saveAsync: jest.fn(async () => ({ uri: 'copy' })),
  };
  const context: any = { release, renderAsync: async () => image, resize: jest.fn(() => context) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  await pictures.redraw('photo.heic', {
    format: 'jpg',
    sizeFor: ({ width, height }) => ({ width: width / 2, height: height / 2 }),
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 1500, height: 2000 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(release).toHaveBeenCalledTimes(3);
});

test('only the app’s own temporary files are released', () => {
  ['file:///cache/a.jpg', 'content://media/1', 'file:///documents/photos/a.jpg'].forEach(
    pictures.release,
  );
  expect(mockDeleted).toEqual(['file:///cache/a.jpg']);
});
