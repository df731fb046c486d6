import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import codePoints from '../../assets/glyphs/code-points.json';
import { inked, styleFor } from './paint';
import { useTheme } from './theme';
import type { Ink } from './tokens';

/** The name of one of Lucide's icons. `npm run glyphs -- <name>` adds another. */
export type Glyph = keyof typeof codePoints;

/** These point along the line of reading, so they turn round in Arabic. */
const directional = new Set<Glyph>([
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'log-in',
  'log-out',
  'send',
  'undo-2',
]);

const square = styleFor((side: number) => ({ width: side, height: side, fontSize: side, lineHeight: side }));

interface IconProps {
  icon: Glyph;
  color?: Ink;
  size?: number;
  style?: StyleProp<TextStyle>;
}

/** One character of a font, where a drawing would be a view for each stroke. A word goes with it for screen readers. */
export const Icon = memo(function Icon({ icon, color = 'ink', size = 22, style }: IconProps): ReactNode {
  const { colors, direction } = useTheme();
  const mirrored = direction === 'rtl' && directional.has(icon);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, square(size), inked(colors[color]), mirrored && styles.mirrored, style]}
    >
      {String.fromCodePoint(codePoints[icon])}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { flexShrink: 0, fontFamily: 'lucide', includeFontPadding: false, userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
