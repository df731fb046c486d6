import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { edged } from './paint';
import { useIsWide, useTheme } from './theme';
import { size } from './tokens';

/** A list, and in a wide window what it opens beside it. */
export function Split({ detail, children }: { detail: ReactNode; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const wide = useIsWide();
  return (
    <View style={styles.split}>
      <View style={wide ? [styles.list, edged(colors.edge)] : styles.fill}>{children}</View>
      {wide && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: '38%', minWidth: 330, maxWidth: 460, borderEndWidth: size.hairline },
});
