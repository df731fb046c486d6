import { randomBytes } from 'node:crypto';
import { password, type Api } from './api';

export const site = { lat: 24.7136, lng: 46.6753 };

export const template = {
  id: 'short',
  version: 2,
  items: [
    {
      key: 'alarm',
      kind: 'bool',
      required: true,
      okValue: true,
      label: { en: 'Alarm works', ar: 'جرس الإنذار يعمل', bn: 'অ্যালার্ম কাজ করে', ml: 'അലാറം പ്രവർത്തിക്കുന്നു' },
    },
    {
      key: 'lining',
      kind: 'decimal',
      required: true,
      unit: 'mm',
      min: 0,
      max: 10,
      okMin: 4,
      label: { en: 'Brake lining', ar: 'سماكة بطانة الفرامل', bn: 'ব্রেক লাইনিং', ml: 'ബ്രേക്ക് ലൈനിങ്' },
    },
    {
      key: 'ropes',
      kind: 'choice',
      required: false,
      options: ['good', 'worn'],
      optionLabels: {
        good: { en: 'Good', ar: 'جيدة', bn: 'ভালো', ml: 'നല്ലത്' },
        worn: { en: 'Worn', ar: 'متآكلة', bn: 'ক্ষয়প্রাপ্ত', ml: 'തേഞ്ഞത്' },
      },
      label: { en: 'Rope condition', ar: 'حالة الحبال', bn: 'রোপের অবস্থা', ml: 'റോപ്പുകളുടെ അവസ്ഥ' },
    },
    {
      key: 'remarks',
      kind: 'text',
      required: false,
      label: { en: 'Remarks', ar: 'ملاحظات', bn: 'মন্তব্য', ml: 'അഭിപ്രായങ്ങൾ' },
    },
  ],
};

/**
 * Pushes a supervisor, two of their technicians, and a site with two elevators. Every id is new, so any number of
 * teams can share one gateway without seeing each other.
 */
export async function createTeam({ erp, now }: Pick<Api, 'erp' | 'now'>) {
  const tag = randomBytes(4).toString('hex').toUpperCase();
  const person = (code: string, name: string, role: string, supervisorId: string | null) => ({
    id: `${code}-${tag}`,
    employeeCode: `${code}${tag}`,
    name,
    role,
    supervisorId,
    language: 'en',
    active: true,
    password,
  });
  const supervisor = person('S', 'Salma Otaibi', 'supervisor', null);
  const technician = person('T', 'Tariq Harbi', 'technician', supervisor.id);
  const colleague = person('U', 'Unni Nair', 'technician', supervisor.id);
  const client = {
    id: `C-${tag}`,
    name: 'Olaya Towers',
    whatsappNumber: `+96655${String(parseInt(tag, 16) % 1e7).padStart(7, '0')}`,
    address: 'Olaya Street, Riyadh',
    contractNo: `MC-${tag}`,
    ...site,
  };
  const elevator = (letter: string) => ({
    id: `${letter}-${tag}`,
    clientId: client.id,
    qrCode: `QR-${letter}-${tag}`,
    label: `Lift ${letter}`,
    model: 'Gearless 1000',
  });
  const [liftA, liftB] = [elevator('A'), elevator('B')];
  await erp.save('employees', [supervisor, technician, colleague]);
  await erp.save('clients', client);
  await erp.save('elevators', [liftA, liftB]);
  await erp.save('checklist-templates', template);

  let count = 0;
  /** Pushes a routine task for now, for the technician, on lift A. */
  async function addTask(overrides: Record<string, unknown> = {}) {
    const task = {
      id: `FSM/${tag}/${++count}`,
      clientId: client.id,
      elevatorIds: [liftA.id],
      assigneeId: technician.id,
      visitType: 'routine',
      scheduledAt: now(),
      checklistTemplateId: template.id,
      notes: '',
      ...overrides,
    };
    await erp.save('tasks', task);
    return task;
  }

  return { supervisor, technician, colleague, client, liftA, liftB, addTask };
}

export type Team = Awaited<ReturnType<typeof createTeam>>;
