import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { filled } from './paint';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space, type Tone } from './tokens';
import { Touchable } from './touchable';

interface RowProps {
  title: string;
  detail?: string | null;
  icon?: Glyph;
  /** The icon's colour. */
  tone?: Tone;
  /** Takes the icon's place: a call button, an indicator, a thumbnail. */
  start?: ReactNode;
  /** Takes the place of the chevron that a row with `onPress` has. */
  end?: ReactNode;
  onPress?: () => unknown;
  /** Its content is open beside the list. */
  selected?: boolean;
  /** Further lines, under the detail. */
  children?: ReactNode;
}

export function Row({
  title,
  detail,
  icon,
  tone = 'quiet',
  start,
  end,
  onPress,
  selected,
  children,
}: RowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {start ?? (icon && <Icon icon={icon} color={tone} />)}
      <View style={styles.lines}>
        <Text strong>{title}</Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {end ?? (onPress && <Icon icon="chevron-right" color="quiet" size={20} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      aria-current={selected}
      style={[styles.row, selected && filled(colors.wash.brand)]}
    >
      {content}
    </Touchable>
  );
}

/** A caption over its value. */
export function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  lines: { flex: 1, gap: 2 },
});
