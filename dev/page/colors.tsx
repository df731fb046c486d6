import { palettes, type Palette } from '@emt/mobile/src/design/tokens';
import type { ReactNode } from 'react';

const declare = (colors: Record<string, string>, suffix = ''): string =>
  Object.entries(colors)
    .map(([name, color]) => `--${name}${suffix}: ${color};`)
    .join('');

const ruleOf = ({ wash, ...colors }: Palette): string =>
  `:root { ${declare(colors)} ${declare(wash, '-wash')} }`;

/** The app's own palettes, as the variables of page.css. */
export const Colors = (): ReactNode => (
  <style>{`${ruleOf(palettes.light)} @media (prefers-color-scheme: dark) { ${ruleOf(palettes.dark)} }`}</style>
);
