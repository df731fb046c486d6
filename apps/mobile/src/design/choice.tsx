import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
import { edged, filled } from './paint';
import { Text } from './text';
import { FieldError } from './text-field';
import { useTheme } from './theme';
import { size, space, type Tone } from './tokens';
import { Touchable } from './touchable';

interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
  /** The colour that it lights up in. */
  tone?: Tone;
}

interface OneOf<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}

interface ChoiceProps<Value> extends OneOf<Value> {
  label: string;
  labelHidden?: boolean;
  /** One option to a line, for long ones. Otherwise they share lines and wrap. */
  stacked?: boolean;
  error?: string | null;
  disabled?: boolean;
}

type KeyProps<Value> = Option<Value> &
  Pick<ChoiceProps<Value>, 'stacked' | 'disabled' | 'onChange'> & { chosen: boolean };

/** Lighting up changes only colours. Nothing moves under the finger, and nothing has to be laid out again. */
function Key<Value>({
  value,
  label,
  icon,
  tone = 'brand',
  chosen,
  stacked,
  disabled,
  onChange,
}: KeyProps<Value>): ReactNode {
  const { colors } = useTheme();
  const lit = [filled(colors[tone]), edged(colors[tone])];
  const unlit = [filled(colors.plate), edged(disabled ? colors.edge : colors.quiet)];
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onChange(value)}
      style={[styles.option, !stacked && styles.shared, chosen ? lit : unlit]}
    >
      {icon && <Icon icon={icon} color={chosen ? 'onFill' : 'quiet'} size={18} />}
      <Text strong color={chosen ? 'onFill' : 'ink'}>
        {label}
      </Text>
      <Icon icon="check" color="onFill" size={18} style={[styles.tick, !chosen && styles.unseen]} />
    </Touchable>
  );
}

/** One of a few, in one tap. */
export function Choice<Value extends string | boolean>({
  label,
  labelHidden,
  options,
  value,
  onChange,
  stacked,
  error,
  disabled,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Stack gap="xs">
      {!labelHidden && <Text strong>{label}</Text>}
      <View role="radiogroup" aria-label={label} style={[styles.options, !stacked && styles.wrapped]}>
        {options.map((option) => (
          <Key
            key={String(option.value)}
            {...option}
            chosen={option.value === value}
            stacked={stacked}
            disabled={disabled}
            onChange={onChange}
          />
        ))}
      </View>
      {error ? <FieldError message={error} /> : null}
    </Stack>
  );
}

/** Switches between the views of one screen, from edge to edge under its header. */
export function Segments<Value extends string>({ options, value, onChange }: OneOf<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.segments, filled(colors.plate), edged(colors.edge)]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, edged(chosen ? colors.brand : colors.plate)]}
          >
            <Text strong centered color={chosen ? 'brand' : 'quiet'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    paddingEnd: space.xl,
    paddingVertical: space.xs,
    borderWidth: size.hairline,
    borderRadius: size.corner,
  },
  shared: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    justifyContent: 'center',
    paddingStart: space.lg,
    paddingEnd: space.lg,
  },
  tick: { position: 'absolute', end: 6 },
  unseen: { ...Platform.select({ web: { visibility: 'hidden' }, default: { opacity: 0 } }) },
  segments: { flexDirection: 'row', borderBottomWidth: size.hairline },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
  },
});
