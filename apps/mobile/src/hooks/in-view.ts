import type { Live } from '@emt/client';
import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useMemo } from 'react';
import { useLive } from './services';

/**
 * Stands still while its screen is covered, so that a tap in a checklist never sorts the list behind it. Covering and
 * uncovering the screen draws nothing by itself.
 */
export function whileFocused<Value>(
  live: Live<Value>,
  screen: Pick<NavigationProp<ParamListBase>, 'isFocused' | 'addListener'>,
): Live<Value> {
  let held = live.get();
  return {
    get: () => (screen.isFocused() ? (held = live.get()) : held),
    subscribe(listener) {
      const stops = [live.subscribe(listener), screen.addListener('focus', listener)];
      return () => stops.forEach((stop) => stop());
    },
  };
}

export function useLiveInView<Value>(live: Live<Value>): Value {
  const navigation = useNavigation();
  return useLive(useMemo(() => whileFocused(live, navigation), [live, navigation]));
}
