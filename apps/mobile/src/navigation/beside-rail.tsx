import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../design';
import { TabBar } from './tab-bar';

/** In a wide window the rail stands beside the whole stack, so that it stays in reach from every screen. */
export function BesideRail({ stack, children }: { stack: NavigationState; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const wide = useIsWide();
  const [tabs] = stack.routes;
  return (
    <View style={styles.row}>
      {wide && tabs && (
        <TabBar
          rail
          current={getFocusedRouteNameFromRoute(tabs) ?? 'Tasks'}
          onOpen={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' } });
