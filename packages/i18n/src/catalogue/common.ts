import type { Messages } from '../message';

/** The words of the design system's own parts, and those that many screens share. */
export const common = {
  'common.back': { en: 'Back', ar: 'رجوع', bn: 'ফিরে যান', ml: 'തിരികെ' },
  'common.cancel': { en: 'Cancel', ar: 'إلغاء', bn: 'বাতিল', ml: 'റദ്ദാക്കുക' },
  'common.close': { en: 'Close', ar: 'إغلاق', bn: 'বন্ধ করুন', ml: 'അടയ്ക്കുക' },
  'common.save': { en: 'Save', ar: 'حفظ', bn: 'সংরক্ষণ করুন', ml: 'സേവ് ചെയ്യുക' },
  'common.done': { en: 'Done', ar: 'تم', bn: 'হয়ে গেছে', ml: 'കഴിഞ്ഞു' },
  'common.delete': { en: 'Delete', ar: 'حذف', bn: 'মুছুন', ml: 'നീക്കുക' },
  'common.dismiss': { en: 'Dismiss', ar: 'إخفاء', bn: 'সরিয়ে দিন', ml: 'ഒഴിവാക്കുക' },
  'common.retry': { en: 'Try again', ar: 'إعادة المحاولة', bn: 'আবার চেষ্টা করুন', ml: 'വീണ്ടും ശ്രമിക്കുക' },
  'common.loading': { en: 'Loading', ar: 'جارٍ التحميل', bn: 'লোড হচ্ছে', ml: 'ലോഡ് ചെയ്യുന്നു' },
  'common.discardQuestion': {
    en: 'Leave without saving?',
    ar: 'هل تريد الخروج دون حفظ؟',
    bn: 'সংরক্ষণ না করেই বের হবেন?',
    ml: 'സേവ് ചെയ്യാതെ പോകണോ?',
  },
  'common.discard': { en: 'Discard', ar: 'تجاهل التغييرات', bn: 'বাদ দিন', ml: 'ഉപേക്ഷിക്കുക' },
  'common.keepEditing': { en: 'Keep editing', ar: 'متابعة التعديل', bn: 'লেখা চালিয়ে যান', ml: 'എഴുത്ത് തുടരുക' },
  'common.pdfNotOpened': {
    en: 'The PDF could not be opened',
    ar: 'تعذّر فتح ملف PDF',
    bn: 'PDF খোলা যায়নি',
    ml: 'PDF തുറക്കാനായില്ല',
  },
  'callButton.todo': { en: 'To do', ar: 'لم تُنجز', bn: 'বাকি', ml: 'ചെയ്യാനുണ്ട്' },
  'callButton.next': { en: 'Next', ar: 'التالية', bn: 'পরবর্তী', ml: 'അടുത്തത്' },
  'callButton.done': { en: 'Done', ar: 'تمّت', bn: 'হয়েছে', ml: 'കഴിഞ്ഞു' },
  'field.required': { en: 'Fill this in.', ar: 'املأ هذا الحقل.', bn: 'এটি পূরণ করুন।', ml: 'ഇത് പൂരിപ്പിക്കുക.' },
  'field.tooLong': {
    en: 'This is too long.',
    ar: 'هذا أطول من المسموح.',
    bn: 'এটি বেশি লম্বা।',
    ml: 'ഇതിന് നീളം കൂടുതലാണ്.',
  },
  'field.invalid': {
    en: 'Check what you typed.',
    ar: 'راجع ما كتبته.',
    bn: 'যা লিখেছেন তা দেখে নিন।',
    ml: 'ടൈപ്പ് ചെയ്തത് പരിശോധിക്കുക.',
  },
  'field.reveal': {
    en: 'Show what I typed',
    ar: 'إظهار ما كتبته',
    bn: 'যা লিখেছি দেখান',
    ml: 'ടൈപ്പ് ചെയ്തത് കാണിക്കുക',
  },
  'field.conceal': {
    en: 'Hide what I typed',
    ar: 'إخفاء ما كتبته',
    bn: 'যা লিখেছি লুকান',
    ml: 'ടൈപ്പ് ചെയ്തത് മറയ്ക്കുക',
  },
  'field.clear': { en: 'Clear', ar: 'مسح', bn: 'মুছে ফেলুন', ml: 'മായ്ക്കുക' },
} as const satisfies Messages;
