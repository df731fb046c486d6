import type { ChecklistTemplate } from '@emt/domain';
import { inspection } from './inspection';
import {
  alarm,
  brakeLining,
  check,
  choice,
  remarks,
  ropeCondition,
  sections,
  stoppingAccuracy,
} from './items';
import { routine } from './routine';

const followUp: ChecklistTemplate = {
  id: 'follow-up',
  version: 2,
  items: [...sections.machineRoom(brakeLining, ropeCondition), ...sections.car(alarm), ...remarks],
};

const callOut: ChecklistTemplate = {
  id: 'call-out',
  version: 2,
  items: [
    ...sections.car(
      choice('cause', ['Cause of the stop', 'سبب التوقف', 'থেমে যাওয়ার কারণ', 'നിന്നുപോയതിന്റെ കാരണം'], {
        door: ['Door', 'الباب', 'দরজা', 'വാതിൽ'],
        power: ['Power', 'الكهرباء', 'বিদ্যুৎ', 'വൈദ്യുതി'],
        controller: ['Controller', 'لوحة التحكم', 'কন্ট্রোলার', 'കൺട്രോളർ'],
        other: ['Other', 'سبب آخر', 'অন্যান্য', 'മറ്റുള്ളവ'],
      }),
      alarm,
      stoppingAccuracy,
    ),
    ...sections.closing(
      check(
        'test_run',
        'Test run to every floor is smooth',
        'التشغيل التجريبي إلى كل الأدوار سلس',
        'প্রতিটি তলায় পরীক্ষামূলক চলাচল মসৃণ',
        'എല്ലാ നിലകളിലേക്കുമുള്ള പരീക്ഷണ ഓട്ടം സുഗമമാണ്',
      ),
    ),
    ...remarks,
  ],
};

/** Examples that claim compliance with no standard. A company's engineer must approve any template before use. */
export const checklists = { routine, inspection, followUp, callOut };
