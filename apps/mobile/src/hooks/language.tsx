import type { Language } from '@emt/domain';
import { createFormat, createTranslator, directionOf, type Format, type Translate } from '@emt/i18n';
import { createContext, useMemo, type ReactNode } from 'react';
import { useProvided } from './services';

export interface Wording {
  language: Language;
  direction: 'ltr' | 'rtl';
  t: Translate;
  format: Format;
}

const LanguageContext = createContext<Wording | null>(null);

interface LanguageProviderProps {
  language: Language;
  timeZone: string;
  children: ReactNode;
}

export function LanguageProvider({ language, timeZone, children }: LanguageProviderProps): ReactNode {
  const wording = useMemo(
    () => ({
      language,
      direction: directionOf(language),
      t: createTranslator(language),
      format: createFormat(language, timeZone),
    }),
    [language, timeZone],
  );
  return <LanguageContext value={wording}>{children}</LanguageContext>;
}

export const useLanguage = (): Wording => useProvided(LanguageContext);
