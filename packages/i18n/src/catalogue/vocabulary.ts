import type {
  Component,
  EmergencyTimes,
  HoldReason,
  MediaKind,
  MediaPhase,
  ReturnReason,
  Role,
  Severity,
  TaskStatus,
  VisitType,
} from '@emt/domain';
import type { Messages } from '../message';

type Key =
  | `role.${Role}`
  | `visitType.${VisitType}`
  | `status.${TaskStatus}`
  | `phase.${MediaPhase}`
  | `mediaKind.${MediaKind}`
  | `answer.${boolean}`
  | `severity.${Severity}`
  | `component.${Component}`
  | `holdReason.${HoldReason}`
  | `returnReason.${ReturnReason}`
  | `moment.${keyof EmergencyTimes}`;

/** The domain's own words, shared by screens, reports and alerts. */
export const vocabulary = {
  'role.technician': { en: 'Technician', ar: 'فني', bn: 'টেকনিশিয়ান', ml: 'ടെക്നീഷ്യൻ' },
  'role.supervisor': { en: 'Supervisor', ar: 'مشرف', bn: 'সুপারভাইজার', ml: 'സൂപ്പർവൈസർ' },
  'visitType.routine': { en: 'Routine', ar: 'دورية', bn: 'নিয়মিত', ml: 'പതിവ്' },
  'visitType.emergency': { en: 'Emergency', ar: 'طارئة', bn: 'জরুরি', ml: 'അടിയന്തരം' },
  'visitType.inspection': { en: 'Inspection', ar: 'فحص', bn: 'পরিদর্শন', ml: 'പരിശോധന' },
  'status.assigned': { en: 'Assigned', ar: 'مُسندة', bn: 'বরাদ্দ হয়েছে', ml: 'ഏൽപ്പിച്ചു' },
  'status.in_progress': { en: 'In progress', ar: 'قيد التنفيذ', bn: 'চলমান', ml: 'നടക്കുന്നു' },
  'status.awaiting_approval': {
    en: 'Awaiting approval',
    ar: 'بانتظار الاعتماد',
    bn: 'অনুমোদনের অপেক্ষায়',
    ml: 'അംഗീകാരം കാക്കുന്നു',
  },
  'status.completed': { en: 'Completed', ar: 'مكتملة', bn: 'সম্পন্ন', ml: 'പൂർത്തിയായി' },
  'phase.before': { en: 'Before', ar: 'قبل', bn: 'আগে', ml: 'മുമ്പ്' },
  'phase.after': { en: 'After', ar: 'بعد', bn: 'পরে', ml: 'ശേഷം' },
  'phase.finding': { en: 'Finding', ar: 'ملاحظة فنية', bn: 'ত্রুটি', ml: 'തകരാർ' },
  'mediaKind.photo': { en: 'Photo', ar: 'صورة', bn: 'ছবি', ml: 'ഫോട്ടോ' },
  'mediaKind.video': { en: 'Video', ar: 'فيديو', bn: 'ভিডিও', ml: 'വീഡിയോ' },
  'answer.true': { en: 'Yes', ar: 'نعم', bn: 'হ্যাঁ', ml: 'അതെ' },
  'answer.false': { en: 'No', ar: 'لا', bn: 'না', ml: 'അല്ല' },
  'severity.advisory': { en: 'Advisory', ar: 'توصية', bn: 'পরামর্শ', ml: 'നിർദ്ദേശം' },
  'severity.repair': { en: 'Repair', ar: 'يلزم إصلاح', bn: 'মেরামত দরকার', ml: 'നന്നാക്കണം' },
  'severity.unsafe': { en: 'Unsafe', ar: 'غير آمن', bn: 'অনিরাপদ', ml: 'അപകടകരം' },
  'component.machine': { en: 'Machine', ar: 'الماكينة', bn: 'মেশিন', ml: 'മെഷീൻ' },
  'component.brake': { en: 'Brake', ar: 'الفرامل', bn: 'ব্রেক', ml: 'ബ്രേക്ക്' },
  'component.controller': { en: 'Controller', ar: 'لوحة التحكم', bn: 'কন্ট্রোলার', ml: 'കൺട്രോളർ' },
  'component.governor': { en: 'Governor', ar: 'منظّم السرعة', bn: 'গভর্নর', ml: 'ഗവർണർ' },
  'component.ropes': { en: 'Ropes', ar: 'الحبال', bn: 'রোপ', ml: 'റോപ്പുകൾ' },
  'component.car': { en: 'Car', ar: 'الكابينة', bn: 'কেবিন', ml: 'ക്യാബിൻ' },
  'component.car_door': { en: 'Car door', ar: 'باب الكابينة', bn: 'কেবিনের দরজা', ml: 'ക്യാബിൻ വാതിൽ' },
  'component.landing_door': { en: 'Landing door', ar: 'باب الطابق', bn: 'ল্যান্ডিং দরজা', ml: 'ലാൻഡിങ് വാതിൽ' },
  'component.alarm': {
    en: 'Alarm and intercom',
    ar: 'الإنذار والاتصال الداخلي',
    bn: 'অ্যালার্ম ও ইন্টারকম',
    ml: 'അലാറവും ഇന്റർകോമും',
  },
  'component.shaft': { en: 'Shaft', ar: 'البئر', bn: 'শ্যাফট', ml: 'ഷാഫ്റ്റ്' },
  'component.pit': { en: 'Pit', ar: 'الحفرة', bn: 'পিট', ml: 'പിറ്റ്' },
  'component.other': { en: 'Other', ar: 'أخرى', bn: 'অন্যান্য', ml: 'മറ്റുള്ളവ' },
  'holdReason.site_locked': {
    en: 'The site is locked',
    ar: 'الموقع مغلق',
    bn: 'সাইট তালাবদ্ধ',
    ml: 'സൈറ്റ് പൂട്ടിയിരിക്കുന്നു',
  },
  'holdReason.label_damaged': {
    en: 'The QR label is torn or missing',
    ar: 'ملصق الرمز تالف أو مفقود',
    bn: 'কিউআর লেবেল ছেঁড়া বা নেই',
    ml: 'ക്യുആർ ലേബൽ കീറിപ്പോയി, അല്ലെങ്കിൽ കാണാനില്ല',
  },
  'holdReason.part_needed': {
    en: 'A part is needed',
    ar: 'تلزم قطعة غيار',
    bn: 'যন্ত্রাংশ দরকার',
    ml: 'സ്പെയർ പാർട്ട് വേണം',
  },
  'holdReason.unsafe_to_work': {
    en: 'It is not safe to work',
    ar: 'العمل غير آمن',
    bn: 'কাজ করা নিরাপদ নয়',
    ml: 'ജോലി ചെയ്യുന്നത് സുരക്ഷിതമല്ല',
  },
  'holdReason.other': { en: 'Another reason', ar: 'سبب آخر', bn: 'অন্য কারণ', ml: 'മറ്റൊരു കാരണം' },
  'returnReason.photos_unclear': {
    en: 'The photos are not clear',
    ar: 'الصور غير واضحة',
    bn: 'ছবি স্পষ্ট নয়',
    ml: 'ഫോട്ടോകൾ വ്യക്തമല്ല',
  },
  'returnReason.checklist_wrong': {
    en: 'The checklist needs correcting',
    ar: 'قائمة الفحص تحتاج إلى تصحيح',
    bn: 'চেকলিস্ট সংশোধন করতে হবে',
    ml: 'ചെക്ക്‌ലിസ്റ്റ് തിരുത്തണം',
  },
  'returnReason.work_unfinished': {
    en: 'The work is not finished',
    ar: 'العمل لم يكتمل',
    bn: 'কাজ শেষ হয়নি',
    ml: 'ജോലി പൂർത്തിയായിട്ടില്ല',
  },
  'returnReason.not_on_site': {
    en: 'Presence on site is not proven',
    ar: 'لم يثبت الحضور في الموقع',
    bn: 'সাইটে উপস্থিতি প্রমাণিত নয়',
    ml: 'സൈറ്റിൽ എത്തിയതിന് തെളിവില്ല',
  },
  'returnReason.note_needed': {
    en: 'The work note needs more detail',
    ar: 'ملاحظة العمل تحتاج إلى تفاصيل أكثر',
    bn: 'কাজের নোটে আরও বিবরণ দরকার',
    ml: 'ജോലിക്കുറിപ്പിൽ കൂടുതൽ വിവരങ്ങൾ വേണം',
  },
  'moment.reportedAt': { en: 'Reported', ar: 'البلاغ', bn: 'খবর এসেছে', ml: 'അറിയിച്ചു' },
  'moment.acknowledgedAt': { en: 'Acknowledged', ar: 'تأكيد الاستلام', bn: 'গ্রহণ করা হয়েছে', ml: 'ഏറ്റെടുത്തു' },
  'moment.arrivedAt': { en: 'Arrived', ar: 'الوصول', bn: 'পৌঁছেছেন', ml: 'എത്തി' },
  'moment.releasedAt': {
    en: 'Passengers released',
    ar: 'إخراج الركاب',
    bn: 'যাত্রী উদ্ধার হয়েছে',
    ml: 'യാത്രക്കാരെ പുറത്തെത്തിച്ചു',
  },
  'moment.restoredAt': {
    en: 'Back in service',
    ar: 'العودة إلى الخدمة',
    bn: 'আবার চালু হয়েছে',
    ml: 'വീണ്ടും പ്രവർത്തനത്തിൽ',
  },
} as const satisfies Messages<Key>;
