import fs from 'node:fs';
import { dirname, join } from 'node:path';
import type { Database, Files } from '@emt/client';
import sqlite from 'node-sqlite3-wasm';

/** A phone's storage, as real SQLite files and real captures in a folder. */
export function createDisk(folder: string) {
  const connections = new Set<sqlite.Database>();
  const inDocuments = (path: string) => join(disk.folder, 'documents', path);
  let captures = 0;

  function makeFolderFor(path: string) {
    fs.mkdirSync(dirname(path), { recursive: true });
    return path;
  }

  function needRoom(message: string) {
    if (disk.isFull()) throw new Error(message);
  }

  async function openDatabase(name: string): Promise<Database> {
    const db = new sqlite.Database(makeFolderFor(inDocuments(`${name}.db`)));
    connections.add(db);
    // This build has no shared memory, and so has a write-ahead log only for a sole connection.
    db.exec('PRAGMA locking_mode = EXCLUSIVE');
    return {
      exec: async (sql) => db.exec(sql),
      async run(sql, params) {
        needRoom('database or disk is full');
        db.run(sql, params);
      },
      all: async <Row>(sql: string, params = []) => db.all(sql, params) as Row[],
      async close() {
        connections.delete(db);
        db.close();
      },
    };
  }

  const files: Files = {
    async keep(captureUri, path) {
      needRoom('ENOSPC: no space left on device');
      fs.renameSync(captureUri, makeFolderFor(inDocuments(path)));
      return fs.statSync(inDocuments(path)).size;
    },
    read: async (path, offset, length) =>
      fs.existsSync(inDocuments(path))
        ? new Uint8Array(fs.readFileSync(inDocuments(path)).subarray(offset, offset + length))
        : null,
    remove: async (path) => fs.rmSync(inDocuments(path), { force: true }),
    list: async (path) =>
      fs.existsSync(inDocuments(path))
        ? fs.readdirSync(inDocuments(path)).map((name) => `${path}/${name}`)
        : [],
    freeBytes: async () => disk.freeBytes,
  };

  const everyFile = () =>
    fs
      .readdirSync(inDocuments(''), { recursive: true, encoding: 'utf8' })
      .map(inDocuments)
      .filter((path) => fs.statSync(path).isFile());

  const disk = {
    folder,
    freeBytes: 10e9,
    isFull: () => false,
    openDatabase,
    deleteDatabase: (name: string): Promise<void> => files.remove(`${name}.db`),
    files,
    /** Leaves a file in the cache, as the camera does. */
    capture(bytes: Uint8Array): string {
      const uri = makeFolderFor(join(disk.folder, 'cache', `capture-${++captures}`));
      fs.writeFileSync(uri, bytes);
      return uri;
    },
    mediaPaths: (): string[] => everyFile().filter((path) => /\.(jpg|mp4)$/.test(path)),
    /** Whether the text is in any file's raw bytes. */
    holds: (text: string): boolean => everyFile().some((path) => fs.readFileSync(path).includes(text)),
    /** What a kill does: an open transaction is lost. */
    dropConnections() {
      for (const db of connections) db.close();
      connections.clear();
    },
    /** What an update of the app may do on iOS. */
    moveAndEmptyCache() {
      fs.rmSync(join(disk.folder, 'cache'), { recursive: true, force: true });
      fs.renameSync(disk.folder, `${disk.folder}-moved`);
      disk.folder += '-moved';
    },
  };
  return disk;
}
