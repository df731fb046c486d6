import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { inked } from './paint';
import { useTheme, type Theme } from './theme';
import type { Ink } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof Theme['type'];
  color?: Ink;
  strong?: boolean;
  centered?: boolean;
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
        inked(colors[color]),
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
