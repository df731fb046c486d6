import type { Messages } from '../message';

/** What the operating system shows on the app's behalf: its name, permission prompts and notifications. */
export const system = {
  'system.appName': { en: 'Elevator Tech', ar: 'فني المصاعد', bn: 'লিফট টেক', ml: 'ലിഫ്റ്റ് ടെക്' },
  'system.cameraPrompt': {
    en: 'The camera scans elevator labels and records the work in photos and videos.',
    ar: 'تُستخدم الكاميرا لمسح ملصقات المصاعد وتوثيق العمل بالصور والفيديو.',
    bn: 'লিফটের লেবেল স্ক্যান করতে এবং কাজের ছবি ও ভিডিও তুলতে ক্যামেরা ব্যবহার করা হয়।',
    ml: 'ലിഫ്റ്റിന്റെ ലേബൽ സ്കാൻ ചെയ്യാനും ജോലിയുടെ ഫോട്ടോയും വീഡിയോയും എടുക്കാനും ക്യാമറ ഉപയോഗിക്കുന്നു.',
  },
  'system.microphonePrompt': {
    en: 'The microphone records the sound of the machinery in your videos.',
    ar: 'يُستخدم الميكروفون لتسجيل صوت المعدات في مقاطع الفيديو.',
    bn: 'ভিডিওতে যন্ত্রের শব্দ রেকর্ড করতে মাইক্রোফোন ব্যবহার করা হয়।',
    ml: 'വീഡിയോയിൽ യന്ത്രങ്ങളുടെ ശബ്ദം റെക്കോർഡ് ചെയ്യാൻ മൈക്രോഫോൺ ഉപയോഗിക്കുന്നു.',
  },
  'system.locationPrompt': {
    en: 'Your position is recorded only when you check in and check out, to show that you were on site.',
    ar: 'يُسجَّل موقعك عند تسجيل الوصول والمغادرة فقط، لإثبات وجودك في موقع العمل.',
    bn: 'আপনি সাইটে ছিলেন তা দেখাতে শুধু চেক-ইন ও চেক-আউটের সময় আপনার অবস্থান রেকর্ড করা হয়।',
    ml: 'നിങ്ങൾ സൈറ്റിൽ ഉണ്ടായിരുന്നെന്ന് കാണിക്കാൻ, ചെക്ക്-ഇൻ, ചെക്ക്-ഔട്ട് സമയങ്ങളിൽ മാത്രം നിങ്ങളുടെ സ്ഥാനം രേഖപ്പെടുത്തുന്നു.',
  },
  'system.notificationChannel': { en: 'Tasks', ar: 'المهام', bn: 'কাজ', ml: 'ജോലികൾ' },
  'system.task_assigned.title': {
    en: 'You have a new task',
    ar: 'لديك مهمة جديدة',
    bn: 'আপনার একটি নতুন কাজ এসেছে',
    ml: 'നിങ്ങൾക്ക് ഒരു പുതിയ ജോലിയുണ്ട്',
  },
  'system.task_assigned.body': {
    en: 'Open it to see where and when.',
    ar: 'افتحها لمعرفة المكان والموعد.',
    bn: 'কোথায় ও কখন তা দেখতে খুলুন।',
    ml: 'സ്ഥലവും സമയവും കാണാൻ തുറക്കുക.',
  },
  'system.task_returned.title': {
    en: 'A task was returned to you',
    ar: 'أُعيدت إليك مهمة',
    bn: 'একটি কাজ আপনার কাছে ফেরত এসেছে',
    ml: 'ഒരു ജോലി നിങ്ങൾക്ക് തിരിച്ചയച്ചു',
  },
  'system.task_returned.body': {
    en: 'Open it to see what needs correcting.',
    ar: 'افتحها لمعرفة ما يلزم تصحيحه.',
    bn: 'কী সংশোধন করতে হবে তা দেখতে খুলুন।',
    ml: 'എന്താണ് തിരുത്തേണ്ടതെന്ന് കാണാൻ തുറക്കുക.',
  },
} as const satisfies Messages;
