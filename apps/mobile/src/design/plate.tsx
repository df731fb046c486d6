import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Inline, Stack } from './layout';
import { edged, filled } from './paint';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space, type Tone } from './tokens';

/** A padded surface. A tone colours its edge. */
export function Plate({ tone, style, ...rest }: ViewProps & { tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.plate, filled(colors.plate), edged(colors[tone ?? 'edge']), style]} {...rest} />
  );
}

/** A plate of rows, with a hairline between each two. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Plate style={styles.flush}>
      <View style={styles.underEdge}>
        {Children.map(children, (child) =>
          child ? <View style={[styles.ruled, edged(colors.edge)]}>{child}</View> : null,
        )}
      </View>
    </Plate>
  );
}

interface SectionProps {
  title: string;
  /** A count, a badge or a small button at the end of the heading's line. */
  end?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, end, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Inline style={styles.heading}>
        <Text role="heading" aria-level={2} strong color="quiet">
          {title}
        </Text>
        {end}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plate: { borderWidth: size.hairline, borderRadius: size.corner, padding: space.gutter, gap: space.md },
  flush: { padding: 0, overflow: 'hidden' },
  underEdge: { marginTop: -size.hairline },
  ruled: { borderTopWidth: size.hairline },
  heading: { justifyContent: 'space-between' },
});
