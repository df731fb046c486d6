import type { ClientSite, Elevator, Employee, Language } from '@emt/domain';

// The company, its people, its buildings and their numbers are all made up.

export const company = { name: 'Najd Elevators', timeZone: 'Asia/Riyadh', managementNumber: '+966500000001' };

export const demoPassword = 'demo-password';

export type Person = Employee & { whatsappNumber: string };

const person = (employeeCode: string, name: string, language: Language, supervisor?: Person): Person => ({
  id: `EMP-${employeeCode}`,
  employeeCode,
  name,
  role: supervisor ? 'technician' : 'supervisor',
  supervisorId: supervisor?.id ?? null,
  language,
  active: true,
  whatsappNumber: `+96650000${employeeCode}`,
});

const salma = person('2001', 'Salma Al-Otaibi', 'en');

export const people = {
  tariq: person('1001', 'Tariq Al-Harbi', 'en', salma),
  fahad: person('1002', 'فهد القحطاني', 'ar', salma),
  rafiq: person('1003', 'Rafiqul Islam', 'bn', salma),
  unni: person('1004', 'Unni Nair', 'ml', salma),
  omar: person('1005', 'Omar Siddiqui', 'en', salma),
  salma,
};

/** The accounts to try. Omar's stays bound to a phone of his own, so that the supervisor has one to look at. */
export const accounts: Person[] = Object.values(people).filter((each) => each !== people.omar);

export interface Site extends ClientSite {
  elevators: Elevator[];
}

function site(
  number: number,
  fields: Pick<ClientSite, 'name' | 'address' | 'lat' | 'lng' | 'language'>,
  model: string,
  labels: string[],
): Site {
  const id = `SITE-${number}`;
  return {
    id,
    ...fields,
    contractNo: `MC-0${number}`,
    whatsappNumber: `+966500000${number}`,
    elevators: labels.map((label, at) => ({
      id: `LIFT-${number}-${at + 1}`,
      clientId: id,
      qrCode: `NAJD-${number}-${at + 1}`,
      label,
      model,
    })),
  };
}

export const sites = {
  yasmin: site(
    101,
    {
      name: 'Yasmin Residence',
      address: 'Anas Ibn Malik Road, Al Yasmin, Riyadh',
      lat: 24.8216,
      lng: 46.6405,
      language: 'en',
    },
    'Geared 630 kg, 6 stops',
    ['Main lift'],
  ),
  olaya: site(
    102,
    {
      name: 'Olaya Business Court',
      address: 'Olaya Street, Al Olaya, Riyadh',
      lat: 24.6987,
      lng: 46.6843,
      language: 'en',
    },
    'Gearless 1,275 kg, 22 stops',
    ['Lift A', 'Lift B', 'Service lift'],
  ),
  shifa: site(
    103,
    {
      name: 'مجمع الشفاء الطبي',
      address: 'طريق الملك عبدالعزيز، حي السليمانية، الرياض',
      lat: 24.7062,
      lng: 46.7054,
      language: 'ar',
    },
    'Bed lift 1,600 kg, 7 stops',
    ['مصعد الأسرّة', 'مصعد الزوار'],
  ),
  nakheel: site(
    104,
    {
      name: 'فندق واحة النخيل',
      address: 'طريق الإمام سعود، حي النخيل، الرياض',
      lat: 24.7468,
      lng: 46.6352,
      language: 'ar',
    },
    'Gearless 1,000 kg, 12 stops',
    ['مصعد النزلاء', 'مصعد الخدمة'],
  ),
  malaz: site(
    105,
    {
      name: 'Malaz Garden School',
      address: 'Salah Al Din Road, Al Malaz, Riyadh',
      lat: 24.6653,
      lng: 46.7338,
      language: 'en',
    },
    'Geared 800 kg, 4 stops',
    ['East lift'],
  ),
  rawdah: site(
    106,
    {
      name: 'عمائر الروضة السكنية',
      address: 'شارع خالد بن الوليد، حي الروضة، الرياض',
      lat: 24.7351,
      lng: 46.7723,
      language: 'ar',
    },
    'Geared 450 kg, 5 stops',
    ['مصعد العمارة ١', 'مصعد العمارة ٢'],
  ),
  murabba: site(
    107,
    {
      name: 'Murabba Market Hall',
      address: 'King Faisal Road, Al Murabba, Riyadh',
      lat: 24.6521,
      lng: 46.7112,
      language: 'en',
    },
    'Goods lift 2,000 kg, 3 stops',
    ['Goods lift'],
  ),
  hittin: site(
    108,
    {
      name: 'Hittin Office Park',
      address: 'Prince Turki Road, Hittin, Riyadh',
      lat: 24.7629,
      lng: 46.6018,
      language: 'en',
    },
    'Gearless 1,000 kg, 8 stops',
    ['North lift', 'South lift'],
  ),
};
