import { expect, onTestFinished, test, vi } from 'vitest';
import { createWhatsAppStandIn } from '../../../../dev/whatsapp';
import { openDatabaseLink } from '../../../../test/operations/database-link';
import { submitVisit } from '../../../../test/support/entries';
import { managementNumber } from '../../../../test/support/environment';
import { startGateway } from '../../../../test/support/gateway';
import { createLog } from '../operations/log';
import { createCrew, useGateway } from './test/scene';

const { clock, gateway, after, about } = await useGateway();
const { environment } = gateway;

const until = (holds: () => unknown) => vi.waitFor(holds, 30_000);

/** Another gateway on the same database. It sends by itself. */
async function startAnother(options: Parameters<typeof startGateway>[0] = {}) {
  const parts = { environment, clock, whatsapp: gateway.whatsapp, sendsInBackground: true };
  const another = await startGateway({ ...parts, ...options });
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= another.stop());
  onTestFinished(stop);
  return { ...another, stop };
}

/** A way to Meta on which messages hang until they are released. */
function holdMessages(meta = gateway.whatsapp) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const send = vi.fn((message: unknown) => released.then(() => meta.send(message)));
  return { ...meta, send, release };
}

test('two gateways that share the queue send each alert once, in order', async () => {
  const [first] = [await startAnother(), await startAnother()];
  const crew = await createCrew(first);
  const tasks = await Promise.all(Array.from({ length: 6 }, () => crew.addTask()));
  await Promise.all(tasks.map((task) => submitVisit(gateway, crew.phone, task)));

  for (const task of tasks) {
    await until(async () => expect(await crew.alertStatesOf(task)).toEqual(['sent', 'sent']));
    for (const to of [managementNumber, crew.client.whatsappNumber])
      expect(about(task, to).map(({ parameters }) => parameters[1])).toEqual([
        'قيد التنفيذ',
        'بانتظار الاعتماد',
      ]);
  }
});

test("a gateway that never comes back from a send holds its recipients' queues for 30 s", async () => {
  const task = await (await createCrew(gateway)).startTask();
  const nowhere = holdMessages(createWhatsAppStandIn());
  const stuck = await startAnother({ whatsapp: nowhere, sendsInBackground: false });
  const sending = stuck.sendAlerts();
  await until(() => expect(nowhere.send).toHaveBeenCalledTimes(2));

  await after(29_999);
  expect(about(task)).toEqual([]);
  await after(1);
  expect(about(task)).toHaveLength(2);
  nowhere.release();
  await sending;
});

test("a process begins no more than its share of Meta's 80 messages in any second", async () => {
  const crew = await createCrew(gateway);
  await Promise.all([crew.startTask(), crew.startTask()]);
  const sentAtMs: number[] = [];
  const send = (message: unknown) => (sentAtMs.push(performance.now()), gateway.whatsapp.send(message));
  await startAnother({ whatsapp: { ...gateway.whatsapp, send }, variables: { PROCESSES: '26' } });

  await until(() => expect(sentAtMs).toHaveLength(4));
  expect(sentAtMs[3] - sentAtMs[0]).toBeGreaterThan(1000);
});

test('closing waits for the messages under way, and records them', async () => {
  const crew = await createCrew(gateway);
  const task = await crew.startTask();
  const slow = holdMessages();
  const closing = await startAnother({ whatsapp: slow });
  await until(() => expect(slow.send).toHaveBeenCalledTimes(2));

  const stopped = closing.stop();
  await until(() => expect(closing.app.server.listening).toBe(false));
  slow.release();
  await stopped;
  expect(await crew.alertStatesOf(task)).toEqual(['sent']);
});

test('a database outage repeats no message, fails no scrape, and logs nothing of a customer', async () => {
  const link = await openDatabaseLink(environment.variables.DATABASE_URL);
  onTestFinished(link.close);
  const crew = await createCrew(gateway);
  const before = await crew.startTask();
  const slow = holdMessages();
  let logged = '';
  const log = createLog('debug', { write: (line) => (logged += line) });
  const { context } = await startAnother({ whatsapp: slow, log, variables: { DATABASE_URL: link.url } });
  await until(() => expect(slow.send).toHaveBeenCalledTimes(2));
  expect(await context.metrics.registry.metrics()).toMatch(/^gateway_failed_alerts 0$/m);

  link.set('down');
  slow.release();
  const during = await crew.startTask();
  expect(await context.metrics.registry.metrics()).not.toMatch(/^gateway_(failed_alerts|alert_queue)/m);
  gateway.whatsapp.fail({ to: crew.client.whatsappNumber, code: 131026 });
  clock.advance(60_000);
  link.set('up');

  await until(async () => expect(await crew.alertStatesOf(during)).toEqual(['failed']));
  expect(await crew.alertStatesOf(before)).toEqual(['sent']);
  expect(about(before)).toHaveLength(2);
  expect(logged).toContain('"metaCode":131026');
  expect(logged).not.toMatch(/Olaya|\+966|FSM/);
});
