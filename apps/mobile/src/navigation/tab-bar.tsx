import type { TaskView } from '@emt/client';
import { awaitsAcknowledgement } from '@emt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { edged, filled, Icon, size, space, Text, Touchable, useTheme, type Glyph } from '../design';
import { awaitsDecision } from '../features/approvals/queue';
import { isOwn } from '../features/tasks/task-files';
import { useAccount, useClient, useLanguage, useLiveInView } from '../hooks';
import { tabsFor, type TabName } from './routes';

const icons: Record<TabName, Glyph> = {
  Tasks: 'clipboard-list',
  Map: 'map',
  Approvals: 'badge-check',
  Team: 'users',
  Settings: 'settings',
};

/** Five labels must share a narrow phone, as they do in the system's own tab bars. */
const labelScaleLimit = 1.1;

const callsOut = (view: TaskView): boolean => awaitsAcknowledgement(view.file) && isOwn(view);

interface WaitingCountProps {
  waits: (view: TaskView) => boolean;
  tone: 'brand' | 'danger';
  rail: boolean;
}

function WaitingCount({ waits, tone, rail }: WaitingCountProps): ReactNode {
  const { format } = useLanguage();
  const { colors } = useTheme();
  const count = useLiveInView(useClient().tasks).filter(waits).length;
  if (count === 0) return null;
  return (
    <View style={[styles.count, !rail && styles.onIcon, filled(colors[tone])]}>
      <Text strong centered color="onFill" maxFontSizeMultiplier={labelScaleLimit} style={styles.small}>
        {format.number(count)}
      </Text>
    </View>
  );
}

interface TabBarProps {
  current: string | undefined;
  onOpen: (name: TabName) => void;
  rail?: boolean;
}

/** A bar along the bottom that grows with its script, or in a wide window a rail along the side. */
export function TabBar({ current, onOpen, rail = false }: TabBarProps): ReactNode {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { company, employee } = useAccount();

  const tabs = tabsFor[employee.role].map((name) => {
    const open = name === current;
    const color = open ? 'brand' : 'quiet';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={open}
        onPress={() => onOpen(name)}
        style={[
          rail ? styles.railTab : styles.barTab,
          edged(open ? colors.brand : colors.plate),
          open && filled(colors.wash.brand),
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
        {name === 'Tasks' && <WaitingCount waits={callsOut} tone="danger" rail={rail} />}
        {name === 'Approvals' && <WaitingCount waits={awaitsDecision} tone="brand" rail={rail} />}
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
