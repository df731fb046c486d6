import { emptyDisk, fileInCache } from '../../../test/file-system';
import { fileAt, files } from './files';

beforeEach(emptyDisk);

const textAt = async (path, offset, length) =>
  new TextDecoder().decode(await files.read(path, offset, length));

test('a kept capture leaves the cache for the documents folder', async () => {
  const capture = fileInCache('shot.jpg', '0123456789');
  expect(await files.keep(capture.uri, 'media/e1/a.jpg')).toBe(10);
  expect(capture.exists).toBe(false);
  expect(fileAt('media/e1/a.jpg').uri).toBe('file:///mock/document/files/media/e1/a.jpg');
});

test('a capture that the system has cleared away is not reported as kept', async () => {
  await expect(files.keep('file:///mock/cache/gone.jpg', 'media/a.jpg')).rejects.toThrow();
});

test('a file is read in pieces, and the last one may be short', async () => {
  await files.keep(fileInCache('clip.mp4', '0123456789').uri, 'media/a.mp4');
  expect(await textAt('media/a.mp4', 4, 4)).toBe('4567');
  expect(await textAt('media/a.mp4', 8, 4)).toBe('89');
});

test('a file that is not there reads as null, and can be removed again', async () => {
  await files.keep(fileInCache('shot.jpg').uri, 'media/a.jpg');
  await files.remove('media/a.jpg');
  await files.remove('media/a.jpg');
  expect(await files.read('media/a.jpg', 0, 1)).toBeNull();
});

test('a folder lists its own files by the paths that they were kept under', async () => {
  for (const path of ['HR%2F7/a.jpg', 'HR%2F7/deeper/b.jpg', 'other/c.jpg']) {
    await files.keep(fileInCache('shot.jpg').uri, path);
  }
  expect(await files.list('HR%2F7')).toEqual(['HR%2F7/a.jpg']);
  expect(await files.list('nobody')).toEqual([]);
});
