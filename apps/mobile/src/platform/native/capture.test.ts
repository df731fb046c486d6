import { ImageManipulator } from 'expo-image-manipulator';
import { launchCamera } from 'react-native-image-picker';
import { emptyDisk, fileInCache } from '../../../test/file-system';
import { capture } from './capture';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(emptyDisk);

const release = jest.fn();

/** The camera gives a photo of this size. What is saved of it is named after its size and format. */
function shoot(size) {
  const original = fileInCache('original.jpg');
  const context = {
    release,
    resize(next) {
      size = next;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release,
      saveAsync: async ({ format }) => ({ uri: `${size.width}x${size.height}.${format}` }),
    }),
  };
  launchCamera.mockResolvedValue({ assets: [{ uri: original.uri }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return original;
}

test.each([
  [4000, 3000, '1600x1200.jpeg'],
  [3000, 4000, '1200x1600.jpeg'],
  [640, 480, '640x480.jpeg'],
])('a photo of %i × %i is kept as %s', async (width, height, uri) => {
  shoot({ width, height });
  expect(await capture('photo')).toEqual({ kind: 'photo', uri, durationS: null });
});

test('the full-size photo stays neither on disk nor in memory', async () => {
  const original = shoot({ width: 4000, height: 3000 });
  await capture('photo');
  expect(original.exists).toBe(false);
  expect(release).toHaveBeenCalledTimes(3);
});

test('a video is asked for as an MP4 of 60 s outside the gallery, and reports its true length', async () => {
  const [recording, video] = [fileInCache('capture.MOV'), fileInCache('clip.mp4')];
  launchCamera.mockResolvedValue({ assets: [{ uri: video.uri, duration: 75 }] });
  expect(await capture('video')).toEqual({ kind: 'video', uri: video.uri, durationS: 75 });
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaType: 'video',
      durationLimit: 60,
      formatAsMp4: true,
      saveToPhotos: false,
    }),
  );
  expect([recording.exists, video.exists]).toEqual([false, true]);
});

test('leaving the camera gives nothing', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await capture('photo')).toBeNull();
});

test.each([
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
  [{ assets: [{}] }, 'no file'],
])('the reply %j is a failure, not a cancel', async (reply, message) => {
  launchCamera.mockResolvedValue(reply);
  await expect(capture('video')).rejects.toThrow(message);
});
