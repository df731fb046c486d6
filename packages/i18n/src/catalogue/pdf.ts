import type { Messages } from '../message';

/** The words that the printed report, logbook and labels share. */
export const pdf = {
  'pdf.page': {
    en: 'Page {{page}} of {{pages}}',
    ar: 'صفحة {{page}} من {{pages}}',
    bn: 'পৃষ্ঠা {{page}} / {{pages}}',
    ml: 'പേജ് {{page}} / {{pages}}',
  },
  'pdf.timeZone': {
    en: 'Time zone: {{zone}}',
    ar: 'المنطقة الزمنية: {{zone}}',
    bn: 'সময় অঞ্চল: {{zone}}',
    ml: 'സമയമേഖല: {{zone}}',
  },
  'pdf.contract': { en: 'Contract', ar: 'العقد', bn: 'চুক্তি', ml: 'കരാർ' },
  'pdf.task': { en: 'Task', ar: 'المهمة', bn: 'কাজ', ml: 'ജോലി' },
  'pdf.date': { en: 'Date', ar: 'التاريخ', bn: 'তারিখ', ml: 'തീയതി' },
  'pdf.elevator': { en: 'Elevator', ar: 'المصعد', bn: 'লিফট', ml: 'ലിഫ്റ്റ്' },
  'pdf.model': { en: 'Model', ar: 'الطراز', bn: 'মডেল', ml: 'മോഡൽ' },
  'pdf.code': { en: 'QR code', ar: 'رمز QR', bn: 'কিউআর কোড', ml: 'ക്യുആർ കോഡ്' },
  'pdf.work': { en: 'Work done', ar: 'الأعمال المنفّذة', bn: 'সম্পন্ন কাজ', ml: 'ചെയ്ത ജോലി' },
  'pdf.parts': { en: 'Parts used', ar: 'قطع الغيار المستخدمة', bn: 'ব্যবহৃত যন্ত্রাংশ', ml: 'ഉപയോഗിച്ച പാർട്ടുകൾ' },
  'pdf.openFindings': {
    en: 'Open findings',
    ar: 'ملاحظات فنية مفتوحة',
    bn: 'অমীমাংসিত ত্রুটি',
    ml: 'പരിഹരിക്കാത്ത തകരാറുകൾ',
  },
  'pdf.fixedFindings': {
    en: 'Fixed findings',
    ar: 'ملاحظات تم إصلاحها',
    bn: 'সারানো ত্রুটি',
    ml: 'പരിഹരിച്ച തകരാറുകൾ',
  },
  'pdf.foundOn': {
    en: 'Found on {{date}}',
    ar: 'رُصدت في {{date}}',
    bn: '{{date}} তারিখে পাওয়া গেছে',
    ml: 'കണ്ടെത്തിയത്: {{date}}',
  },
  'pdf.fixedOn': {
    en: 'Fixed on {{date}}',
    ar: 'أُصلحت في {{date}}',
    bn: '{{date}} তারিখে সারানো হয়েছে',
    ml: 'പരിഹരിച്ചത്: {{date}}',
  },
  'pdf.partNeeded': { en: 'Part needed', ar: 'القطعة المطلوبة', bn: 'প্রয়োজনীয় যন্ত্রাংশ', ml: 'ആവശ്യമായ പാർട്ട്' },
  'pdf.outOfService': {
    en: 'Left out of service',
    ar: 'تُرك خارج الخدمة',
    bn: 'বন্ধ রাখা হয়েছে',
    ml: 'പ്രവർത്തനം നിർത്തിവച്ചു',
  },
  'pdf.scanFirst': {
    en: 'Technician: scan before starting work',
    ar: 'للفني: امسح الرمز قبل بدء العمل',
    bn: 'টেকনিশিয়ান: কাজ শুরুর আগে স্ক্যান করুন',
    ml: 'ടെക്നീഷ്യൻ: ജോലിക്ക് മുമ്പ് സ്കാൻ ചെയ്യുക',
  },
} as const satisfies Messages;
