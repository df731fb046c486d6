import { createLog } from '@emt/gateway';
import pg from 'pg';
import { test } from 'vitest';
import { createTeam } from '../support/company';
import { entriesFor } from '../support/entries';
import { createEnvironment } from '../support/environment';
import { startGateway } from '../support/gateway';
import { openDatabaseLink } from './database-link';

const faults = {
  'is down': async (link) => {
    link.set('down');
    return () => link.set('up');
  },
  'has stopped answering': async (link) => {
    link.set('frozen');
    return () => link.set('up');
  },
  'is held up by a lock': async (link) => {
    const holder = new pg.Client(link.url);
    await holder.connect();
    await holder.query('begin; select from tasks for update');
    return () => holder.end();
  },
};

test.concurrent.for(Object.entries(faults))(
  'while the database %s every request gets 503, and the gateway then recovers by itself',
  async ([, cause], { expect, onTestFinished }) => {
    const environment = await createEnvironment();
    const link = await openDatabaseLink(environment.variables.DATABASE_URL);
    const gateway = await startGateway({
      environment,
      variables: { DATABASE_URL: link.url },
      log: createLog('silent'),
    });
    onTestFinished(async () => {
      await gateway.stop();
      link.close();
      await environment.remove();
    });
    const team = await createTeam(gateway);
    const phone = await gateway.signIn(team.technician.employeeCode);
    const task = await team.addTask();
    const arrival = entriesFor(task.id).checkIn();

    const mend = await cause(link);
    // More requests than the pool has connections, so some only ever wait for one.
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => phone.post('/outbox', { sentAt: gateway.now(), entries: [arrival] })),
    );
    expect(new Set(replies.map(({ status, body }) => `${status} ${body.code}`))).toEqual(
      new Set(['503 unavailable']),
    );
    expect((await gateway.nobody.get('/health/live')).status).toBe(200);

    await mend();
    await expect
      .poll(async () => (await gateway.nobody.get('/health')).status, { timeout: 20_000 })
      .toBe(200);
    expect((await gateway.erp.task(task.id)).visits).toEqual([]);
    await phone.save(arrival);
    expect((await gateway.erp.task(task.id)).visits).toHaveLength(1);
  },
);
