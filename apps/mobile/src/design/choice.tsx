import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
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
  const { colors } = useTheme();
  return (
    <Stack gap="xs">
      {!labelHidden && <Text strong>{label}</Text>}
      <View role="radiogroup" aria-label={label} style={[styles.options, !stacked && styles.wrapped]}>
        {options.map(({ tone = 'brand', ...option }) => {
          const chosen = option.value === value;
          const icon = chosen ? Check : option.icon;
          const unlit = { backgroundColor: colors.plate, borderColor: disabled ? colors.edge : colors.quiet };
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                !stacked && styles.shared,
                chosen ? { backgroundColor: colors[tone], borderColor: colors[tone] } : unlit,
              ]}
            >
              {icon && <Icon icon={icon} color={chosen ? 'onFill' : 'quiet'} size={18} />}
              <Text strong={chosen} color={chosen ? 'onFill' : 'ink'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {error ? <FieldError message={error} /> : null}
    </Stack>
  );
}

/** Switches between the views of one screen, from edge to edge under its header. */
export function Segments<Value extends string>({ options, value, onChange }: OneOf<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.segments, { backgroundColor: colors.plate, borderColor: colors.edge }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { borderColor: chosen ? colors.brand : colors.plate }]}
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
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: size.hairline,
    borderRadius: size.corner,
  },
  shared: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', justifyContent: 'center' },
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
