import type { Live } from '@emt/client';
import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

const ignore = () => (): void => undefined;

/** Follows a value only while its screen is on top, so that a tap in a checklist never sorts the list behind it. */
export const useLiveInView = <Value>(live: Live<Value>): Value =>
  useSyncExternalStore(useIsFocused() ? live.subscribe : ignore, live.get);
