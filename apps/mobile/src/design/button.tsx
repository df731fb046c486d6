import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
import { edged, filled } from './paint';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space, type Ink } from './tokens';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: Glyph;
  busy?: boolean;
}

interface ButtonProps extends Action {
  /** `main` is a screen's one large, filled button. `plain` has no frame. */
  kind?: 'main' | 'outline' | 'plain';
  tone?: 'brand' | 'danger';
  /** Disables the button, and is shown under it. There is no way to disable one without saying why. */
  disabledReason?: string | null;
  /** Takes no press for the moment, without looking any different. */
  unready?: boolean;
  /** Shares a line with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  busy = false,
  kind = 'outline',
  tone = 'brand',
  disabledReason,
  unready = false,
  grow,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const disabled = Boolean(disabledReason);
  const liveInk = kind === 'main' ? 'onFill' : tone;
  const ink = disabled ? 'quiet' : liveInk;
  const surface = {
    main: [styles.main, filled(disabled ? colors.wash.quiet : colors[tone])],
    outline: [styles.outline, filled(colors.plate), edged(disabled ? colors.edge : colors[tone])],
    plain: null,
  }[kind];

  return (
    <Stack gap="xs" style={[styles.frame, grow && styles.grow]}>
      <Touchable
        onPress={onPress}
        disabled={disabled || busy || unready}
        aria-busy={busy}
        accessibilityHint={disabledReason ?? undefined}
        style={[styles.button, surface]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon icon={icon} color={ink} size={20} />
        )}
        <Text strong centered color={ink}>
          {label}
        </Text>
      </Touchable>
      {disabled && (
        <Text variant="caption" color="quiet" centered>
          {disabledReason}
        </Text>
      )}
    </Stack>
  );
}

interface IconButtonProps extends Action {
  icon: Glyph;
  /** Use `indicator` in a screen's header. */
  color?: Ink;
  disabled?: boolean;
}

/** The label is for screen readers. */
export function IconButton({
  label,
  onPress,
  icon,
  busy = false,
  color = 'brand',
  disabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled || busy}
      style={[styles.iconButton, disabled && styles.unlit]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={24} />
      )}
    </Touchable>
  );
}

/** For a screen's header, where an icon alone would not be understood. */
export function HeaderButton({ label, onPress, icon }: Action & { icon: Glyph }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon icon={icon} color="indicator" size={20} />
      <Text variant="caption" strong color="indicator">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
  button: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: size.corner,
  },
  main: { minHeight: size.mainButton },
  outline: { borderWidth: size.hairline },
  iconButton: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  unlit: { opacity: 0.35 },
});
