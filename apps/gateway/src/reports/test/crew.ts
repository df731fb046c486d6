import { expect } from 'vitest';
import type { Api } from '../../../../../test/support/api';
import { createTeam } from '../../../../../test/support/company';
import { submitVisit } from '../../../../../test/support/entries';

type Extra = Parameters<typeof submitVisit>[3];

/** Downloads a PDF as the ERP. */
export async function print(gateway: Api, path: string, lang = 'en') {
  const reply = await gateway.erp.get(`/erp${path}?lang=${lang}`);
  expect([reply.status, reply.headers.get('content-type')]).toEqual([200, 'application/pdf']);
  return reply.bytes;
}

/** A team with its technician and supervisor signed in, who can take a task as far as a test needs. */
export async function crew(gateway: Api) {
  const team = await createTeam(gateway);
  const phone = await gateway.signIn(team.technician.employeeCode);
  const desk = await gateway.signIn(team.supervisor.employeeCode);
  async function submitted(overrides = {}, extra?: Extra) {
    const task = await team.addTask(overrides);
    return { task, ...(await submitVisit(gateway, phone, task, extra)) };
  }
  async function approved(overrides = {}, extra?: Extra) {
    const visit = await submitted(overrides, extra);
    await desk.save(visit.entries.approve());
    return visit;
  }
  async function addLifts(count: number) {
    const lifts = Array.from({ length: count }, (_, index) => {
      const id = `${index + 1}-${team.client.id}`;
      return { ...team.liftA, id, qrCode: `QR-${id}`, label: `Car ${index + 1}` };
    });
    await gateway.erp.save('elevators', lifts);
    return lifts;
  }
  return { ...team, phone, desk, submitted, approved, addLifts };
}
