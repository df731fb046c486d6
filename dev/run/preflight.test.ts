import { createServer } from 'node:http';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../listen';
import { databaseUrl } from '../postgres';
import { checkPorts, explainPostgres } from './preflight';
import { readDevSettings } from './settings';

const connectTo = (connectionString: string) =>
  new pg.Client({ connectionString }).connect().catch(explainPostgres);

test('a port that is taken is named, with a way round it', async () => {
  const { url, stop } = await listen(createServer());
  onTestFinished(stop);
  const PORT = new URL(url).port;
  await expect(checkPorts(readDevSettings({ PORT }))).rejects.toThrow(
    new RegExp(`^Port ${PORT} is taken.*\n.*PORT=\\d+ npm run dev$`),
  );
});

test('with no PostgreSQL, two lines say what to do', async () => {
  const { url, stop } = await listen(createServer());
  await stop();
  await expect(connectTo(url.replace('http://', 'postgresql://someone@'))).rejects.toThrow(
    /^No PostgreSQL answers.*\n.*DATABASE_URL=.*$/,
  );
});

test('when PostgreSQL refuses, two lines give its reason and say what to do', async () => {
  await expect(connectTo(databaseUrl('emt_never_made'))).rejects.toThrow(
    /^PostgreSQL .* refused: .*emt_never_made.*\n.*DATABASE_URL=.*$/,
  );
});
