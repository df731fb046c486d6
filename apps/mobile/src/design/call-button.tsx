import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../hooks/language';
import { Icon, type Glyph } from './icon';
import { edged, filled } from './paint';
import { useTheme } from './theme';
import { space } from './tokens';

export type StepState = 'todo' | 'next' | 'done';

interface CallButtonProps {
  state: StepState;
  /** Shown until the step is done, when a tick takes its place. */
  icon?: Glyph;
  /** Where the shaft line runs on to a neighbouring step. It is cut to fit a `Row`, as whose `start` this goes. */
  shaft?: { above: boolean; below: boolean };
}

/** A step's marker: an unlit ring is to do, a ring with a halo is next, and a filled one with a tick is done. */
export function CallButton({ state, icon, shaft }: CallButtonProps): ReactNode {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const ink = state === 'todo' ? 'quiet' : 'brand';
  const line = filled(colors.edge);
  return (
    <View
      role="img"
      aria-label={t(`callButton.${state}`)}
      style={[styles.column, shaft && styles.throughRow]}
    >
      <View style={[styles.line, shaft?.above && line]} />
      <View style={[styles.halo, state === 'next' && filled(`${colors.brand}40`)]}>
        <View
          style={[styles.ring, edged(colors[ink]), filled(state === 'done' ? colors.brand : colors.plate)]}
        >
          {state === 'done' ? (
            <Icon icon="check" color="onFill" size={20} />
          ) : (
            icon && <Icon icon={icon} color={ink} size={18} />
          )}
        </View>
      </View>
      <View style={[styles.line, shaft?.below && line]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  throughRow: { alignSelf: 'stretch', marginVertical: -space.md },
  line: { flexGrow: 1, width: 2 },
  halo: { padding: 5, borderRadius: 23 },
  ring: {
    width: 36,
    height: 36,
    borderRadius: 18,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
