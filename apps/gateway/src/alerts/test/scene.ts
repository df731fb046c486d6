import { randomInt } from 'node:crypto';
import { deliveriesReplySchema } from '@emt/domain';
import { afterAll, beforeEach, vi } from 'vitest';
import type { Api } from '../../../../../test/support/api';
import { createFakeClock, dayMs } from '../../../../../test/support/clock';
import { createTeam } from '../../../../../test/support/company';
import { entriesFor } from '../../../../../test/support/entries';
import { startGateway } from '../../../../../test/support/gateway';

export const newNumber = () => `+96653${randomInt(1e6, 1e7)}`;

/** One gateway on a fake clock for a whole file. A day passes before each test, which leaves the queue empty. */
export async function useGateway() {
  const clock = createFakeClock();
  const gateway = await startGateway({ clock });
  afterAll(() => gateway.stop());
  beforeEach(async () => {
    vi.restoreAllMocks();
    gateway.whatsapp.recover();
    clock.advance(dayMs);
    await gateway.sendAlerts();
  });

  /** Lets time pass, and sends what is then due. */
  async function after(delayMs: number) {
    clock.advance(delayMs);
    await gateway.sendAlerts();
  }
  const about = ({ id }: { id: string }, to?: string) =>
    gateway.whatsapp.inbox(to).filter(({ parameters }) => parameters[0]?.replace(/\p{Cf}/gu, '') === id);
  return { clock, gateway, after, about };
}

/** A team whose people all have WhatsApp numbers, with the technician and the supervisor signed in. */
export async function createCrew(gateway: Api) {
  const team = await createTeam(gateway);
  const numbered = <Person>(person: Person) => ({ ...person, whatsappNumber: newNumber() });
  const people = {
    supervisor: numbered(team.supervisor),
    technician: numbered(team.technician),
    colleague: numbered(team.colleague),
  };
  await gateway.erp.save('employees', Object.values(people));
  const phone = await gateway.signIn(team.technician.employeeCode);
  const desk = await gateway.signIn(team.supervisor.employeeCode);
  return {
    ...team,
    ...people,
    phone,
    desk,
    async startTask() {
      const task = await team.addTask();
      const entries = entriesFor(task.id, gateway.now);
      await phone.save(entries.checkIn(), entries.start());
      return { ...task, entries };
    },
    deliveriesOf: async ({ id }: { id: string }) =>
      deliveriesReplySchema.parse((await desk.get(`/tasks/${encodeURIComponent(id)}/deliveries`)).body)
        .deliveries,
    alertStatesOf: async ({ id }: { id: string }) =>
      (await gateway.erp.task(id)).statusChanges.map(({ alertState }) => alertState),
  };
}
