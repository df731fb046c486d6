import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It dims while it is held. */
export function Touchable({ onPress, role = 'button', style, ...rest }: TouchableProps): ReactNode {
  // In a browser the space bar presses only buttons, but people expect it to work ticks and switches too.
  const onKeyDown = (event: { key: string; preventDefault: () => void }): void => {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...(Platform.OS === 'web' && { onKeyDown })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
