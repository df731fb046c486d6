import { createCalendar } from '@emt/domain';
import { checklists } from './checklists';
import { company, people, sites, type Person, type Site } from './company';
import { minuteMs, type Job, type NumberedJob } from './job';

const { tariq, fahad, rafiq, unni, omar } = people;
const calendar = createCalendar(company.timeZone);
const hourMs = 60 * minuteMs;

const routine = { visitType: 'routine', checklist: checklists.routine } as const;
const followUp = { visitType: 'routine', checklist: checklists.followUp } as const;
const inspection = { visitType: 'inspection', checklist: checklists.inspection } as const;
const emergency = { visitType: 'emergency', checklist: checklists.callOut } as const;

const clockOn = (nowMs: number) => (days: number, hour: number) =>
  calendar.startOfDayMs(nowMs, days) + hour * hourMs;

/** The company's date and time as twelve digits, year first. */
const digitsOf = (atMs: number): string =>
  new Date(atMs).toLocaleString('sv', { timeZone: company.timeZone }).replace(/\D/g, '').slice(2);

export const dayOf = (atMs: number): string => digitsOf(atMs).slice(0, 6);

export const trappedPassenger = (site: Site, technician: Person, atMs: number): NumberedJob => ({
  ...emergency,
  id: `EM-${dayOf(atMs)}-${digitsOf(atMs).slice(6)}`,
  site,
  technician,
  atMs,
  notes:
    technician.language === 'ar'
      ? 'راكب محتجز بين الدورين الثاني والثالث. الحارس ينتظر عند المدخل.'
      : 'A passenger is trapped between floors 2 and 3. The guard is waiting at the entrance.',
});

/** What happened before the demo's first day: a brake that wears month by month, and work that is still open. */
export function pastJobs(nowMs: number): NumberedJob[] {
  const at = clockOn(nowMs);
  const jobs: Job[] = [
    ...[6.8, 6.3, 5.7, 5.1].map((lining, month): Job => ({
      ...routine,
      site: sites.yasmin,
      technician: month % 2 ? unni : tariq,
      atMs: at(30 * month - 130, 9),
      visit: {
        minutes: 55,
        scenes: ['machine'],
        answers: { brake_lining: lining, stopping_accuracy: 2 + month },
        workNote: 'Monthly service. Cleaned the machine, topped up the oil and adjusted the brake.',
        review: 'approved',
      },
    })),
    {
      ...routine,
      site: sites.yasmin,
      technician: tariq,
      atMs: at(-10, 9),
      visit: {
        minutes: 65,
        scenes: ['machine'],
        answers: { brake_lining: 4.6, stopping_accuracy: 7 },
        finding: {
          component: 'brake',
          severity: 'advisory',
          note: 'The lining loses about 0.5 mm a month. Replace it before it reaches 4 mm.',
          partNeeded: 'Brake lining set',
        },
        workNote: 'Monthly service. The brake lining is wearing quickly, so measure it again in ten days.',
        review: 'approved',
      },
    },
    {
      ...emergency,
      site: sites.olaya,
      technician: tariq,
      atMs: at(-2, 18.25),
      notes: 'Lift A stopped at floor 14 with two people inside.',
      visit: {
        minutes: 70,
        scenes: ['door'],
        parts: [{ name: 'Door hanger roller', number: 'DR-56', quantity: 2 }],
        signedBy: 'Majed Al-Dossari',
        workNote:
          'A worn roller let the landing door drop and broke the lock circuit. Released the passengers and replaced both rollers.',
        review: 'approved',
      },
    },
    {
      ...routine,
      site: sites.murabba,
      technician: rafiq,
      atMs: at(-1, 15),
      visit: {
        minutes: 20,
        hold: { reason: 'site_locked', note: 'The machine room is locked, and the caretaker has the key.' },
      },
    },
    {
      ...routine,
      site: sites.hittin,
      technician: unni,
      atMs: at(-1, 14),
      visit: {
        minutes: 50,
        scenes: ['pit'],
        workNote: 'Cleaned the pit and painted the buffers.',
        review: { returnReason: 'photos_unclear', note: 'Please add a photo of the machine.' },
      },
    },
  ];
  return jobs.map((job, index) => ({ ...job, id: `WO-${dayOf(job.atMs)}-${51 + index}` }));
}

/** The morning's visits, which are yesterday's until today's are over. */
function submittedJobs(nowMs: number): Job[] {
  const clock = clockOn(nowMs);
  const at = (hour: number): number => clock(nowMs > clock(0, 12) ? 0 : -1, hour);
  return [
    {
      ...emergency,
      site: sites.hittin,
      technician: omar,
      atMs: at(6.25),
      notes: 'The north lift is stuck with a cleaner inside.',
      visit: {
        minutes: 75,
        scenes: ['controller'],
        answers: { cause: 'controller' },
        signedBy: 'Noura Al-Shehri',
        parts: [
          { name: 'Main contactor, 32 A', number: 'MC-32', quantity: 1 },
          { name: 'Control fuse, 4 A', number: 'F-4', quantity: 2 },
        ],
        workNote:
          'The main contactor had burnt out. Released the passenger, replaced the contactor and tidied the wiring.',
      },
    },
    {
      ...routine,
      site: sites.malaz,
      technician: tariq,
      atMs: at(7),
      visit: {
        minutes: 45,
        scenes: ['machine', 'pit'],
        parts: [{ name: 'Gear oil, 1 litre', number: 'GO-320', quantity: 2 }],
        signedBy: 'Huda Al-Zahrani',
        workNote:
          'Monthly service. Stopped an oil leak at the gearbox plug, changed the oil and cleaned the pit.',
        review: 'approved',
      },
    },
    {
      ...inspection,
      site: sites.murabba,
      technician: unni,
      atMs: at(8),
      visit: {
        minutes: 110,
        scenes: ['door', 'machine'],
        answers: { lock_engagement: 4 },
        signedBy: 'Khalid Al-Mutairi',
        finding: {
          component: 'landing_door',
          severity: 'unsafe',
          note: 'The first-floor door can be pulled open while the car is away.',
          partNeeded: 'Landing door lock',
        },
        workNote:
          'Yearly inspection. Rehung the first-floor door, but its lock is worn out. The lift stays off until it is replaced.',
      },
    },
    {
      ...routine,
      site: sites.rawdah,
      elevators: 2,
      technician: fahad,
      atMs: at(8.5),
      visit: {
        minutes: 95,
        scenes: ['pit'],
        signedBy: 'عبدالله العنزي',
        workNote: 'صيانة شهرية للمصعدين. تم تنظيف الحفرة وتزييت السكك وضبط الأبواب.',
      },
    },
    {
      ...routine,
      site: sites.nakheel,
      technician: rafiq,
      atMs: at(9),
      visit: {
        minutes: 50,
        offSite: true,
        scenes: ['machine'],
        workNote: 'মাসিক সার্ভিস। মেশিন পরিষ্কার করে তেল দেওয়া হয়েছে।',
      },
    },
    {
      ...routine,
      site: sites.shifa,
      technician: omar,
      atMs: at(10),
      visit: {
        minutes: 60,
        scenes: ['door'],
        workNote: 'Monthly service. Cleaned the sills and adjusted the door rollers.',
      },
    },
  ];
}

/** One working day. */
export function dayJobs(nowMs: number): NumberedJob[] {
  const at = clockOn(nowMs);
  const jobs: Job[] = [
    {
      ...followUp,
      site: sites.yasmin,
      technician: tariq,
      atMs: at(0, 9),
      notes: 'A short visit: measure the brake lining again.',
    },
    {
      ...routine,
      site: sites.olaya,
      elevators: 2,
      technician: tariq,
      atMs: at(0, 10.5),
      notes: 'Ask at reception for the machine room key.',
    },
    { ...inspection, site: sites.nakheel, technician: tariq, atMs: at(0, 14) },
    { ...routine, site: sites.hittin, elevators: 2, technician: tariq, atMs: at(1, 8) },
    { ...routine, site: sites.nakheel, elevators: 2, technician: fahad, atMs: at(0, 11) },
    { ...inspection, site: sites.rawdah, technician: fahad, atMs: at(0, 14.5) },
    { ...followUp, site: sites.malaz, technician: rafiq, atMs: at(0, 11) },
    { ...inspection, site: sites.shifa, elevators: 2, technician: rafiq, atMs: at(1, 9) },
    { ...routine, site: sites.yasmin, technician: unni, atMs: at(0, 13) },
    { ...inspection, site: sites.olaya, elevators: 3, technician: unni, atMs: at(2, 8) },
    ...submittedJobs(nowMs),
    trappedPassenger(sites.shifa, fahad, nowMs - minuteMs),
  ];
  return jobs.map((job, index) => ({ ...job, id: `WO-${dayOf(nowMs)}-${11 + index}` }));
}
