import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './button';
import { Icon, type Glyph } from './icon';
import { Inline, Stack } from './layout';
import { edged, filled } from './paint';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space, type Tone } from './tokens';
import { Touchable } from './touchable';

const icons: Record<Tone, Glyph> = {
  quiet: 'info',
  brand: 'info',
  good: 'circle-check',
  caution: 'triangle-alert',
  danger: 'octagon-alert',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  icon?: Glyph;
}

interface BannerProps extends NoticeProps {
  detail?: string | null;
  action?: Action;
  children?: ReactNode;
}

/** A message among a screen's content. Screen readers announce it as it appears. */
export function Banner({
  tone,
  title,
  icon = icons[tone],
  detail,
  action,
  children,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, filled(colors.wash[tone]), edged(colors[tone])]}
    >
      <Inline gap="md">
        <Icon icon={icon} color={tone} />
        <Text strong color={tone}>
          {title}
        </Text>
      </Inline>
      {detail ? <Text>{detail}</Text> : null}
      {children}
      {action && <Button {...action} tone={tone === 'danger' ? 'danger' : 'brand'} />}
    </Stack>
  );
}

/** A standing condition, such as being offline, in a thin band from edge to edge. */
export function Strip({
  tone,
  title,
  icon = icons[tone],
  onPress,
}: NoticeProps & { onPress?: () => void }): ReactNode {
  const { colors } = useTheme();
  const style = [styles.strip, filled(colors.wash[tone]), edged(colors.edge)];
  const content = (
    <>
      <Icon icon={icon} color={tone} size={18} />
      <Text variant="caption" strong color={tone} style={styles.words}>
        {title}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[style, styles.target]}>
      {content}
      <Icon icon="chevron-right" color={tone} size={18} />
    </Touchable>
  ) : (
    <View role="status" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: size.corner, borderWidth: size.hairline },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: size.hairline,
  },
  target: { minHeight: size.target },
  words: { flex: 1 },
});
