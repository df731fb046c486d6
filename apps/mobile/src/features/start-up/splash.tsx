import { actionOf, createCalendar } from '@emt/domain';
import { createTranslator } from '@emt/i18n';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { palettes } from '../../design/tokens';
import { SignedInScreens } from '../../navigation/screens';
import { Tabs } from '../../navigation/tabs';
import { useWarmUp } from './warm-up';

/** What the task list needs that is slow to load. It loads while SQLite starts on a thread of its own. */
const firstScreen = [
  () => SignedInScreens,
  () => Tabs,
  () => FlashList,
  () => createTranslator('en'),
  () => createCalendar('UTC'),
  () => actionOf,
];
/** Lets SQLite's replies through. */
const betweenStepsMs = 10;

/** The bare ground, for the moment before the store has told which language the app speaks. */
export function Splash(): ReactNode {
  useWarmUp(firstScreen, betweenStepsMs);
  const { ground } = palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return <View aria-busy style={{ flex: 1, backgroundColor: ground }} />;
}
