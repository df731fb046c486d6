import { hash, randomUUID } from 'node:crypto';
import { constants } from 'node:fs';
import { copyFile, mkdir, open, readdir, rename, rm, stat, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaItem } from '@emt/domain';

type Named = Pick<MediaItem, 'id' | 'taskId' | 'phase' | 'kind'>;

/** ERP ids may hold slashes, dots and any script. No safe name holds a tilde, so an escaped one never clashes. */
function fileNameFor(id: string): string {
  if (/^[A-Za-z0-9]([\w.-]{0,98}[A-Za-z0-9])?$/.test(id)) return id;
  return `${id.replace(/[^A-Za-z0-9]+/g, '_').slice(0, 40)}~${hash('sha256', id).slice(0, 24)}`;
}

export const storageKey = ({ id, taskId, phase, kind }: Named): string =>
  `tasks/${fileNameFor(taskId)}/${phase}/${id}.${kind === 'photo' ? 'jpg' : 'mp4'}`;

/** The media volume. Unfinished uploads wait in `incoming/`, and only whole, checked files enter `tasks/`. */
export interface Volume {
  pathOf: (item: Named) => string;
  holds: (item: Named) => Promise<boolean>;
  openPartial: (item: Named) => Promise<FileHandle>;
  dropPartial: (item: Named) => Promise<void>;
  /** Gives the path of a private copy of the partial file, which the caller places or removes. */
  copyPartial: (item: Named) => Promise<string>;
  /** Moves a flushed file under its key, durably. */
  place: (path: string, item: Named) => Promise<void>;
  discard: (item: Named) => Promise<void>;
  dropPartialsBefore: (atMs: number) => Promise<void>;
}

export async function flush(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export const isMissing = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ENOENT';

const statIfThere = (path: string) =>
  stat(path).catch((error: unknown) => {
    if (!isMissing(error)) throw error;
    return null;
  });

export async function openVolume(root: string): Promise<Volume> {
  const incoming = join(root, 'incoming');
  await mkdir(incoming, { recursive: true, mode: 0o750 });
  const pathOf = (item: Named): string => join(root, storageKey(item));
  const partialOf = (item: Named): string => join(incoming, item.id);
  const dropPartial = (item: Named): Promise<void> => rm(partialOf(item), { force: true });

  return {
    pathOf,
    dropPartial,
    holds: async (item) => (await statIfThere(pathOf(item))) !== null,
    openPartial: (item) => open(partialOf(item), constants.O_WRONLY | constants.O_CREAT, 0o640),

    async copyPartial(item) {
      const path = join(incoming, randomUUID());
      await copyFile(partialOf(item), path, constants.COPYFILE_FICLONE);
      return path;
    },

    async place(path, item) {
      const target = pathOf(item);
      await mkdir(dirname(target), { recursive: true, mode: 0o750 });
      await rename(path, target);
      // A new name survives a power cut only once the folder that holds it is flushed.
      for (let entry = target; entry !== root; entry = dirname(entry)) await flush(dirname(entry));
    },

    async discard(item) {
      await dropPartial(item);
      await rm(pathOf(item), { force: true });
    },

    async dropPartialsBefore(atMs) {
      for (const name of await readdir(incoming)) {
        const file = await statIfThere(join(incoming, name));
        if (file && file.mtimeMs < atMs) await rm(join(incoming, name), { force: true });
      }
    },
  };
}
