import type { ChecklistTemplate } from '@emt/domain';
import { check, reading, remarks, sections } from './items';
import { round } from './routine';

const tests = sections.tests(
  check(
    'brake_capacity',
    'Brake stops the loaded car',
    'الفرامل توقف الكابينة وهي محمّلة',
    'ব্রেক বোঝাই কার থামায়',
    'ഭാരം കയറ്റിയ കാറിനെ ബ്രേക്ക് നിർത്തുന്നു',
  ),
  check(
    'insulation',
    'Insulation passes its test',
    'العزل الكهربائي يجتاز الاختبار',
    'ইনসুলেশন পরীক্ষায় উত্তীর্ণ',
    'ഇൻസുലേഷൻ പരിശോധന പാസായി',
  ),
  check(
    'safety_gear',
    'Governor trips the safety gear',
    'منظم السرعة يشغّل جهاز الأمان',
    'গভর্নর সেফটি গিয়ার চালু করে',
    'ഗവർണർ സേഫ്റ്റി ഗിയർ പ്രവർത്തിപ്പിക്കുന്നു',
  ),
  check(
    'overspeed',
    'Overspeed and unintended-movement protection work',
    'الحماية من السرعة الزائدة والحركة غير المقصودة تعمل',
    'অতিরিক্ত গতি ও অনিচ্ছাকৃত চলাচলের সুরক্ষা কাজ করে',
    'അമിതവേഗവും അപ്രതീക്ഷിത ചലനവും തടയുന്ന സംവിധാനം പ്രവർത്തിക്കുന്നു',
  ),
  check(
    'load_weighing',
    'Overload is detected',
    'حساس الحمولة الزائدة يعمل',
    'অতিরিক্ত ওজন ধরা পড়ে',
    'അമിതഭാരം തിരിച്ചറിയുന്നു',
  ),
  check(
    'firefighters',
    "Firefighters' service works",
    'وضع رجال الإطفاء يعمل',
    'ফায়ারম্যান মোড কাজ করে',
    'ഫയർമാൻ മോഡ് പ്രവർത്തിക്കുന്നു',
  ),
  check(
    'standby_power',
    'Standby power takes over',
    'التحويل إلى التغذية الاحتياطية يعمل',
    'বিকল্প বিদ্যুৎ চালু হয়',
    'ബാക്കപ്പ് വൈദ്യുതിയിലേക്ക് മാറുന്നു',
  ),
  reading(
    'door_force',
    { unit: 'N', min: 0, max: 1000, okMax: 135 },
    'Door closing force',
    'قوة إغلاق الباب',
    'দরজা বন্ধ হওয়ার বল',
    'വാതിൽ അടയുന്നതിന്റെ ബലം',
  ),
);

export const inspection: ChecklistTemplate = {
  id: 'inspection',
  version: 2,
  items: [...round, ...tests, ...remarks],
};
