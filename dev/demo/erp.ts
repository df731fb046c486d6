import { taskFileSchema, type TaskFileData } from '@emt/domain';
import { createCaller } from './caller';
import { checklists } from './checklists';
import { demoPassword, people, sites, type Person } from './company';
import { taskOf, type NumberedJob } from './job';

/** The demo company's back office. */
export interface Erp {
  pushCompany: () => Promise<void>;
  assign: (job: NumberedJob) => Promise<unknown>;
  cancel: (job: NumberedJob) => Promise<unknown>;
  read: (job: NumberedJob) => Promise<TaskFileData | null>;
  unbind: (person: Person) => Promise<unknown>;
  /** Undoes whatever would stop someone from signing in: a bound or blocked device, or a changed password. */
  release: (person: Person) => Promise<void>;
}

export function connectErp(gatewayUrl: string, key: string): Erp {
  const { get, post } = createCaller(gatewayUrl, { authorization: `Bearer ${key}` });
  const unbind = ({ id }: Person): Promise<unknown> => post(`/erp/employees/${id}/unbind`);
  return {
    async pushCompany() {
      await post(
        '/erp/employees',
        Object.values(people).map((person) => ({ ...person, password: demoPassword })),
      );
      await post(
        '/erp/clients',
        Object.values(sites).map(({ elevators, ...client }) => client),
      );
      await post(
        '/erp/elevators',
        Object.values(sites).flatMap(({ elevators }) => elevators),
      );
      await post('/erp/checklist-templates', Object.values(checklists));
    },
    assign: (job) => post('/erp/tasks', taskOf(job)),
    cancel: (job) => post('/erp/tasks', { ...taskOf(job), cancelled: true }),
    read: async ({ id }) => taskFileSchema.nullable().parse(await get(`/erp/tasks/${id}`)),
    unbind,
    async release(person) {
      await unbind(person);
      await post(`/erp/employees/${person.id}/password`, { password: demoPassword });
    },
  };
}
