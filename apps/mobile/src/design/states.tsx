import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLanguage } from '../hooks/language';
import { Button, type Action } from './button';
import { Icon, type Glyph } from './icon';
import { edged, filled } from './paint';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space, type Tone } from './tokens';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  detail?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, detail, tone = 'brand', action }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.emblem, filled(colors.wash[tone]), edged(colors.edge)]}>
        <Icon icon={icon} color={tone} size={32} />
      </View>
      <Text variant="heading" centered style={styles.words}>
        {title}
      </Text>
      {detail ? (
        <Text color="quiet" centered style={styles.words}>
          {detail}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useLanguage();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.brand} aria-label={t('common.loading')} />
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  detail?: string;
  onRetry: () => unknown;
}

export function ErrorState({ onRetry, ...words }: ErrorStateProps): ReactNode {
  const { t } = useLanguage();
  return (
    <EmptyState
      {...words}
      icon="triangle-alert"
      tone="caution"
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
  emblem: { padding: space.gutter, borderRadius: size.corner, borderWidth: size.hairline },
  words: { width: '100%', maxWidth: 440, flexShrink: 0 },
});
