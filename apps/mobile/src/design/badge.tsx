import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { filled } from './paint';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space, type Tone } from './tokens';

export interface BadgeLook {
  icon: Glyph;
  tone: Tone;
}

interface BadgeProps extends Partial<BadgeLook> {
  label: string;
  /** Without its wash, for a state that needs no attention. */
  bare?: boolean;
}

/** A state, as an icon and a word. */
export const Badge = memo(function Badge({ label, icon, tone = 'quiet', bare }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, !bare && [styles.washed, filled(colors.wash[tone])]]}>
      {icon && <Icon icon={icon} color={tone} size={16} />}
      <Text variant="caption" strong={!bare} color={tone}>
        {label}
      </Text>
    </View>
  );
});

/** Badges side by side, wrapping closely. */
export function Badges({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.badges}>{children}</View>;
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.xs,
    marginTop: space.xs,
  },
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 2,
  },
  washed: { paddingHorizontal: space.sm, borderRadius: size.corner },
});
