import type { Language } from '@emt/domain';

/** Calendar and digits are named because engines disagree on the defaults, most of all for Arabic. */
const locales: Record<Language, string> = {
  ar: 'ar-u-ca-gregory-nu-arab',
  en: 'en-GB-u-ca-gregory-nu-latn',
  bn: 'bn-u-ca-gregory-nu-beng',
  ml: 'ml-u-ca-gregory-nu-latn',
};

export const localeOf = (language: Language): string => locales[language];

/** Never grouped, so that what is shown can be typed back in: to a field, "1,500" is one and a half. */
export const numbersIn = (language: Language): Intl.NumberFormat =>
  new Intl.NumberFormat(localeOf(language), { useGrouping: false, maximumFractionDigits: 6 });

export const directionOf = (language: Language): 'ltr' | 'rtl' => (language === 'ar' ? 'rtl' : 'ltr');

/** Each language as its own speakers write it. */
export const languageNames: Record<Language, string> = {
  ar: 'العربية',
  en: 'English',
  bn: 'বাংলা',
  ml: 'മലയാളം',
};
