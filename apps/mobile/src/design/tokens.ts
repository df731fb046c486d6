/** A meaning that has a colour for its text and a wash to sit on. */
export type Tone = 'quiet' | 'brand' | 'good' | 'caution' | 'danger';

/** What text and icons are drawn in. `indicator` goes on `window`, and `onFill` on a filled tone. */
export type Ink = Tone | 'ink' | 'indicator' | 'onFill';

export interface Palette extends Record<Ink | 'ground' | 'plate' | 'edge' | 'window' | 'scrim', string> {
  wash: Record<Tone, string>;
}

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    ground: '#E9EDEF',
    plate: '#FFFFFF',
    edge: '#C5CED2',
    window: '#0C2A32',
    scrim: '#061B20B3',
    ink: '#111B1F',
    indicator: '#BFF1FA',
    onFill: '#FFFFFF',
    quiet: '#4A5A61',
    brand: '#075566',
    good: '#17633A',
    caution: '#7A4B00',
    danger: '#B0201A',
    wash: { quiet: '#E1E7E9', brand: '#D8ECF0', good: '#DDF1E4', caution: '#FCEFD2', danger: '#FCE4E2' },
  },
  dark: {
    ground: '#0E1416',
    plate: '#1A2326',
    edge: '#334146',
    window: '#061B20',
    scrim: '#000000B3',
    ink: '#EAF0F2',
    indicator: '#BFF1FA',
    onFill: '#061B20',
    quiet: '#A3B3B9',
    brand: '#6FD0E2',
    good: '#7FD8A2',
    caution: '#F2C261',
    danger: '#FF9C94',
    wash: { quiet: '#283438', brand: '#11363E', good: '#14301F', caution: '#38290C', danger: '#421613' },
  },
};

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;
export type Space = keyof typeof space;

export const size = {
  corner: 6,
  hairline: 1,
  target: 48,
  mainButton: 56,
  /** The widest that a column of content grows. */
  column: 760,
  /** From this window width the tabs become a rail, and a list sits beside what it opens. */
  wide: 900,
} as const;

export const fontSizes = { title: 24, heading: 19, body: 16, caption: 14 } as const;
