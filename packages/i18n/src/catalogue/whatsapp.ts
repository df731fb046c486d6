import type { Messages } from '../message';

/**
 * The bodies of the WhatsApp templates. Meta sends its own approved copy, so a change here must be submitted again.
 * Each language keeps the values in the same order, and none may begin or end with one.
 */
export const whatsapp = {
  'whatsapp.task_status': {
    en: 'There is an update on elevator maintenance task {{task}}.\n\nNew status: {{status}}\nSite: {{client}}\nTime: {{time}}\n\nThis is an automatic service message.',
    ar: 'يوجد تحديث بشأن مهمة صيانة المصاعد رقم {{task}}.\n\nالحالة الجديدة: {{status}}\nالموقع: {{client}}\nالوقت: {{time}}\n\nهذه رسالة خدمة آلية.',
    bn: 'লিফট রক্ষণাবেক্ষণের {{task}} নম্বর কাজের অবস্থা বদলেছে।\n\nনতুন অবস্থা: {{status}}\nসাইট: {{client}}\nসময়: {{time}}\n\nএটি একটি স্বয়ংক্রিয় সেবা বার্তা।',
    ml: 'ലിഫ്റ്റ് പരിപാലനത്തിന്റെ {{task}} നമ്പർ ജോലിയുടെ നില മാറി.\n\nപുതിയ നില: {{status}}\nസൈറ്റ്: {{client}}\nസമയം: {{time}}\n\nഇത് സ്വയമേവ അയച്ച സേവന സന്ദേശമാണ്.',
  },
  'whatsapp.task_report': {
    en: 'The technical report for elevator maintenance task {{task}} is attached.\n\nSite: {{client}}\nApproved: {{time}}\n\nPlease keep it with your maintenance records.',
    ar: 'مرفق التقرير الفني لمهمة صيانة المصاعد رقم {{task}}.\n\nالموقع: {{client}}\nوقت الاعتماد: {{time}}\n\nيُرجى الاحتفاظ به مع سجلات الصيانة لديكم.',
    bn: 'লিফট রক্ষণাবেক্ষণের {{task}} নম্বর কাজের কারিগরি প্রতিবেদন সংযুক্ত করা হলো।\n\nসাইট: {{client}}\nঅনুমোদনের সময়: {{time}}\n\nএটি আপনার রক্ষণাবেক্ষণের নথির সঙ্গে রাখুন।',
    ml: 'ലിഫ്റ്റ് പരിപാലനത്തിന്റെ {{task}} നമ്പർ ജോലിയുടെ സാങ്കേതിക റിപ്പോർട്ട് ഇതോടൊപ്പമുണ്ട്.\n\nസൈറ്റ്: {{client}}\nഅംഗീകരിച്ച സമയം: {{time}}\n\nഇത് നിങ്ങളുടെ പരിപാലന രേഖകൾക്കൊപ്പം സൂക്ഷിക്കുക.',
  },
  'whatsapp.emergency_assigned': {
    en: 'Emergency: task {{task}} has been assigned to you.\n\nSite: {{client}}\nAddress: {{address}}\nReported: {{time}}\n\nOpen the app now and acknowledge it.',
    ar: 'حالة طارئة: أُسندت إليك المهمة رقم {{task}}.\n\nالموقع: {{client}}\nالعنوان: {{address}}\nوقت البلاغ: {{time}}\n\nافتح التطبيق الآن وأكّد استلامها.',
    bn: 'জরুরি: {{task}} নম্বর কাজটি আপনাকে দেওয়া হয়েছে।\n\nসাইট: {{client}}\nঠিকানা: {{address}}\nখবর এসেছে: {{time}}\n\nএখনই অ্যাপ খুলে কাজটি গ্রহণ করুন।',
    ml: 'അടിയന്തരം: {{task}} നമ്പർ ജോലി നിങ്ങളെ ഏൽപ്പിച്ചിരിക്കുന്നു.\n\nസൈറ്റ്: {{client}}\nവിലാസം: {{address}}\nഅറിയിച്ച സമയം: {{time}}\n\nഉടൻ ആപ്പ് തുറന്ന് ജോലി ഏറ്റെടുക്കുക.',
  },
  'whatsapp.emergency_unacknowledged': {
    en: 'Emergency task {{task}} has not been acknowledged yet.\n\nTechnician: {{technician}}\nSite: {{client}}\nReported: {{time}}\n\nCall the technician now, or have the task reassigned.',
    ar: 'لم يُؤكَّد استلام المهمة الطارئة رقم {{task}} حتى الآن.\n\nالفني: {{technician}}\nالموقع: {{client}}\nوقت البلاغ: {{time}}\n\nاتصل بالفني الآن، أو اطلب إسناد المهمة إلى غيره.',
    bn: 'জরুরি কাজ {{task}} এখনও গ্রহণ করা হয়নি।\n\nটেকনিশিয়ান: {{technician}}\nসাইট: {{client}}\nখবর এসেছে: {{time}}\n\nএখনই টেকনিশিয়ানকে ফোন করুন, অথবা কাজটি অন্য কাউকে দেওয়ার ব্যবস্থা করুন।',
    ml: 'അടിയന്തര ജോലി {{task}} ഇതുവരെ ഏറ്റെടുത്തിട്ടില്ല.\n\nടെക്നീഷ്യൻ: {{technician}}\nസൈറ്റ്: {{client}}\nഅറിയിച്ച സമയം: {{time}}\n\nഉടൻ ടെക്നീഷ്യനെ വിളിക്കുക, അല്ലെങ്കിൽ ജോലി മറ്റൊരാളെ ഏൽപ്പിക്കാൻ ആവശ്യപ്പെടുക.',
  },
  'whatsapp.elevator_unsafe': {
    en: 'Safety warning: a technician found an elevator unsafe during task {{task}}.\n\nSite: {{client}}\nElevator: {{elevator}}\nComponent: {{component}}\nFound: {{time}}\n\nIt should not be used until the maintenance team confirms that it is safe.',
    ar: 'تحذير سلامة: وجد الفني مصعدًا غير آمن أثناء المهمة رقم {{task}}.\n\nالموقع: {{client}}\nالمصعد: {{elevator}}\nالجزء: {{component}}\nوقت الاكتشاف: {{time}}\n\nيجب عدم استخدامه حتى يؤكد فريق الصيانة أنه آمن.',
    bn: 'নিরাপত্তা সতর্কতা: {{task}} নম্বর কাজের সময় টেকনিশিয়ান একটি লিফট অনিরাপদ পেয়েছেন।\n\nসাইট: {{client}}\nলিফট: {{elevator}}\nঅংশ: {{component}}\nধরা পড়েছে: {{time}}\n\nরক্ষণাবেক্ষণ দল নিরাপদ বলে নিশ্চিত না করা পর্যন্ত এটি ব্যবহার করবেন না।',
    ml: 'സുരക്ഷാ മുന്നറിയിപ്പ്: {{task}} നമ്പർ ജോലിക്കിടെ ഒരു ലിഫ്റ്റ് അപകടകരമാണെന്ന് ടെക്നീഷ്യൻ കണ്ടെത്തി.\n\nസൈറ്റ്: {{client}}\nലിഫ്റ്റ്: {{elevator}}\nഭാഗം: {{component}}\nകണ്ടെത്തിയ സമയം: {{time}}\n\nസുരക്ഷിതമാണെന്ന് പരിപാലന സംഘം ഉറപ്പാക്കുന്നതുവരെ ഇത് ഉപയോഗിക്കരുത്.',
  },
} as const satisfies Messages;
