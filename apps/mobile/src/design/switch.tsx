import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { edged, filled } from './paint';
import { Row } from './row';
import { useTheme } from './theme';
import { size } from './tokens';
import { Touchable } from './touchable';

interface SwitchProps {
  label: string;
  detail?: string;
  icon?: Glyph;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A row with a squared slide switch. The whole row is the target, so that it works in gloves. */
export function Switch({ label, detail, icon, value, onChange }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const slide = (
    <View
      style={[
        styles.track,
        value ? [styles.on, filled(colors.brand), edged(colors.brand)] : edged(colors.quiet),
      ]}
    >
      <View style={[styles.thumb, filled(value ? colors.onFill : colors.quiet)]}>
        {value && <Icon icon="check" color="brand" size={16} />}
      </View>
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} aria-label={label} onPress={() => onChange(!value)}>
      <Row title={label} detail={detail} icon={icon} end={slide} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderWidth: size.hairline, borderRadius: size.corner },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 3, alignItems: 'center', justifyContent: 'center' },
});
