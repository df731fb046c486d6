import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { emptyDisk } from '../../../test/file-system';
import { createDatabaseOpener } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (count) => jest.requireActual('node:crypto').randomBytes(count),
}));

const sqlite = { execAsync: jest.fn() };
const stored = new Map();
const secrets = {
  get: jest.fn(async (name) => stored.get(name) ?? null),
  set: jest.fn(async (name, value) => void stored.set(name, value)),
};
const statements = () => sqlite.execAsync.mock.calls.map(([sql]) => sql);
const keysUsed = () => new Set(statements());

beforeEach(() => {
  emptyDisk();
  stored.clear();
  openDatabaseAsync.mockResolvedValue(sqlite);
});

test('a database is unlocked with a stored 256-bit key before anything else', async () => {
  await createDatabaseOpener(secrets)('a.db');
  const [key] = stored.values();
  expect(key).toMatch(/^[0-9a-f]{64}$/);
  expect(statements()).toEqual([`PRAGMA key = "x'${key}'"`]);
});

test('databases opened at once, and again at the next launch, share one key', async () => {
  const open = createDatabaseOpener(secrets);
  await Promise.all([open('a.db'), open('b.db')]);
  await createDatabaseOpener(secrets)('a.db');
  expect(keysUsed().size).toBe(1);
});

test('when the secure store throws, no key is made, and a later try finds the old one', async () => {
  await createDatabaseOpener(secrets)('a.db');
  const open = createDatabaseOpener(secrets);
  secrets.get.mockRejectedValueOnce(new Error('locked'));
  await expect(open('a.db')).rejects.toThrow('locked');
  await open('a.db');
  expect(secrets.set).toHaveBeenCalledTimes(1);
  expect(keysUsed().size).toBe(1);
});

test('when the key is missing but its data is there, no new key is made', async () => {
  new File(Paths.document, 'databases/a.db').create({ intermediates: true });
  await expect(createDatabaseOpener(secrets)('b.db')).rejects.toThrow('missing');
  expect(stored.size).toBe(0);
});

test('nothing is written under a key that could not be stored', async () => {
  secrets.set.mockRejectedValueOnce(new Error('full'));
  await expect(createDatabaseOpener(secrets)('a.db')).rejects.toThrow('full');
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});
