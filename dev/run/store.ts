import { hash, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { dropDatabase, ensureDatabase } from '../postgres';

const stateSchema = z.object({
  /** Changes when the demo starts afresh, which tells browsers to forget the old one. */
  id: z.string(),
  jwtSecret: z.string(),
  erpKey: z.string(),
  /** When a day's work was last laid out. */
  laidOutAtMs: z.number().nullable(),
});
type DemoState = z.infer<typeof stateSchema>;

export interface Store {
  state: DemoState;
  databaseUrl: string;
  mediaFolder: string;
  markLaidOut: (atMs: number) => Promise<void>;
}

/** Each checkout and port has a database and a folder of its own, which belong together. */
function placeOf(port: number): { folder: string; database: string } {
  const folder = fileURLToPath(new URL(`../../.data/dev-${port}`, import.meta.url));
  return { folder, database: `emt_dev_${hash('sha256', folder).slice(0, 8)}` };
}

export async function removeStore(port: number): Promise<void> {
  const { folder, database } = placeOf(port);
  await dropDatabase(database);
  await rm(folder, { recursive: true, force: true });
}

/** The state is first written once the demo is whole, so one that was cut short is made again. */
export async function openStore(port: number): Promise<Store> {
  const { folder, database } = placeOf(port);
  const stateFile = join(folder, 'state.json');
  const secret = (): string => randomBytes(24).toString('hex');

  const isKept = existsSync(stateFile);
  if (!isKept) await removeStore(port);
  const state = isKept
    ? stateSchema.parse(JSON.parse(await readFile(stateFile, 'utf8')))
    : { id: randomUUID(), jwtSecret: secret(), erpKey: secret(), laidOutAtMs: null };
  await mkdir(folder, { recursive: true });

  return {
    state,
    databaseUrl: await ensureDatabase(database),
    mediaFolder: join(folder, 'media'),
    markLaidOut: (laidOutAtMs) =>
      writeFile(stateFile, JSON.stringify({ ...state, laidOutAtMs }, null, 2), { mode: 0o600 }),
  };
}
