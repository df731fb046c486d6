import type { Messages } from '../message';

/** Answering a checklist. */
export const checklist = {
  'checklist.required': { en: '* Required', ar: '* مطلوب', bn: '* আবশ্যক', ml: '* നിർബന്ധം' },
  'checklist.showNext': {
    en: { one: '{{count}} left: show it', other: '{{count}} left: show the next' },
    ar: {
      zero: 'لم يبقَ شيء',
      one: 'بقي بند واحد: اعرضه',
      two: 'بقي بندان: اعرض التالي',
      few: 'بقيت {{count}} بنود: اعرض التالي',
      many: 'بقي {{count}} بندًا: اعرض التالي',
      other: 'بقي {{count}} بند: اعرض التالي',
    },
    bn: { one: '{{count}}টি বাকি: দেখান', other: '{{count}}টি বাকি: পরেরটি দেখান' },
    ml: { one: '{{count}} ബാക്കി: കാണുക', other: '{{count}} ബാക്കി: അടുത്തത്' },
  },
  'checklist.finding': {
    en: 'Saved as a finding',
    ar: 'حُفظت كملاحظة فنية',
    bn: 'ত্রুটি হিসেবে সংরক্ষিত',
    ml: 'തകരാറായി കുറിച്ചു',
  },
  'checklist.sign': {
    en: 'Plus or minus',
    ar: 'موجب أو سالب',
    bn: 'ধনাত্মক বা ঋণাত্মক',
    ml: 'പ്ലസ് അല്ലെങ്കിൽ മൈനസ്',
  },
  'checklist.between': {
    en: '{{min}} to {{max}}',
    ar: 'من {{min}} إلى {{max}}',
    bn: '{{min}} থেকে {{max}}',
    ml: '{{min}} മുതൽ {{max}} വരെ',
  },
  'checklist.atLeast': {
    en: '{{min}} or more',
    ar: '{{min}} أو أكثر',
    bn: '{{min}} বা বেশি',
    ml: 'കുറഞ്ഞത് {{min}}',
  },
  'checklist.atMost': { en: 'up to {{max}}', ar: 'حتى {{max}}', bn: 'সর্বোচ্চ {{max}}', ml: '{{max}} വരെ' },
  'checklist.allowed': {
    en: 'Range: {{range}}',
    ar: 'النطاق: {{range}}',
    bn: 'সীমা: {{range}}',
    ml: 'പരിധി: {{range}}',
  },
  'checklist.healthy': {
    en: 'Healthy: {{range}}',
    ar: 'السليم: {{range}}',
    bn: 'স্বাভাবিক: {{range}}',
    ml: 'നല്ല നില: {{range}}',
  },
  'checklist.stillSaved': {
    en: 'Still saved: {{value}}',
    ar: 'ما زال محفوظًا: {{value}}',
    bn: 'এখনও সংরক্ষিত: {{value}}',
    ml: 'സേവ് ആയിരിക്കുന്നത്: {{value}}',
  },
  'checklist.previous': {
    en: 'Last time: {{value}}',
    ar: 'آخر مرة: {{value}}',
    bn: 'গতবার: {{value}}',
    ml: 'കഴിഞ്ഞ തവണ: {{value}}',
  },
  'checklist.trend': {
    en: 'Readings, oldest first: {{values}}',
    ar: 'القراءات من الأقدم: {{values}}',
    bn: 'রিডিং, পুরোনো থেকে নতুন: {{values}}',
    ml: 'റീഡിങ്ങുകൾ, പഴയത് ആദ്യം: {{values}}',
  },
  'checklist.onTo': {
    en: 'On to {{elevator}}',
    ar: 'الانتقال إلى {{elevator}}',
    bn: 'এরপর {{elevator}}',
    ml: 'അടുത്തത് {{elevator}}',
  },
} as const satisfies Messages;
