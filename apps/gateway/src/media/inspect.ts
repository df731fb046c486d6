import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { checkFile, refuse, type MediaItem, type Refusal } from '@emt/domain';
import { parseFile } from 'music-metadata';
import sharp from 'sharp';

// Every picture is read once, and the cache would hold deleted files open.
sharp.cache(false);

/** Far above a phone's photo, and far below what would exhaust memory. */
const maxPixels = 64_000_000;

export async function sha256OfFile(path: string): Promise<string> {
  const digest = createHash('sha256');
  const buffer = Buffer.allocUnsafe(256 * 1024);
  const handle = await open(path);
  try {
    // One buffer is used throughout, so that fifty videos at once cost no more memory than one.
    for (let read = await handle.read(buffer); read.bytesRead > 0; read = await handle.read(buffer)) {
      digest.update(buffer.subarray(0, read.bytesRead));
    }
  } finally {
    await handle.close();
  }
  return digest.digest('hex');
}

/** An upright JPEG that fits a square. Making it decodes the whole photo, so it rejects if the file is cut short. */
export const shrinkPhoto = (path: string, edgePx: number): Promise<Buffer> =>
  sharp(path, { limitInputPixels: maxPixels, failOn: 'error', autoOrient: true })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();

async function checkPhoto(path: string): Promise<Refusal | null> {
  if ((await sharp(path).metadata()).format !== 'jpeg')
    return refuse('file_unreadable', 'A photo must be a JPEG.');
  await shrinkPhoto(path, 64);
  return null;
}

async function checkVideo(
  path: string,
  item: Pick<MediaItem, 'kind' | 'sizeBytes'>,
): Promise<Refusal | null> {
  const { format } = await parseFile(path, { duration: true, skipCovers: true });
  if (!format.hasVideo) return refuse('file_unreadable', 'A video must be an MP4 with a picture.');
  return checkFile({ ...item, durationS: format.duration ?? null });
}

/** Whether a file decodes as what its record claims. The decoders say no by throwing. */
export const checkContent = (
  path: string,
  item: Pick<MediaItem, 'kind' | 'sizeBytes'>,
): Promise<Refusal | null> =>
  (item.kind === 'photo' ? checkPhoto(path) : checkVideo(path, item)).catch(() => refuse('file_unreadable'));
