import { execFile } from 'node:child_process';
import { appendFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { startGateway } from '../../../test/support/gateway';
import { createLog } from './operations/log';
import { crew } from './reports/test/crew';

const command = ['--import', 'tsx', fileURLToPath(new URL('verify.ts', import.meta.url))];

const verify = ({ DATABASE_URL, MEDIA_DIR }) =>
  new Promise((resolve) => {
    execFile(process.execPath, command, { env: { DATABASE_URL, MEDIA_DIR } }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, lines: (stdout + stderr).trim().split('\n') }),
    );
  });

test('verify passes untouched reports, and names each one whose content or files have changed', async () => {
  const gateway = await startGateway({ sendsInBackground: false, log: createLog('silent') });
  onTestFinished(gateway.stop);
  const { variables } = gateway.environment;
  const { approved, submitted } = await crew(gateway);
  // More than one page of them.
  for (let number = 10; number < 32; number++) await approved({ id: `T${number}` });
  await submitted();
  expect(await verify(variables)).toEqual({ code: 0, lines: ['Sealed reports checked: 22. Differing: 0.'] });

  const [altered, removed] = (await gateway.erp.task('T31')).media.map(({ remoteKey }) => remoteKey);
  await appendFile(join(variables.MEDIA_DIR, altered), 'x');
  await rm(join(variables.MEDIA_DIR, removed));
  await gateway.query(
    `update sealed_reports set content = replace(content, '7.5', '9.5') where task_id = 'T11'`,
  );
  await gateway.query(`delete from sealed_reports where task_id = 'T12'`);
  await gateway.query(`
    update sealed_reports set (content, fingerprint) = (select content, fingerprint from sealed_reports where task_id = 'T10')
    where task_id = 'T13'`);

  expect(await verify(variables)).toEqual({
    code: 1,
    lines: [
      'Task "T11": its report differs from what was sealed.',
      'Task "T12": its sealed report is missing.',
      'Task "T13": its report differs from what was sealed.',
      `Task "T31": ${altered} differs from the file that was sealed.`,
      `Task "T31": ${removed} is missing.`,
      'Sealed reports checked: 22. Differing: 4.',
    ],
  });
  for (const id of ['T11', 'T12', 'T13'])
    expect((await gateway.erp.get(`/erp/tasks/${id}/report.pdf`)).status).toBe(500);

  expect(await verify({ ...variables, MEDIA_DIR: join(variables.MEDIA_DIR, 'mistyped') })).toEqual({
    code: 1,
    lines: [expect.stringMatching(/^MEDIA_DIR: ENOENT/)],
  });
});
