import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme, type Theme } from './theme';
import type { Ink } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof Theme['type'];
  color?: Ink;
  strong?: boolean;
  centered?: boolean;
}

const inkStyles = new Map<string, TextStyle>();

/** A browser gets a created style as a ready class, and has to work out a plain one at every drawing. */
function inkStyle(color: string): TextStyle {
  const style = inkStyles.get(color) ?? StyleSheet.create({ ink: { color } }).ink;
  inkStyles.set(color, style);
  return style;
}

export function Text({
  variant = 'body',
  color = 'ink',
  strong,
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  const { type, colors } = useTheme();
  return (
    <NativeText
      style={[
        styles.text,
        type[variant],
        inkStyle(colors[color]),
        strong && styles.strong,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
