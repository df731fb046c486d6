import type { Messages } from '../message';

/** An elevator's printed logbook. */
export const pdfLogbook = {
  'pdfLogbook.title': { en: 'Elevator logbook', ar: 'سجل المصعد', bn: 'লিফটের লগবই', ml: 'ലിഫ്റ്റ് ലോഗ്ബുക്ക്' },
  'pdfLogbook.printedAt': {
    en: 'As of {{time}}',
    ar: 'حتى {{time}}',
    bn: '{{time}} পর্যন্ত',
    ml: '{{time}} വരെയുള്ളത്',
  },
  'pdfLogbook.visits': {
    en: 'Approved visits',
    ar: 'الزيارات المعتمدة',
    bn: 'অনুমোদিত ভিজিট',
    ml: 'അംഗീകരിച്ച സന്ദർശനങ്ങൾ',
  },
  'pdfLogbook.lastVisit': { en: 'Last visit', ar: 'آخر زيارة', bn: 'শেষ ভিজিট', ml: 'അവസാന സന്ദർശനം' },
  'pdfLogbook.readings': { en: 'Readings', ar: 'القراءات', bn: 'রিডিং', ml: 'റീഡിങ്ങുകൾ' },
  'pdfLogbook.trends': { en: 'Trends', ar: 'تطوّر القراءات', bn: 'রিডিংয়ের প্রবণতা', ml: 'റീഡിങ്ങുകളിലെ മാറ്റം' },
  'pdfLogbook.limit': {
    en: 'Dashed lines mark the healthy range',
    ar: 'الخطوط المتقطعة تحدّد النطاق السليم',
    bn: 'ড্যাশ রেখা স্বাভাবিক সীমা দেখায়',
    ml: 'മുറിഞ്ഞ വരകൾ സാധാരണ പരിധി കാണിക്കുന്നു',
  },
  'pdfLogbook.noVisits': {
    en: 'No visit has been approved yet.',
    ar: 'لم تُعتمد أي زيارة بعد.',
    bn: 'এখনও কোনো ভিজিট অনুমোদিত হয়নি।',
    ml: 'ഇതുവരെ ഒരു സന്ദർശനവും അംഗീകരിച്ചിട്ടില്ല.',
  },
  'pdfLogbook.noneOpen': {
    en: 'There are no open findings.',
    ar: 'لا توجد ملاحظات فنية مفتوحة.',
    bn: 'কোনো অমীমাংসিত ত্রুটি নেই।',
    ml: 'പരിഹരിക്കാത്ത തകരാറുകളൊന്നുമില്ല.',
  },
} as const satisfies Messages;
