import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useIsWide } from '../design';
import { ApprovalsScreen } from '../features/approvals/approvals-screen';
import { MapScreen } from '../features/map/map-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { TasksScreen } from '../features/tasks/tasks-screen';
import { TeamScreen } from '../features/team/team-screen';
import { useAccount, useLanguage, usePlatform } from '../hooks';
import type { ScreenProps, TabRoutes } from './routes';
import { sceneLayout } from './scene';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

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
      screenLayout={sceneLayout}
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
