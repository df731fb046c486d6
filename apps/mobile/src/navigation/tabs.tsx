import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';
import { useIsWide } from '../design';
import { ApprovalsScreen } from '../features/approvals/approvals-screen';
import { MapScreen } from '../features/map/map-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { useVisitWarmUp } from '../features/start-up/visit-warm-up';
import { TasksScreen } from '../features/tasks/tasks-screen';
import { TeamScreen } from '../features/team/team-screen';
import { useAccount, useLanguage, usePlatform } from '../hooks';
import { tabsFor, type ScreenProps, type TabName, type TabRoutes } from './routes';
import { sceneLayout } from './scene';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

const screens: Record<TabName, () => ComponentType> = {
  Tasks: () => TasksScreen,
  Map: () => MapScreen,
  Approvals: () => ApprovalsScreen,
  Team: () => TeamScreen,
  Settings: () => SettingsScreen,
};

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const platform = usePlatform();
  const { language } = useLanguage();
  const { role } = useAccount().employee;
  const wide = useIsWide();
  useVisitWarmUp();

  const requestNotifications = useEffectEvent(() => void platform.requestNotifications(language));
  useEffect(() => {
    requestNotifications();
    return platform.onNotificationOpened((taskId) => navigation.push('Task', { taskId }));
  }, [platform, navigation]);

  return (
    <Tab.Navigator
      tabBar={({ state, navigation: tabs }) =>
        !wide && <TabBar current={state.routeNames[state.index]} onOpen={(name) => tabs.navigate(name)} />
      }
      screenLayout={sceneLayout}
      screenOptions={{ headerShown: false }}
    >
      {tabsFor[role].map((name) => (
        <Tab.Screen key={name} name={name} getComponent={screens[name]} />
      ))}
    </Tab.Navigator>
  );
}
