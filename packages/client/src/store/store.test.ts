import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDisk } from '../../../../test/engine/disk';
import { openStore } from './store';

function setUp() {
  const disk = createDisk(mkdtempSync(join(tmpdir(), 'emt-store-')));
  onTestFinished(() => {
    disk.dropConnections();
    rmSync(disk.folder, { recursive: true });
  });
  async function open() {
    disk.dropConnections();
    const db = await disk.openDatabase('test');
    const canWait = { notes: ({ text }: { text: string }) => text === 'old' };
    return { db, store: await openStore<{ notes: { text: string }; counts: number }>(db, { canWait }) };
  }
  return { disk, open };
}

test('rows come back after a restart in the order in which they were first put', async () => {
  const { open } = setUp();
  const { store } = await open();
  const counts = Array.from({ length: 450 }, (_, index) => 450 - index);
  await store.commit((writes) => counts.forEach((count) => writes.put('counts', String(count), count)));
  await store.commit((writes) => {
    writes.put('counts', '450', -1);
    writes.remove('counts', '449');
    writes.remove('counts', '448');
    writes.put('counts', '448', -2);
  });

  const expected = [-1, ...counts.slice(3), -2];
  expect(store.all('counts')).toEqual(expected);
  expect((await open()).store.all('counts')).toEqual(expected);
});

test('rows that can wait are read after the store opens, and before any commit is planned', async () => {
  const { open } = setUp();
  const before = (await open()).store;
  await before.commit((writes) => {
    for (let id = 0; id < 100; id++) writes.put('notes', String(id), { text: 'old' });
  });
  await before.commit((writes) => writes.put('notes', '7', { text: 'reopened' }));

  const { store } = await open();
  expect([store.all('notes'), store.isWhole()]).toEqual([[{ text: 'reopened' }], false]);
  expect(await store.commit(() => store.all('notes'))).toHaveLength(100);
  expect(store.isWhole()).toBe(true);
});

test('a commit that fails halfway leaves nothing in memory or on disk, and the next one works', async () => {
  const { disk, open } = setUp();
  const { store } = await open();
  await store.commit((writes) => writes.put('notes', 'a', { text: 'kept' }));
  let statements = 0;
  disk.isFull = () => ++statements === 2;
  const failing = store.commit((writes) => {
    writes.remove('notes', 'a');
    writes.put('notes', 'b', { text: 'lost' });
  });
  const next = store.commit((writes) => writes.put('notes', 'c', { text: 'later' }));

  await expect(failing).rejects.toThrow('full');
  await next;
  expect(store.all('notes')).toEqual([{ text: 'kept' }, { text: 'later' }]);
  expect((await open()).store.all('notes')).toEqual([{ text: 'kept' }, { text: 'later' }]);
});

test('each commit reads what the one before it wrote', async () => {
  const { store } = await setUp().open();
  const addOne = () =>
    store.commit((writes) => writes.put('counts', 'n', (store.get('counts', 'n') ?? 0) + 1));
  await Promise.all([addOne(), addOne(), addOne()]);
  expect(store.get('counts', 'n')).toBe(3);
});

test('every commit is flushed to the disk', async () => {
  const { db } = await setUp().open();
  expect(await db.all('PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
});

test('a store that a newer version of the app wrote is not opened', async () => {
  const { open } = setUp();
  await (await open()).db.exec('PRAGMA user_version = 99');
  await expect(open()).rejects.toThrow('newer version');
});

test('a store of the first format opens whole', async () => {
  const { open } = setUp();
  const { db, store } = await open();
  await store.commit((writes) => writes.put('notes', 'a', { text: 'old' }));
  await db.exec(
    'DROP INDEX records_by_urgency; ALTER TABLE records DROP COLUMN waits; PRAGMA user_version = 1',
  );
  expect((await open()).store.all('notes')).toEqual([{ text: 'old' }]);
});
