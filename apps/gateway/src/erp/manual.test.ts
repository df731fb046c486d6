import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { photo } from '../../../../test/support/entries';
import { erpKey } from '../../../../test/support/environment';
import { startGateway } from '../../../../test/support/gateway';

it("goes from an empty database to a completed task by the manual's own commands", async () => {
  const gateway = await startGateway();
  const cwd = await mkdtemp(join(tmpdir(), 'emt-manual-'));
  onTestFinished(gateway.stop);
  onTestFinished(() => rm(cwd, { recursive: true }));
  await writeFile(join(cwd, 'photo.jpg'), await photo());

  const manual = await readFile(new URL('../../../../docs/erp.md', import.meta.url), 'utf8');
  const blocks = (language: string) => manual.match(new RegExp(`(?<=\`{3}${language}\n)[^\`]+`, 'g'))!;
  const oneReplyToALine = 'curl() { command curl -w "\\n" "$@"; }';
  const { stdout } = await promisify(execFile)('sh', ['-ec', [oneReplyToALine, ...blocks('sh')].join('\n')], {
    cwd,
    env: { PATH: process.env.PATH, GATEWAY: gateway.url, ERP_API_KEY: erpKey },
  });

  const replies = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  const telling = replies.filter(
    ({ ok, done, results }) => !ok && !done && !results?.every((result: { ok: boolean }) => result.ok),
  );
  expect(telling).toMatchObject(blocks('json').map((shown) => JSON.parse(shown)));
  expect(await readFile(join(cwd, 'report.pdf'), 'latin1')).toMatch(/^%PDF-/);

  const routes = Object.entries<object>((await gateway.nobody.get('/docs/json')).body.paths)
    .filter(([path]) => path.startsWith('/erp/'))
    .map(([path, methods]) => `${Object.keys(methods)[0]!.toUpperCase()} ${path.replace('{id}', ':id')}`);
  expect(new Set(manual.match(/(GET|POST) \/erp\/[^`?]+/g))).toEqual(new Set(routes));
});
