import arabicRegular from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2';
import arabicSemibold from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-600-normal.woff2';
import arabicRanges from '@fontsource/noto-sans-arabic/unicode.json';
import bengaliRegular from '@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-400-normal.woff2';
import bengaliSemibold from '@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-600-normal.woff2';
import bengaliRanges from '@fontsource/noto-sans-bengali/unicode.json';
import malayalamRegular from '@fontsource/noto-sans-malayalam/files/noto-sans-malayalam-malayalam-400-normal.woff2';
import malayalamSemibold from '@fontsource/noto-sans-malayalam/files/noto-sans-malayalam-malayalam-600-normal.woff2';
import malayalamRanges from '@fontsource/noto-sans-malayalam/unicode.json';
import latinRegular from '@fontsource/noto-sans/files/noto-sans-latin-400-normal.woff2';
import latinSemibold from '@fontsource/noto-sans/files/noto-sans-latin-600-normal.woff2';
import latinRanges from '@fontsource/noto-sans/unicode.json';
import glyphs from '../../../assets/glyphs/lucide.woff2';

const family = 'Noto Sans';

export const fontFamily = `"${family}", system-ui, sans-serif`;

// Where ranges overlap the later face is tried first, so shared punctuation loads no other script's file.
const scripts = [
  { unicodeRange: malayalamRanges.malayalam, files: { 400: malayalamRegular, 600: malayalamSemibold } },
  { unicodeRange: bengaliRanges.bengali, files: { 400: bengaliRegular, 600: bengaliSemibold } },
  { unicodeRange: arabicRanges.arabic, files: { 400: arabicRegular, 600: arabicSemibold } },
  { unicodeRange: latinRanges.latin, files: { 400: latinRegular, 600: latinSemibold } },
];

/** Declares the icons, and one family for all four scripts. A file is fetched only when text in its range is shown. */
export function registerFonts(): void {
  document.fonts.add(new FontFace('lucide', `url("${glyphs}")`, { display: 'block' }));
  for (const { unicodeRange, files } of scripts) {
    for (const [weight, url] of Object.entries(files)) {
      document.fonts.add(new FontFace(family, `url("${url}")`, { weight, unicodeRange, display: 'swap' }));
    }
  }
  // Every language needs these, and without them the first screen is laid out in a system font and then again.
  const always = ['1em lucide', `400 1em "${family}"`, `600 1em "${family}"`];
  void Promise.allSettled(always.map((font) => document.fonts.load(font, 'a')));
}
