import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { edged, filled } from './paint';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space, type Tone } from './tokens';

interface IndicatorProps {
  value: string;
  large?: boolean;
  /** Names a value whose changes screen readers should announce. */
  label?: string;
}

/** A time or a count in a dark window, as a floor number is shown. */
export function Indicator({ value, large, label }: IndicatorProps): ReactNode {
  const { colors, dark } = useTheme();
  return (
    <View
      role={label ? 'status' : undefined}
      aria-label={label}
      style={[
        styles.window,
        large && styles.large,
        filled(colors.window),
        edged(dark ? colors.edge : colors.window),
      ]}
    >
      <Text variant={large ? 'title' : 'caption'} strong centered color="indicator" style={styles.digits}>
        {value}
      </Text>
    </View>
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** For screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'brand' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(value * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={filled(colors.edge)}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    minWidth: space.xl,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: size.corner,
    borderWidth: size.hairline,
  },
  large: { paddingHorizontal: space.md },
  digits: { fontVariant: ['tabular-nums'] },
  bar: { height: space.xs },
});
