import { sha256OfFile, shrinkPhoto } from '../../media/inspect';
import type { ReportJob } from '../job';
import type { Photos } from './typesetter';

/** About 220 dots an inch at the size printed. */
const edgePx = 760;

/** Leaves out a file that cannot be read or is not the one received: no other may appear under the fingerprint. */
export async function loadPhotos(files: ReportJob['photos']): Promise<Photos> {
  const photos = new Map<string, Buffer>();
  await Promise.allSettled(
    files.map(async ({ id, path, sha256 }) => {
      if ((await sha256OfFile(path)) === sha256) photos.set(id, await shrinkPhoto(path, edgePx));
    }),
  );
  return photos;
}
