/** What the reference offers to send. Pushed in this order, all are accepted. None sets a password. */
export const examples = {
  Employee: {
    id: '12',
    employeeCode: 'T1042',
    name: 'Tariq Harbi',
    role: 'technician',
    supervisorId: null,
    active: true,
    language: 'ar',
  },
  Client: {
    id: '301',
    name: 'Olaya Towers',
    address: 'Olaya Street, Riyadh',
    lat: 24.7136,
    lng: 46.6753,
    contractNo: 'MC-2027-014',
  },
  Elevator: { id: '9001', clientId: '301', qrCode: 'LIFT-9001', label: 'Lift A', model: 'Gearless 1000' },
  ChecklistTemplate: {
    id: 'monthly',
    version: 1,
    items: [{ key: 'alarm', kind: 'bool', required: true, okValue: true, label: { en: 'Alarm works' } }],
  },
  Task: {
    id: 'FSM/2027/0041',
    clientId: '301',
    elevatorIds: ['9001'],
    assigneeId: '12',
    visitType: 'routine',
    scheduledAt: '2027-03-01T09:00:00+03:00',
    checklistTemplateId: 'monthly',
    notes: 'Ask the guard for the machine room key.',
  },
};
