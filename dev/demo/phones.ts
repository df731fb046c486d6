import { randomUUID } from 'node:crypto';
import { loginReplySchema } from '@emt/domain';
import type { Clock } from '@emt/gateway';
import { createCaller } from './caller';
import { accounts, demoPassword, type Person } from './company';
import type { Work } from './entries';
import type { Erp } from './erp';

type Send = (person: Person, entries: Work['entries'], files?: Work['files']) => Promise<void>;

/** Sends work as its author's phone would, and leaves the account free for whoever tries the demo. */
export const createSender =
  (gatewayUrl: string, erp: Erp, clock: Clock): Send =>
  async (person, entries, files = []) => {
    const device = { 'x-install-id': randomUUID() };
    await erp.release(person);
    const { token } = loginReplySchema.parse(
      await createCaller(gatewayUrl, device).post('/login', {
        employeeCode: person.employeeCode,
        password: demoPassword,
        model: 'Galaxy A16',
      }),
    );
    const phone = createCaller(gatewayUrl, { ...device, authorization: `Bearer ${token}` });
    await phone.post('/outbox', { sentAt: new Date(clock.nowMs()), entries });
    await Promise.all(files.map(({ id, bytes }) => phone.post(`/media?id=${id}`, bytes)));
    if (accounts.includes(person)) await erp.unbind(person);
  };
