import { randomUUID } from 'node:crypto';
import { hashSync } from '@node-rs/argon2';
import { password } from '../support/api';
import { site, template } from '../support/company';
import type { TestGateway } from '../support/gateway';
import type { Random } from './random';

export const supervisor = 'SALMA';
export const technicians = ['ANWAR', 'BINU', 'CHANDAN'];
/** Another team, whose task must reach none of the phones. */
const strangers = { supervisor: 'OMAR', technician: 'PRIYA' };

/** The ERP edits only the tasks of the busy site, so at the quiet one the gateway has no excuse for a refusal. */
const sites = ['quiet', 'busy'];

/** At its real cost, checking passwords would take a quarter of a run. */
const cheapHash = hashSync(password, { memoryCost: 8, timeCost: 1 });

/** The ERP, with its own copy of every record. */
export async function openOffice({ erp, now, query }: TestGateway, random: Random) {
  const person = (id: string, supervisorId: string | null) => ({
    id,
    employeeCode: id,
    name: `${id} by name`,
    role: supervisorId ? 'technician' : 'supervisor',
    supervisorId,
    language: 'en',
    active: true,
  });
  const clients = sites.map((id, index) => ({
    id,
    name: `The ${id} site`,
    whatsappNumber: `+96655000000${index}`,
    address: 'Olaya Street',
    contractNo: id,
    ...site,
  }));
  const elevators = sites.flatMap((clientId) =>
    ['A', 'B'].map((label) => {
      const id = `${clientId}/${label}`;
      return { id, clientId, qrCode: `QR-${id}`, label, model: 'Gearless' };
    }),
  );
  // A gateway remembers templates for good, and serves many runs.
  const run = randomUUID();
  const templates = sites.map((id) => ({ ...template, id: `${id} ${run}` }));

  const newTask = (number: number, clientId: string, assigneeId: string) => ({
    id: `FSM/${clientId}/${number}`,
    clientId,
    elevatorIds: [`${clientId}/A`],
    assigneeId,
    visitType: random.pick(['routine', 'emergency']),
    scheduledAt: now(),
    checklistTemplateId: `${clientId} ${run}`,
    cancelled: false,
    notes: 'edit 0',
  });
  type Task = ReturnType<typeof newTask>;
  const tasks = new Map<string, Task>();
  const holders = new Set<string>();
  let edits = 0;

  async function save(...records: Task[]) {
    await erp.save('tasks', records);
    for (const task of records) {
      tasks.set(task.id, task);
      holders.add(`${task.assigneeId} ${task.id}`);
    }
  }

  /** An edit of a completed task is sent all the same, and must change nothing. */
  async function edit(task: Task, change: Partial<Task> = {}) {
    const edited = { ...task, ...change, notes: `edit ${++edits}` };
    if ((await erp.task(task.id)).status === 'completed') await erp.post('/erp/tasks', edited);
    else await save(edited);
  }

  async function pushRecords() {
    await erp.save('clients', clients);
    await erp.save('elevators', elevators);
    await erp.save('checklist-templates', templates);
  }

  const busyTasks = () => [...tasks.values()].filter((task) => task.clientId === 'busy');
  const editOne = (change: (task: Task) => Partial<Task>) => {
    const task = random.pick(busyTasks());
    return edit(task, change(task));
  };
  async function editAll() {
    await pushRecords();
    for (const task of busyTasks()) await edit(task);
  }

  await erp.save('employees', [
    person(supervisor, null),
    ...technicians.map((id) => person(id, supervisor)),
    person(strangers.supervisor, null),
    person(strangers.technician, strangers.supervisor),
  ]);
  await query(`update employees set password_hash = '${cheapHash}'`);
  await pushRecords();
  await save(
    newTask(0, 'quiet', strangers.technician),
    ...technicians.flatMap((id, index) => sites.map((clientId) => newTask(index + 1, clientId, id))),
  );

  const sees = (personId: string, assigneeId: string) =>
    personId === assigneeId || (personId === supervisor && technicians.includes(assigneeId));

  return {
    tasks,
    isQuiet: (taskId: string) => tasks.get(taskId)?.clientId === 'quiet',
    taskIdsOf: (personId: string) =>
      [...tasks.values()]
        .filter((task) => !task.cancelled && sees(personId, task.assigneeId))
        .map(({ id }) => id),
    hasEverSeen: (personId: string, taskId: string) =>
      technicians.some((id) => holders.has(`${id} ${taskId}`) && sees(personId, id)),
    async pushAgain() {
      await pushRecords();
      await save(...tasks.values());
    },
    edits: {
      reassign: () => editOne(() => ({ assigneeId: random.pick(technicians) })),
      cancel: () => editOne((task) => ({ cancelled: !task.cancelled })),
      changeElevators: () =>
        editOne(() => ({ elevatorIds: random.pick([['busy/A'], ['busy/B'], ['busy/A', 'busy/B']]) })),
      addTask: () => save(newTask(tasks.size, random.pick(sites), random.pick(technicians))),
      renameClient() {
        random.pick(clients).name = `Site ${++edits}`;
        return erp.save('clients', clients);
      },
      replaceLabel() {
        random.pick(elevators.filter(({ clientId }) => clientId === 'busy')).qrCode = `QR-${++edits}`;
        return editAll();
      },
      reviseChecklist() {
        const version = templates.length + 1;
        const added = { ...template.items[0]!, key: `check${version}` };
        templates.push({ id: `busy ${run}`, version, items: [...template.items.slice(1), added] });
        return editAll();
      },
    },
  };
}

export type Office = Awaited<ReturnType<typeof openOffice>>;
