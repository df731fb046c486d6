import { rm, stat, type FileHandle } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { refuse, type MediaItem, type Outcome, type UploadReply } from '@emt/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import type { Queries } from '../db/database';
import { writeTogether } from '../db/statements';
import { lateFileWrites } from '../erp/events/writes';
import { renewal } from '../tasks/files';
import { checkContent, sha256OfFile } from './inspect';
import { flush, isMissing, storageKey } from './volume';

type Needs = Pick<Context, 'volume' | 'clock'>;
type Item = Pick<MediaItem, 'id' | 'taskId' | 'phase' | 'kind' | 'sizeBytes' | 'sha256' | 'by'>;

const findItem = (db: Db, id: string): Promise<Item | undefined> =>
  db
    .selectFrom('media')
    .select(['id', 'taskId', 'phase', 'kind', 'sizeBytes', 'sha256', 'by'])
    .where('id', '=', id)
    .executeTakeFirst();

const progress = (received: number, done = false): Outcome<UploadReply> => ({
  ok: true,
  value: { received, done },
});

/**
 * Writes a piece at its own offset, so a retry that overlaps its first try writes the same bytes to the same place.
 * What arrived of a piece that was cut is kept. Gives the bytes held, or null if the piece overran the file.
 */
async function writePiece(
  partial: FileHandle,
  item: Item,
  offset: number,
  body: Readable,
): Promise<number | null> {
  const { size } = await partial.stat();
  if (size !== offset) return size;
  let position = offset;
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    if (position + chunk.length > item.sizeBytes) {
      await partial.truncate(offset);
      return null;
    }
    // A nearly full disk takes part of a write, and fails only the next.
    for (const start = position; position < start + chunk.length;) {
      position += (await partial.write(chunk.subarray(position - start), 0, undefined, position))
        .bytesWritten;
    }
  }
  // After a power cut the file's length must not promise bytes that never reached the disk.
  if (position < item.sizeBytes) await partial.datasync();
  return position;
}

/** Under the task's lock, so that neither a deletion nor an approval can pass between the file and its record. */
async function record(
  { volume, clock }: Needs,
  db: Db,
  item: Item,
  path: string,
  sha256: string,
): Promise<Outcome<UploadReply>> {
  const task = await db
    .selectFrom('tasks')
    .select('status')
    .where('id', '=', item.taskId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const current = await findItem(db, item.id);
  if (!current || storageKey(current) !== storageKey(item) || current.sizeBytes !== item.sizeBytes)
    return refuse('not_found');
  if (current.sha256 === null) {
    const now = new Date(clock.nowMs());
    const isLate = task.status === 'completed';
    await volume.place(path, item);
    await writeTogether(db, [
      sql`
        update media set upload_state = 'done', remote_key = ${storageKey(item)}, sha256 = ${sha256},
          file_late = ${isLate},
          reused = exists (select from media other where other.sha256 = ${sha256} and other.task_id <> media.task_id)
        where id = ${item.id}`,
      sql`update tasks set ${renewal(now)} where id = ${item.taskId}`,
      ...(isLate ? lateFileWrites({ ...item, sha256 }, now) : []),
    ]);
  } else if (!(await volume.holds(item))) {
    // The volume was restored from an older backup than the database. Only the very same file may fill the gap.
    if (current.sha256 !== sha256)
      return refuse('file_unreadable', 'This is not the file that was first sent.');
    await volume.place(path, item);
  }
  return progress(item.sizeBytes, true);
}

/** Works on a copy, because a request that still has the partial file open could otherwise alter sealed evidence. */
async function finish(needs: Needs, database: Queries, item: Item): Promise<Outcome<UploadReply>> {
  const path = await needs.volume.copyPartial(item);
  try {
    const refusal =
      (await stat(path)).size === item.sizeBytes ? await checkContent(path, item) : refuse('file_unreadable');
    if (refusal) return refusal;
    const [sha256] = await Promise.all([sha256OfFile(path), flush(path)]);
    return await database.transaction((db) => record(needs, db, item, path, sha256));
  } finally {
    await rm(path, { force: true });
  }
}

/** Only a record's author sends its file, whether or not the task is still theirs. Holds no connection while it waits. */
export async function upload(
  needs: Needs,
  database: Queries,
  piece: { employeeId: string; id: string; offset: number; body: Readable },
): Promise<Outcome<UploadReply>> {
  const { volume } = needs;
  const isWhole = async (item?: Item): Promise<boolean> =>
    Boolean(item?.sha256 && (await volume.holds(item)));
  const item = await database.run((db) => findItem(db, piece.id));
  if (item?.by !== piece.employeeId) return refuse('not_found');
  if (await isWhole(item)) return progress(item.sizeBytes, true);

  const partial = await volume.openPartial(item);
  const received = await writePiece(partial, item, piece.offset, piece.body).finally(() => partial.close());
  if (received === null)
    return refuse('file_too_large', `The record says that the file has ${item.sizeBytes} bytes.`);
  if (received < item.sizeBytes) return progress(received);

  try {
    const outcome = await finish(needs, database, item);
    await volume.dropPartial(item);
    return outcome;
  } catch (error) {
    if (!isMissing(error)) throw error;
    // Another request for the same file got there first, and has taken the partial file away.
    return (await isWhole(await database.run((db) => findItem(db, piece.id))))
      ? progress(item.sizeBytes, true)
      : progress(0);
  }
}
