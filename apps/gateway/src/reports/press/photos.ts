import { sha256OfFile, shrinkPhoto } from '../../media/inspect';
import type { ReportJob } from '../job';
import type { Photos } from './typesetter';

/** About 220 dots an inch at the size printed. */
const edgePx = 760;
/** Keeps a report of 20 photos under 3 MB, however much detail or noise they hold. */
const aimBytes = 105_000;
/** Leaves cores free for the API. */
const atOnce = 2;

async function forPrint(path: string): Promise<Buffer> {
  const jpeg = await shrinkPhoto(path, edgePx);
  if (jpeg.length <= aimBytes) return jpeg;
  return shrinkPhoto(path, Math.floor(edgePx * Math.sqrt(aimBytes / jpeg.length)));
}

/** Leaves out a file that cannot be read or is not the one received: no other may appear under the fingerprint. */
export async function loadPhotos(files: ReportJob['photos']): Promise<Photos> {
  const photos = new Map<string, Buffer>();
  for (let start = 0; start < files.length; start += atOnce) {
    await Promise.allSettled(
      files.slice(start, start + atOnce).map(async ({ id, path, sha256 }) => {
        if ((await sha256OfFile(path)) === sha256) photos.set(id, await forPrint(path));
      }),
    );
  }
  return photos;
}
