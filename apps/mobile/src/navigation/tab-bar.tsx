import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, size, space, Text, Touchable, useTheme, type Glyph } from '../design';
import { awaitsDecision } from '../features/approvals/queue';
import { useAccount, useClient, useLanguage, useLiveInView } from '../hooks';
import type { TabRoutes } from './routes';

const icons: Record<keyof TabRoutes, Glyph> = {
  Tasks: ClipboardList,
  Map: MapIcon,
  Approvals: BadgeCheck,
  Team: Users,
  Settings,
};

/** Five labels must share a narrow phone, as they do in the system's own tab bars. */
const labelScaleLimit = 1.1;

function WaitingCount({ rail }: { rail: boolean }): ReactNode {
  const { format } = useLanguage();
  const { colors } = useTheme();
  const count = useLiveInView(useClient().tasks).filter(awaitsDecision).length;
  if (count === 0) return null;
  return (
    <View style={[styles.count, !rail && styles.onIcon, { backgroundColor: colors.brand }]}>
      <Text strong centered color="onFill" maxFontSizeMultiplier={labelScaleLimit} style={styles.small}>
        {format.number(count)}
      </Text>
    </View>
  );
}

/** A bar along the bottom that grows with its script, or in a wide window a rail along the side. */
export function TabBar({
  state,
  navigation,
  insets,
  rail,
}: BottomTabBarProps & { rail: boolean }): ReactNode {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const { company } = useAccount();

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    const open = index === state.index;
    const color = open ? 'brand' : 'quiet';
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={open}
        onPress={() => navigation.navigate(name)}
        style={[
          rail ? styles.railTab : styles.barTab,
          { borderColor: open ? colors.brand : colors.plate },
          open && { backgroundColor: colors.wash.brand },
        ]}
      >
        <Icon icon={icons[name]} color={color} />
        {rail ? (
          <Text strong color={color} style={styles.railLabel}>
            {t(`tab.${name}`)}
          </Text>
        ) : (
          <Text
            strong
            centered
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={labelScaleLimit}
            style={styles.small}
          >
            {t(`tab.${name}`)}
          </Text>
        )}
        {name === 'Approvals' && <WaitingCount rail={rail} />}
      </Touchable>
    );
  });

  return (
    <View
      style={[
        rail ? styles.rail : styles.bar,
        { backgroundColor: colors.plate, borderColor: colors.edge, paddingBottom: insets.bottom },
      ]}
    >
      {rail && (
        <View
          style={[
            styles.company,
            {
              backgroundColor: colors.window,
              paddingTop: insets.top,
              minHeight: insets.top + size.mainButton,
            },
          ]}
        >
          <Text variant="caption" color="indicator" numberOfLines={2}>
            {company.name}
          </Text>
        </View>
      )}
      <View role="tablist" style={!rail && styles.barTabs}>
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: size.hairline },
  barTabs: { flexDirection: 'row' },
  barTab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.target,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderTopWidth: 3,
  },
  rail: { width: 208, borderEndWidth: size.hairline },
  company: { justifyContent: 'center', paddingHorizontal: space.gutter },
  railTab: {
    minHeight: size.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderStartWidth: 3,
  },
  railLabel: { flex: 1 },
  small: { fontSize: 12, lineHeight: 20 },
  count: { minWidth: 20, paddingHorizontal: space.xs, borderRadius: size.corner },
  onIcon: { position: 'absolute', top: 2, start: '50%', marginStart: space.sm },
});
