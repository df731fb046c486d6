import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

function Scene({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsFocused() ? styles.scene : styles.covered}>{children}</View>;
}

/** A browser only stacks the other screens behind the open one, where it would paint them and the keyboard reach them. */
export const sceneLayout = ({ children }: { children: ReactElement }): ReactElement =>
  Platform.OS === 'web' ? <Scene>{children}</Scene> : children;

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { flex: 1, ...Platform.select({ web: { contentVisibility: 'hidden' } }) },
});
