import type { Files } from '@emt/client';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const root = 'files';

/** Resolved at each use, because iOS moves the app's folder when it updates the app. */
export const fileAt = (path: string): File => new File(Paths.document, root, path);

/** The file system's calls are synchronous, and the engine expects their failures as rejections. */
const attempt = <Value>(work: () => Value): Promise<Value> => Promise.resolve().then(work);

function readPiece(file: File, offset: number, length: number): Uint8Array<ArrayBuffer> | null {
  if (!file.exists) return null;
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  async keep(captureUri, path) {
    const kept = fileAt(path);
    kept.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(captureUri).move(kept);
    return kept.size;
  },
  read: (path, offset, length) => attempt(() => readPiece(fileAt(path), offset, length)),
  remove: (path) => attempt(() => discard(fileAt(path))),
  list: (folder) =>
    attempt(() => {
      const directory = new Directory(Paths.document, root, folder);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map(({ name }) => `${folder}/${name}`);
    }),
  freeBytes: () => attempt(() => Paths.availableDiskSpace),
};
