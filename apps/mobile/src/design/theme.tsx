import type { Language } from '@emt/domain';
import { directionOf } from '@emt/i18n';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';
import { fontSizes, palettes, size, type Palette } from './tokens';

export interface Theme {
  dark: boolean;
  colors: Palette;
  direction: 'ltr' | 'rtl';
  type: Record<keyof typeof fontSizes, TextStyle>;
}

function createTheme(dark: boolean, language: Language, fontFamily: string | undefined): Theme {
  const direction = directionOf(language);
  const face = (fontSize: number, fontWeight: '400' | '600'): TextStyle => ({
    fontFamily,
    fontSize,
    fontWeight,
    lineHeight: Math.round(fontSize * (language === 'en' ? 1.5 : 1.7)),
    // A name in another script still lines up with the layout. Phones read "left" as the start; browsers do not.
    textAlign: Platform.OS === 'web' && direction === 'rtl' ? 'right' : 'left',
  });
  return {
    dark,
    colors: palettes[dark ? 'dark' : 'light'],
    direction,
    type: StyleSheet.create({
      title: face(fontSizes.title, '600'),
      heading: face(fontSizes.heading, '600'),
      body: face(fontSizes.body, '400'),
      caption: face(fontSizes.caption, '400'),
    }),
  };
}

const ThemeContext = createContext(createTheme(false, 'en', undefined));

interface ThemeProviderProps {
  language: Language;
  fontFamily: string | undefined;
  children: ReactNode;
}

export function ThemeProvider({ language, fontFamily, children }: ThemeProviderProps): ReactNode {
  const dark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(dark, language, fontFamily), [dark, language, fontFamily]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext);

export const useIsWide = (): boolean => useWindowDimensions().width >= size.wide;
