import { openDatabaseAsync } from 'expo-sqlite';
import { openSqlite } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };
const sqlite = { prepareAsync: jest.fn(async () => statement), closeAsync: jest.fn() };
const insert = 'INSERT INTO notes VALUES (?)';

beforeEach(() => openDatabaseAsync.mockResolvedValue(sqlite));

test('a short statement is prepared once, and freed when the database closes', async () => {
  const database = await openSqlite('a');
  for (const note of ['first', 'second']) await database.run(insert, [note]);
  await database.close();
  expect(sqlite.prepareAsync).toHaveBeenCalledTimes(1);
  expect(statement.executeAsync.mock.calls).toEqual([[['first']], [['second']]]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('a write that fails is reported, and the next one is prepared afresh', async () => {
  const database = await openSqlite('a');
  statement.executeAsync.mockRejectedValueOnce(new Error('disk is full'));
  statement.finalizeAsync.mockRejectedValueOnce(new Error('Error finalizing statement'));
  await expect(database.run(insert, ['first'])).rejects.toThrow('disk is full');
  await database.run(insert, ['first']);
  expect(sqlite.prepareAsync).toHaveBeenCalledTimes(2);
});
