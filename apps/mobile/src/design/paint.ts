import { StyleSheet, type TextStyle } from 'react-native';

/**
 * A style that depends on one of a few values, such as a theme's colours. A browser gets a created style as a ready
 * class, and has to work out a plain one, and every style after it, at each drawing.
 */
export function styleFor<Value, Style extends TextStyle>(
  describe: (value: Value) => Style,
): (value: Value) => Style {
  const created = new Map<Value, Style>();
  return (value) => {
    const style = created.get(value) ?? StyleSheet.create({ style: describe(value) }).style;
    created.set(value, style);
    return style;
  };
}

export const inked = styleFor((color: string) => ({ color }));
export const filled = styleFor((backgroundColor: string) => ({ backgroundColor }));
export const edged = styleFor((borderColor: string) => ({ borderColor }));
