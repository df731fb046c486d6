import { deepStrictEqual, ok } from 'node:assert';
import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTeam } from '../support/company';
import { submitVisit } from '../support/entries';
import { createEnvironment } from '../support/environment';
import { spawnGateway } from '../support/gateway-process';
import { openDatabaseLink } from './database-link';

/**
 * Phones work without pause while the gateway is killed and its database connections are cut. They repeat a request
 * until it is answered and never after, so anything acknowledged and then lost stays lost, and is found at the end.
 */
export async function surviveCrashes({ kills, phones }: { kills: number; phones: number }) {
  const environment = await createEnvironment();
  const link = await openDatabaseLink(environment.variables.DATABASE_URL);
  const start = () => spawnGateway({ ...environment.variables, DATABASE_URL: link.url, PROCESSES: '1' });
  let gateway = await start();
  let working = true;
  let repeats = 0;
  const acknowledged: { taskId: string; photos: { id: string; bytes: Buffer }[] }[] = [];

  async function untilAnswered<T>(request: () => Promise<T>): Promise<T> {
    for (;;) {
      try {
        return await request();
      } catch (error) {
        if (!/fetch failed|terminated|answered 503/.test(String(error))) throw error;
        repeats++;
        await sleep(100);
      }
    }
  }

  async function hire() {
    const team = await createTeam({
      now: gateway.now,
      erp: { ...gateway.erp, save: (...push) => untilAnswered(() => gateway.erp.save(...push)) },
    });
    const { headers } = await gateway.signIn(team.technician.employeeCode);
    async function upload(id: string, bytes: Uint8Array, offset = 0) {
      const reply = await untilAnswered(async () => {
        const answer = await gateway.as(headers).upload(id, bytes.subarray(offset), offset);
        if (answer.status !== 200) throw new Error(`The gateway answered ${answer.status}`);
        return answer;
      });
      return reply.body.done ? reply : upload(id, bytes, reply.body.received);
    }
    const phone = {
      save: (...entries: unknown[]) => untilAnswered(() => gateway.as(headers).save(...entries)),
      upload,
    };
    return async function work() {
      while (working) {
        const task = await team.addTask();
        acknowledged.push({ taskId: task.id, photos: (await submitVisit(gateway, phone, task)).photos });
      }
    };
  }

  async function underLoad(delayMs: number) {
    const before = acknowledged.length;
    while (working && acknowledged.length < before + phones) await sleep(10);
    await sleep(delayMs);
  }

  async function wreck() {
    for (let round = 0; working && round < kills; round++) {
      await underLoad((round * 17) % 60);
      link.cut();
      await underLoad((round * 37) % 100);
      await gateway.kill();
      gateway = await start();
    }
  }

  async function audit() {
    const changes = new Map<string, number>();
    for (let page = (await gateway.erp.get('/erp/events')).body; page.events.length > 0;) {
      for (const { kind, taskId } of page.events)
        if (kind === 'status_changed') changes.set(taskId, (changes.get(taskId) ?? 0) + 1);
      page = (await gateway.erp.get(`/erp/events?after=${page.next}`)).body;
    }
    ok(acknowledged.length > 0);
    for (const { taskId, photos } of acknowledged) {
      const { status, visits, scans, answers, statusChanges, media } = await gateway.erp.task(taskId);
      deepStrictEqual(
        [
          taskId,
          status,
          visits.length,
          scans.length,
          answers.length,
          statusChanges.length,
          changes.get(taskId),
          media.map((item) => item.sha256),
        ],
        [taskId, 'awaiting_approval', 1, 1, 2, 2, 2, photos.map(({ bytes }) => hash('sha256', bytes))],
      );
      for (const { id, bytes } of photos)
        deepStrictEqual((await gateway.erp.get(`/erp/media/${id}`)).bytes, bytes);
    }
  }

  try {
    const workers = await Promise.all(Array.from({ length: phones }, hire));
    const outcomes = await Promise.allSettled(
      [wreck, ...workers].map((run) => run().finally(() => (working = false))),
    );
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
    await audit();
    return { visits: acknowledged.length, repeats };
  } finally {
    await gateway.stop();
    link.close();
    await environment.remove();
  }
}
