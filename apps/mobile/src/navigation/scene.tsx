import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLanguage } from '../hooks';

function Scene({ children }: { children: ReactNode }): ReactNode {
  const { language } = useLanguage();
  const [firstLanguage] = useState(language);
  // A browser reports no sizes from a skipped screen, whose rows would keep those from before a new script's font came.
  const covered = language === firstLanguage ? styles.skipped : styles.unseen;
  return <View style={useIsFocused() ? styles.scene : covered}>{children}</View>;
}

/** A browser only stacks the other screens behind the open one, where it would paint them and the keyboard reach them. */
export const sceneLayout = ({ children }: { children: ReactElement }): ReactElement =>
  Platform.OS === 'web' ? <Scene>{children}</Scene> : children;

const styles = StyleSheet.create({
  scene: { flex: 1 },
  unseen: { flex: 1, ...Platform.select({ web: { visibility: 'hidden' } }) },
  skipped: { flex: 1, ...Platform.select({ web: { contentVisibility: 'hidden' } }) },
});
