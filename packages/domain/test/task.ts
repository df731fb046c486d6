import {
  apply,
  check,
  collections,
  entrySchema,
  lastStatusChangeId,
  type Observed,
  type TaskFile,
} from '../src';

export const site = { lat: 24.7136, lng: 46.6753 };
export const at = '2027-03-01T06:00:00.000Z';
export const minutesLater = (minutes: number) => new Date(Date.parse(at) + minutes * 60_000).toISOString();

export const tariq = { id: 'tariq', supervises: false };
export const unni = { id: 'unni', supervises: false };
export const salma = { id: 'salma', supervises: true };

const items = [
  { key: 'alarm', kind: 'bool', required: true, okValue: true, label: { en: 'Alarm works' } },
  {
    key: 'lining',
    kind: 'decimal',
    required: true,
    unit: 'mm',
    min: 0,
    max: 10,
    okMin: 4,
    label: { en: 'Lining' },
  },
  { key: 'ropes', kind: 'choice', required: false, options: ['good', 'worn'], label: { en: 'Ropes' } },
];

let count = 0;
export const newId = () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;

/** A task on lift A of a site that also has lift B, and people acting on it as the gateway would let them. */
export function newTask(overrides: Partial<TaskFile> = {}) {
  const elevator = (id: string) => ({
    id,
    clientId: 'C',
    qrCode: `QR-${id}`,
    label: `Lift ${id}`,
    model: 'M',
    formerQrCodes: [],
  });
  const task = {
    file: {
      id: 'T-1',
      clientId: 'C',
      elevatorIds: ['A'],
      assigneeId: tariq.id,
      formerAssigneeIds: [],
      visitType: 'routine',
      scheduledAt: at,
      reportedAt: null,
      createdAt: at,
      updatedAt: at,
      version: 1,
      status: 'assigned',
      cancelled: false,
      checklistTemplateId: 'short',
      templateVersion: 2,
      templates: [
        { id: 'short', version: 2, items },
        {
          id: 'short',
          version: 3,
          items: [items[0], { key: 'remarks', kind: 'text', required: true, label: { en: 'Remarks' } }],
        },
      ],
      notes: 'Gate code 4711',
      client: {
        id: 'C',
        name: 'Olaya Towers',
        whatsappNumber: null,
        address: 'Olaya St',
        contractNo: 'MC-1',
        language: null,
        ...site,
      },
      elevators: [elevator('A'), elevator('B')],
      people: [tariq, unni, salma].map(({ id }) => ({ id, name: id.toUpperCase() })),
      history: [],
      outOfServiceIds: [],
      callOut: null,
      frozen: null,
      fingerprint: null,
      ...Object.fromEntries(collections.map((name) => [name, []])),
      ...overrides,
    } as TaskFile,

    entry: (entity: string, payload: object, entityId = newId(), op = 'upsert') =>
      entrySchema.parse({
        id: newId(),
        v: 1,
        entity,
        entityId,
        op,
        payload: { taskId: 'T-1', at, ...payload },
        createdAt: at,
      }),

    edit(changes: Partial<TaskFile>) {
      task.file = { ...task.file, ...changes };
    },
    reassign: (to: { id: string }) =>
      task.edit({
        assigneeId: to.id,
        formerAssigneeIds: [...task.file.formerAssigneeIds, task.file.assigneeId],
      }),

    /** Each action gives 'ok' or the reason for its refusal. */
    as(actor: typeof tariq, observed?: Observed) {
      function send(...parts: Parameters<typeof task.entry>) {
        const entry = task.entry(...parts);
        const refusal = check(task.file, entry, actor);
        if (!refusal) task.file = apply(task.file, entry, actor, observed).file;
        return refusal?.reason ?? 'ok';
      }
      const arrival = {
        templateVersion: 2,
        arriveAt: at,
        arriveLat: site.lat,
        arriveLng: site.lng,
        arriveAccuracyM: 5,
      };
      const departure = {
        departAt: minutesLater(30),
        departLat: site.lat,
        departLng: site.lng,
        departAccuracyM: 5,
      };
      const person = {
        send,
        checkIn: (more = {}) => send('visit', { ...arrival, ...more }),
        checkOut: (more = {}) =>
          send(
            'visit',
            { ...arrival, ...departure, ...more },
            task.file.visits.findLast((visit) => visit.by === actor.id)?.id,
          ),
        scan: (rawCode: string) => send('scan', { rawCode, scannedAt: at }),
        answer: (itemKey: string, value: unknown, elevatorId = 'A', answeredAt = at) =>
          send('answer', { elevatorId, itemKey, value, answeredAt }),
        capture: (phase: string, more = {}) =>
          send('media', { phase, kind: 'photo', sizeBytes: 10, capturedAt: at, ...more }),
        remove: (entity: string, id: string, payload = {}) => send(entity, payload, id, 'delete'),
        moveTo: (to: string, more = {}) =>
          send('statusChange', { from: task.file.status, to, after: lastStatusChangeId(task.file), ...more }),
        /** Everything but the submission. */
        doTheWork() {
          person.checkIn();
          person.moveTo('in_progress');
          person.scan('QR-A');
          person.capture('before');
          person.answer('alarm', true);
          person.answer('lining', 7.5);
          person.capture('after');
          person.checkOut();
        },
      };
      return person;
    },

    receiveFiles: () =>
      task.edit({
        media: task.file.media.map((item) => ({ ...item, uploadState: 'done', sha256: item.id })),
      }),
  };
  return task;
}

export function submittedTask(overrides: Partial<TaskFile> = {}) {
  const task = newTask(overrides);
  task.as(tariq).doTheWork();
  task.as(tariq).moveTo('awaiting_approval');
  task.receiveFiles();
  return task;
}
