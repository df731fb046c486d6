import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsWide } from '../design';
import { ApprovalsScreen } from '../features/approvals/approvals-screen';
import { MapScreen } from '../features/map/map-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { TasksScreen } from '../features/tasks/tasks-screen';
import { TeamScreen } from '../features/team/team-screen';
import { useAccount, useLanguage, usePlatform } from '../hooks';
import type { ScreenProps, TabRoutes } from './routes';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** A browser only stacks the other tabs behind the open one, where the keyboard could still reach them. */
function Scene({ children }: { children: ReactNode }): ReactNode {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <View style={covered ? styles.covered : styles.scene}>{children}</View>;
}

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const platform = usePlatform();
  const { language } = useLanguage();
  const supervises = useAccount().employee.role === 'supervisor';
  const wide = useIsWide();

  const requestNotifications = useEffectEvent(() => void platform.requestNotifications(language));
  useEffect(() => {
    requestNotifications();
    return platform.onNotificationOpened((taskId) => navigation.push('Task', { taskId }));
  }, [platform, navigation]);

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} rail={wide} />}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      // "Left" puts the bar first in a row, which is the start in either direction.
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      {supervises && <Tab.Screen name="Approvals" component={ApprovalsScreen} />}
      {supervises && <Tab.Screen name="Team" component={TeamScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { flex: 1, ...Platform.select({ web: { visibility: 'hidden' } }) },
});
