import { languages, type Language } from '@emt/domain';
import { getLocales } from 'expo-localization';

/** The first of the person's preferred languages that the app speaks. */
export function deviceLanguage(): Language | null {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    languages.filter((each) => each === languageCode),
  );
  return spoken[0] ?? null;
}
