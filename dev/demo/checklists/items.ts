import type { ChecklistItem, Label } from '@emt/domain';

/** The Arabic, Bengali and Malayalam are model-written. */
type Texts = [en: string, ar: string, bn: string, ml: string];

const labelOf = ([en, ar, bn, ml]: Texts): Label => ({ en, ar, bn, ml });

/** A yes/no item whose healthy answer is yes. */
export const check = (key: string, ...texts: Texts): ChecklistItem => ({
  key,
  label: labelOf(texts),
  kind: 'bool',
  required: true,
  okValue: true,
});

/** `min` and `max` are what is physically possible, so that a bad reading can still be recorded truthfully. */
export const reading = (
  key: string,
  range: Pick<ChecklistItem, 'unit' | 'min' | 'max' | 'okMin' | 'okMax'>,
  ...texts: Texts
): ChecklistItem => ({ key, label: labelOf(texts), kind: 'decimal', required: true, ...range });

export const choice = (key: string, texts: Texts, options: Record<string, Texts>): ChecklistItem => ({
  key,
  label: labelOf(texts),
  kind: 'choice',
  required: true,
  options: Object.keys(options),
  optionLabels: Object.fromEntries(Object.entries(options).map(([option, each]) => [option, labelOf(each)])),
});

const section =
  (...texts: Texts) =>
  (...items: ChecklistItem[]): ChecklistItem[] =>
    items.map((item) => ({ ...item, section: labelOf(texts) }));

export const sections = {
  machineRoom: section('Machine room', 'غرفة الماكينة', 'মেশিন রুম', 'മെഷീൻ റൂം'),
  shaft: section('Car top and shaft', 'سطح الكابينة والبئر', 'কারের ছাদ ও শ্যাফট', 'കാറിന്റെ മുകൾഭാഗവും ഷാഫ്റ്റും'),
  car: section('Car', 'الكابينة', 'লিফট কার', 'ലിഫ്റ്റ് കാർ'),
  landings: section('Landings', 'الأدوار', 'ল্যান্ডিং', 'ലാൻഡിങ്ങുകൾ'),
  pit: section('Pit', 'حفرة البئر', 'পিট', 'പിറ്റ്'),
  tests: section('Safety tests', 'اختبارات السلامة', 'নিরাপত্তা পরীক্ষা', 'സുരക്ഷാ പരിശോധനകൾ'),
  closing: section('Before leaving', 'قبل المغادرة', 'যাওয়ার আগে', 'പോകുന്നതിന് മുമ്പ്'),
};

// Items that several checklists share. A reading keeps its key everywhere, which is what makes its trend.

export const brakeLining = reading(
  'brake_lining',
  { unit: 'mm', min: 0, max: 10, okMin: 4 },
  'Brake lining thickness',
  'سماكة بطانة الفرامل',
  'ব্রেক লাইনিংয়ের পুরুত্ব',
  'ബ്രേക്ക് ലൈനിങ്ങിന്റെ കനം',
);

export const stoppingAccuracy = reading(
  'stopping_accuracy',
  { unit: 'mm', min: -500, max: 500, okMin: -10, okMax: 10 },
  'Stopping accuracy',
  'دقة التوقف عند الدور',
  'থামার নির্ভুলতা',
  'നിർത്തലിന്റെ കൃത്യത',
);

export const alarm = check(
  'alarm',
  'Alarm and intercom work',
  'جرس الإنذار والاتصال الداخلي يعملان',
  'অ্যালার্ম ও ইন্টারকম কাজ করে',
  'അലാറവും ഇന്റർകോമും പ്രവർത്തിക്കുന്നു',
);

export const ropeCondition = choice(
  'rope_condition',
  ['Rope condition', 'حالة الحبال', 'রোপের অবস্থা', 'റോപ്പുകളുടെ അവസ്ഥ'],
  {
    good: ['Good', 'جيدة', 'ভালো', 'നല്ലത്'],
    dry: ['Dry', 'جافة', 'শুকনো', 'വരണ്ടത്'],
    worn: ['Worn', 'متآكلة', 'ক্ষয়প্রাপ্ত', 'തേഞ്ഞത്'],
  },
);

export const remarks = sections.closing({
  key: 'remarks',
  label: labelOf(['Remarks', 'ملاحظات', 'মন্তব্য', 'കുറിപ്പുകൾ']),
  kind: 'text',
  required: false,
});
