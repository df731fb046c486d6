import { expect, test as base } from '../support';
import type { DeviceOptions } from '../support/device';
import { technicianWith, type Technician } from './technician';

interface Visit {
  taskId: string;
  phone: Technician;
  /** Waits until the ERP's copy of the task file has this in it. */
  erpHas: (part: Record<string, unknown>) => Promise<void>;
}

export const test = base.extend<{
  /** Pushes a task, and opens it on its technician's phone. */
  openVisit: (task?: Record<string, unknown>, device?: DeviceOptions) => Promise<Visit>;
}>({
  openVisit: ({ gateway, team, openPhone }, use) =>
    use(async (task, device) => {
      const { id } = await team.addTask(task);
      const phone = technicianWith(await openPhone({ as: team.technician, ...device }));
      await phone.named(team.client.name).click();
      return {
        taskId: id,
        phone,
        erpHas: (part) => expect.poll(() => gateway.erp.task(id)).toMatchObject(part),
      };
    }),
});

export { expect };
