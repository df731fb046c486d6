import { fork } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPrinter } from './printer';

function unrulyPrinter(options = {}) {
  const printer = createPrinter({ entry: new URL('test/unruly-press.ts', import.meta.url), ...options });
  onTestFinished(printer.close);
  return { ...printer, press: async () => JSON.parse((await printer.print('introduce')).value.bytes) };
}

function useFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
}

test('one press of lower priority does job after job, and ends with the printer', async () => {
  const printer = unrulyPrinter();
  const { pid, priority } = await printer.press();
  expect(priority).toBeGreaterThan(0);
  expect(await printer.press()).toMatchObject({ pid });

  await printer.close();
  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
  await expect(printer.press()).rejects.toThrow('stopping');
});

test.each([
  ['crash', 'The press crashed.'],
  ['fail', 'A PDF could not be made.'],
])('a job that makes the press %s does not harm the one behind it', async (order, message) => {
  const printer = unrulyPrinter();
  const [bad, good] = [printer.print(order), printer.print('introduce')];
  await expect(bad).rejects.toThrow(message);
  expect(await good).toMatchObject({ ok: true });
});

test('a job that hangs is given up after a minute, and the next is printed', async () => {
  useFakeTimeouts();
  const printer = unrulyPrinter();
  const outcomes = Promise.allSettled([printer.print('hang'), printer.print('introduce')]);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await outcomes).toMatchObject([
    { reason: { message: 'A PDF was not finished in time.' } },
    { value: { ok: true } },
  ]);
});

test('a press that has stood idle is ended, and another starts when needed', async () => {
  useFakeTimeouts();
  const printer = unrulyPrinter();
  const { pid } = await printer.press();
  await vi.advanceTimersByTimeAsync(15 * 60_000);
  expect((await printer.press()).pid).not.toBe(pid);
});

test('a full queue refuses at once, and takes jobs again when it has room', async () => {
  const printer = unrulyPrinter({ maxJobs: 2 });
  const waiting = [printer.print('introduce'), printer.print('introduce')];
  expect(await Promise.race([...waiting, printer.print('introduce')])).toMatchObject({ status: 429 });
  await Promise.all(waiting);
  expect(await printer.print('introduce')).toMatchObject({ ok: true });
});

test('the real press outlasts a signal to the whole group, and ends when its gateway is gone', async () => {
  const press = fork(new URL('press/main.ts', import.meta.url), { execArgv: ['--import', 'tsx'] });
  onTestFinished(() => void press.kill('SIGKILL'));
  press.send({});
  await once(press, 'message');
  press.kill('SIGTERM');
  press.send({});
  press.disconnect();
  expect(await once(press, 'exit')).toEqual([0, null]);
});
