import { createServer } from 'node:http';
import { SettingsError } from '@emt/gateway/settings';
import pg from 'pg';
import { listen } from '../listen';
import { serverUrl } from '../postgres';
import type { DevSettings } from './settings';

export async function checkPorts({ ports }: DevSettings): Promise<void> {
  for (const port of Object.values(ports)) {
    const trial = await listen(createServer(), port).catch(() => {
      throw new SettingsError(
        `Port ${port} is taken, perhaps by another "npm run dev".\n` +
          `Stop that program, or name the first of four free ports: PORT=${ports.gateway + 100} npm run dev`,
      );
    });
    await trial.stop();
  }
}

/** Says in two lines why no database could be made, and what to do. The address's password is never shown. */
export function explainPostgres(error: unknown): never {
  const example = 'DATABASE_URL=postgresql://user:password@127.0.0.1:5432/postgres npm run dev';
  const place = URL.parse(serverUrl)?.host || 'the address in DATABASE_URL';
  // The driver itself reports a missing password, before the server can.
  const answered =
    error instanceof pg.DatabaseError || (error instanceof Error && /SASL|password/.test(error.message));
  throw new SettingsError(
    answered
      ? `PostgreSQL at ${place} refused: ${error instanceof pg.DatabaseError ? error.message : 'it wants a password'}.\nName a login that may create databases: ${example}`
      : `No PostgreSQL answers at ${place}.\nStart one (version 15 or later), or name yours: ${example}`,
  );
}
