import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../hooks/language';
import { IconButton } from './button';
import { filled } from './paint';
import { Text } from './text';
import { useIsWide, useTheme } from './theme';
import { size, space } from './tokens';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header, in the `indicator` colour. */
  actions?: ReactNode;
  /** Stays under the header while the content scrolls, from edge to edge. */
  top?: ReactNode;
  /** The bottom bar, which holds the main button and stays above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the screen and scrolls by itself: a list, a map, a camera. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every screen. One that was pushed on the stack gets a way back. */
export function Screen({
  title,
  subtitle,
  actions,
  top,
  footer,
  scroll = true,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const wide = useIsWide();
  const inTabs = navigation.getState()?.type === 'tab';
  const hasBack = !inTabs && navigation.canGoBack();
  // A tab bar at the bottom already keeps clear of the home bar.
  const bottom = inTabs && !wide ? 0 : insets.bottom;
  const sides = { paddingHorizontal: Math.max(insets.left, insets.right) };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, filled(colors.ground)]}>
      <View style={[sides, { backgroundColor: colors.window, paddingTop: insets.top }]}>
        <View style={styles.header}>
          {hasBack && (
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              color="indicator"
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={[styles.fill, !hasBack && styles.indented]}>
            <Text role="heading" variant="heading" color="indicator" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="indicator" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
      </View>
      <View style={[styles.fill, sides, !footer && { paddingBottom: bottom }]}>
        {top}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.bar,
            sides,
            { backgroundColor: colors.plate, borderColor: colors.edge, paddingBottom: bottom },
          ]}
        >
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** A frame with an unlit header, for a state that has no title. It needs no navigator around it. */
export function BlankScreen({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, filled(colors.ground)]}>
      <View style={{ height: top + size.mainButton, backgroundColor: colors.window }} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: size.mainButton, flexDirection: 'row', alignItems: 'center', padding: space.xs },
  indented: { paddingStart: space.md },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  content: { flexGrow: 1, padding: space.gutter, gap: space.gutter },
  bar: { borderTopWidth: size.hairline },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.sm },
});
