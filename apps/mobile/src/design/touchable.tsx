import type { KeyboardEvent, ReactNode, SyntheticEvent } from 'react';
import { Platform, Pressable, StyleSheet, View, type ViewProps } from 'react-native';

interface TouchableProps extends ViewProps {
  onPress: () => unknown;
  disabled?: boolean;
}

function PhoneTouchable({ onPress, role = 'button', style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

/** The page's style sheet dims it. A Pressable would be drawn again at every hover, focus, press and release. */
function BrowserTouchable({ onPress, role = 'button', disabled, ...rest }: TouchableProps): ReactNode {
  function onClick(event: SyntheticEvent): void {
    event.stopPropagation();
    if (!disabled) onPress();
  }
  // A browser's keys press only buttons, but people expect them to work ticks, tabs and switches too.
  function onKeyDown(event: KeyboardEvent): void {
    if (role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
    event.preventDefault();
    if (!event.repeat) onClick(event);
  }
  return (
    <View
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      {...{ onClick, onKeyDown, dataSet: { touchable: true } }}
      {...rest}
    />
  );
}

/** Anything that can be tapped. It dims while it is held. */
export const Touchable: (props: TouchableProps) => ReactNode =
  Platform.OS === 'web' ? BrowserTouchable : PhoneTouchable;

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
