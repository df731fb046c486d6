import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from './theme';
import { space, type Space } from './tokens';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'sm', grow, style, ...rest }: StackProps): ReactNode {
  return <View style={[gap !== 'none' && gaps[gap], grow && styles.grow, style]} {...rest} />;
}

/** Children side by side, from the start of the line. */
export function Inline({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack style={[styles.inline, wrap && styles.wrap, style]} {...rest} />;
}

/** Fills its parent and lays its children out in the language's direction, or in the one given. */
export function Directed({
  direction,
  style,
  ...rest
}: ViewProps & { direction?: 'ltr' | 'rtl' }): ReactNode {
  const theme = useTheme();
  const dir = direction ?? theme.direction;
  // A browser takes the direction as an attribute, and a phone as a style.
  return Platform.OS === 'web' ? (
    <View style={[styles.grow, style]} {...{ dir, ...rest }} />
  ) : (
    <View style={[styles.grow, { direction: dir }, style]} {...rest} />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
